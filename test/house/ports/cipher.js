import { createCipheriv, createDecipheriv, createSecretKey } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;
/** The mean round trip of a call to an asynchronous native module. */
const ASYNC_LATENCY_US = 700;

function sealBytes(key, nonce, input) {
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const sealed = new Uint8Array(input.length + TAG_BYTES);
  sealed.set(cipher.update(input));
  cipher.final();
  sealed.set(cipher.getAuthTag(), input.length);
  return sealed;
}

function openBytes(key, nonce, input) {
  if (input.length < TAG_BYTES) return null;
  const decipher = createDecipheriv(ALGORITHM, key, nonce);
  const opened = decipher.setAuthTag(input.subarray(-TAG_BYTES)).update(input.subarray(0, -TAG_BYTES));
  try {
    decipher.final();
  } catch {
    // final() throws for a wrong tag, which the port reports as null.
    return null;
  }
  return new Uint8Array(opened.buffer, opened.byteOffset, opened.length);
}

/** Real AES-GCM with seeded random bytes. `getRandomBytes` overrides a draw wherever it returns bytes. */
export function createCipherPort({ random, thread }, { isAsync = false, getRandomBytes } = {}) {
  function deliverResult(result, onResult) {
    if (isAsync) thread.postAfter(random.getExponential(ASYNC_LATENCY_US), () => onResult(result));
    else onResult(result);
  }

  function createKey(keyBytes) {
    const key = createSecretKey(keyBytes);
    const bindOperation = (operation) => (nonce, input, onResult) =>
      deliverResult(operation(key, nonce, input), onResult);
    return { seal: bindOperation(sealBytes), open: bindOperation(openBytes) };
  }

  return { createKey, getRandomBytes: (count) => getRandomBytes?.(count) ?? random.getBytes(count) };
}
