import { reportError } from '../reportError.js';
import { startTimeout } from './timers.js';

const POLL_INTERVAL_MS = 250;
/** Longer than the gap between two tracks or videos of the app that interrupted. */
const RESUME_AFTER_IDLE_MS = 3000;
/** The focus outlives a ring that is about to be replaced: iOS grants none to an app in the background. */
const ABANDON_DELAY_MS = 3000;

/**
 * Holds the system's audio focus for a speaker. After a loss, calls `onInterruption(true)`, then `onPoll()`
 * periodically, and `onInterruption(false)` when the focus returns or neither a call nor a player is left.
 */
export function createAudioFocus({ nativeOutput, clock, onInterruption, onPoll }) {
  let subscription = null;
  let stopPolling = null;
  let cancelAbandon = null;

  function endInterruption() {
    if (!stopPolling) return;
    stopPolling();
    stopPolling = null;
    onInterruption(false);
  }

  function beginInterruption() {
    if (stopPolling) return;
    let idleMs = 0;
    stopPolling = clock.startTicks(POLL_INTERVAL_MS, () => {
      onPoll();
      const { isInCall, isPlayerActive } = nativeOutput.getAudioActivity();
      idleMs = isInCall || isPlayerActive ? 0 : idleMs + POLL_INTERVAL_MS;
      if (idleMs >= RESUME_AFTER_IDLE_MS) endInterruption();
    });
    onInterruption(true);
  }

  const handleFocusChange = ({ hasFocus }) => (hasFocus ? endInterruption() : beginInterruption());

  async function request() {
    cancelAbandon?.();
    subscription = subscription ?? nativeOutput.addListener('onFocusChange', handleFocusChange);
    const hasFocus = await nativeOutput.requestFocus();
    handleFocusChange({ hasFocus });
    return hasFocus;
  }

  function abandon() {
    cancelAbandon?.();
    if (!subscription) return;
    subscription.remove();
    subscription = null;
    endInterruption();
    nativeOutput.abandonFocus().catch(reportError('abandon the audio focus'));
  }

  function scheduleAbandon() {
    cancelAbandon?.();
    if (subscription) cancelAbandon = startTimeout(clock, ABANDON_DELAY_MS, abandon);
  }

  /** Gives other players a permanent loss of the focus, after which they do not resume by themselves. */
  async function interruptPlayers() {
    await nativeOutput.requestFocus();
    // A speaker may have taken the focus meanwhile, and keeps it.
    if (!subscription) await nativeOutput.abandonFocus();
  }

  return { request, abandon, scheduleAbandon, endInterruption, interruptPlayers };
}
