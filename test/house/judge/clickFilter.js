import { getPhase, PROBE_TONES } from './probe.js';

/**
 * Four notches in series remove the probe's tones, and leave only what is abrupt. The result is scaled to a change of
 * slope, in full scale a second: the corner of a linear fade of peak `p` over `t` seconds reads at most `p / t`.
 */
export function createClickFilter(sampleRate, frameCount) {
  const taps = PROBE_TONES.reduce(
    (product, tone) => {
      const middle = -2 * Math.cos(getPhase(tone, 1e6 / sampleRate));
      return [...product, 0, 0].map(
        (tap, index) => tap + middle * (product[index - 1] ?? 0) + (product[index - 2] ?? 0),
      );
    },
    [1],
  );
  const getCornerResponse = (frame) => taps.reduce((sum, tap, index) => sum + tap * Math.max(0, frame - index), 0);
  const cornerGain = Math.max(...taps.map((_, frame) => Math.abs(getCornerResponse(frame))));
  const historyLength = 2 * (taps.length - 1);
  const samples = new Float32Array(historyLength + 2 * frameCount);
  const [, tap1, tap2, tap3, tap4] = taps;

  /** The sharpest corner in the next window of the stream. */
  function measureSharpness(pcm) {
    samples.copyWithin(0, samples.length - historyLength);
    samples.set(pcm, historyLength);
    let maxResponse = 0;
    for (let index = historyLength; index < samples.length; index += 1) {
      const response = Math.abs(
        samples[index] +
          samples[index - 16] +
          tap1 * (samples[index - 2] + samples[index - 14]) +
          tap2 * (samples[index - 4] + samples[index - 12]) +
          tap3 * (samples[index - 6] + samples[index - 10]) +
          tap4 * samples[index - 8],
      );
      if (response > maxResponse) maxResponse = response;
    }
    return (maxResponse / cornerGain) * sampleRate;
  }

  return { measureSharpness };
}
