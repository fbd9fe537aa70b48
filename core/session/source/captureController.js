import { VOLUME_RANGE } from '../../model/limits.js';
import { updateStore } from '../../stores/updateStore.js';

/** Twenty presses from silence to full, about what a phone's own volume has. */
const VOLUME_KEY_STEP = 5;
const REFUSAL_CODES = ['captureRefused', 'capturePermissionBlocked'];

/** Starts and stops the capture port, one call at a time, and relays its events. */
export function createCaptureController({ ports, stores, sessions }, { onEnded }) {
  let lastOperation = Promise.resolve();
  let pendingStartCount = 0;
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

  async function startPort() {
    isBlocked = false;
    isCapturing = true;
    await ports.capture.start(listeners);
  }

  /**
   * Resolves to the notice code of a failure, or to null. The port is not started if `isCancelled()` is true once the
   * earlier calls have settled.
   */
  function start(isCancelled) {
    pendingStartCount += 1;
    return enqueue(async () => {
      try {
        if (!isCancelled()) await startPort();
        return null;
      } catch (error) {
        isCapturing = false;
        return REFUSAL_CODES.includes(error.code) ? error.code : 'captureUnavailable';
      } finally {
        pendingStartCount -= 1;
      }
    });
  }

  /** Resolves once the machine's sound is restored, but does not wait for a system dialog that is still open. */
  async function stop({ shouldPausePlayer }) {
    const stopped = enqueue(async () => {
      if (!isCapturing) return;
      isCapturing = false;
      await ports.capture.stop({ shouldPausePlayer });
    });
    if (pendingStartCount === 0) await stopped;
  }

  return { start, stop, isBlocked: () => isBlocked };
}
