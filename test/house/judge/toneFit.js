import { getPhase, PROBE_TONES } from './probe.js';

/** Cosine and sine, and both times a linear ramp, which absorbs a gain ramp or a small pitch error. */
const TERMS_PER_TONE = 4;
const TERM_COUNT = PROBE_TONES.length * TERMS_PER_TONE;

const getDotProduct = (first, second) => first.reduce((sum, value, index) => sum + value * second[index], 0);

/** Gauss-Jordan elimination. A Gram matrix is positive definite, so it needs no pivoting. */
function invertMatrix(matrix) {
  const rows = matrix.map((row, rowIndex) => [...row, ...row.map((_, index) => Number(index === rowIndex))]);
  for (let pivotIndex = 0; pivotIndex < rows.length; pivotIndex += 1) {
    const pivotRow = rows[pivotIndex].map((value) => value / rows[pivotIndex][pivotIndex]);
    rows.forEach((row, rowIndex) => {
      rows[rowIndex] = row.map((value, index) => value - row[pivotIndex] * pivotRow[index]);
    });
    rows[pivotIndex] = pivotRow;
  }
  return rows.map((row) => row.slice(matrix.length));
}

/** A least-squares fit of the probe's tones to one channel of a window of `frameCount` frames, an even number. */
export function createToneFit(sampleRate, frameCount) {
  const halfCount = frameCount / 2;
  const offsets = Array.from({ length: frameCount }, (_, index) => index - (frameCount - 1) / 2);
  const terms = PROBE_TONES.flatMap((tone) => {
    const phases = offsets.map((offset) => getPhase(tone, (offset * 1e6) / sampleRate));
    const constantTerms = [phases.map(Math.cos), phases.map(Math.sin)];
    const applyRamp = (term) => term.map((value, index) => (value * offsets[index]) / halfCount);
    return [...constantTerms, ...constantTerms.map(applyRamp)];
  });
  const gramMatrix = terms.map((first) => terms.map((second) => getDotProduct(first, second)));
  const inverse = Float64Array.from(invertMatrix(gramMatrix).flat());

  // Every term is even or odd about the window's center, so correlating over half of the window is enough.
  const halfTerms = terms.map((term) => Float64Array.from(term.slice(halfCount)));
  const evenPart = new Float64Array(halfCount);
  const oddPart = new Float64Array(halfCount);
  const correlations = new Float64Array(TERM_COUNT);
  const coefficients = new Float64Array(TERM_COUNT);

  function correlateTone(termIndex) {
    const cosine = halfTerms[termIndex];
    const sine = halfTerms[termIndex + 1];
    let cosineSum = 0;
    let sineSum = 0;
    let rampedCosineSum = 0;
    let rampedSineSum = 0;
    for (let index = 0; index < halfCount; index += 1) {
      cosineSum += cosine[index] * evenPart[index];
      sineSum += sine[index] * oddPart[index];
      rampedCosineSum += (index + 0.5) * cosine[index] * oddPart[index];
      rampedSineSum += (index + 0.5) * sine[index] * evenPart[index];
    }
    correlations[termIndex] = cosineSum;
    correlations[termIndex + 1] = sineSum;
    correlations[termIndex + 2] = rampedCosineSum / halfCount;
    correlations[termIndex + 3] = rampedSineSum / halfCount;
  }

  /** Returns the energy that the tones explain. `getCosine` and `getSine` then give their values at the center. */
  function fitChannel(pcm, channelIndex) {
    for (let index = 0; index < halfCount; index += 1) {
      const later = pcm[2 * (halfCount + index) + channelIndex];
      const earlier = pcm[2 * (halfCount - 1 - index) + channelIndex];
      evenPart[index] = later + earlier;
      oddPart[index] = later - earlier;
    }
    for (let termIndex = 0; termIndex < TERM_COUNT; termIndex += TERMS_PER_TONE) correlateTone(termIndex);

    let fittedEnergy = 0;
    for (let row = 0; row < TERM_COUNT; row += 1) {
      let sum = 0;
      for (let column = 0; column < TERM_COUNT; column += 1) {
        sum += inverse[row * TERM_COUNT + column] * correlations[column];
      }
      coefficients[row] = sum;
      fittedEnergy += sum * correlations[row];
    }
    return fittedEnergy;
  }

  return {
    fitChannel,
    getCosine: (toneIndex) => coefficients[toneIndex * TERMS_PER_TONE],
    getSine: (toneIndex) => coefficients[toneIndex * TERMS_PER_TONE + 1],
  };
}
