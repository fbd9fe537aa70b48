import { VOLUME_RANGE } from '../../model/limits.js';
import { updateStore } from '../../stores/updateStore.js';

/** Twenty presses from silence to full, about what a phone's own volume has. */
const VOLUME_KEY_STEP = 5;
const REFUSAL_CODES = ['captureRefused', 'capturePermissionBlocked'];

/** Starts and stops the capture port, one call at a time, and relays its events. */
export function createCaptureController({ ports, stores, sessions }, { onEnded }) {
  let lastOperation = Promise.resolve();
  let isCapturing = false;
  let isBlocked = false;

  const listeners = {
    onPcm: (block) => sessions.source?.pushCapture(block) ?? 0,
    onBlocked(value) {
      isBlocked = value;
      sessions.source?.setCaptureBlocked(value);
    },
    onVolumeKey(direction) {
      const volume = stores.preferences.getState().localVolume + direction * VOLUME_KEY_STEP;
      updateStore(stores.preferences, { localVolume: Math.min(Math.max(volume, VOLUME_RANGE.min), VOLUME_RANGE.max) });
    },
    onEnded() {
      if (!isCapturing) return;
      isCapturing = false;
      onEnded();
    },
  };

  function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Resolves to null once capture runs, and otherwise to the code of the notice that explains why not. */
  function start() {
    return enqueue(async () => {
      isBlocked = false;
      isCapturing = true;
      try {
        await ports.capture.start(listeners);
        return null;
      } catch (error) {
        isCapturing = false;
        return REFUSAL_CODES.includes(error.code) ? error.code : 'captureUnavailable';
      }
    });
  }

  function stop({ shouldPausePlayer }) {
    return enqueue(async () => {
      if (!isCapturing) return;
      isCapturing = false;
      await ports.capture.stop({ shouldPausePlayer });
    });
  }

  return { start, stop, isBlocked: () => isBlocked };
}
