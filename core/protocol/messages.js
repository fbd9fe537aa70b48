import { z } from 'zod';

import { ROUTE_KINDS, SLEEP_TIMER_RANGE_MINUTES } from '../model/limits.js';
import * as model from '../model/schemas.js';
import { grantSchema } from '../stream/grant.js';

/** A platform that a later release adds is shown as a computer. */
export const deviceMetadataSchema = z.object({ name: model.nameSchema, platform: model.platformSchema.catch('linux') });

export const closeReasonSchema = z
  .enum(['stopped', 'left', 'declined', 'busy', 'timeout', 'sleepTimer', 'yielded', 'refused'])
  .catch('stopped');

const countSchema = z.number().int().nonnegative();
const sleepRemainingSchema = countSchema.max(SLEEP_TIMER_RANGE_MINUTES.max * 60_000).nullable();

export const frameSchema = z.object({
  receivedCount: countSchema,
  firstIndex: countSchema,
  messages: z.array(z.tuple([z.string(), z.unknown()])),
});

const hostStatusSchema = z.object({
  name: model.nameSchema,
  masterVolume: model.volumeSchema,
  isCaptureBlocked: z.boolean(),
  canUseRemote: z.boolean(),
  sleepRemainingMs: sleepRemainingSchema,
});

const roomStatusSchema = model.roomConfigSchema.extend({
  revision: countSchema,
  name: model.nameSchema,
  route: z.object({ key: model.routeKeySchema, kind: z.enum(ROUTE_KINDS), label: model.nameSchema }),
  manualOffsetMs: model.manualOffsetSchema,
  measuredLatencyMs: model.latencySchema.nullable(),
  tunedDelayUs: model.tunedDelaySchema,
  latencyMs: z.number().int().nullable(),
  volumeLimit: model.volumeSchema,
  pauseReason: z.enum(['interrupted', 'routeDropped', 'outputUnavailable']).nullable(),
  sleepRemainingMs: sleepRemainingSchema,
});

const MESSAGE_SCHEMAS = {
  invite: z.object({ config: model.roomConfigSchema, hostStatus: hostStatusSchema }),
  takeover: z.object({}),
  claim: z.object({ rank: countSchema, startedAt: model.timestampSchema }),
  grant: grantSchema,
  hostStatus: hostStatusSchema,
  roomChanges: model.roomChangesSchema.extend({ revision: countSchema }),
  roomStatus: roomStatusSchema,
  feature: z.object({ type: z.string(), body: z.unknown() }),
};

/** Returns the validated body, or null for an invalid one and for a type that only a later release knows. */
export function parseMessage(type, body) {
  if (!Object.hasOwn(MESSAGE_SCHEMAS, type)) return null;
  return MESSAGE_SCHEMAS[type].safeParse(body).data ?? null;
}
