import { renderProbe } from '../judge/probe.js';
import { createDriftingClock } from '../simulation/driftingClock.js';
import { startInputStream } from './inputStream.js';
import { createPortError } from './portError.js';

const SAMPLE_RATE = 48_000;

/** System-audio capture of a player that plays the probe signal, behind the `capture` port. */
export function createCapture(context, options = {}) {
  const { unsupportedReason = null, hasTimestamps = true, blockFrames = 480, timestampNoiseUs = 20 } = options;
  const converterClock = createDriftingClock(context.random, options.clock);
  const stopCalls = [];
  let active = null;
  let startErrorCode = null;
  let isSilent = false;
  let isBlocked = false;
  let isDelivering = true;

  function readBlock(span, timeUs) {
    if (!isDelivering) return null;
    const pcm = isSilent || isBlocked ? new Int16Array(2 * span.frameCount) : renderProbe(span);
    return { pcm, timeUs: hasTimestamps ? timeUs : null };
  }

  function notifyListener(listenerName, value) {
    if (!active) return;
    const { thread, listeners } = active;
    thread.postAfter(0, () => listeners[listenerName](value));
  }

  function stopStream() {
    active?.stop();
    active = null;
  }

  function createPort(thread) {
    if (unsupportedReason !== null) return { unsupportedReason };

    async function start(listeners) {
      if (startErrorCode) throw createPortError(startErrorCode);
      if (active) throw new Error('capture.start() was called while capture is active.');
      const stop = startInputStream(
        { ...context, converterClock, thread },
        { sampleRate: SAMPLE_RATE, blockFrames, timestampNoiseUs, readBlock, onBlock: listeners.onPcm },
      );
      active = { thread, listeners, stop };
      if (isBlocked) notifyListener('onBlocked', true);
    }
    async function stop(stopOptions) {
      stopCalls.push(stopOptions);
      stopStream();
    }
    thread.addExitListener(stopStream);
    return { unsupportedReason, start: thread.guardCall(start), stop: thread.guardCall(stop) };
  }

  const controls = {
    stopCalls,
    isActive: () => active !== null,
    hasMusic: () => active !== null && isDelivering && !isSilent && !isBlocked,
    pressVolumeKey: (direction) => notifyListener('onVolumeKey', direction),
    setSilent(shouldBeSilent) {
      isSilent = shouldBeSilent;
    },
    setDelivering(shouldDeliver) {
      isDelivering = shouldDeliver;
    },
    setBlocked(shouldBlock) {
      isBlocked = shouldBlock;
      notifyListener('onBlocked', isBlocked);
    },
    setStartError(code) {
      startErrorCode = code;
    },
    end(reason) {
      notifyListener('onEnded', reason);
      stopStream();
    },
  };

  return { createPort, controls };
}
