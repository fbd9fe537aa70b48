import { z } from 'zod';

import { MAX_SPEAKER_COUNT } from '../model/limits.js';
import { routeKeySchema, tunedDelaySchema } from '../model/schemas.js';

/** A run with the most speakers that a session can have lasts 48 s. */
const MAX_RUN_DURATION_MS = 60_000;

const defineMessage = (type, shape) => ({ type, schema: z.object(shape) });

/** Source to room: hold the music back for at most `durationMs`, and chirp at `chirpTimeUs` on the source's clock. */
export const START_MESSAGE = defineMessage('tuning.start', {
  chirpTimeUs: z.number(),
  slotIndex: z.number().int().min(0).max(MAX_SPEAKER_COUNT),
  durationMs: z.number().min(0).max(MAX_RUN_DURATION_MS),
});

/** Room to source: the chirp of `chirpTimeUs` is scheduled, and this is how the room's music is timed now. */
export const READY_MESSAGE = defineMessage('tuning.ready', {
  chirpTimeUs: z.number(),
  routeKey: routeKeySchema,
  advanceUs: z.number(),
  tunedDelayUs: tunedDelaySchema,
});

/** Source to room: the run is over. */
export const END_MESSAGE = defineMessage('tuning.end', {});

/** Source to room: store this tuned delay. */
export const APPLY_MESSAGE = defineMessage('tuning.apply', {
  routeKey: routeKeySchema,
  tunedDelayUs: tunedDelaySchema,
});
