import { getMedian } from './statistics.js';

/** The samples of each bucket merge into one point. Buckets double in length to bound the cost of a fit. */
const INITIAL_BUCKET_US = 500_000;
const MAX_POINT_COUNT = 36;
/** Long enough to average the network's noise, short enough for a crystal's drift to stay constant. */
const WINDOW_US = 120e6;
/**
 * Waking a thread to take a timestamp varies by about this much, so the floor has a soft edge. The plain minimum would
 * reach deeper into that edge in the direction with more samples. A soft minimum of this width, per sample, does not.
 */
const EDGE_US = 30;
/** Consumer crystals are specified to about 50 ppm each. */
const DRIFT_PRIOR = 100e-6;
const MAX_DRIFT = 2000e-6;
const GRID_POINT_COUNT = 17;
const GRID_PASS_COUNT = 6;

/**
 * Samples of a delay measured between two clocks: `delayUs = floor + direction * drift * timeUs + excess`, where the
 * excess is never negative. `direction` is 1 or -1.
 */
export function createDelaySeries(direction) {
  const points = [];
  let bucketUs = INITIAL_BUCKET_US;

  function addPoint(point, drift) {
    const last = points[points.length - 1];
    if (!last || Math.floor(point.timeUs / bucketUs) > Math.floor(last.timeUs / bucketUs)) {
      points.push(point);
      return true;
    }
    const excessUs = point.delayUs - last.delayUs - direction * drift * (point.timeUs - last.timeUs);
    if (excessUs < 0) {
      last.timeUs = point.timeUs;
      last.delayUs = point.delayUs;
    }
    last.delayUs -= EDGE_US * Math.log1p(Math.exp(-Math.abs(excessUs) / EDGE_US));
    last.sampleCount += point.sampleCount;
    return excessUs < 0;
  }

  /** Returns whether the sample is the lowest of its bucket. `drift` is the current estimate. */
  function addSample(timeUs, delayUs, drift) {
    const isLowest = addPoint({ timeUs, delayUs, sampleCount: 1 }, drift);
    while (points[0].timeUs < timeUs - WINDOW_US) points.shift();
    if (points.length > MAX_POINT_COUNT) {
      bucketUs *= 2;
      points.splice(0).forEach((point) => addPoint(point, drift));
    }
    return isLowest;
  }

  return { direction, points, addSample };
}

function summarizeSeries({ direction, points }, previousDrift) {
  const sampleCount = points.reduce((sum, point) => sum + point.sampleCount, 0);
  const centerUs = points.reduce((sum, point) => sum + point.timeUs * (point.sampleCount / sampleCount), 0);
  const getHeightsUs = (drift) => points.map((point) => point.delayUs - direction * drift * (point.timeUs - centerUs));

  /** The soft minimum of the samples about a line of that drift, at `centerUs`. */
  function getCenterFloorUs(drift) {
    const heightsUs = getHeightsUs(drift);
    const lowestUs = Math.min.apply(null, heightsUs);
    let weightSum = 0;
    for (let index = 0; index < heightsUs.length; index += 1) {
      weightSum += Math.exp((lowestUs - heightsUs[index]) / EDGE_US);
    }
    return lowestUs - EDGE_US * Math.log(weightSum / sampleCount);
  }

  const heightsUs = getHeightsUs(previousDrift);
  const meanExcessUs = (getMedian(heightsUs) - Math.min(...heightsUs)) / Math.LN2;
  // With an exponential excess, the lowest of n samples lies 1/n of the mean above the true floor.
  const floorErrorUs = Math.max(meanExcessUs, EDGE_US) / points.length;
  return {
    getLogLikelihood: (drift) => getCenterFloorUs(drift) / floorErrorUs,
    getFloorUs: (drift, timeUs) => getCenterFloorUs(drift) + direction * drift * (timeUs - centerUs),
  };
}

/** The mean of the distribution whose log density is `getLogDensity`, found on a grid that narrows at each pass. */
function findMeanDrift(getLogDensity) {
  let mean = 0;
  let halfWidth = MAX_DRIFT;
  for (let pass = 0; pass < GRID_PASS_COUNT; pass += 1) {
    const spacing = (2 * halfWidth) / (GRID_POINT_COUNT - 1);
    const logDensities = [];
    for (let index = 0; index < GRID_POINT_COUNT; index += 1) {
      logDensities.push(getLogDensity(mean - halfWidth + index * spacing));
    }
    const peak = Math.max(...logDensities);
    let weightSum = 0;
    let shiftSum = 0;
    let squareSum = 0;
    for (let index = 0; index < GRID_POINT_COUNT; index += 1) {
      const weight = Math.exp(logDensities[index] - peak);
      const shift = index * spacing - halfWidth;
      weightSum += weight;
      shiftSum += weight * shift;
      squareSum += weight * shift * shift;
    }
    const meanShift = shiftSum / weightSum;
    mean += meanShift;
    halfWidth = Math.max(5 * Math.sqrt(Math.abs(squareSum / weightSum - meanShift ** 2)), 1.5 * spacing);
  }
  return mean;
}

/**
 * Fits lines of one drift under non-empty delay series. Each drift is weighted by the margin that it leaves, instead
 * of taking the widest margin alone, which moves in steps as samples come and go.
 * Returns `{ drift, floorsUs }`, the floors taken at `timeUs`.
 */
export function fitDelayFloors(seriesList, timeUs, previousDrift) {
  const summaries = seriesList.map((series) => summarizeSeries(series, previousDrift));
  const hasTrend = seriesList.every((series) => series.points.length > 3);
  const getLogDensity = (drift) =>
    summaries.reduce((sum, summary) => sum + summary.getLogLikelihood(drift), -0.5 * (drift / DRIFT_PRIOR) ** 2);
  const drift = hasTrend ? findMeanDrift(getLogDensity) : previousDrift;
  return { drift, floorsUs: summaries.map((summary) => summary.getFloorUs(drift, timeUs)) };
}
