/** The head position advances a mixer period at a time, so figures that depend on it are medians of a batch. */
const BATCH_SIZE = 16;
/** Half of a 20 ms mixer period, which the median leaves out, and one 5 ms render block. */
const LEAD_MARGIN_MS = 15;
/** Android has a timestamp within about 500 ms of the start, if it is to have one at all. */
const TIMESTAMP_TIMEOUT_US = 1_500_000;

const getMedian = (values) => [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];

/**
 * Derives a ring's timestamps, lead and reported latency from native position readings. Where the system gives no
 * presentation timestamps, or stops giving them, it falls back on the head position.
 */
export function createRingTiming(sampleRate) {
  const frameUs = 1e6 / sampleRate;
  let batch = [];
  let leadMs = null;
  let latencyUs = 0;
  let missingSinceUs = null;

  function selectTimestamp({ headFrame, headTimeUs, presentedFrame, presentedTimeUs }) {
    if (typeof presentedFrame === 'number') {
      missingSinceUs = null;
      return { frame: presentedFrame, timeUs: presentedTimeUs };
    }
    missingSinceUs = missingSinceUs ?? headTimeUs;
    if (headTimeUs - missingSinceUs < TIMESTAMP_TIMEOUT_US) return null;
    return { frame: headFrame, timeUs: headTimeUs + latencyUs };
  }

  function addToBatch({ renderedFrame, headFrame, headTimeUs }, timestamp, nowUs) {
    const getPresentationTimeUs = (frame) => timestamp.timeUs + (frame - timestamp.frame) * frameUs;
    batch.push({
      leadUs: getPresentationTimeUs(renderedFrame) - nowUs,
      latencyUs: getPresentationTimeUs(headFrame) - headTimeUs,
    });
    if (batch.length < BATCH_SIZE) return;
    // The lead only grows, because each change of it can move the buffer of the whole session.
    leadMs = Math.max(leadMs ?? 0, Math.ceil(getMedian(batch.map((entry) => entry.leadUs)) / 1000) + LEAD_MARGIN_MS);
    latencyUs = Math.max(0, getMedian(batch.map((entry) => entry.latencyUs)));
    batch = [];
  }

  /** Returns the `{ frame, timeUs }` that a reading gives, or `null`. */
  function addPosition(position, nowUs) {
    // A track that has not started to move reports frame 0 with ever later times.
    if (!position || position.headFrame <= 0) return null;
    const timestamp = selectTimestamp(position);
    if (timestamp !== null) addToBatch(position, timestamp, nowUs);
    return timestamp;
  }

  return {
    addPosition,
    isSettled: () => leadMs !== null,
    getLeadMs: () => leadMs,
    getLatencyMs: () => Math.round(latencyUs / 1000),
  };
}
