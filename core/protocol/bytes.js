const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export const encodeText = (text) => textEncoder.encode(text);
export const encodeJson = (value) => encodeText(JSON.stringify(value));
export const createView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Returns the validated value, or null where `text` is not JSON that matches `schema`. */
export function parseJson(text, schema) {
  try {
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch (error) {
    // Hermes reports nesting that is too deep as a RangeError.
    if (error.name === 'SyntaxError' || error.name === 'RangeError') return null;
    throw error;
  }
}

export const decodeJson = (bytes, schema) => parseJson(textDecoder.decode(bytes), schema);

export function concatBytes(...parts) {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns a copy of each field with the given length, followed by a copy of the remainder. */
export function splitBytes(bytes, ...lengths) {
  let offset = 0;
  return [...lengths, bytes.length].map((length) => {
    offset += length;
    return new Uint8Array(bytes.subarray(offset - length, offset));
  });
}

/** Not constant-time: for public values only. */
export function areBytesEqual(first, second) {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1) if (first[index] !== second[index]) return false;
  return true;
}
