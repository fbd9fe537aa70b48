import { EventEmitter } from 'eventemitter3';
import { persist, subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createMusicPlayer } from '../music/musicPlayer.js';
import { TRACKS } from '../music/tracks.js';
import { createRoom, MAX_VOLUME_STEP } from './room.js';
import { createSystemPrompts } from './systemPrompts.js';
import { createWifiLink } from './wifiLink.js';

const INITIAL_STATE = {
  // Set by the user, around the app.
  isWifiOn: true,
  isNetworkBusy: false,
  isBluetoothConnected: false,
  isInCall: false,
  isCaptureBlocked: false,
  isAppOpen: true,
  volumeStep: MAX_VOLUME_STEP,
  isMusicPlaying: false,
  trackName: TRACKS[0].name,
  playerError: null,
  permissions: {},

  // Set by the app, through the stand-ins.
  prompts: [],
  isCapturing: false,
  isMutedByApp: false,
  areVolumeKeysHeld: false,
  notificationsByTag: {},
  channelNames: [],
  tile: { isActive: false, subtitle: '' },
  startsOnBoot: false,
  isProcessBound: false,
};

export const createHardwareStore = (phoneId) =>
  createStore(
    subscribeWithSelector(
      persist(() => INITIAL_STATE, { name: `${phoneId}/system`, partialize: ({ permissions }) => ({ permissions }) }),
    ),
  );

/** Everything of a phone that is not the app. The stand-ins use it from inside, and the dev pages from outside. */
export function createHardware({ model, context, acoustics }) {
  const store = createHardwareStore(model.id);
  const events = new EventEmitter();
  const room = createRoom({ context, store, bluetoothDelayMs: model.bluetoothSpeaker.delayMs });
  const player = createMusicPlayer({ context, store });
  player.output.connect(room.streams.media);
  acoustics.addRoom({ id: model.id, position: model.position, loudspeaker: room.loudspeaker });

  function pressVolumeKey(direction) {
    const { areVolumeKeysHeld, volumeStep } = store.getState();
    if (areVolumeKeysHeld) events.emit('volumeKey', direction);
    else store.setState({ volumeStep: Math.max(0, Math.min(MAX_VOLUME_STEP, volumeStep + direction)) });
  }

  function tapAction({ id, opensApp }) {
    if (opensApp) store.setState({ isAppOpen: true });
    events.emit('action', id);
  }

  return {
    ...model,
    context,
    acoustics,
    store,
    events,
    room,
    player,
    wifiLink: createWifiLink(store),
    system: createSystemPrompts({ store, platform: model.platform }),
    toDeviceTimeUs: (pageTimeUs) => model.clock.offsetUs + pageTimeUs * (1 + model.clock.driftPpm / 1e6),
    pressVolumeKey,
    tapAction,
    tapTile: () => tapAction(store.getState().tile.isActive ? { id: 'stop' } : { id: 'share', opensApp: true }),
    revokeCapture: () => events.emit('captureRevoked'),
  };
}
