import { z } from 'zod';

import {
  deviceIdSchema,
  routeKeySchema,
  routeProfileSchema,
  settingsSchema,
  timestampSchema,
  trustedHostSchema,
} from '../model/schemas.js';

export const BACKUP_VERSION = 1;
/** Entries in each list. A household has tens at most. */
export const MAX_BACKUP_ENTRY_COUNT = 200;
/** Removal records in each list. The oldest are dropped first. */
export const MAX_BACKUP_REMOVAL_COUNT = 500;
/** UTF-8 bytes of JSON: a quarter of Firestore's 1 MiB document limit. */
export const MAX_BACKUP_SIZE_BYTES = 256 * 1024;
/** The largest valid Date, which leaves getNextTimestamp headroom below Number.MAX_SAFE_INTEGER. */
const MAX_TIMESTAMP_MS = 8.64e15;

const backupTimestampSchema = timestampSchema.max(MAX_TIMESTAMP_MS);

const backupSettingsSchema = z.strictObject({ ...settingsSchema.shape, updatedAt: backupTimestampSchema });
const backupHostSchema = z.strictObject({ ...trustedHostSchema.shape, grantedAt: backupTimestampSchema });
const backupProfileSchema = z.strictObject({
  ...routeProfileSchema.pick({ routeKey: true, label: true, measuredLatencyMs: true, manualOffsetMs: true }).shape,
  updatedAt: backupTimestampSchema,
});

function createListSchema(itemSchema, keyField, maxCount) {
  return z
    .array(itemSchema)
    .max(maxCount)
    .refine((items) => new Set(items.map((item) => item[keyField])).size === items.length, `Duplicate ${keyField}`);
}

function createRemovalListSchema(keySchema) {
  const removalSchema = z.strictObject({ key: keySchema, removedAt: backupTimestampSchema });
  return createListSchema(removalSchema, 'key', MAX_BACKUP_REMOVAL_COUNT);
}

/** Everything that leaves the device. Objects are strict, so an unlisted field is refused rather than stored. */
export const backupSchema = z.strictObject({
  version: z.literal(BACKUP_VERSION),
  settings: backupSettingsSchema,
  trustedHosts: createListSchema(backupHostSchema, 'hostId', MAX_BACKUP_ENTRY_COUNT),
  routeProfiles: createListSchema(backupProfileSchema, 'routeKey', MAX_BACKUP_ENTRY_COUNT),
  revokedHosts: createRemovalListSchema(deviceIdSchema),
  deletedRoutes: createRemovalListSchema(routeKeySchema),
});
