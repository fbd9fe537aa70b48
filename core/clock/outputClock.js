import { getMedian } from './statistics.js';

const LOCK_READING_COUNT = 3;
const WINDOW_US = 60e6;
/** Just under 50 ms, or 100 ms while the timestamps jitter by less than the limit. */
const READING_INTERVAL_US = 45_000;
const STEADY_READING_INTERVAL_US = 95_000;
const MAX_STEADY_JITTER_US = 50;
/** With fewer readings than this, each one refits the line from the median. */
const SETTLING_READING_COUNT = 60;
const REFIT_READING_COUNT = 10;
const SETTLING_ITERATION_COUNT = 3;
/** This many successive outliers that agree with each other are a step in the output's delay, not noise. */
const STEP_READING_COUNT = 8;
const MIN_STEP_US = 250;
const OUTLIER_NOISE_RATIO = 4;
const MIN_NOISE_US = 2;
/** An audio crystal is specified to about 100 ppm. */
const DRIFT_PRIOR = 100e-6;

/** Maps an output's frames to monotonic time, by a robust line through its noisy timestamps. */
export function createOutputClock(sampleRate) {
  const frameUs = 1e6 / sampleRate;
  // A reading is { nominalUs: frame * frameUs, offsetUs: timeUs - nominalUs }.
  let readings = [];
  let outliers = [];
  let line = { nominalUs: 0, offsetUs: 0, drift: 0 };
  let priorDrift = 0;
  let noiseUs = MIN_NOISE_US;
  let unfittedCount = 0;
  let isSteady = false;

  const getOffsetUs = (nominalUs) => line.offsetUs + line.drift * (nominalUs - line.nominalUs);
  const getResidualUs = (reading) => reading.offsetUs - getOffsetUs(reading.nominalUs);
  const getSpreadUs = (valuesUs, centerUs) => getMedian(valuesUs.map((valueUs) => Math.abs(valueUs - centerUs)));

  /** One pass of least squares with Cauchy weights. The prior holds the drift until the readings outweigh it. */
  function improveLine(jitterUs) {
    const originUs = readings[readings.length - 1].nominalUs;
    const originOffsetUs = getOffsetUs(originUs);
    const { drift } = line;
    const scaleUs = 3 * noiseUs;
    let weightSum = 0;
    let xSum = 0;
    let ySum = 0;
    let xxSum = 0;
    let xySum = 0;
    for (let index = 0; index < readings.length; index += 1) {
      const x = readings[index].nominalUs - originUs;
      const y = readings[index].offsetUs - originOffsetUs - drift * x;
      const weight = 1 / (1 + (y * y) / (scaleUs * scaleUs));
      weightSum += weight;
      xSum += weight * x;
      ySum += weight * y;
      xxSum += weight * x * x;
      xySum += weight * x * y;
    }
    const priorWeight = ((2 * jitterUs) / DRIFT_PRIOR) ** 2;
    const driftChange =
      (xySum - (xSum * ySum) / weightSum + priorWeight * (priorDrift - drift)) /
      (xxSum - (xSum * xSum) / weightSum + priorWeight);
    const offsetUs = originOffsetUs + (ySum - driftChange * xSum) / weightSum;
    line = { nominalUs: originUs, offsetUs, drift: drift + driftChange };
  }

  function updateLine() {
    const isSettling = readings.length <= SETTLING_READING_COUNT;
    unfittedCount += 1;
    if (!isSettling && unfittedCount < REFIT_READING_COUNT) return;
    unfittedCount = 0;
    if (isSettling) line.offsetUs += getMedian(readings.map(getResidualUs));
    const residualsUs = readings.slice(-SETTLING_READING_COUNT).map(getResidualUs);
    // Unlike the residuals, their differences do not grow with a drift that the line has yet to learn.
    const differencesUs = residualsUs.map((residualUs, index) => residualUs - (residualsUs[index - 1] ?? 0));
    const jitterUs = Math.max(MIN_NOISE_US, getSpreadUs(differencesUs, 0));
    noiseUs = Math.max(MIN_NOISE_US, getSpreadUs(residualsUs, 0));
    isSteady = !isSettling && jitterUs < MAX_STEADY_JITTER_US;
    for (let pass = isSettling ? SETTLING_ITERATION_COUNT : 1; pass > 0; pass -= 1) improveLine(jitterUs);
  }

  /** Drops the readings from before a step, and keeps the drift. */
  function detectStep(reading) {
    const residualUs = getResidualUs(reading);
    const isOutlier = Math.abs(residualUs) > Math.max(MIN_STEP_US, OUTLIER_NOISE_RATIO * noiseUs);
    if (!isOutlier || (outliers.length > 0 && residualUs * getResidualUs(outliers[0]) < 0)) outliers.length = 0;
    if (isOutlier) outliers.push(reading);
    if (outliers.length < STEP_READING_COUNT) return;
    const residualsUs = outliers.map(getResidualUs);
    const stepUs = getMedian(residualsUs);
    if (getSpreadUs(residualsUs, stepUs) > Math.abs(stepUs) / OUTLIER_NOISE_RATIO) {
      outliers.shift();
      return;
    }
    readings = outliers;
    outliers = [];
    priorDrift = line.drift;
  }

  function addTimestamp({ frame, timeUs }) {
    const nominalUs = frame * frameUs;
    if (readings.length > 0 && nominalUs <= readings[readings.length - 1].nominalUs) return;
    const reading = { nominalUs, offsetUs: timeUs - nominalUs };
    readings.push(reading);
    while (readings.length > SETTLING_READING_COUNT && readings[0].nominalUs < nominalUs - WINDOW_US) readings.shift();
    if (readings.length > LOCK_READING_COUNT) detectStep(reading);
    updateLine();
  }

  /** The line's statistical error, or the size of a step that is suspected but not yet confirmed. */
  function getUncertaintyUs() {
    if (outliers.length >= STEP_READING_COUNT / 2) return Math.abs(getMedian(outliers.map(getResidualUs)));
    return (OUTLIER_NOISE_RATIO * noiseUs) / Math.sqrt(readings.length);
  }

  return {
    addTimestamp,
    getUncertaintyUs,
    isLocked: () => readings.length >= LOCK_READING_COUNT,
    getReadingIntervalUs: () => (isSteady && outliers.length === 0 ? STEADY_READING_INTERVAL_US : READING_INTERVAL_US),
    getNoiseUs: () => noiseUs,
    toTime: (frame) => frame * frameUs + getOffsetUs(frame * frameUs),
    toFrame: (timeUs) => (line.nominalUs + (timeUs - line.offsetUs - line.nominalUs) / (1 + line.drift)) / frameUs,
  };
}
