import { gcm } from '@noble/ciphers/aes.js';

// The native module is synchronous, which Web Crypto is not.
export const cipherModule = {
  seal: (key, nonce, input) => gcm(key, nonce).encrypt(input),

  open(key, nonce, input) {
    try {
      return gcm(key, nonce).decrypt(input);
    } catch {
      // The library reports a failed authentication by throwing, and the native module by null.
      return null;
    }
  },
};
