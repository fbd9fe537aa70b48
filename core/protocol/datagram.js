import { concatBytes, createView } from './bytes.js';
import { PROTOCOL_VERSION } from './version.js';

export const DatagramType = {
  heartbeat: 1,
  cloneProof: 2,
  hello: 3,
  welcome: 4,
  initiate: 5,
  ready: 6,
  message: 7,
  close: 8,
};

/** Passes through VPN tunnels without fragmenting; QUIC assumes the same. */
export const MAX_DATAGRAM_BYTES = 1200;
/** Version and type. */
export const HEADER_BYTES = 2;
/** Version, type and link id. */
export const LINK_HEADER_BYTES = 6;

export function encodeLinkDatagram(type, linkId, payload) {
  const bytes = concatBytes([PROTOCOL_VERSION, type, 0, 0, 0, 0], payload);
  createView(bytes).setUint32(HEADER_BYTES, linkId);
  return bytes;
}

export function decodeLinkDatagram(bytes) {
  if (bytes.length < LINK_HEADER_BYTES || bytes[0] !== PROTOCOL_VERSION) return null;
  const linkId = createView(bytes).getUint32(HEADER_BYTES);
  return { type: bytes[1], linkId, payload: bytes.subarray(LINK_HEADER_BYTES) };
}
