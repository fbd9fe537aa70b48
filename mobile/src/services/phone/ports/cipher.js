export function createCipherPort(nativeCipher, Crypto) {
  return {
    getRandomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),
    createKey: (key) => ({
      seal: (nonce, input, onResult) => onResult(nativeCipher.seal(key, nonce, input)),
      open: (nonce, input, onResult) => onResult(nativeCipher.open(key, nonce, input) ?? null),
    }),
  };
}
