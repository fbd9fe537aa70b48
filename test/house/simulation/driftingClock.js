/** The tolerance of a consumer crystal, temperature and ageing included. */
const DEFAULT_DRIFT_LIMIT_PPM = 60;
/** A device warms and cools over tens of minutes. */
const WANDER_PERIOD_RANGE_US = [20 * 60e6, 60 * 60e6];

/** A clock whose rate is off by `driftPpm`, plus a slow sinusoid of amplitude `wanderPpm`. */
export function createDriftingClock(random, options = {}) {
  const {
    offsetUs = 0,
    driftPpm = random.getUniform(-DEFAULT_DRIFT_LIMIT_PPM, DEFAULT_DRIFT_LIMIT_PPM),
    wanderPpm = 0,
  } = options;
  const rate = 1 + driftPpm * 1e-6;
  const radiansPerUs = (2 * Math.PI) / random.getUniform(...WANDER_PERIOD_RANGE_US);
  const phase = random.getUniform(0, 2 * Math.PI);

  const getWanderUs = (trueUs) =>
    wanderPpm === 0 ? 0 : ((wanderPpm * 1e-6) / radiansPerUs) * Math.sin(radiansPerUs * trueUs + phase);

  // Each fixed-point iteration divides the error by 1e6 / wanderPpm, so two leave under a nanosecond.
  function toTrueUs(localUs) {
    const linearUs = (localUs - offsetUs) / rate;
    return linearUs - getWanderUs(linearUs - getWanderUs(linearUs) / rate) / rate;
  }

  return { toLocalUs: (trueUs) => offsetUs + trueUs * rate + getWanderUs(trueUs), toTrueUs };
}

/** Maps the frames of a converter that runs on `clock` to true time. Frame 0 is at `startUs`. */
export function createFrameClock(clock, sampleRate, startUs) {
  const originUs = clock.toLocalUs(startUs);
  return {
    getTrueTimeUs: (frame) => clock.toTrueUs(originUs + (frame * 1e6) / sampleRate),
    getFrame: (trueUs) => ((clock.toLocalUs(trueUs) - originUs) * sampleRate) / 1e6,
  };
}
