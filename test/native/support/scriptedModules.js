import { getRandomValues } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { cipher } from '../../../desktop/ports/cipher.js';
import { createScriptedNetwork } from './scriptedNetwork.js';
import { createScriptedCapture, createScriptedOutput } from './scriptedSound.js';
import { createVirtualTime, STEP_MS } from './virtualTime.js';

export const LOUDSPEAKER = { id: '1', kind: 'builtin', address: '', label: 'Pixel 8', isActive: false };
export const CABLE = { id: '2', kind: 'wired', address: '', label: 'h2w', isActive: false };
export const BLUETOOTH_SPEAKER = {
  id: '3',
  kind: 'bluetooth',
  address: '0A:1B:2C:3D:4E:5F',
  label: 'Boombox',
  isActive: false,
};
export const GRANTED = { granted: true, canAskAgain: true };
export const DENIED = { granted: false, canAskAgain: true };
export const BLOCKED = { granted: false, canAskAgain: false };

const createDefaultState = (address) => ({
  interfaces: [{ name: 'wlan0', address }],
  defaultNetworkType: 'WIFI',
  locationPermission: DENIED,
  recordingPermission: GRANTED,
  notificationPermission: GRANTED,
  devices: [LOUDSPEAKER],
  sampleRate: 48_000,
  latencyMs: 30,
  hasTimestamps: true,
  isCaptureSupported: true,
  isCaptureAllowed: true,
  isInCall: false,
  isPlayerActive: false,
  isMuted: false,
  mediaDb: 0,
  originalAudibleMs: 0,
  tickIntervalMs: null,
  service: null,
  rings: new Map(),
  storedItems: new Map(),
  alerts: {},
  actionIds: [],
  mediaKeys: [],
});

function createScriptedClock({ time, state, addListener, emit }) {
  let elapsedMs = 0;
  time.addStepListener(() => {
    elapsedMs += STEP_MS;
    if (state.tickIntervalMs === null || elapsedMs < state.tickIntervalMs) return;
    elapsedMs = 0;
    emit('onTick');
  });
  function setTickInterval(intervalMs) {
    state.tickIntervalMs = intervalMs;
    elapsedMs = 0;
  }
  return {
    addListener,
    getTimeUs: time.getTimeUs,
    startTicks: setTickInterval,
    stopTicks: () => setTickInterval(null),
  };
}

const createCipherFunction = (method) => (key, nonce, input) => {
  let output;
  cipher.createKey(key)[method](nonce, input, (bytes) => (output = bytes));
  return output;
};

const createScriptedWifi = ({ state }) => ({
  getInterfaces: async () => state.interfaces,
  getName: async () => 'Home',
  getLocationPermission: async () => state.locationPermission,
  requestLocationPermission: async () => (state.locationPermission = GRANTED),
  setProcessBound: async (isBound) => (state.isProcessBound = isBound),
});

const createScriptedBackground = ({ state, addListener, setAppState }) => ({
  addListener,
  takeActions: () => state.actionIds.splice(0),
  areNotificationsEnabled: () => state.notificationPermission.granted,
  setChannelNames: async (...names) => (state.channelNames = names),
  startService: async (notification, isPlaying) => (state.service = { ...notification, isPlaying }),
  stopService: async () => (state.service = null),
  showAlert: async (tag, notification) => (state.alerts[tag] = notification),
  cancelAlert: async (tag) => delete state.alerts[tag],
  setTile: async (isActive) => (state.isTileActive = isActive),
  setStartOnBoot: async (isEnabled) => (state.startsOnBoot = isEnabled),
  moveToBackground: async () => setAppState('background'),
  requestNotificationPermission: async () => state.notificationPermission,
  requestBatteryExemption: async () => (state.isBatteryExempt = true),
});

/** The `modules` of one phone. Their `state` starts with `stateOverrides`, and `emit` sends a native event. */
export function createScriptedModules({
  platform = 'android',
  name = 'Pixel 8',
  address = '192.168.1.10',
  time = createVirtualTime(),
  network = createScriptedNetwork(time),
  ...stateOverrides
} = {}) {
  const state = { ...createDefaultState(address), ...stateOverrides };
  const events = new EventEmitter();
  const emit = (eventName, payload) => events.emit(eventName, payload);
  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }
  const AppState = { currentState: 'active', addEventListener: addListener };
  function setAppState(appState) {
    AppState.currentState = appState;
    emit('change', appState);
  }
  const getItem = async (key) => state.storedItems.get(key) ?? null;
  const setItem = async (key, text) => state.storedItems.set(key, text);
  const removeItem = async (key) => state.storedItems.delete(key);

  const phone = { time, network, state, emit, addListener, setAppState };
  const native = {
    clock: createScriptedClock(phone),
    cipher: { seal: createCipherFunction('seal'), open: createCipherFunction('open') },
    output: createScriptedOutput(phone),
    microphone: {
      addListener,
      start: async () => (state.isRecording = true),
      stop: async () => (state.isRecording = false),
    },
    wifi: createScriptedWifi(phone),
    capture: platform === 'android' ? createScriptedCapture(phone) : null,
    background: platform === 'android' ? createScriptedBackground(phone) : null,
  };
  const modules = {
    ...network.attach(address),
    info: { platform, appVersion: '1.0.0', modelName: name, systemLanguage: 'en-GB' },
    native,
    AppState,
    Network: {
      addNetworkStateListener: (listener) => addListener('networkState', listener),
      getNetworkStateAsync: async () => ({ type: state.defaultNetworkType }),
    },
    Crypto: { getRandomValues },
    AsyncStorage: { getItem, setItem, removeItem },
    SecureStore: { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem },
    Audio: { requestRecordingPermissionsAsync: async () => state.recordingPermission },
    Battery: { isBatteryOptimizationEnabledAsync: async () => !state.isBatteryExempt },
    Linking: { openSettings: async () => (state.areSettingsOpen = true) },
  };
  return { ...phone, modules };
}
