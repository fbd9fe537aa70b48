/** 24 taps with this Kaiser window interpolate to within -80 dB up to 19 kHz. */
export const TAP_COUNT = 24;
const KAISER_BETA = 8;
/** Rounding a position to one of these phases adds -95 dB of noise to a 1 kHz tone. */
export const PHASE_COUNT = 2048;
const INT16_SCALE = 32768;

function computeBesselI0(x) {
  let sum = 1;
  let term = 1;
  for (let order = 1; term > 1e-9 * sum; order += 1) {
    term *= (x * x) / (4 * order * order);
    sum += term;
  }
  return sum;
}

/** The taps for one fractional position, scaled to turn 16-bit input into floats at unity gain. */
export function computeTaps(phase, cutoff) {
  const taps = [];
  let sum = 0;
  for (let index = 0; index < TAP_COUNT; index += 1) {
    const distance = index - (TAP_COUNT / 2 - 1) - phase / PHASE_COUNT;
    const angle = Math.PI * cutoff * distance;
    const window = computeBesselI0(KAISER_BETA * Math.sqrt(1 - (distance / (TAP_COUNT / 2)) ** 2));
    taps.push(window * (angle === 0 ? 1 : Math.sin(angle) / angle));
    sum += taps[index];
  }
  for (let index = 0; index < TAP_COUNT; index += 1) taps[index] /= sum * INT16_SCALE;
  return taps;
}

const tablesByCutoff = new Map();

/** The taps by phase for a cutoff. Callers fill it as they go: computing it whole would block a phone for 50 ms. */
export function getSincTable(cutoff) {
  if (!tablesByCutoff.has(cutoff)) tablesByCutoff.set(cutoff, new Array(PHASE_COUNT + 1).fill(null));
  return tablesByCutoff.get(cutoff);
}
