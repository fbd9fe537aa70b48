/** Nine seconds of a source's datagrams. */
const CAPACITY = 2048;

/** Accepts each counter once, in any order within the window, and remembers when it arrived. */
export function createReplayWindow() {
  const counters = new Float64Array(CAPACITY).fill(-1);
  const receiveTimesUs = new Float64Array(CAPACITY);
  let newestCounter = -1;

  const isFresh = (counter) => counter > newestCounter - CAPACITY && counters[counter % CAPACITY] !== counter;

  /** Call only for an authentic datagram. Returns false for a replay. */
  function acceptCounter(counter, receiveTimeUs) {
    if (!isFresh(counter)) return false;
    counters[counter % CAPACITY] = counter;
    // A datagram that was overtaken may be a resend, whose arrival says nothing about the clocks.
    receiveTimesUs[counter % CAPACITY] = counter > newestCounter ? receiveTimeUs : NaN;
    if (counter > newestCounter) newestCounter = counter;
    return true;
  }

  /** NaN unless that datagram arrived in order. */
  const getReceiveTimeUs = (counter) =>
    counters[counter % CAPACITY] === counter ? receiveTimesUs[counter % CAPACITY] : NaN;

  return { isFresh, acceptCounter, getReceiveTimeUs, isNewest: (counter) => counter === newestCounter };
}
