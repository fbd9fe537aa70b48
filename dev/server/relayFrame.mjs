// One binary WebSocket message is one datagram: the remote UDP port as a big-endian uint16, then the payload.
export const FRAME_HEADER_BYTES = 2;

export function encodeRelayFrame(port, payload) {
  const frame = new Uint8Array(FRAME_HEADER_BYTES + payload.length);
  new DataView(frame.buffer).setUint16(0, port);
  frame.set(payload, FRAME_HEADER_BYTES);
  return frame;
}

export function decodeRelayFrame(frame) {
  return {
    port: new DataView(frame.buffer, frame.byteOffset).getUint16(0),
    payload: frame.subarray(FRAME_HEADER_BYTES),
  };
}
