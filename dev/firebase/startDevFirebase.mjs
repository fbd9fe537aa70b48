import which from 'which';

import { DEMO_OPTIONS, EMULATOR_HOST, TEST_LOGIN } from './demoProject.mjs';
import { startEmulators } from './startEmulators.mjs';

const PROGRAM_LABELS = { java: 'Java', firebase: 'the Firebase CLI' };

async function seedTestLogin(authPort) {
  const apiUrl = `http://${EMULATOR_HOST}:${authPort}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${apiUrl}/accounts:signUp?key=${DEMO_OPTIONS.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(TEST_LOGIN),
  });
  if (!response.ok) throw new Error(`Creating the test login failed with HTTP ${response.status}.`);
}

/** Starts the emulators in the background for `npm run dev`. `emulators` is null when a prerequisite is missing. */
export async function startDevFirebase({ log }) {
  const missingProgram = Object.keys(PROGRAM_LABELS).find((program) => !which.sync(program, { nothrow: true }));
  if (missingProgram) {
    log(`Account and backup are off: ${PROGRAM_LABELS[missingProgram]} was not found. Everything else works.`);
    return { emulators: null, stop: async () => {} };
  }

  const { ports, ready, stop: stopEmulators } = await startEmulators();
  let isStopping = false;

  ready
    .then(() => seedTestLogin(ports.auth))
    .then(() => log(`Firebase emulators are ready. Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`))
    .catch((error) => {
      if (!isStopping) log(`Account and backup are off. ${error.message}`);
    });

  function stop() {
    isStopping = true;
    return stopEmulators();
  }

  return { emulators: { authPort: ports.auth, functionsPort: ports.functions }, stop };
}
