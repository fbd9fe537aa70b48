import assert from 'node:assert/strict';

import { connectFunctionsEmulator } from 'firebase/functions';
import getPort from 'get-port';

import { EMULATOR_HOST } from '../../../dev/firebase/demoProject.mjs';
import { createAccount } from '../../../mobile/src/services/account/createAccount.js';
import { createFirebaseApi } from '../../../mobile/src/services/account/firebaseApi.js';
import { BLUETOOTH_ROUTE, createHouse } from '../../house/index.js';
import { createClient, createCredentials, EMULATORS, readBackupDocument } from './emulators.js';

const WAIT_TIMEOUT_MS = 60_000;
const CLOSED_PORT = await getPort({ host: EMULATOR_HOST });

function waitForState(store, predicate) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out in state ${JSON.stringify(store.getState())}`)),
      WAIT_TIMEOUT_MS,
    );
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      if (!predicate(state)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    }
    checkState(store.getState());
  });
}

/** A real device on simulated ports, with the app's account service on the emulators. */
export async function createPhone(context, { clockErrorMs = 0 } = {}) {
  const house = createHouse({ seed: 1 });
  const room = await house.addRoom('Phone');
  room.stepWallClock(clockErrorMs);
  const client = createClient(context);
  const api = createFirebaseApi(client);
  const connectApi = context.mock.fn(async () => api);
  const launchAccount = () => createAccount({ device: room.device, storage: room.ports.storage, connectApi });

  const phone = {
    room,
    api,
    connectApi,
    account: launchAccount(),
    waitForAccount: (predicate) => waitForState(phone.account.store, predicate),
    waitForSync: () => phone.waitForAccount((state) => state.user && !state.isSyncing),
    readStoredBackup: () => readBackupDocument(client.auth.currentUser.uid),
    getHostIds: () => Object.keys(room.getState('saved').trustedHosts).sort(),
    getProfile: (routeKey) => room.getState('saved').routeProfiles[routeKey],
    async signIn(credentials) {
      await phone.account.commands.signIn(credentials);
      return phone.waitForSync();
    },
    async syncBackup({ expectedErrorCode = null } = {}) {
      await phone.account.commands.syncBackup();
      assert.equal(phone.account.store.getState().errorCode, expectedErrorCode);
    },
    async updateBluetoothProfile(changes) {
      room.output.changeRoute({ route: BLUETOOTH_ROUTE });
      await house.waitUntil(() => room.getState('output').route.key === BLUETOOTH_ROUTE.key);
      await room.commands.updateRouteProfile(BLUETOOTH_ROUTE.key, changes);
    },
    setFunctionsReachable(isReachable) {
      connectFunctionsEmulator(client.functions, EMULATOR_HOST, isReachable ? EMULATORS.functionsPort : CLOSED_PORT);
    },
    async relaunchApp() {
      phone.account.close();
      await room.restart();
      phone.account = launchAccount();
    },
  };
  context.after(() => phone.account.close());
  return phone;
}

/** Returns a phone that has created an account and completed its first sync. */
export async function createSignedUpPhone(context, options) {
  const phone = await createPhone(context, options);
  const credentials = createCredentials();
  await phone.account.commands.signUp(credentials);
  const { user } = await phone.waitForSync();
  return { phone, credentials, userId: user.id };
}
