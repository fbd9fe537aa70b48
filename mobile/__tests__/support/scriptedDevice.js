import { createStores } from '@roomchoir/core/stores/createStores';
import { act } from '@testing-library/react-native';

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

const DEVICE_INFO = { platform: 'android', appVersion: '1.0.0', modelName: 'Pixel 8', systemLanguage: 'en' };

/** How a device that has started, is on Wi-Fi and has shown its intro differs from the stores' initial state. */
const STARTED_STATES = {
  identity: { id: SELF_ID, port: 47800 },
  settings: { theme: 'dark' },
  preferences: { hasSeenIntro: true },
  network: { isConnected: true, name: 'Home network', addresses: ['192.168.1.10'] },
  output: { route: BUILTIN_ROUTE },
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
  const stores = createStores(DEVICE_INFO);
  for (const [name, store] of Object.entries(stores)) store.setState({ ...STARTED_STATES[name], ...states[name] });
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
