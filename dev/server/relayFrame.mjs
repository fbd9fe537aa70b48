// A binary WebSocket message holds one or more datagrams, because a browser spends far more on a message than on its
// bytes. Each datagram is its remote UDP port and its length, as big-endian uint16s, and then its payload.
const HEADER_BYTES = 4;
/** A 1,500-byte Wi-Fi frame less the IPv4 and UDP headers. */
const MAX_PAYLOAD_BYTES = 1472;

export function encodeRelayFrame(datagrams) {
  const frame = new Uint8Array(datagrams.reduce((sum, { payload }) => sum + HEADER_BYTES + payload.length, 0));
  const view = new DataView(frame.buffer);
  let offset = 0;
  for (const { port, payload } of datagrams) {
    view.setUint16(offset, port);
    view.setUint16(offset + 2, payload.length);
    frame.set(payload, offset + HEADER_BYTES);
    offset += HEADER_BYTES + payload.length;
  }
  return frame;
}

/** Returns `[{ port, payload }]`. Throws a RangeError for a truncated frame or an oversized datagram. */
export function decodeRelayFrame(frame) {
  const view = new DataView(frame.buffer, frame.byteOffset, frame.length);
  const datagrams = [];
  let offset = 0;
  while (offset < frame.length) {
    const length = view.getUint16(offset + 2);
    const endOffset = offset + HEADER_BYTES + length;
    if (length > MAX_PAYLOAD_BYTES || endOffset > frame.length) {
      throw new RangeError(`A datagram of ${length} bytes exceeds ${MAX_PAYLOAD_BYTES} bytes or its frame.`);
    }
    datagrams.push({ port: view.getUint16(offset), payload: frame.subarray(offset + HEADER_BYTES, endOffset) });
    offset = endOffset;
  }
  return datagrams;
}
