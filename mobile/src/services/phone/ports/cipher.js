export function createCipherPort(nativeCipher, Crypto) {
  return {
    getRandomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),
    createKey: (key) => ({
      seal: (nonce, input, additionalData, onResult) => onResult(nativeCipher.seal(key, nonce, input, additionalData)),
      open: (nonce, input, additionalData, onResult) =>
        onResult(nativeCipher.open(key, nonce, input, additionalData) ?? null),
    }),
  };
}
