import { SESSION_POLL_INTERVAL_MS } from './timing.js';

/** Slow enough not to wake someone who is falling asleep. */
const FADE_MS = 20_000;
/** The gain follows one poll late, and ramps for another. */
const SILENT_MARGIN_MS = 2 * SESSION_POLL_INTERVAL_MS;
/** A peer's repeated report of one deadline varies by its delivery time. */
const SAME_DEADLINE_TOLERANCE_MS = 1000;

/** A countdown on the monotonic clock, so that a step of the wall clock does not move it. */
export function createSleepTimer({ scheduler, getWallTimeMs }) {
  let deadlineMs = Infinity;
  let endsAt = null;

  const getExactRemainingMs = () => Math.max(deadlineMs - scheduler.getTimeMs(), 0);
  const getRemainingMs = () => (deadlineMs === Infinity ? null : Math.floor(getExactRemainingMs()));

  /** Null cancels. */
  function setRemainingMs(remainingMs) {
    deadlineMs = scheduler.getTimeMs() + (remainingMs ?? Infinity);
  }

  function getEndsAt() {
    if (deadlineMs === Infinity) return null;
    const currentEndsAt = getWallTimeMs() + getRemainingMs();
    if (endsAt === null || Math.abs(currentEndsAt - endsAt) > SAME_DEADLINE_TOLERANCE_MS) endsAt = currentEndsAt;
    return endsAt;
  }

  function getFadeGain() {
    return Math.min(Math.max(getExactRemainingMs() - SILENT_MARGIN_MS, 0) / FADE_MS, 1) ** 2;
  }

  return { setRemainingMs, getRemainingMs, getEndsAt, getFadeGain, hasEnded: () => getExactRemainingMs() === 0 };
}
