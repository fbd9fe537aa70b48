import { createRingTiming } from './ringTiming.js';
import { waitUntil } from './timers.js';

/** Covers a Bluetooth link that wakes from standby, followed by the fallback on the head position. */
const START_TIMEOUT_MS = 4000;

/**
 * The core stores a route's measured total and applies the total minus the reported latency. The first estimate of
 * that latency is therefore kept, or the noise of each new estimate would shift the sound.
 */
async function loadReportedLatencyMs(AsyncStorage, routeKey, estimateMs) {
  const storageKey = `phone.reportedLatencyMs.v1.${routeKey}`;
  try {
    const storedMs = Number.parseInt(await AsyncStorage.getItem(storageKey), 10);
    if (storedMs >= 0) return storedMs;
    await AsyncStorage.setItem(storageKey, String(estimateMs));
  } catch (error) {
    console.warn(`Failed to access ${storageKey}:`, error);
  }
  return estimateMs;
}

/** Opens a native ring. The result is the output port's ring once `waitUntilStarted` has resolved. */
export async function openRing({ nativeOutput, clock, AsyncStorage }, { stream, deviceId, routeKey }) {
  const { ringId, sampleRate } = await nativeOutput.openRing(stream, deviceId);
  const timing = createRingTiming(sampleRate);
  const readTimestamp = () => timing.addPosition(nativeOutput.readRingPosition(ringId), clock.getTimeUs());
  let reportedLatencyMs = 0;
  let isClosed = false;

  function pollStart() {
    readTimestamp();
    return isClosed || timing.isSettled();
  }

  async function waitUntilStarted() {
    await waitUntil(clock, pollStart, START_TIMEOUT_MS);
    if (!timing.isSettled()) throw new Error(`Ring ${ringId} did not start on route ${routeKey}.`);
    // Some phones keep the alarm stream on their loudspeaker whichever device is preferred.
    if (stream === 'alarm' && routeKey !== 'builtin' && nativeOutput.readRingPosition(ringId)?.deviceId !== deviceId) {
      throw new Error(`The system does not play the alarm stream on route ${routeKey}.`);
    }
    reportedLatencyMs = await loadReportedLatencyMs(AsyncStorage, routeKey, timing.getLatencyMs());
    if (isClosed) throw new Error(`Ring ${ringId} was reset while it started.`);
  }

  return {
    id: ringId,
    sampleRate,
    waitUntilStarted,
    readTimestamp,
    write: (frame, pcm) => nativeOutput.writeRing(ringId, frame, pcm),
    setGain: (gain, rampMs) => nativeOutput.setRingGain(ringId, gain, rampMs),
    getLeadMs: timing.getLeadMs,
    getReportedLatencyMs: () => reportedLatencyMs,
    close() {
      if (!isClosed) nativeOutput.closeRing(ringId);
      isClosed = true;
    },
  };
}
