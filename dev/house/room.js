import { rampGain } from '../audio/rampGain.js';

export const MAX_VOLUME_STEP = 15;
const DB_PER_VOLUME_STEP = 3;

export const getVolumeDb = (volumeStep) => (volumeStep - MAX_VOLUME_STEP) * DB_PER_VOLUME_STEP;
export const isMediaMuted = (state) => state.isMutedByApp || state.volumeStep === 0;

/**
 * A phone's signal path after the app: the system's `streams`, the active route, and the `loudspeaker` that the house
 * hears. No timestamp includes `bluetoothDelayMs`, so only a measurement finds it.
 */
export function createRoom({ context, store, bluetoothDelayMs }) {
  function createControlledGain(selectGain) {
    const node = new GainNode(context, { gain: selectGain(store.getState()) });
    store.subscribe(selectGain, (gain) => rampGain(node, gain));
    return node;
  }

  const media = createControlledGain((state) => (isMediaMuted(state) ? 0 : 10 ** (getVolumeDb(state.volumeStep) / 20)));
  const builtinRoute = createControlledGain((state) => (state.isBluetoothConnected ? 0 : 1));
  const bluetoothRoute = createControlledGain((state) => (state.isBluetoothConnected ? 1 : 0));
  const bluetoothDelay = new DelayNode(context, { delayTime: bluetoothDelayMs / 1000 });
  const mixer = new GainNode(context);
  const loudspeaker = new GainNode(context);

  media.connect(mixer);
  mixer.connect(builtinRoute).connect(loudspeaker);
  mixer.connect(bluetoothRoute).connect(bluetoothDelay).connect(loudspeaker);

  return { streams: { media, alarm: mixer }, loudspeaker };
}
