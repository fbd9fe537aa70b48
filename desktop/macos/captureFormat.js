import { createRateConverter } from '@roomchoir/core/audio/rateConverter.js';
import { clamp } from '@roomchoir/core/clock/statistics.js';

const FULL_SCALE = 32768;

const convertToInt16 = (sample) => clamp(Math.round(sample * FULL_SCALE), -FULL_SCALE, FULL_SCALE - 1);

/** Returns a function that converts the tap's float32 blocks, at any rate, to the core's `{ pcm, timeUs }`. */
export function createCaptureConverter() {
  let inputRate = null;
  let rateConverter = null;

  return function convertBlock({ samples, sampleRate, timeUs }) {
    if (sampleRate !== inputRate) {
      inputRate = sampleRate;
      rateConverter = createRateConverter(sampleRate);
    }
    const outputTimeUs = timeUs - rateConverter.getDelayUs();
    return { pcm: rateConverter.convert(Int16Array.from(samples, convertToInt16)), timeUs: outputTimeUs };
  };
}
