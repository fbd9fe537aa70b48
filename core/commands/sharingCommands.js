import { z } from 'zod';

import { createError, parseInput } from '../model/errors.js';
import { CONSENT_ANSWERS, MAX_SPEAKER_COUNT } from '../model/limits.js';
import { deviceIdSchema } from '../model/schemas.js';
import { requireDevice } from './guards.js';

const optionsSchema = z.object({ speakerIds: z.array(deviceIdSchema).default([]) });
const consentAnswerSchema = z.enum(CONSENT_ANSWERS);

export function createSharingCommands(context, { sharing, consent }) {
  const { sessions } = context;

  function startSharing(options) {
    const { speakerIds } = parseInput(optionsSchema, options ?? {}, 'options');
    if (speakerIds.length > MAX_SPEAKER_COUNT) {
      throw createError(
        'limitReached',
        `speakerIds has ${speakerIds.length} entries; the limit is ${MAX_SPEAKER_COUNT}.`,
      );
    }
    for (const id of speakerIds) requireDevice(context, id);
    return sharing.start({ speakerIds });
  }

  function inviteSpeaker(unparsedId) {
    const { id, updateNeeded } = requireDevice(context, unparsedId);
    if (updateNeeded) throw createError('updateNeeded', `Device ${id} speaks another protocol version.`);
    return sharing.start({ speakerIds: [id] });
  }

  return {
    startSharing,
    inviteSpeaker,
    removeSpeaker: (id) => sessions.source?.removeSpeaker(parseInput(deviceIdSchema, id, 'id')),
    stopSharing: () => sharing.stop({ shouldPausePlayer: false }),
    stopPlaying: () => sessions.speaker?.end('left'),
    answerTakeover: (shouldTakeOver) =>
      sharing.answerTakeover(parseInput(z.boolean(), shouldTakeOver, 'shouldTakeOver')),
    answerYieldRequest: (shouldYield) =>
      sharing.answerYieldRequest(parseInput(z.boolean(), shouldYield, 'shouldYield')),
    answerConsent: (answer) => consent.answer(parseInput(consentAnswerSchema, answer, 'answer')),
  };
}
