import { MAX_RATE_CORRECTION } from '../audio/rateControl.js';
import { RAMP_PEAK_RATIO } from './bufferTimeline.js';

const INITIAL_MS = { adaptive: 120, extraStable: 400 };
const MIN_MS = 60;
const MAX_MS = 500;
const GROWTH_MS = 40;
const SHRINK_MS = 10;
const MIN_SPARE_MS = 10;
const CLEAN_US = 30e6;
/** Even quiet Wi-Fi leaves a packet this little about once an hour at 60 ms, which is not worth a crossfade. */
const NEAR_MISS_SPARE_MS = 5;

const MAX_LEAD_MS = 800;
/** The buffer never goes below the largest lead plus this. */
const LEAD_MARGIN_MS = 30;
/** A longer lead raises the adaptive buffer once it leaves the network less than this. */
const MIN_NETWORK_MARGIN_MS = 60;

/** Growth waits this long, to see whether the room turns out to be beyond help. */
const GROWTH_DELAY_US = 600_000;
/** A room reports its worst need of the last second, so one event is ignored for this long after it grew the buffer. */
const GROWTH_HOLDOFF_US = 1.2e6;
/** Cold code and the handshakes stall the start of a session once, which says nothing about the rest of it. */
const STARTUP_HOLDOFF_US = 3e6;
const UNRECOVERABLE_HOLD_US = 3e6;
/** Above this loss, the resend budget runs out. */
const MAX_RECOVERABLE_LOSS_PERCENT = 30;

/** A shorter ramp changes the rate by over 20 ppm a second, which spreads a pure tone above -87 dB. */
const MIN_RAMP_SECONDS = 50;
const MAX_RAMP_SECONDS = 600;
/** What a ramp leaves of each room's 500 ppm for correcting errors. */
const RESERVED_PPM = 60;

const roundUpToStep = (valueMs) => Math.ceil(valueMs / SHRINK_MS) * SHRINK_MS;

/** Whether even the largest buffer would not keep a room playing. */
export const isBeyondRecovery = (status) =>
  status.neededBufferMs > Math.max(MAX_MS, status.leadMs + LEAD_MARGIN_MS) ||
  status.lossPercent > MAX_RECOVERABLE_LOSS_PERCENT;

/**
 * Chooses the session's one buffer from the rooms' statuses, and announces each change on `timeline`. Shrinking leaves
 * `maxStallMs` above the floor, because 30 clean seconds do not predict the user's next tap.
 */
export function createBufferControl({ timeline, bufferMode, startTimeUs, maxStallMs = 0 }) {
  const unrecoverableUntilUs = new Map();
  let mode = bufferMode;
  let targetMs = INITIAL_MS[mode];
  let coveredLeadMs = MIN_MS - LEAD_MARGIN_MS;
  let cleanSinceUs = startTimeUs;
  let pendingNeeds = new Map();
  let growthDueUs = Infinity;
  let holdoffUntilUs = startTimeUs + STARTUP_HOLDOFF_US;
  let slowRoomId = null;
  timeline.addChange({ startUs: startTimeUs, fromMs: targetMs, toMs: targetMs, durationSeconds: 0 });

  const isUnrecoverable = (roomId, nowUs) => nowUs < (unrecoverableUntilUs.get(roomId) ?? -Infinity);

  /** A step takes effect within one buffer's length, but a ramp is still short of its target. */
  function getSpareMs(neededMs, nowUs) {
    const { toMs, durationSeconds } = timeline.getNewestChange();
    return (durationSeconds > 0 && toMs === targetMs ? timeline.getBufferUs(nowUs) / 1000 : targetMs) - neededMs;
  }

  /** Raises the target for the slowest output, and returns the lowest buffer that this output allows. */
  function coverSlowestOutput(rooms) {
    const slowest = rooms.reduce((room, other) => (other.status.leadMs > room.status.leadMs ? other : room));
    const leadMs = Math.min(MAX_LEAD_MS, slowest.status.leadMs);
    const floorMs = Math.max(MIN_MS, roundUpToStep(leadMs + LEAD_MARGIN_MS));
    if (mode === 'extraStable') {
      targetMs = Math.max(INITIAL_MS.extraStable, floorMs);
      slowRoomId = floorMs > INITIAL_MS.extraStable ? slowest.id : null;
      return floorMs;
    }
    if (leadMs > coveredLeadMs && targetMs - leadMs < MIN_NETWORK_MARGIN_MS) {
      targetMs += roundUpToStep(leadMs - coveredLeadMs);
      coveredLeadMs = leadMs;
    }
    targetMs = Math.max(floorMs, Math.min(MAX_MS, targetMs));
    coveredLeadMs = Math.min(coveredLeadMs, Math.max(leadMs, targetMs - MIN_NETWORK_MARGIN_MS, LEAD_MARGIN_MS));
    slowRoomId = floorMs > INITIAL_MS.adaptive ? slowest.id : null;
    return floorMs;
  }

  function recordNeed({ id, status }, nowUs) {
    if (isBeyondRecovery(status)) unrecoverableUntilUs.set(id, nowUs + UNRECOVERABLE_HOLD_US);
    if (isUnrecoverable(id, nowUs)) return;
    if (targetMs - SHRINK_MS - status.neededBufferMs < MIN_SPARE_MS) cleanSinceUs = nowUs;
    if (getSpareMs(status.neededBufferMs, nowUs) >= MIN_SPARE_MS || nowUs < holdoffUntilUs) return;
    pendingNeeds.set(id, Math.max(pendingNeeds.get(id) ?? 0, status.neededBufferMs));
    growthDueUs = Math.min(growthDueUs, nowUs + GROWTH_DELAY_US);
  }

  function decideGrowth(rooms, renderedUntilUs, nowUs) {
    const needsMs = rooms.map(({ id }) => (isUnrecoverable(id, nowUs) ? 0 : (pendingNeeds.get(id) ?? 0)));
    const spareMs = getSpareMs(Math.max(0, ...needsMs), nowUs);
    if (mode === 'adaptive' && targetMs < MAX_MS && spareMs < MIN_SPARE_MS) {
      const isNearMissAfterShrinking = spareMs >= NEAR_MISS_SPARE_MS && targetMs < INITIAL_MS.adaptive;
      const hasStartedRamp = isNearMissAfterShrinking && tryStartRamp(SHRINK_MS, rooms, renderedUntilUs, nowUs);
      if (!hasStartedRamp) targetMs = Math.min(MAX_MS, targetMs + GROWTH_MS);
      holdoffUntilUs = nowUs + GROWTH_HOLDOFF_US - GROWTH_DELAY_US;
    }
    pendingNeeds = new Map();
    growthDueUs = Infinity;
  }

  /** `renderedUntilUs` is the capture time up to which a room may have rendered; the change starts after it. */
  function announceChange(durationSeconds, renderedUntilUs, nowUs) {
    const startUs = renderedUntilUs + timeline.getBufferUs(nowUs) + MIN_SPARE_MS * 1000;
    const fromMs = Math.fround(timeline.getBufferUs(startUs) / 1000);
    timeline.addChange({ startUs, fromMs, toMs: targetMs, durationSeconds });
  }

  function getRampSeconds(rooms) {
    const usedPpm = Math.max(...rooms.map(({ status }) => status.ratePpm));
    const availablePpm = Math.max(0, MAX_RATE_CORRECTION * 1e6 - RESERVED_PPM - usedPpm);
    return Math.max(MIN_RAMP_SECONDS, Math.ceil((RAMP_PEAK_RATIO * SHRINK_MS * 1000) / availablePpm));
  }

  /** Returns false while another change is under way, or when a room has too little of its 500 ppm left. */
  function tryStartRamp(changeMs, rooms, renderedUntilUs, nowUs) {
    const { startUs, toMs, durationSeconds } = timeline.getNewestChange();
    if (targetMs !== toMs || nowUs < startUs + durationSeconds * 1e6) return false;
    const rampSeconds = getRampSeconds(rooms);
    if (rampSeconds > MAX_RAMP_SECONDS) return false;
    targetMs += changeMs;
    announceChange(rampSeconds, renderedUntilUs, nowUs);
    return true;
  }

  /** `rooms` is `[{ id, status }]` for each room that is present and audible. */
  function update({ rooms, emittedEndUs, nowUs }) {
    const floorMs = rooms.length > 0 ? coverSlowestOutput(rooms) : MIN_MS;
    const isAudioFlowing = rooms.length > 0 && nowUs - emittedEndUs < MAX_MS * 1000;
    if (!isAudioFlowing) cleanSinceUs = nowUs;
    for (const room of rooms) recordNeed(room, nowUs);
    const renderedUntilUs = Math.max(nowUs, emittedEndUs);
    if (nowUs >= growthDueUs) decideGrowth(rooms, renderedUntilUs, nowUs);

    // Each datagram carries one change, so the next waits until the last has begun.
    const { startUs, toMs } = timeline.getNewestChange();
    if (nowUs < startUs) return;
    if (targetMs !== toMs) return announceChange(0, renderedUntilUs, nowUs);

    const isClean = nowUs - Math.max(cleanSinceUs, startUs) >= CLEAN_US;
    if (mode === 'adaptive' && isClean && targetMs - SHRINK_MS >= floorMs + maxStallMs) {
      tryStartRamp(-SHRINK_MS, rooms, renderedUntilUs, nowUs);
    }
  }

  function setMode(nextMode) {
    if (nextMode === mode) return;
    mode = nextMode;
    targetMs = INITIAL_MS[mode];
    coveredLeadMs = MIN_MS - LEAD_MARGIN_MS;
  }

  return {
    update,
    setMode,
    isUnrecoverable,
    removeRoom: (roomId) => unrecoverableUntilUs.delete(roomId),
    getSlowRoomId: () => slowRoomId,
  };
}
