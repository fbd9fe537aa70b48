import { z } from 'zod';

import { endpointSchema } from './endpoint.js';
import * as limits from './limits.js';

export const createIntegerSchema = ({ min, max }) => z.number().int().min(min).max(max);

// Control characters and bidirectional overrides would let a name rewrite a terminal line or a dialog.
const UNPRINTABLE_PATTERN = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

export const normalizeName = (text) => text.replace(UNPRINTABLE_PATTERN, ' ').replace(/\s+/g, ' ').trim().normalize();

export const nameSchema = z.string().overwrite(normalizeName).min(1).max(limits.MAX_NAME_LENGTH);

/** Makes a valid name of text that the system supplies, which may be empty or too long. */
export function coerceName(text, fallbackName) {
  const clippedText = normalizeName(text ?? '').slice(0, limits.MAX_NAME_LENGTH);
  // Clipping can split a surrogate pair.
  return clippedText.replace(/[\ud800-\udbff]$/, '').trim() || fallbackName;
}

export const deviceIdSchema = z.string().trim().toLowerCase().pipe(z.uuid());
export const timestampSchema = z.number().int().nonnegative();
export const routeKeySchema = z
  .string()
  .min(1)
  .max(limits.MAX_ROUTE_KEY_LENGTH)
  .refine((routeKey) => !(routeKey in Object.prototype));

export const volumeSchema = createIntegerSchema(limits.VOLUME_RANGE);
export const manualOffsetSchema = createIntegerSchema(limits.MANUAL_OFFSET_RANGE_MS);
export const latencySchema = createIntegerSchema(limits.LATENCY_RANGE_MS);
export const tunedDelaySchema = createIntegerSchema(limits.TUNED_DELAY_RANGE_US);
export const toneSchema = createIntegerSchema(limits.TONE_RANGE_DB);
export const channelSchema = z.enum(limits.CHANNELS);

export const settingsSchema = z.object({
  language: z.enum(limits.LANGUAGES),
  theme: z.enum(limits.THEMES),
  bufferMode: z.enum(limits.BUFFER_MODES),
  startOnBoot: z.boolean(),
  updatedAt: timestampSchema,
});

export const trustedHostSchema = z.object({
  hostId: deviceIdSchema,
  hostName: nameSchema,
  grantedAt: timestampSchema,
});

export const routeProfileSchema = z.object({
  routeKey: routeKeySchema,
  kind: z.enum(limits.ROUTE_KINDS),
  label: nameSchema,
  measuredLatencyMs: latencySchema.nullable(),
  measuredBy: deviceIdSchema.nullable(),
  manualOffsetMs: manualOffsetSchema,
  tunedDelayUs: tunedDelaySchema,
  updatedAt: timestampSchema,
});

export const platformSchema = z.enum(limits.PLATFORMS);
export const sleepMinutesSchema = createIntegerSchema(limits.SLEEP_TIMER_RANGE_MINUTES);

export const preferencesSchema = z.object({
  hasSeenIntro: z.boolean(),
  keepReady: z.boolean(),
  allowRemote: z.boolean(),
  sourcePlaysAlong: z.boolean(),
  localVolume: volumeSchema,
  masterVolume: volumeSchema,
  volumeLimit: volumeSchema,
  outputDeviceId: z.string().min(1).max(512).nullable(),
});

/** What a source remembers of each room. */
export const roomConfigSchema = z.object({
  volume: volumeSchema,
  muted: z.boolean(),
  channel: channelSchema,
  bassDb: toneSchema,
  trebleDb: toneSchema,
  isSmallSpeaker: z.boolean(),
});

export const roomChangesSchema = roomConfigSchema.extend({ manualOffsetMs: manualOffsetSchema }).partial();

export const speakerConfigSchema = roomConfigSchema.extend({ deviceId: deviceIdSchema });

export const savedDeviceSchema = endpointSchema.extend({
  id: deviceIdSchema,
  name: nameSchema,
  alias: nameSchema.nullable(),
  platform: platformSchema,
  hasPlayed: z.boolean(),
  lastSeenAt: timestampSchema,
});

export const groupSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  speakers: z
    .array(speakerConfigSchema.pick({ deviceId: true, volume: true, channel: true }))
    .min(1)
    .max(limits.MAX_SPEAKER_COUNT),
});
