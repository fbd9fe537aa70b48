/** A second-order Butterworth `lowPass` or `highPass`, as a function from one sample to the next. */
function createButterworth(kind, cutoffHz, sampleRate) {
  const warped = Math.tan((Math.PI * Math.min(cutoffHz, 0.47 * sampleRate)) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  const [b0, b1] = kind === 'lowPass' ? [warped ** 2 * scale, 2 * warped ** 2 * scale] : [scale, -2 * scale];
  const [a1, a2] = [2 * (warped ** 2 - 1) * scale, (1 - Math.SQRT2 * warped + warped ** 2) * scale];
  const state = new Float64Array(2);
  return (input) => {
    const output = b0 * input + state[0];
    state[0] = b1 * input - a1 * output + state[1];
    state[1] = b0 * input - a2 * output;
    return output;
  };
}

/** Falls by 24 dB an octave on each side of the band. */
export function createBandPass({ min, max }, sampleRate) {
  const stages = [0, 1].flatMap(() => [
    createButterworth('highPass', min, sampleRate),
    createButterworth('lowPass', max, sampleRate),
  ]);
  // The offset keeps the states from decaying into subnormal numbers, which are slow.
  return (input) => stages.reduce((sample, filterSample) => filterSample(sample + 1e-15), input);
}

export function createDelayLine(capacity) {
  const samples = new Float64Array(capacity);
  let writeIndex = capacity;
  return {
    write(sample) {
      samples[++writeIndex % capacity] = sample;
    },
    read: (delayLength) => samples[(writeIndex - delayLength) % capacity],
  };
}
