import { createCipheriv, createDecipheriv, createSecretKey, randomFillSync } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;

function seal(key, nonce, plaintext) {
  const encryptor = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([encryptor.update(plaintext), encryptor.final(), encryptor.getAuthTag()]);
}

function open(key, nonce, sealed) {
  if (sealed.length < TAG_BYTES) return null;
  const decryptor = createDecipheriv(ALGORITHM, key, nonce);
  decryptor.setAuthTag(sealed.subarray(-TAG_BYTES));
  const plaintext = decryptor.update(sealed.subarray(0, -TAG_BYTES));
  try {
    decryptor.final();
    return plaintext;
  } catch {
    // final() reports a tag mismatch by throwing.
    return null;
  }
}

export const cipher = {
  getRandomBytes: (count) => randomFillSync(new Uint8Array(count)),
  createKey(bytes) {
    const key = createSecretKey(bytes);
    return {
      seal: (nonce, input, onResult) => onResult(seal(key, nonce, input)),
      open: (nonce, input, onResult) => onResult(open(key, nonce, input)),
    };
  },
};
