import { createChirp } from './chirp.js';
import { APPLY_MESSAGE, END_MESSAGE, READY_MESSAGE, START_MESSAGE } from './tuningMessages.js';

/** A room's side of "Tune rooms". The chirp plays at the room's own volume, so it is never louder than the music. */
export function createTuningResponder({ scheduler, messages, output, routeProfiles, stores }, { suppressMusic }) {
  let activeRun = null;

  function endRun() {
    if (!activeRun) return;
    activeRun.cancelTimeout();
    output.getPlayer()?.cancelCues();
    activeRun.restoreMusic();
    activeRun = null;
  }

  function startRun({ chirpTimeUs, slotIndex, durationMs }) {
    endRun();
    // The timeout brings the music back even if the source is never heard from again.
    activeRun = { restoreMusic: suppressMusic(), cancelTimeout: scheduler.startTimeout(endRun, durationMs) };
    const player = output.getPlayer();
    if (!player) return;

    // Cancelling the advance keeps the chirp inside its slot, however wrong the room's stored delays are.
    const advanceUs = player.getAdvanceUs();
    player.scheduleCue(createChirp(slotIndex), { sourceTimeUs: chirpTimeUs + advanceUs });
    const { routeKey, tunedDelayUs } = routeProfiles.getCurrent();
    messages.sendToHost(READY_MESSAGE.type, { chirpTimeUs, routeKey, advanceUs, tunedDelayUs });
  }

  function applyTunedDelay({ routeKey, tunedDelayUs }) {
    const isKnownRoute =
      routeKey === routeProfiles.getCurrent().routeKey || routeKey in stores.saved.getState().routeProfiles;
    if (isKnownRoute) routeProfiles.update(routeKey, { tunedDelayUs });
  }

  messages.onHostMessage(START_MESSAGE.type, START_MESSAGE.schema, startRun);
  messages.onHostMessage(END_MESSAGE.type, END_MESSAGE.schema, endRun);
  messages.onHostMessage(APPLY_MESSAGE.type, APPLY_MESSAGE.schema, applyTunedDelay);

  return { endRun };
}
