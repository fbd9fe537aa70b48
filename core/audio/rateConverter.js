import { clamp } from '../clock/statistics.js';
import { CHANNEL_COUNT, SAMPLE_RATE } from './format.js';
import { GUARD_FRAMES, resample } from './resampler.js';
import { createSampleQueue } from './sampleQueue.js';

/** Converts a stream of 16-bit stereo blocks at `inputRate` to 48 kHz. */
export function createRateConverter(inputRate) {
  if (inputRate === SAMPLE_RATE) return { convert: (pcm) => pcm, getDelayUs: () => 0 };

  const step = inputRate / SAMPLE_RATE;
  const cutoff = Math.min(1, 1 / step);
  const queue = createSampleQueue();
  let position = GUARD_FRAMES;
  queue.push(new Int16Array(2 * GUARD_FRAMES * CHANNEL_COUNT));

  const getUnreadFrames = () => queue.getLength() / CHANNEL_COUNT - position;

  function convert(pcm) {
    queue.push(pcm);
    const frameCount = Math.max(0, Math.floor((getUnreadFrames() - GUARD_FRAMES) / step));
    const output = new Float32Array(frameCount * CHANNEL_COUNT);
    resample({ input: queue.peek(), position, step, cutoff, output });
    position += frameCount * step;
    const consumedFrames = Math.floor(position) - GUARD_FRAMES;
    queue.shift(consumedFrames * CHANNEL_COUNT);
    position -= consumedFrames;
    return new Int16Array(output.map((sample) => clamp(Math.round(sample * 32768), -32768, 32767)));
  }

  /** How long before the next input block's first frame the next output's first frame was captured. */
  const getDelayUs = () => (getUnreadFrames() * 1e6) / inputRate;

  return { convert, getDelayUs };
}
