import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCueMixer } from '../audio/cueMixer.js';
import { TICK_CUE } from '../audio/cues.js';

/** Schedules `cueCount` ticks at one frame, and returns the peak of each write to the ring. */
function mixStackedTicks(cueCount) {
  const peaks = [];
  const ring = { sampleRate: 48_000, write: (frame, pcm) => peaks.push(Math.max(...pcm.map(Math.abs))) };
  const mixer = createCueMixer({ ring, timing: { getFirstWritableFrame: () => 0 } });
  for (let index = 0; index < cueCount; index += 1) mixer.scheduleCue(TICK_CUE, () => 4800);
  mixer.tick();
  return peaks;
}

test('stacked cues never exceed full scale', () => {
  assert.equal(Math.max(...mixStackedTicks(10)), 1);
});

test('cues beyond the sixteenth are refused', () => {
  assert.equal(mixStackedTicks(100).length, 16);
});
