// A message is two little-endian uint32 lengths, a JSON header of the first length and a payload of the second.

const PREFIX_BYTES = 8;

/** `samples` is an optional `Float32Array`. */
export function encodeMessage(header, samples = new Float32Array(0)) {
  const json = Buffer.from(JSON.stringify(header));
  const prefix = Buffer.alloc(PREFIX_BYTES);
  prefix.writeUInt32LE(json.length, 0);
  prefix.writeUInt32LE(samples.byteLength, 4);
  return Buffer.concat([prefix, json, new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)]);
}

/** Returns a function that takes chunks of the stream, and calls `onMessage(header, samples)` for each message. */
export function createMessageDecoder(onMessage) {
  let buffered = Buffer.alloc(0);

  return function decodeChunk(chunk) {
    buffered = Buffer.concat([buffered, chunk]);
    while (buffered.length >= PREFIX_BYTES) {
      const payloadStart = PREFIX_BYTES + buffered.readUInt32LE(0);
      const messageEnd = payloadStart + buffered.readUInt32LE(4);
      if (buffered.length < messageEnd) return;
      const header = JSON.parse(buffered.toString('utf8', PREFIX_BYTES, payloadStart));
      // The copy aligns the samples.
      const samples = new Float32Array(new Uint8Array(buffered.subarray(payloadStart, messageEnd)).buffer);
      buffered = buffered.subarray(messageEnd);
      onMessage(header, samples);
    }
  };
}
