import { MAX_RATE_CORRECTION } from '../audio/rateControl.js';

const GREEN_LIMIT_US = 5000;
const AMBER_LIMIT_US = 20_000;

/** A room that has sent nothing for this long is away. Wi-Fi scans stall a radio for up to 200 ms. */
export const SILENCE_TIMEOUT_US = 600_000;

const roundToStep = (value, step) => Math.round(value / step) * step + 0;
const roundToTenth = (value) => Math.round(value * 10) / 10 + 0;

function getHealth(status, hasWeakNetwork, isSoundDue) {
  if (status.isAudioBlocked || (hasWeakNetwork && !status.isPlaying)) return 'red';
  if (!status.isSynchronized || (isSoundDue && !status.isPlaying)) return 'unknown';
  if (status.syncErrorUs < GREEN_LIMIT_US) return 'green';
  return status.syncErrorUs < AMBER_LIMIT_US ? 'amber' : 'red';
}

function getProblem(status, hasWeakNetwork, hasSlowOutput) {
  if (status.isAudioBlocked) return 'audioBlocked';
  if (hasWeakNetwork) return 'weakNetwork';
  if (Math.abs(status.ratePpm) > MAX_RATE_CORRECTION * 1e6) return 'outputDrift';
  return hasSlowOutput ? 'slowOutput' : null;
}

/** Turns a room's status, or null for a room that is away, into the figures that the screens show. */
export function createRoomStats(status, { bufferMs, isSoundDue, hasWeakNetwork, hasSlowOutput }) {
  const isMeasured = status !== null && status.isSynchronized;
  return {
    health: status ? getHealth(status, hasWeakNetwork, isSoundDue) : 'unknown',
    problem: status ? getProblem(status, hasWeakNetwork, hasSlowOutput) : 'noReports',
    syncErrorUs: isMeasured ? roundToStep(status.syncErrorUs, 10) : null,
    clockOffsetUs: isMeasured ? roundToStep(status.clockOffsetUs, 1) : null,
    roundTripUs: isMeasured ? roundToStep(status.roundTripUs, 10) : null,
    driftPpm: isMeasured ? roundToTenth(status.driftPpm) : null,
    lossPercent: status ? roundToTenth(status.lossPercent) : null,
    bufferMs,
  };
}
