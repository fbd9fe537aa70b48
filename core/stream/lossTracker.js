import { CHUNK_US } from '../audio/format.js';
import { getMedian } from '../clock/statistics.js';
import { MAX_MISSING_COUNT } from './reportPayload.js';

/** One second of chunks; older ones cannot arrive in time with any buffer. */
const MAX_TRACKED_COUNT = 200;
/** Requests are lost in bursts too, so a chunk is asked for up to this many times while it can still be played. */
const MAX_REQUEST_COUNT = 16;
const MIN_REQUEST_INTERVAL_US = 8000;
/** Loss is averaged over about this many chunks, one second. */
const LOSS_WINDOW_COUNT = 200;
/** A link counts as lossy for this long after a chunk was recovered. */
const LOSSY_PERIOD_US = 10e6;
const RECOVERY_SAMPLE_COUNT = 15;
/** The first chunk gets this index, so that a reordered earlier one still has a positive one. */
const FIRST_INDEX = 1024;

/** Unwraps the 32-bit chunk ids into indexes, and tracks the chunks that are missing and worth asking for again. */
export function createLossTracker() {
  const missing = new Map();
  let newestId = null;
  let newestIndex = FIRST_INDEX;
  let lossShare = 0;
  // The two zeros keep a first, slow recovery from passing for a typical one.
  let recoveriesUs = [0, 0];
  let typicalRecoveryUs = 0;
  let lossyUntilUs = -Infinity;

  function toIndex(chunkId) {
    newestId ??= chunkId;
    return newestIndex + ((chunkId - newestId) | 0);
  }

  /** Notes that the source has sent everything up to `index`, of which the last `receivedCount` have arrived. */
  function advanceTo(index, receivedCount, captureTimeUs, nowUs) {
    const lostCount = index - newestIndex - receivedCount;
    for (let age = Math.min(lostCount, MAX_TRACKED_COUNT) + receivedCount - 1; age >= receivedCount; age -= 1) {
      missing.set(index - age, {
        captureTimeUs: captureTimeUs - age * CHUNK_US,
        lossTimeUs: nowUs,
        requestTimeUs: -Infinity,
      });
    }
    const retention = 1 - 1 / LOSS_WINDOW_COUNT;
    if (lostCount > 0) lossShare = 1 - (1 - lossShare) * retention ** lostCount;
    if (receivedCount > 0) lossShare *= retention;
    newestId = (newestId + index - newestIndex) >>> 0;
    newestIndex = index;
  }

  function recordRecovery(index, nowUs) {
    recoveriesUs = [...recoveriesUs, nowUs - missing.get(index).lossTimeUs].slice(-RECOVERY_SAMPLE_COUNT);
    typicalRecoveryUs = getMedian(recoveriesUs);
    lossyUntilUs = nowUs + LOSSY_PERIOD_US;
    missing.delete(index);
  }

  /** Returns how much later the chunk would have come if it had been lost: 0 for a resend, and on a lossless link. */
  function recordChunk(index, captureTimeUs, nowUs) {
    if (index <= newestIndex) {
      if (missing.has(index)) recordRecovery(index, nowUs);
      return 0;
    }
    advanceTo(index, 1, captureTimeUs, nowUs);
    return nowUs < lossyUntilUs ? typicalRecoveryUs : 0;
  }

  /** Takes a beacon's newest chunk id, and returns whether it reveals chunks that never arrived. */
  function recordNewestSent(chunkId, sendTimeUs, nowUs) {
    const index = toIndex(chunkId);
    if (index <= newestIndex) return false;
    advanceTo(index, 0, sendTimeUs - CHUNK_US, nowUs);
    return true;
  }

  /** Gives up the chunks captured before `captureTimeUs`, and returns the earliest one's capture time, or Infinity. */
  function expireBefore(captureTimeUs) {
    let earliestTimeUs = Infinity;
    for (const [index, entry] of missing) {
      if (entry.captureTimeUs >= captureTimeUs) break;
      earliestTimeUs = Math.min(earliestTimeUs, entry.captureTimeUs);
      missing.delete(index);
    }
    return earliestTimeUs;
  }

  function takeDueChunkIds(maxAgeUs, nowUs) {
    const intervalUs = Math.max(MIN_REQUEST_INTERVAL_US, maxAgeUs / MAX_REQUEST_COUNT);
    const chunkIds = [];
    for (const [index, entry] of missing) {
      if (chunkIds.length === MAX_MISSING_COUNT) break;
      if (nowUs - entry.requestTimeUs < intervalUs) continue;
      entry.requestTimeUs = nowUs;
      chunkIds.push((newestId + index - newestIndex) >>> 0);
    }
    return chunkIds;
  }

  return {
    toIndex,
    recordChunk,
    recordNewestSent,
    expireBefore,
    takeDueChunkIds,
    hasMissing: () => missing.size > 0,
    getLossPercent: () => 100 * lossShare,
  };
}
