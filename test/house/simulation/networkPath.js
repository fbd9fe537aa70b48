const QUIET = {
  delayMs: 1,
  /** The mean of an exponential tail. */
  jitterMs: 0.5,
  lossRate: 0,
  /** The mean number of consecutive datagrams that one loss takes. */
  burstLength: 2,
  /** The radio is off channel for `stallMs` in every `stallIntervalSeconds`, as during a scan. */
  stallMs: 0,
  stallIntervalSeconds: 10,
  duplicateRate: 0,
  reorderRate: 0,
  reorderMs: 20,
  /** The UDP payload of a 1,500-byte MTU. Larger datagrams are dropped. */
  maxDatagramBytes: 1472,
};

export const WIFI_PRESETS = {
  quiet: QUIET,
  busy: { ...QUIET, delayMs: 2, jitterMs: 5, lossRate: 0.01, stallMs: 50 },
  awful: { ...QUIET, delayMs: 3, jitterMs: 12, lossRate: 0.05, burstLength: 3, stallMs: 180, stallIntervalSeconds: 7 },
};

/** One direction between two machines. Jitter keeps datagrams in order, and loss follows a two-state Markov chain. */
export function createNetworkPath(random, stallPhaseUs) {
  let isInLossBurst = false;
  let lastArrivalUs = 0;

  function getStallRemainderUs({ stallMs, stallIntervalSeconds }, timeUs) {
    return Math.max(0, stallMs * 1000 - ((timeUs + stallPhaseUs) % (stallIntervalSeconds * 1e6)));
  }

  /** No time for a lost datagram, and two for a duplicated one. */
  function getArrivalTimesUs(conditions, sendUs) {
    const { delayMs, jitterMs, lossRate, burstLength, duplicateRate, reorderRate, reorderMs } = conditions;
    const burstEndRate = 1 / burstLength;
    isInLossBurst = random.getBoolean(isInLossBurst ? 1 - burstEndRate : (burstEndRate * lossRate) / (1 - lossRate));
    if (isInLossBurst || lossRate === 1) return [];

    const transitUs = (delayMs + random.getExponential(jitterMs)) * 1000;
    lastArrivalUs = Math.max(lastArrivalUs, sendUs + getStallRemainderUs(conditions, sendUs) + transitUs);
    const getLateArrivalUs = () => lastArrivalUs + random.getUniform(0, reorderMs * 1000);
    const arrivalUs = random.getBoolean(reorderRate) ? getLateArrivalUs() : lastArrivalUs;
    return random.getBoolean(duplicateRate) ? [arrivalUs, getLateArrivalUs()] : [arrivalUs];
  }

  return { getArrivalTimesUs };
}
