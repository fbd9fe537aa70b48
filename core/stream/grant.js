import base64 from 'base64-js';
import { z } from 'zod';

const KEY_BYTES = 32;

const keySchema = z.object({
  id: z.number().int().min(0).max(0xffff),
  secret: z.string().regex(/^[A-Za-z0-9+/]{43}=$/),
});

/** What a speaker needs to join a stream: a key for its own reports, and the current and next audio keys. */
export const grantSchema = z.object({
  id: z.string().min(1).max(32),
  reportKey: keySchema,
  audioKeys: z.array(keySchema).min(1).max(2),
});

export const importKey = (cipher, { id, secret }) => ({
  id,
  secret,
  cipherKey: cipher.createKey(base64.toByteArray(secret)),
});

export const generateKey = (cipher, id) =>
  importKey(cipher, { id: id & 0xffff, secret: base64.fromByteArray(cipher.getRandomBytes(KEY_BYTES)) });

export const generateGrantId = (cipher) => base64.fromByteArray(cipher.getRandomBytes(12));

const exportKey = ({ id, secret }) => ({ id, secret });

export const createGrant = (id, reportKey, audioKeys) => ({
  id,
  reportKey: exportKey(reportKey),
  audioKeys: audioKeys.map(exportKey),
});
