import { PROTOCOL_VERSION } from '../protocol/version.js';

export const AUDIO_TYPE = 0x20;
export const BEACON_TYPE = 0x21;
export const REPORT_TYPE = 0x22;

/** Version, type, a 16-bit key id and a 64-bit counter. The header is the AES-GCM nonce, which authenticates it. */
const HEADER_BYTES = 12;
const TAG_BYTES = 16;
const MAX_DATAGRAM_BYTES = 1200;
const UINT32_RANGE = 2 ** 32;

export const isStreamDatagram = (bytes) =>
  bytes[0] === PROTOCOL_VERSION &&
  bytes[1] >= AUDIO_TYPE &&
  bytes.length > HEADER_BYTES + TAG_BYTES &&
  bytes.length <= MAX_DATAGRAM_BYTES;

export const readUint32 = (bytes, offset) =>
  ((bytes[offset] << 24) | (bytes[offset + 1] << 16) | (bytes[offset + 2] << 8) | bytes[offset + 3]) >>> 0;

function writeUint32(bytes, offset, value) {
  bytes[offset] = value >>> 24;
  bytes[offset + 1] = value >>> 16;
  bytes[offset + 2] = value >>> 8;
  bytes[offset + 3] = value;
}

export const readType = (bytes) => bytes[1];
export const readKeyId = (bytes) => (bytes[2] << 8) | bytes[3];
export const readCounter = (bytes) => readUint32(bytes, 4) * UINT32_RANGE + readUint32(bytes, 8);

/** Calls `onSealed(datagram)`, at once or later. `key` is `{ id, cipherKey }`. */
export function sealDatagram({ key, type, counter, payload }, onSealed) {
  const datagram = new Uint8Array(HEADER_BYTES + payload.length + TAG_BYTES);
  writeUint32(datagram, 0, (PROTOCOL_VERSION << 24) | (type << 16) | key.id);
  writeUint32(datagram, 4, counter / UINT32_RANGE);
  writeUint32(datagram, 8, counter);
  key.cipherKey.seal(datagram.subarray(0, HEADER_BYTES), payload, (sealed) => {
    // A datagram that the cipher failed to seal counts as lost.
    if (!sealed) return;
    datagram.set(sealed, HEADER_BYTES);
    onSealed(datagram);
  });
}

/** Calls `onOpened(payload)`, at once or later, with null for a datagram that is not authentic. */
export function openDatagram(key, datagram, onOpened) {
  key.cipherKey.open(datagram.subarray(0, HEADER_BYTES), datagram.subarray(HEADER_BYTES), onOpened);
}
