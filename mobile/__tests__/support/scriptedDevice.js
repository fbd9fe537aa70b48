import { act } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { BUILTIN_ROUTE, SELF_ID } from './builders';

const DEFAULT_CAPABILITIES = {
  canCapture: true,
  captureUnsupportedReason: null,
  canRecord: true,
  canSelectOutput: false,
  canControlMedia: true,
  canStayReady: true,
  canStartOnBoot: true,
  isReadyOnlyWhileOpen: false,
  canOpenSystemSettings: true,
};

const DEFAULT_STATES = {
  identity: { id: SELF_ID, name: 'Pixel 8', platform: 'android', appVersion: '1.0.0', port: 47800 },
  settings: { language: 'en', theme: 'dark', bufferMode: 'adaptive', startOnBoot: false, updatedAt: 0 },
  preferences: {
    hasSeenIntro: true,
    keepReady: false,
    allowRemote: false,
    sourcePlaysAlong: true,
    localVolume: 100,
    volumeLimit: 100,
    outputDeviceId: null,
  },
  network: { isConnected: true, name: 'Home network', canRequestName: false, addresses: ['192.168.1.10'] },
  system: {},
  peers: { byId: {} },
  session: { role: 'idle', source: null, speaker: null },
  stats: { level: 0, bufferMs: null, slowRoomId: null, byId: {} },
  output: { route: BUILTIN_ROUTE, devices: [], droppedRoute: null, pauseReason: null },
  prompts: { consent: null, takeover: null, yieldRequest: null },
  notices: { latest: null },
  saved: {
    devices: {},
    trustedHosts: {},
    routeProfiles: {},
    speakerConfigs: {},
    groups: {},
    lastSpeakerIds: [],
    revokedHosts: {},
    deletedRoutes: {},
  },
  measurement: { state: 'idle', latencyMs: null, failure: null },
  tuning: { state: 'idle', progress: 0, currentRoomId: null, rooms: [], canUndo: false, failure: null },
};

const COMMAND_NAMES = `
  startSharing answerTakeover answerYieldRequest stopSharing stopPlaying inviteSpeaker removeSpeaker answerConsent
  updateRoom setMasterVolume testSync identifyRoom pairStereo setSleepTimer sendRemoteCommand resumeOutput renameSelf
  updateSettings updatePreferences addDeviceByAddress renameDevice forgetDevice trustHost revokeHost updateRouteProfile
  deleteRouteProfile saveGroup startGroup renameGroup deleteGroup measureOutputDelay resetMeasurement tuneRooms
  resetTuning undoTuning getSyncHistory requestNetworkName requestSystemPermission openSystemSettings setDiscoverable
  exportBackup importBackup`
  .trim()
  .split(/\s+/);

/** A device whose stores the test sets and whose commands only record their calls. */
export function createScriptedDevice({ capabilities, ...states } = {}) {
  const stores = Object.fromEntries(
    Object.entries(DEFAULT_STATES).map(([name, state]) => [name, createStore(() => ({ ...state, ...states[name] }))]),
  );
  const commands = Object.fromEntries(COMMAND_NAMES.map((name) => [name, jest.fn(async () => undefined)]));
  commands.getSyncHistory.mockResolvedValue([]);

  return {
    capabilities: { ...DEFAULT_CAPABILITIES, ...capabilities },
    stores,
    commands,
    setState(storeName, changes) {
      act(() => stores[storeName].setState(changes));
    },
  };
}
