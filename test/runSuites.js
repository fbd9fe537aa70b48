import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { globSync } from 'tinyglobby';
import which from 'which';

import { findChrome } from './support/findChrome.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function createNodeTestCommand(patterns, flags = []) {
  const files = globSync(patterns, { cwd: ROOT_DIRECTORY, ignore: '**/node_modules/**' }).sort();
  // mobile/ cannot declare itself a module, because Expo's config files are CommonJS.
  const nodeFlags = ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON', '--test', '--test-reporter=spec'];
  return [process.execPath, ...nodeFlags, ...flags, ...files];
}

const requireProgram = (program, label) => ({ label, find: () => which.sync(program, { nothrow: true }) });
const CHROME = { label: 'Chrome or Chromium (or set CHROME_BIN)', find: findChrome };

const PORTABLE_SUITES = {
  lint: { command: ['npm', 'run', '-s', 'lint'] },
  unit: { command: createNodeTestCommand(['{core,desktop,dev,bench}/**/__tests__/**/*.test.{js,mjs}']) },
  house: { command: createNodeTestCommand(['test/house/**/*.test.js']) },
  desktop: { command: createNodeTestCommand(['test/desktop/**/*.test.js']) },
  mobile: { command: ['npm', 'run', '-s', 'test', '--workspace=mobile'] },
  native: { command: createNodeTestCommand(['test/native/**/*.test.js'], ['--test-concurrency=1']) },
  browser: { command: ['npx', 'playwright', 'test', '--config=test/browser'], prerequisites: [CHROME] },
  firebase: {
    command: [process.execPath, 'test/firebase/runWithEmulators.js'],
    prerequisites: [CHROME, requireProgram('java', 'Java'), requireProgram('firebase', 'the Firebase CLI')],
  },
};

const SYSTEM_SUITES = {
  system: {
    command: createNodeTestCommand(['test/system/**/*.test.js'], ['--test-concurrency=1']),
    prerequisites: [
      CHROME,
      requireProgram('pulseaudio', 'PulseAudio'),
      requireProgram('ip', 'iproute2'),
      requireProgram('ktlint', 'ktlint'),
    ],
  },
};

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const { values, positionals } = parseArgs({ options: { system: { type: 'boolean' } }, allowPositionals: true });
const suites = values.system ? SYSTEM_SUITES : PORTABLE_SUITES;
const suiteNames = positionals.length > 0 ? positionals : Object.keys(suites);

for (const name of suiteNames) {
  if (!suites[name]) exitWithError(`Unknown suite "${name}". Choose from: ${Object.keys(suites).join(', ')}.`);
  const missing = suites[name].prerequisites?.find((prerequisite) => !prerequisite.find());
  if (missing) exitWithError(`The ${name} tests need ${missing.label}, which was not found. See README.md.`);
}

const failedNames = suiteNames.filter((name) => {
  console.log(`\n=== ${name} ===`);
  const [program, ...args] = suites[name].command;
  return spawnSync(program, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' }).status !== 0;
});

if (failedNames.length > 0) console.error(`\nFailed suites: ${failedNames.join(', ')}`);
console.log(`\nsuites: ${suiteNames.length - failedNames.length} passed, ${failedNames.length} failed`);
process.exitCode = failedNames.length > 0 ? 1 : 0;
