import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { globSync } from 'tinyglobby';

import { EMULATOR_HOST } from '../../dev/firebase/demoProject.mjs';
import { startEmulators } from '../../dev/firebase/startEmulators.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** Covers the CLI's download of the Firestore emulator on its first run. */
const STARTUP_TIMEOUT_MS = 300_000;

const nodeTestFiles = globSync('test/firebase/*.test.js', { cwd: ROOT_DIRECTORY }).sort();
const TEST_COMMANDS = [
  // mobile/ is ESM without "type": "module", which Node detects with a warning.
  [
    process.execPath,
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test',
    '--test-reporter=spec',
    ...nodeTestFiles,
  ],
  ['npx', 'playwright', 'test', '--config=test/firebase'],
];

function createTestEnvironment(ports) {
  return {
    ...process.env,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.functions}`,
  };
}

console.log('Starting the Firebase emulators...');
const emulators = await startEmulators();
const abortController = new AbortController();

function abortRun() {
  abortController.abort();
  emulators.stop();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, abortRun);
const startupTimer = setTimeout(abortRun, STARTUP_TIMEOUT_MS);

try {
  await emulators.ready.finally(() => clearTimeout(startupTimer));
  const env = createTestEnvironment(emulators.ports);
  for (const [program, ...args] of TEST_COMMANDS) {
    const testProcess = spawn(program, args, {
      cwd: ROOT_DIRECTORY,
      env,
      stdio: 'inherit',
      signal: abortController.signal,
    });
    const [exitCode] = await once(testProcess, 'exit');
    if (exitCode !== 0) process.exitCode = 1;
  }
} finally {
  await emulators.stop();
}
