import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { ensureHelper } from '../../../desktop/macos/buildHelper.js';
import { UserError } from '../../../desktop/userError.js';

/** Writes the arguments that follow `-o FILE`, which are the sources, to FILE. */
const COMPILER_SCRIPT = '[ "$1" = --find ] && exit; while [ "$1" != -o ]; do shift; done; echo "$@" > "$2"';

function installXcrun(context, script) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'roomchoir-helper-'));
  const originalPath = process.env.PATH;
  writeFileSync(path.join(dataDirectory, 'xcrun'), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  process.env.PATH = dataDirectory;
  context.after(() => {
    process.env.PATH = originalPath;
    rmSync(dataDirectory, { recursive: true });
  });
  return { dataDirectory, printLine: context.mock.fn() };
}

test("the helper is compiled from its own sources and the iPhone's ring", async (context) => {
  const compilerArguments = readFileSync(await ensureHelper(installXcrun(context, COMPILER_SCRIPT)), 'utf8');
  assert.match(compilerArguments, /macos\/helper\/main\.swift/);
  assert.match(compilerArguments, /ios\/Shared\/PcmRing\.swift/);
});

test('the helper is compiled only once', async (context) => {
  const options = installXcrun(context, COMPILER_SCRIPT);
  assert.equal(await ensureHelper(options), await ensureHelper(options));
  assert.equal(options.printLine.mock.callCount(), 1);
});

test('a compilation that fails is tried again at the next start', async (context) => {
  const options = installXcrun(context, `${COMPILER_SCRIPT}; echo "no such module" >&2; exit 1`);
  await assert.rejects(ensureHelper(options), /no such module/);
  await assert.rejects(ensureHelper(options), /no such module/);
});

test('a Mac without the compiler is told how to get it', async (context) => {
  const isExpectedError = (error) => error instanceof UserError && error.message.includes('xcode-select --install');
  await assert.rejects(ensureHelper(installXcrun(context, 'exit 1')), isExpectedError);
});
