import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { EMULATOR_HOST } from './demoProject.mjs';

export function connectEmulators({ auth, functions }, { authPort, functionsPort }) {
  // The SDK's warning is a banner that covers the tab bar.
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${authPort}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, EMULATOR_HOST, functionsPort);
}
