import { clamp } from '../clock/statistics.js';

export const MAX_RATE_CORRECTION = 500e-6;
/** An error is removed over about this long. Any faster, and noise in the clock fits is heard as distortion. */
const CORRECTION_US = 2e6;
/** A quarter of CORRECTION_US damps the loop critically. */
const SMOOTHING_US = CORRECTION_US / 4;

export const limitRate = (rate) => clamp(rate, -MAX_RATE_CORRECTION, MAX_RATE_CORRECTION);

/**
 * The playback rate for the next block, as a deviation from nominal. `clockRate` is what the clocks call for, and a
 * positive `errorUs` means that playback is behind.
 */
export function computeNextRate({ rate, clockRate, errorUs, durationUs }) {
  const targetRate = limitRate(clockRate + errorUs / CORRECTION_US);
  return rate + (targetRate - rate) * Math.min(1, durationUs / SMOOTHING_US);
}
