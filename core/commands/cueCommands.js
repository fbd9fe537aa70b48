import { z } from 'zod';

import { CHIME_CUE, TICK_CUE } from '../audio/cues.js';
import { requireRoomId, requireSource } from './guards.js';

const TICK_COUNT = 4;
const TICK_INTERVAL_US = 500_000;
const FIRST_TICK_DELAY_US = 1_000_000;
/** What the player needs to mix a cue in, beyond the output's lead. */
const CUE_NOTICE_MS = 250;

/** Test sync and Identify. A repeated tap is ignored while the cue sounds, since two at once would be twice as loud. */
export function createCueCommands(context) {
  const { ports, stores, messages, output } = context;
  let ticksEndUs = -Infinity;
  let chimeEndUs = -Infinity;

  function testSync() {
    requireSource(context);
    const sourceTimeUs = ports.clock.getTimeUs() + FIRST_TICK_DELAY_US;
    if (sourceTimeUs < ticksEndUs) return;
    ticksEndUs = sourceTimeUs + TICK_COUNT * TICK_INTERVAL_US;
    const { rooms } = stores.session.getState().source;
    for (const roomId of Object.keys(rooms)) messages.sendToRoom(roomId, 'cue.ticks', { sourceTimeUs });
  }

  function identifyRoom(id) {
    requireSource(context);
    messages.sendToRoom(requireRoomId(context, id), 'cue.chime', {});
  }

  function playTicks({ sourceTimeUs }) {
    for (let index = 0; index < TICK_COUNT; index += 1) {
      output.getPlayer()?.scheduleCue(TICK_CUE, { sourceTimeUs: sourceTimeUs + index * TICK_INTERVAL_US });
    }
  }

  function playChime() {
    const player = output.getPlayer();
    if (!player) return;
    const localTimeUs = ports.clock.getTimeUs() + (output.getRing().getLeadMs() + CUE_NOTICE_MS) * 1000;
    if (localTimeUs < chimeEndUs) return;
    chimeEndUs = localTimeUs + CHIME_CUE.durationUs;
    player.scheduleCue(CHIME_CUE, { localTimeUs });
  }

  messages.onHostMessage('cue.ticks', z.object({ sourceTimeUs: z.number() }), playTicks);
  messages.onHostMessage('cue.chime', z.object({}), playChime);

  return { testSync, identifyRoom };
}
