import { getMedian } from './statistics.js';

/** Only the lowest sample of each bucket is kept, which bounds memory and the cost of a fit. */
const BUCKET_US = 500_000;
/** Long enough to average the network's noise, short enough for a crystal's drift to stay constant. */
const WINDOW_US = 120e6;
/** Timestamps taken in JavaScript are no more exact than this. */
const MIN_EXCESS_US = 20;
/** Consumer crystals are specified to about 50 ppm each. */
const DRIFT_PRIOR = 100e-6;
const MAX_DRIFT = 2000e-6;
const GRID_POINT_COUNT = 25;
const GRID_PASS_COUNT = 5;

/**
 * Samples of a delay measured between two clocks: `delayUs = floor + direction * drift * timeUs + excess`, where the
 * excess is never negative. `direction` is 1 or -1.
 */
export function createDelaySeries(direction) {
  const points = [];

  /** Returns whether the sample was kept. `drift` is the current estimate. */
  function addSample(timeUs, delayUs, drift) {
    const bucket = Math.floor(timeUs / BUCKET_US);
    const last = points[points.length - 1];
    if (!last || bucket > last.bucket) {
      points.push({ bucket, timeUs, delayUs });
      while (points[0].timeUs < timeUs - WINDOW_US) points.shift();
      return true;
    }
    if (bucket < last.bucket || delayUs - last.delayUs >= direction * drift * (timeUs - last.timeUs)) return false;
    last.timeUs = timeUs;
    last.delayUs = delayUs;
    return true;
  }

  return { direction, points, addSample };
}

function getLowerHull(points) {
  const hull = [];
  for (const point of points) {
    while (hull.length >= 2) {
      const first = hull[hull.length - 2];
      const second = hull[hull.length - 1];
      const isConvex =
        (second.delayUs - first.delayUs) * (point.timeUs - first.timeUs) <
        (point.delayUs - first.delayUs) * (second.timeUs - first.timeUs);
      if (isConvex) break;
      hull.pop();
    }
    hull.push(point);
  }
  return hull;
}

function summarizeSeries({ direction, points }, previousDrift) {
  const hull = getLowerHull(points);

  /** The height at `timeUs` of the highest line of that drift that stays under every sample. */
  function getFloorUs(drift, timeUs) {
    let floorUs = Infinity;
    for (let index = 0; index < hull.length; index += 1) {
      const heightUs = hull[index].delayUs - direction * drift * (hull[index].timeUs - timeUs);
      if (heightUs < floorUs) floorUs = heightUs;
    }
    return floorUs;
  }

  const centerUs = points.reduce((sum, point) => sum + point.timeUs, 0) / points.length;
  const heightsUs = points.map((point) => point.delayUs - direction * previousDrift * (point.timeUs - centerUs));
  const meanExcessUs = (getMedian(heightsUs) - getFloorUs(previousDrift, centerUs)) / Math.LN2;
  // With an exponential excess, the lowest of n samples lies 1/n of the mean above the true floor.
  return { getFloorUs, centerUs, floorErrorUs: Math.max(meanExcessUs, MIN_EXCESS_US) / points.length };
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
    summaries.reduce(
      (sum, { getFloorUs, centerUs, floorErrorUs }) => sum + getFloorUs(drift, centerUs) / floorErrorUs,
      -0.5 * (drift / DRIFT_PRIOR) ** 2,
    );
  const drift = hasTrend ? findMeanDrift(getLogDensity) : previousDrift;
  return { drift, floorsUs: summaries.map((summary) => summary.getFloorUs(drift, timeUs)) };
}
