import { CHUNK_BYTES } from '../audio/format.js';

// The layouts are in docs/sync.md.
const PREFIX_BYTES = 44;
const AUDIO_BYTES = PREFIX_BYTES + CHUNK_BYTES;
const ANSWER_BYTES = 12;
export const MAX_ANSWER_COUNT = 40;
export const MAX_STAMP_LAG = 0xffff;

export const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function writePrefix(view, fields) {
  view.setUint32(0, fields.chunkId);
  view.setFloat64(4, fields.timeUs);
  view.setUint16(12, fields.stampLag);
  view.setFloat64(14, fields.stampUs);
  view.setFloat64(22, fields.change.startUs);
  view.setFloat32(30, fields.change.fromMs);
  view.setUint16(34, fields.change.toMs);
  view.setUint16(36, fields.change.durationSeconds);
}

function readPrefix(view) {
  const change = {
    startUs: view.getFloat64(22),
    fromMs: view.getFloat32(30),
    toMs: view.getUint16(34),
    durationSeconds: view.getUint16(36),
  };
  const timeUs = view.getFloat64(4);
  const stampUs = view.getFloat64(14);
  if (!Number.isFinite(timeUs + stampUs + change.startUs + change.fromMs)) return null;
  return { chunkId: view.getUint32(0), timeUs, stampLag: view.getUint16(12), stampUs, change };
}

/** `prefix.timeUs` is the chunk's capture time. */
export function encodeAudio(prefix, { pcmBytes, captureDrift, segment, wasHeld }) {
  const payload = new Uint8Array(AUDIO_BYTES);
  const view = createView(payload);
  writePrefix(view, prefix);
  view.setFloat32(38, captureDrift);
  view.setUint8(42, segment);
  view.setUint8(43, wasHeld ? 1 : 0);
  payload.set(pcmBytes, PREFIX_BYTES);
  return payload;
}

/** Returns `{ prefix, chunk }`, or null for a malformed payload. */
export function decodeAudio(payload) {
  if (payload.length !== AUDIO_BYTES) return null;
  const view = createView(payload);
  const prefix = readPrefix(view);
  const captureDrift = view.getFloat32(38);
  if (!prefix || !(captureDrift > -0.01 && captureDrift < 0.01)) return null;
  const pcmBytes = payload.subarray(PREFIX_BYTES);
  const wasHeld = payload[43] === 1;
  return { prefix, chunk: { pcmBytes, captureTimeUs: prefix.timeUs, captureDrift, segment: payload[42], wasHeld } };
}

/** `prefix.timeUs` is the time of sending, and `prefix.chunkId` the newest chunk sent. */
export function encodeBeacon(prefix, answers) {
  const payload = new Uint8Array(PREFIX_BYTES + answers.length * ANSWER_BYTES);
  const view = createView(payload);
  writePrefix(view, prefix);
  answers.forEach(({ keyId, reportNumber, receiveTimeUs }, index) => {
    const offset = PREFIX_BYTES + index * ANSWER_BYTES;
    view.setUint16(offset, keyId);
    view.setUint16(offset + 2, reportNumber);
    view.setFloat64(offset + 4, receiveTimeUs);
  });
  return payload;
}

/** Returns `{ prefix, answers }` with the answers to reports under `keyId`, or null for a malformed payload. */
export function decodeBeacon(payload, keyId) {
  if (payload.length < PREFIX_BYTES || (payload.length - PREFIX_BYTES) % ANSWER_BYTES !== 0) return null;
  const view = createView(payload);
  const prefix = readPrefix(view);
  const answers = [];
  for (let offset = PREFIX_BYTES; offset < payload.length; offset += ANSWER_BYTES) {
    if (view.getUint16(offset) !== keyId) continue;
    const receiveTimeUs = view.getFloat64(offset + 4);
    if (!Number.isFinite(receiveTimeUs)) return null;
    answers.push({ keyId, reportNumber: view.getUint16(offset + 2), receiveTimeUs });
  }
  return prefix && { prefix, answers };
}
