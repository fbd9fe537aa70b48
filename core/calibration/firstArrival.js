/** The noise at a lag is the mean power over this span before it: about 200 independent values, so good to 7 %. */
const NOISE_SPAN_US = 40_000;
/** Keeps a peak's own main lobe out of that span. */
const GUARD_SPAN_US = 2000;
/** The lags at the start of a correlation that serve only to estimate the noise. */
export const NOISE_LEAD_IN_US = NOISE_SPAN_US + GUARD_SPAN_US;

// Ratios of power to noise. The highest noise peak of a search is typically 6. Noise that comes in bursts, like speech,
// is the worst: it reaches 12 in one search of 1,000, and each further 2.5 is about ten times rarer.
const ARRIVAL_RATIO = 18;
/** A peak this high just before the arrival is more likely a faint direct sound than noise. */
const AMBIGUOUS_RATIO = 10;
/** With the strongest path this far above the noise, a direct sound 10 dB below it is at least ambiguous. */
const STRONGEST_PATH_RATIO = 120;
/** How far before the arrival a faint direct sound is looked for: a path 20 m shorter. */
const AMBIGUOUS_SPAN_US = 60_000;

/** -23 dB. The template's sidelobes are at -31 dB, and those of two neighbouring echoes can add 6 dB. */
const SIDELOBE_FRACTION = 0.005;
/** A real path gives each sweep half of the summed power; noise, or another room's chirp, gives one sweep all of it. */
const MIN_SWEEP_SHARE = 0.12;

/** Sums the sweeps' powers. `cumulativePowers[lag]` is the total of all lags before `lag`. */
function combineSweeps([risingPowers, fallingPowers]) {
  const lagCount = risingPowers.length;
  const powers = new Float64Array(lagCount);
  const cumulativePowers = new Float64Array(lagCount);
  let totalPower = 0;
  let maxPower = 0;
  for (let lag = 0; lag < lagCount; lag++) {
    const power = risingPowers[lag] + fallingPowers[lag];
    powers[lag] = power;
    cumulativePowers[lag] = totalPower;
    totalPower += power;
    if (power > maxPower) maxPower = power;
  }
  return { powers, cumulativePowers, maxPower };
}

function findNextPeak(powers, startLag) {
  let lag = startLag;
  while (powers[lag + 1] > powers[lag]) lag++;
  return lag;
}

/** The vertex of the parabola through a peak and its neighbours. */
function interpolatePeak(powers, lag) {
  const curvature = powers[lag - 1] - 2 * powers[lag] + powers[lag + 1];
  return lag + (0.5 * (powers[lag - 1] - powers[lag + 1])) / curvature;
}

/**
 * Finds the direct sound in the two sweeps' correlation powers: the first peak that stands clear of the noise before
 * it (a cell-averaging CFAR detector), even when an echo is stronger. Returns its fractional lag, or `null` when there
 * is none or it is in doubt. Yields between slices of work.
 */
export function* findFirstArrival(sweepPowers, sampleRate) {
  const toLagCount = (durationUs) => Math.floor((durationUs * sampleRate) / 1e6);
  const noiseLagCount = toLagCount(NOISE_SPAN_US);
  const guardLagCount = toLagCount(GUARD_SPAN_US);
  const firstLag = noiseLagCount + guardLagCount;
  const { powers, cumulativePowers, maxPower } = combineSweeps(sweepPowers);
  const sidelobePower = SIDELOBE_FRACTION * maxPower;
  yield;

  const getNoisePower = (lag) =>
    (cumulativePowers[lag - guardLagCount] - cumulativePowers[lag - firstLag]) / noiseLagCount;

  function findRisingEdge(startLag, endLag, ratio) {
    for (let lag = Math.max(firstLag, startLag); lag < endLag; lag++) {
      const power = powers[lag];
      if (power > sidelobePower && power > powers[lag - 1] && power > ratio * getNoisePower(lag)) return lag;
    }
    return null;
  }

  const edgeLag = findRisingEdge(0, powers.length, ARRIVAL_RATIO);
  if (edgeLag === null) return null;
  const peakLag = findNextPeak(powers, edgeLag);

  const isInsideWindow = peakLag < powers.length - guardLagCount;
  const isLoudEnough = maxPower > STRONGEST_PATH_RATIO * getNoisePower(edgeLag);
  const isInBothSweeps = sweepPowers.every((values) => values[peakLag] > MIN_SWEEP_SHARE * powers[peakLag]);
  const faintEdgeLag = findRisingEdge(edgeLag - toLagCount(AMBIGUOUS_SPAN_US), edgeLag, AMBIGUOUS_RATIO);
  const isAmbiguous = faintEdgeLag !== null && findNextPeak(powers, faintEdgeLag) !== peakLag;
  return isInsideWindow && isLoudEnough && isInBothSweeps && !isAmbiguous ? interpolatePeak(powers, peakLag) : null;
}
