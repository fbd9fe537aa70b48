import { CHUNK_US } from '../audio/format.js';
import { MAX_MISSING_COUNT } from './reportPayload.js';

/** One second of chunks; older ones cannot arrive in time with any buffer. */
const MAX_TRACKED_COUNT = 200;
/** Requests are lost in bursts too, so one is repeated after this share of the time that its chunk has left. */
const REQUEST_INTERVAL_SHARE = 1 / 20;
export const MIN_REQUEST_INTERVAL_US = 8000;
/** Loss is averaged over about this many chunks, one second. */
const LOSS_WINDOW_COUNT = 200;
/** A link counts as lossy for this many chunks, ten seconds, after a loss. */
const LOSSY_CHUNK_COUNT = 2000;
/** The first chunk gets this index, so that a reordered earlier one still has a positive one. */
const FIRST_INDEX = 1024;

/** Unwraps the 32-bit chunk ids into indexes, and tracks the chunks that are missing and worth asking for again. */
export function createLossTracker() {
  const missing = new Map();
  let newestId = null;
  let newestIndex = FIRST_INDEX;
  let lossShare = 0;
  let lastLossIndex = -Infinity;

  function toIndex(chunkId) {
    newestId ??= chunkId;
    return newestIndex + ((chunkId - newestId) | 0);
  }

  /** Notes that the source has sent everything up to `index`, of which the last `receivedCount` have arrived. */
  function advanceTo(index, receivedCount, captureTimeUs) {
    const lostCount = index - newestIndex - receivedCount;
    for (let age = Math.min(lostCount, MAX_TRACKED_COUNT) + receivedCount - 1; age >= receivedCount; age -= 1) {
      missing.set(index - age, { captureTimeUs: captureTimeUs - age * CHUNK_US, requestTimeUs: -Infinity });
    }
    const retention = 1 - 1 / LOSS_WINDOW_COUNT;
    if (lostCount > 0) {
      lossShare = 1 - (1 - lossShare) * retention ** lostCount;
      lastLossIndex = index;
    }
    if (receivedCount > 0) lossShare *= retention;
    newestId = (newestId + index - newestIndex) >>> 0;
    newestIndex = index;
  }

  /** Returns whether the chunk is the newest so far, and so not a resend. */
  function recordChunk(index, captureTimeUs) {
    const isNewest = index > newestIndex;
    if (isNewest) advanceTo(index, 1, captureTimeUs);
    else missing.delete(index);
    return isNewest;
  }

  /** Takes a beacon's newest chunk id, and returns whether it reveals chunks that never arrived. */
  function recordNewestSent(chunkId, sendTimeUs) {
    const index = toIndex(chunkId);
    if (index <= newestIndex) return false;
    advanceTo(index, 0, sendTimeUs - CHUNK_US);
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

  /** A chunk captured at `expiryTimeUs` has no time left. */
  function takeDueChunkIds(expiryTimeUs, nowUs) {
    const chunkIds = [];
    for (const [index, entry] of missing) {
      if (chunkIds.length === MAX_MISSING_COUNT) break;
      const intervalUs = (entry.captureTimeUs - expiryTimeUs) * REQUEST_INTERVAL_SHARE;
      if (nowUs - entry.requestTimeUs < Math.max(MIN_REQUEST_INTERVAL_US, intervalUs)) continue;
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
    isLossy: () => newestIndex - lastLossIndex < LOSSY_CHUNK_COUNT,
    hasMissing: () => missing.size > 0,
    getLossPercent: () => 100 * lossShare,
  };
}
