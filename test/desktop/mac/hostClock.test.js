import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createHostClock } from '../../../desktop/macos/hostClock.js';

const createExchange = (offsetUs, requestDelayUs, replyDelayUs) => ({
  sendTimeUs: offsetUs - requestDelayUs,
  hostTimeUs: 0,
  receiveTimeUs: offsetUs + replyDelayUs,
});

test('the offset comes from the fastest request and the fastest reply', () => {
  const hostClock = createHostClock();
  hostClock.addExchange(createExchange(5e6, 20, 9000));
  hostClock.addExchange(createExchange(5e6, 4000, 20));
  assert.equal(hostClock.toLocalTimeUs(7), 5e6 + 7);
});

test('a slow exchange is not taken for a sleep', () => {
  const hostClock = createHostClock();
  hostClock.addExchange(createExchange(5e6, 20, 20));
  assert.equal(hostClock.addExchange(createExchange(5e6, 20, 30e6)), false);
  assert.equal(hostClock.addExchange(createExchange(5e6, 30e6, 20)), false);
});

test('a sleep is detected, and the offset starts again', () => {
  const hostClock = createHostClock();
  hostClock.addExchange(createExchange(5e6, 20, 20));
  assert.equal(hostClock.addExchange(createExchange(7e6, 50, 50)), true);
  assert.equal(hostClock.toLocalTimeUs(0), 7e6);
});
