import { clamp } from '../clock/statistics.js';
import { TUNED_DELAY_RANGE_US } from '../model/limits.js';

/** Air (7 m) and a microphone's unreported latency explain this much delay; more is the output's own. */
const MAX_REFERENCE_DELAY_US = 40_000;

/**
 * The arrival time that all rooms are moved to: that of the room which is nearest to its timestamps, or the timestamps
 * themselves when every output is slow. So tuned rooms stay close to rooms that were not heard or not playing, and a
 * second run gives the same result as the first.
 */
function chooseTargetUs(delaysUs) {
  const [nearestUs] = [...delaysUs].sort((first, second) => Math.abs(first) - Math.abs(second));
  return Math.abs(nearestUs) <= MAX_REFERENCE_DELAY_US ? nearestUs : 0;
}

/**
 * Works out the tuned delays that make the rooms' music reach the microphone together.
 *
 * A timing has `delayUs` (from the room's timestamps to the microphone), `advanceUs` (how early the room plays its
 * music now: measured latency, manual offset and tuned delay together) and its current `tunedDelayUs`. Each result has
 * the new `tunedDelayUs`, and how late the music arrives with the old one (`beforeUs`) and the new one (`afterUs`).
 */
export function alignRooms(timings) {
  const targetUs = chooseTargetUs(timings.map((timing) => timing.delayUs));
  return timings.map((timing) => {
    const beforeUs = Math.round(timing.delayUs) - Math.round(timing.advanceUs) - Math.round(targetUs);
    const idealDelayUs = timing.tunedDelayUs - beforeUs;
    const tunedDelayUs = clamp(idealDelayUs, TUNED_DELAY_RANGE_US.min, TUNED_DELAY_RANGE_US.max);
    return { tunedDelayUs, beforeUs, afterUs: tunedDelayUs - idealDelayUs };
  });
}
