import { z } from 'zod';

import { MAX_SPEAKER_COUNT } from '../model/limits.js';
import * as model from '../model/schemas.js';

const { deviceIdSchema, routeKeySchema, timestampSchema } = model;

/**
 * Each document is one storage item that holds some fields of one store. A `value` is valid or not as a whole, and a
 * `collection` entry by entry. Fields that change together share a document, since only a single write is atomic.
 */
export const DOCUMENTS = [
  { key: 'roomchoir.identity', storeName: 'identity', values: { name: model.nameSchema } },
  { key: 'roomchoir.settings', storeName: 'settings', values: model.settingsSchema.shape },
  { key: 'roomchoir.preferences', storeName: 'preferences', values: model.preferencesSchema.shape },
  {
    key: 'roomchoir.devices',
    storeName: 'saved',
    collections: { devices: { entrySchema: model.savedDeviceSchema, keyField: 'id' } },
  },
  {
    key: 'roomchoir.trust',
    storeName: 'saved',
    collections: {
      trustedHosts: { entrySchema: model.trustedHostSchema, keyField: 'hostId' },
      revokedHosts: { entrySchema: timestampSchema, keySchema: deviceIdSchema },
    },
  },
  {
    key: 'roomchoir.routes',
    storeName: 'saved',
    collections: {
      routeProfiles: { entrySchema: model.routeProfileSchema, keyField: 'routeKey' },
      deletedRoutes: { entrySchema: timestampSchema, keySchema: routeKeySchema },
    },
  },
  {
    key: 'roomchoir.speakers',
    storeName: 'saved',
    values: { lastSpeakerIds: z.array(deviceIdSchema).max(MAX_SPEAKER_COUNT) },
    collections: { speakerConfigs: { entrySchema: model.speakerConfigSchema, keyField: 'deviceId' } },
  },
  {
    key: 'roomchoir.groups',
    storeName: 'saved',
    collections: { groups: { entrySchema: model.groupSchema, keyField: 'id' } },
  },
].map((document) => ({ values: {}, collections: {}, ...document }));
