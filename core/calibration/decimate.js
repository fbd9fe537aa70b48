/** The filter's half length in output samples. Its transition band then folds back only above the chirp's main band. */
const HALF_LENGTH = 4;
/** About 1.5 ms in the Hermes interpreter. */
const MULTIPLICATIONS_PER_SLICE = 30_000;

/** A Hann-windowed sinc that cuts off at the Nyquist frequency of the decimated rate. */
function designLowPass(factor) {
  const centerIndex = HALF_LENGTH * factor;
  return Float64Array.from({ length: 2 * centerIndex + 1 }, (_, index) => {
    const angle = (Math.PI * (index - centerIndex)) / factor;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return (sinc * (0.5 + 0.5 * Math.cos(angle / HALF_LENGTH))) / factor;
  });
}

/** Lowers the sample rate by an integer `factor`, with no delay. Yields between slices of work. */
export function* decimate(samples, factor) {
  if (factor === 1) return samples;
  const taps = designLowPass(factor);
  const output = new Float32Array(Math.floor(samples.length / factor));
  const sliceLength = Math.ceil(MULTIPLICATIONS_PER_SLICE / taps.length);
  for (let startIndex = 0; startIndex < output.length; startIndex += sliceLength) {
    filterSlice(samples, taps, factor, output.subarray(startIndex, startIndex + sliceLength), startIndex);
    yield;
  }
  return output;
}

function filterSlice(samples, taps, factor, slice, startIndex) {
  for (let index = 0; index < slice.length; index++) {
    const firstSampleIndex = (startIndex + index - HALF_LENGTH) * factor;
    const tapCount = Math.min(taps.length, samples.length - firstSampleIndex);
    let sum = 0;
    for (let tapIndex = Math.max(0, -firstSampleIndex); tapIndex < tapCount; tapIndex++) {
      sum += taps[tapIndex] * samples[firstSampleIndex + tapIndex];
    }
    slice[index] = sum;
  }
}
