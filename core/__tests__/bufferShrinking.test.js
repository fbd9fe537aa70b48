import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBufferControl } from '../stream/bufferControl.js';
import { createBufferTimeline } from '../stream/bufferTimeline.js';

const QUIET_ROOMS = [{ id: 'kitchen', status: { leadMs: 20, neededBufferMs: 35, lossPercent: 0, ratePpm: 0 } }];
const DURATION_US = 20 * 60e6;

function getSettledBufferMs(options) {
  const timeline = createBufferTimeline();
  const control = createBufferControl({ timeline, bufferMode: 'adaptive', startTimeUs: 0, ...options });
  for (let nowUs = 0; nowUs < DURATION_US; nowUs += 100_000) {
    control.update({ rooms: QUIET_ROOMS, emittedEndUs: nowUs, nowUs });
  }
  return timeline.getBufferUs(DURATION_US) / 1000;
}

test('on a quiet network the buffer shrinks to 60 ms', () => {
  assert.equal(getSettledBufferMs({}), 60);
});

test('a source whose screens share its thread keeps maxStallMs more', () => {
  assert.equal(getSettledBufferMs({ maxStallMs: 40 }), 100);
});
