import { CHANNEL_COUNT, CHUNK_BYTES, CHUNK_FRAMES, CHUNK_SAMPLES, CHUNK_US, FRAME_US } from './format.js';

/** 2.56 s: the largest buffer plus the largest delay that a room can add to it. */
const CHUNK_CAPACITY = 512;
const SLOT_MASK = CHUNK_CAPACITY - 1;

/**
 * Holds received chunks by their non-negative index in the stream. A position is a fractional frame number:
 * `chunkIndex * CHUNK_FRAMES + frameInChunk`.
 */
export function createJitterBuffer() {
  const samples = new Int16Array(CHUNK_CAPACITY * CHUNK_SAMPLES);
  const sampleBytes = new Uint8Array(samples.buffer);
  const slots = Array.from({ length: CHUNK_CAPACITY }, () => ({ index: NaN, timeUs: NaN, frameUs: NaN, segment: 0 }));
  let newestIndex = -1;
  let addedCount = 0;

  function getChunk(index) {
    const slot = slots[index & SLOT_MASK];
    return slot.index === index ? slot : null;
  }

  function addChunk(index, { pcmBytes, captureTimeUs, captureDrift, segment }) {
    if (index < 0 || index <= newestIndex - CHUNK_CAPACITY) return;
    const slot = slots[index & SLOT_MASK];
    slot.index = index;
    slot.timeUs = captureTimeUs;
    slot.frameUs = FRAME_US * (1 + captureDrift);
    slot.segment = segment;
    sampleBytes.set(pcmBytes, (index & SLOT_MASK) * CHUNK_BYTES);
    if (index > newestIndex) newestIndex = index;
    addedCount += 1;
  }

  function dropChunks() {
    for (const slot of slots) slot.index = NaN;
  }

  /** The earliest chunk that ends after `captureTimeUs`, or null. */
  function findChunk(captureTimeUs) {
    let found = null;
    for (let index = newestIndex; index >= 0 && index > newestIndex - CHUNK_CAPACITY; index -= 1) {
      const chunk = getChunk(index);
      if (chunk && chunk.timeUs + CHUNK_US <= captureTimeUs) break;
      found = chunk ?? found;
    }
    return found;
  }

  /** The outermost chunk that is continuous with `chunk`, in `direction` 1 or -1. */
  function findRunEdge(chunk, direction) {
    let index = chunk.index;
    while (getChunk(index + direction)?.segment === chunk.segment) index += direction;
    return index;
  }

  /** The frames from `startFrame` up to `endFrame` as one array. */
  function readFrames(startFrame, endFrame) {
    const startIndex = (startFrame * CHANNEL_COUNT) % samples.length;
    const endIndex = startIndex + (endFrame - startFrame) * CHANNEL_COUNT;
    if (endIndex <= samples.length) return samples.subarray(startIndex, endIndex);
    const joined = new Int16Array(endIndex - startIndex);
    joined.set(samples.subarray(startIndex));
    joined.set(samples.subarray(0, endIndex - samples.length), samples.length - startIndex);
    return joined;
  }

  /** The peak, from 0 to 1, of the chunk that holds `captureTimeUs`. */
  function getPeak(captureTimeUs) {
    const chunk = findChunk(captureTimeUs);
    if (!chunk || chunk.timeUs > captureTimeUs + CHUNK_US) return 0;
    const pcm = readFrames(chunk.index * CHUNK_FRAMES, (chunk.index + 1) * CHUNK_FRAMES);
    return Math.max(Math.max.apply(null, pcm), -Math.min.apply(null, pcm)) / 32768;
  }

  return {
    addChunk,
    dropChunks,
    getPeak,
    findChunk,
    readFrames,
    getAddedCount: () => addedCount,
    getChunkAt: (position) => getChunk(Math.floor(position / CHUNK_FRAMES)),
    getRunStart: (chunk) => findRunEdge(chunk, -1) * CHUNK_FRAMES,
    getRunEnd: (chunk) => (findRunEdge(chunk, 1) + 1) * CHUNK_FRAMES,
  };
}

/** The position of `captureTimeUs`, extrapolated from one chunk. */
export const toPosition = (chunk, captureTimeUs) =>
  chunk.index * CHUNK_FRAMES + (captureTimeUs - chunk.timeUs) / chunk.frameUs;
