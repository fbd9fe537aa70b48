import FFT from 'fft.js';

import { CHIRP_BAND_HZ, SWEEP_DURATION_US } from './chirp.js';

/** One transform of this size takes under 2 ms in the Hermes interpreter, and is one slice of work. */
const FFT_SIZE = 2048;
const BLOCK_LENGTH = FFT_SIZE / 2;
/** A microphone's anti-aliasing filter sets in at about this fraction of its sample rate. */
const USABLE_RATE_FRACTION = 0.45;

const createComplexArray = () => new Float64Array(2 * FFT_SIZE);

function transform(fft, input) {
  const spectrum = createComplexArray();
  fft.transform(spectrum, input);
  return spectrum;
}

function transformSignalBlock(fft, samples, startIndex) {
  const block = samples.subarray(startIndex, startIndex + FFT_SIZE);
  const input = createComplexArray();
  for (let index = 0; index < block.length; index++) input[2 * index] = block[index];
  return transform(fft, input);
}

/**
 * The template is the sweep as a complex signal, so that the correlation's magnitude is its envelope. A Hann window
 * over the band keeps a loud echo's sidelobes 31 dB down, where they cannot pass for an earlier arrival.
 */
function transformTemplateBlock(fft, sweep, sampleRate, startIndex) {
  const bandwidthHz = Math.min(CHIRP_BAND_HZ.max, USABLE_RATE_FRACTION * sampleRate) - CHIRP_BAND_HZ.min;
  const input = createComplexArray();
  for (let index = 0; index < BLOCK_LENGTH; index++) {
    const seconds = (startIndex + index) / sampleRate;
    const bandFraction = (sweep.getFrequencyHz(seconds) - CHIRP_BAND_HZ.min) / bandwidthHz;
    if (bandFraction <= 0 || bandFraction >= 1) continue;
    const weight = 0.5 - 0.5 * Math.cos(2 * Math.PI * bandFraction);
    const phase = sweep.getPhase(seconds);
    input[2 * index] = weight * Math.cos(phase);
    input[2 * index + 1] = weight * Math.sin(phase);
  }
  return transform(fft, input);
}

/** `sum += signal * conjugate(template)`, bin by bin. */
function accumulateCrossSpectrum(sum, signal, template) {
  for (let index = 0; index < 2 * FFT_SIZE; index += 2) {
    const signalReal = signal[index];
    const signalImaginary = signal[index + 1];
    const templateReal = template[index];
    const templateImaginary = template[index + 1];
    sum[index] += signalReal * templateReal + signalImaginary * templateImaginary;
    sum[index + 1] += signalImaginary * templateReal - signalReal * templateImaginary;
  }
}

function writeCorrelationPower(fft, crossSpectrum, powers) {
  const correlation = createComplexArray();
  fft.inverseTransform(correlation, crossSpectrum);
  for (let lag = 0; lag < powers.length; lag++) {
    powers[lag] = correlation[2 * lag] * correlation[2 * lag] + correlation[2 * lag + 1] * correlation[2 * lag + 1];
  }
}

/**
 * Correlates `samples` with `sweep` by uniformly partitioned overlap-save, and returns the squared envelope at each of
 * the first `lagCount` lags. Yields between slices of work.
 */
export function* correlateSweep({ samples, sampleRate, sweep, lagCount }) {
  const fft = new FFT(FFT_SIZE);
  const templateLength = (SWEEP_DURATION_US * sampleRate) / 1e6;
  const templateSpectra = [];
  for (let startIndex = 0; startIndex < templateLength; startIndex += BLOCK_LENGTH) {
    yield;
    templateSpectra.push(transformTemplateBlock(fft, sweep, sampleRate, startIndex));
  }

  const powers = new Float64Array(lagCount);
  const signalSpectra = [];
  for (let blockIndex = 0; blockIndex * BLOCK_LENGTH < lagCount; blockIndex++) {
    const crossSpectrum = createComplexArray();
    for (const [partitionIndex, templateSpectrum] of templateSpectra.entries()) {
      yield;
      const signalIndex = blockIndex + partitionIndex;
      signalSpectra[signalIndex] ??= transformSignalBlock(fft, samples, signalIndex * BLOCK_LENGTH);
      accumulateCrossSpectrum(crossSpectrum, signalSpectra[signalIndex], templateSpectrum);
    }
    yield;
    const firstLag = blockIndex * BLOCK_LENGTH;
    writeCorrelationPower(fft, crossSpectrum, powers.subarray(firstLag, firstLag + BLOCK_LENGTH));
  }
  return powers;
}
