import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPcmRing } from '../audio/pcmRing.js';

const toStereo = (samples) => Float32Array.from(samples.flatMap((sample) => [sample, sample]));

function readFrames(ring, frame, frameCount) {
  const pcm = new Float32Array(2 * frameCount);
  ring.read(frame, pcm);
  return pcm;
}

test('a write replaces the frames under it, across the wrap', () => {
  const ring = createPcmRing(4, 1);
  ring.write(2, toStereo([1, 2, 3]));
  ring.write(3, toStereo([4, 5, 6]));
  assert.deepEqual(readFrames(ring, 1, 6), toStereo([0, 1, 4, 5, 6, 0]));
});

test('frames that a write skips read as silence, not as older audio', () => {
  const ring = createPcmRing(4, 1);
  ring.write(0, toStereo([1, 2, 3, 4]));
  ring.write(6, toStereo([7]));
  assert.deepEqual(readFrames(ring, 3, 4), toStereo([4, 0, 0, 7]));
});

test('a gain ramp that interrupts another starts from the gain reached', () => {
  const ring = createPcmRing(8);
  ring.write(0, toStereo([8, 8, 8, 8, 8]));
  ring.rampGain(1, 0, 4);
  ring.rampGain(0, 2, 2);
  assert.deepEqual(readFrames(ring, 2, 3), toStereo([4, 2, 0]));
});
