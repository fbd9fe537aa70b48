import mobilePackage from '@roomchoir/mobile/package.json';
import * as Crypto from 'expo-crypto';

import { createEventModule } from './eventModule.js';
import { createNativeModules } from './native/index.js';
import { createUdpModule } from './udp.js';
import { createZeroconfClass } from './zeroconf.js';

/** The phones of a page share one localStorage, so each has a key prefix. */
export const createStorage = (prefix) => ({
  getItem: async (key) => localStorage.getItem(`${prefix}/${key}`),
  setItem: async (key, text) => localStorage.setItem(`${prefix}/${key}`, text),
  removeItem: async (key) => localStorage.removeItem(`${prefix}/${key}`),
});

function createSecureStore(phoneId) {
  const { getItem, setItem, removeItem } = createStorage(`${phoneId}/secure`);
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
}

function createNetworkModule({ store }) {
  const getNetworkState = () => ({ type: store.getState().isWifiOn ? 'WIFI' : 'NONE' });
  const { addListener, emit } = createEventModule();
  store.subscribe(
    (state) => state.isWifiOn,
    () => emit('change', getNetworkState()),
  );

  return {
    getNetworkStateAsync: async () => getNetworkState(),
    addNetworkStateListener: (listener) => addListener('change', listener),
  };
}

function createAppState({ store }) {
  const { addListener, emit } = createEventModule();
  const appState = { currentState: 'active', addEventListener: addListener };
  store.subscribe(
    (state) => state.isAppOpen,
    (isAppOpen) => {
      appState.currentState = isAppOpen ? 'active' : 'background';
      emit('change', appState.currentState);
    },
  );
  return appState;
}

/** Returns the `modules` argument of startPhone: what mobile/index.js imports on a phone. */
export function createStandIns(houseId, hardware) {
  const { id, platform, modelName, system } = hardware;
  return {
    info: { platform, modelName, appVersion: mobilePackage.version, systemLanguage: navigator.language },
    native: createNativeModules(hardware),
    udp: createUdpModule(houseId, hardware),
    Zeroconf: createZeroconfClass(houseId, hardware),
    Network: createNetworkModule(hardware),
    Crypto,
    AsyncStorage: createStorage(`${id}/app`),
    SecureStore: createSecureStore(id),
    Audio: { requestRecordingPermissionsAsync: () => system.requestPermission('microphone') },
    Battery: { isBatteryOptimizationEnabledAsync: async () => !system.getPermission('battery').granted },
    AppState: createAppState(hardware),
    Linking: { openSettings: system.openSettings },
  };
}
