import { createAccount } from '@roomchoir/mobile/src/services/account/createAccount';
import { createFirebaseApi, initializeFirebase } from '@roomchoir/mobile/src/services/account/initializeFirebase';

import { connectEmulators } from './connectEmulators.mjs';
import { DEMO_OPTIONS } from './demoProject.mjs';

export { TEST_LOGIN } from './demoProject.mjs';

/** The app's account service on the local emulators. It is unavailable when `emulators` is null. */
export function createDevAccount({ device, storage, phoneId, emulators }) {
  async function connectApi() {
    // Firebase keys the persisted session by app name, so each phone signs in separately.
    const services = initializeFirebase({ options: DEMO_OPTIONS, storage, appName: phoneId });
    connectEmulators(services, emulators);
    return createFirebaseApi(services);
  }

  return createAccount({ device, storage, connectApi: emulators ? connectApi : null });
}
