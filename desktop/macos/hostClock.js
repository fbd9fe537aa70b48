/** Both clocks run off one crystal, so anything beyond rounding is a sleep. */
const STEP_THRESHOLD_US = 1000;

/**
 * Converts Core Audio's host time to the device's clock. They differ by a constant, which steps when the Mac sleeps,
 * because only Node's clock counts sleep. Each reply was stamped between its request and its arrival, and so bounds it.
 */
export function createHostClock() {
  let minOffsetUs = -Infinity;
  let maxOffsetUs = Infinity;

  /** Returns whether the offset has stepped. */
  function addExchange({ sendTimeUs, hostTimeUs, receiveTimeUs }) {
    const lowerBoundUs = sendTimeUs - hostTimeUs;
    const upperBoundUs = receiveTimeUs - hostTimeUs;
    const hasStepped = lowerBoundUs > maxOffsetUs + STEP_THRESHOLD_US || upperBoundUs < minOffsetUs - STEP_THRESHOLD_US;
    minOffsetUs = hasStepped ? lowerBoundUs : Math.max(minOffsetUs, lowerBoundUs);
    maxOffsetUs = hasStepped ? upperBoundUs : Math.min(maxOffsetUs, upperBoundUs);
    return hasStepped;
  }

  return { addExchange, toLocalTimeUs: (hostTimeUs) => hostTimeUs + (minOffsetUs + maxOffsetUs) / 2 };
}
