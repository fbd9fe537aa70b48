import { createView } from './sourcePayload.js';

// The layout is in docs/sync.md.
const FIXED_BYTES = 39;
const CHUNK_ID_BYTES = 4;
export const MAX_MISSING_COUNT = 16;

const PING_FLAG = 1;
const SYNCHRONIZED_FLAG = 2;
const PLAYING_FLAG = 4;
const AUDIO_BLOCKED_FLAG = 8;

export function encodeReport(status, { isPing, audioKeyId, missingChunkIds }) {
  const buffer = new ArrayBuffer(FIXED_BYTES + missingChunkIds.length * CHUNK_ID_BYTES);
  const view = new DataView(buffer);
  view.setUint8(
    0,
    (isPing ? PING_FLAG : 0) |
      (status.isSynchronized ? SYNCHRONIZED_FLAG : 0) |
      (status.isPlaying ? PLAYING_FLAG : 0) |
      (status.isAudioBlocked ? AUDIO_BLOCKED_FLAG : 0),
  );
  view.setUint16(1, audioKeyId);
  view.setFloat32(3, status.neededBufferMs);
  view.setFloat32(7, status.leadMs);
  view.setFloat32(11, status.syncErrorUs);
  view.setFloat32(15, status.ratePpm);
  view.setFloat32(19, status.lossPercent);
  view.setFloat32(23, status.roundTripUs);
  view.setFloat32(27, status.driftPpm);
  view.setFloat64(31, status.clockOffsetUs);
  missingChunkIds.forEach((chunkId, index) => view.setUint32(FIXED_BYTES + index * CHUNK_ID_BYTES, chunkId));
  return new Uint8Array(buffer);
}

/** Returns `{ isPing, audioKeyId, missingChunkIds }`, or null for a payload of the wrong size. */
export function decodeReportRequests(payload) {
  const missingCount = (payload.length - FIXED_BYTES) / CHUNK_ID_BYTES;
  if (!Number.isInteger(missingCount) || missingCount < 0 || missingCount > MAX_MISSING_COUNT) return null;
  const view = createView(payload);
  const missingChunkIds = [];
  for (let offset = FIXED_BYTES; offset < payload.length; offset += CHUNK_ID_BYTES) {
    missingChunkIds.push(view.getUint32(offset));
  }
  return { isPing: (payload[0] & PING_FLAG) !== 0, audioKeyId: view.getUint16(1), missingChunkIds };
}

/** Returns the room's status from a payload that `decodeReportRequests` took, or null if a figure is not finite. */
export function decodeReportStatus(payload) {
  const view = createView(payload);
  const figures = {
    neededBufferMs: view.getFloat32(3),
    leadMs: view.getFloat32(7),
    syncErrorUs: view.getFloat32(11),
    ratePpm: view.getFloat32(15),
    lossPercent: view.getFloat32(19),
    roundTripUs: view.getFloat32(23),
    driftPpm: view.getFloat32(27),
    clockOffsetUs: view.getFloat64(31),
  };
  if (!Object.values(figures).every(Number.isFinite)) return null;
  return Object.assign(figures, {
    isSynchronized: (payload[0] & SYNCHRONIZED_FLAG) !== 0,
    isPlaying: (payload[0] & PLAYING_FLAG) !== 0,
    isAudioBlocked: (payload[0] & AUDIO_BLOCKED_FLAG) !== 0,
  });
}
