import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { MOBILE_DIRECTORY } from '../native/support/paths.js';

const runKtlint = (args, input) => spawnSync('ktlint', args, { cwd: MOBILE_DIRECTORY, input, encoding: 'utf8' });

test('ktlint finds a syntax error', () => {
  const { stdout, stderr } = runKtlint(['--stdin'], 'fun run() {\n');
  assert.match(stdout + stderr, /Not a valid Kotlin file/);
});

test('the Kotlin modules have no syntax or style error', () => {
  const { status, stdout, stderr } = runKtlint(['--log-level=debug', 'modules/**/*.kt']);
  assert.equal(status, 0, stdout + stderr);
  assert.match(stdout, /\b[1-9]\d* file\(s\) scanned/);
});
