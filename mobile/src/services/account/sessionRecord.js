import { settingsSchema, timestampSchema } from '@roomchoir/core/model/schemas.js';
import { z } from 'zod';

const STORAGE_KEY = 'roomchoir.account';
const RECORD_VERSION = 1;

const sessionRecordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  user: z.object({ id: z.string(), email: z.string() }),
  lastBackupAt: timestampSchema.nullable(),
  // The common ancestor for the three-way merge of settings.
  baseSettings: settingsSchema,
  // The settings of the last save, whose response may have been lost.
  sentSettings: settingsSchema.nullable(),
});

export function createSessionRecord(user, settings) {
  return { version: RECORD_VERSION, user, lastBackupAt: null, baseSettings: settings, sentSettings: null };
}

/** Resolves to null when nobody is signed in, which a launch can thus tell without initializing Firebase. */
export async function readSessionRecord(storage) {
  const text = await storage.getItem(STORAGE_KEY);
  return text ? sessionRecordSchema.parse(JSON.parse(text)) : null;
}

export function writeSessionRecord(storage, record) {
  return storage.setItem(STORAGE_KEY, JSON.stringify(record));
}

export function removeSessionRecord(storage) {
  return storage.removeItem(STORAGE_KEY);
}
