import nacl from 'tweetnacl';

import { concatBytes, createView, encodeText, splitBytes } from './bytes.js';

export const KEY_BYTES = nacl.box.publicKeyLength;
const SHORT_NONCE_BYTES = 8;
const LONG_NONCE_BYTES = 16;
export const COUNTED_BOX_OVERHEAD_BYTES = SHORT_NONCE_BYTES + nacl.box.overheadLength;
export const RANDOM_BOX_OVERHEAD_BYTES = LONG_NONCE_BYTES + nacl.box.overheadLength;
const UINT32_RANGE = 2 ** 32;

// CurveZMQ's 24-byte nonce is a label that is not sent, and a suffix that precedes the box on the wire.
function sealBox(key, label, nonceSuffix, plaintext) {
  const nonce = concatBytes(encodeText(label), nonceSuffix);
  return concatBytes(nonceSuffix, nacl.box.after(new Uint8Array(plaintext), nonce, key));
}

function openBox(key, label, bytes, suffixByteCount) {
  if (bytes.length < suffixByteCount) return null;
  const [nonceSuffix, box] = splitBytes(bytes, suffixByteCount);
  return nacl.box.open.after(box, concatBytes(encodeText(label), nonceSuffix), key);
}

/** Seals with a 16-character `label` and a 64-bit `counter`. */
export function sealCountedBox(key, label, counter, plaintext) {
  const nonceSuffix = new Uint8Array(SHORT_NONCE_BYTES);
  const view = createView(nonceSuffix);
  view.setUint32(0, Math.floor(counter / UINT32_RANGE));
  view.setUint32(4, counter % UINT32_RANGE);
  return sealBox(key, label, nonceSuffix, plaintext);
}

export const openCountedBox = (key, label, bytes) => openBox(key, label, bytes, SHORT_NONCE_BYTES);

/** Returns -1 where `bytes` is too short to hold a counter. */
export function readBoxCounter(bytes) {
  if (bytes.length < SHORT_NONCE_BYTES) return -1;
  const view = createView(bytes);
  return view.getUint32(0) * UINT32_RANGE + view.getUint32(4);
}

/** Seals with an 8-character `label` and 16 random bytes. */
export const sealRandomBox = (key, label, cipher, plaintext) =>
  sealBox(key, label, cipher.getRandomBytes(LONG_NONCE_BYTES), plaintext);

export const openRandomBox = (key, label, bytes) => openBox(key, label, bytes, LONG_NONCE_BYTES);

export const generateKey = (cipher) => new Uint8Array(cipher.getRandomBytes(KEY_BYTES));

/** One X25519 operation. */
export const deriveKeyPair = (secretKey) => nacl.box.keyPair.fromSecretKey(secretKey);

/** One X25519 operation. */
export const deriveSharedKey = (publicKey, secretKey) => nacl.box.before(publicKey, secretKey);
