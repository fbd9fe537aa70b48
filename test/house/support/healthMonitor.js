import assert from 'node:assert/strict';

import { getCard, getRoomStats, getSourceSession, getSpeakerSession } from './selectors.js';
import { startSession } from './session.js';

const ERROR_LIMITS_US = { green: 5000, amber: 20_000 };
const CHECK_INTERVAL_SECONDS = 0.1;
/** Time for a device to notice a fault, report it, and refresh the other end's figures. */
const GRACE_US = 2e6;

const getErrorLimitUs = (viewer, room) => ERROR_LIMITS_US[getRoomStats(viewer, room)?.health] ?? Infinity;

/** A tone filter shifts the probe's phases, so the judge can time only a room that has none. */
const hasFlatTone = (card) => card?.bassDb === 0 && card.trebleDb === 0 && !card.isSmallSpeaker;

/** Fails the run once a health dot or a speaker's "playing" has contradicted the sound for longer than `GRACE_US`. */
export function monitorHealth({ house, source, speakers }) {
  const violationStartsUs = new Map();

  function isSoundExpected(room) {
    const card = getCard(source, room);
    if (!card || !source.capture.hasMusic()) return false;
    const { masterVolume, sourcePlaysAlong } = getSourceSession(source);
    return masterVolume > 0 && card.volume > 0 && !card.muted && (room !== source || sourcePlaysAlong);
  }

  function findViolation(viewer, room) {
    if (!viewer.isRunning()) return null;
    const health = getRoomStats(viewer, room)?.health;
    if (!house.isPlaying(room)) {
      if (!isSoundExpected(room)) return null;
      if (getSpeakerSession(viewer)?.state === 'playing') return '"playing" over silence';
      return health === 'green' ? 'a green dot over silence' : null;
    }
    if (!house.isPlaying(source) || ![source, room].every((target) => hasFlatTone(getCard(source, target))))
      return null;

    const getAlignedDelayUs = (target) => house.getDelayUs(target) + getCard(source, target).manualOffsetMs * 1000;
    const errorUs = Math.abs(getAlignedDelayUs(room) - getAlignedDelayUs(source));
    // The distance between two rooms is the fault of either, so the worse dot has to cover it.
    const limitUs = Math.max(getErrorLimitUs(viewer, room), getErrorLimitUs(source, source));
    return errorUs >= limitUs ? `a ${health} dot at a true error of ${Math.round(errorUs)} us` : null;
  }

  function checkView(viewer, room) {
    const label = `${viewer.name}'s view of ${room.name}`;
    const violation = findViolation(viewer, room);
    const nowUs = house.getTrueTimeUs();
    if (!violation) violationStartsUs.delete(label);
    else if (!violationStartsUs.has(label)) violationStartsUs.set(label, nowUs);
    else assert.ok(nowUs - violationStartsUs.get(label) < GRACE_US, `${label} shows ${violation} at ${nowUs / 1e6} s.`);
  }

  house.repeat(CHECK_INTERVAL_SECONDS, () => {
    checkView(source, source);
    for (const speaker of speakers) {
      checkView(source, speaker);
      checkView(speaker, speaker);
    }
  });
}

/** `startSession`, with the health dots checked against the sound from the moment that all rooms play. */
export async function startMonitoredSession({ settleSeconds = 5, ...options } = {}) {
  const session = await startSession({ ...options, settleSeconds: 0 });
  monitorHealth(session);
  await session.house.run(settleSeconds);
  return session;
}
