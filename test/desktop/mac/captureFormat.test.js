import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCaptureConverter } from '../../../desktop/macos/captureFormat.js';

const BLOCK_FRAMES = 512;
const getToneSample = (timeUs) => 0.5 * Math.sin((2 * Math.PI * 1000 * timeUs) / 1e6);

for (const sampleRate of [44_100, 48_000, 96_000]) {
  test(`a tone tapped at ${sampleRate} Hz keeps its shape and its time`, () => {
    const convertBlock = createCaptureConverter();
    const blocks = Array.from({ length: 20 }, (_, blockIndex) => {
      const timeUs = (blockIndex * BLOCK_FRAMES * 1e6) / sampleRate;
      const getSample = (_, index) => getToneSample(timeUs + (Math.floor(index / 2) * 1e6) / sampleRate);
      return convertBlock({ samples: Float32Array.from({ length: 2 * BLOCK_FRAMES }, getSample), sampleRate, timeUs });
    });
    const errors = blocks
      .slice(1)
      .flatMap(({ pcm, timeUs }) =>
        Array.from(
          pcm,
          (sample, index) => sample / 32768 - getToneSample(timeUs + (Math.floor(index / 2) * 1e6) / 48_000),
        ),
      );
    // A time that is off by 1 µs would give 0.003.
    assert.ok(Math.max(...errors.map(Math.abs)) < 0.001);
  });
}

test('a mix above full scale clips instead of wrapping', () => {
  const { pcm } = createCaptureConverter()({ samples: Float32Array.of(1.5, -1.5), sampleRate: 48_000, timeUs: 0 });
  assert.deepEqual(pcm, Int16Array.of(32767, -32768));
});
