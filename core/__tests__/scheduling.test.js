import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createKeyedRateLimiter } from '../scheduling/rateLimiter.js';
import { createScheduler } from '../scheduling/scheduler.js';
import { createStepQueue } from '../scheduling/stepQueue.js';

function createManualScheduler() {
  const clock = {
    timeMs: 0,
    ticks: null,
    getTimeUs: () => clock.timeMs * 1000,
    startTicks(intervalMs, onTick) {
      clock.ticks = { intervalMs, onTick };
      return () => (clock.ticks = null);
    },
  };
  function tickAfter(delayMs) {
    clock.timeMs += delayMs;
    clock.ticks.onTick();
  }
  return { clock, tickAfter, scheduler: createScheduler(clock) };
}

test('ticks are fast with a listener, slow with only a timer, and stopped with neither', () => {
  const { clock, scheduler } = createManualScheduler();
  const cancelTimer = scheduler.startInterval(() => {}, 1000);
  const releaseFastTicks = scheduler.holdFastTicks();
  assert.equal(clock.ticks.intervalMs, 10);
  releaseFastTicks();
  assert.equal(clock.ticks.intervalMs, 250);
  cancelTimer();
  assert.equal(clock.ticks, null);
});

test('an interval runs once after a long stall', (t) => {
  const { tickAfter, scheduler } = createManualScheduler();
  const callback = t.mock.fn();
  scheduler.startInterval(callback, 250);
  for (const delayMs of [60_000, 10, 10]) tickAfter(delayMs);
  assert.equal(callback.mock.callCount(), 1);
});

test('ticks that queued up behind a slow step start no further step', () => {
  const { clock, tickAfter, scheduler } = createManualScheduler();
  const startTimesMs = [];
  function* runSlowSteps() {
    for (;;) {
      startTimesMs.push(clock.timeMs);
      clock.timeMs += 40;
      yield;
    }
  }
  createStepQueue(scheduler).enqueue(runSlowSteps(), 0, () => {});
  for (const delayMs of [0, 0, 0, 0, 10, 10]) tickAfter(delayMs);
  assert.deepEqual(startTimesMs, [0, 60]);
});

test('one key cannot spend the rate budget of the others', () => {
  const rate = { perKey: { burstCount: 2, refillMs: 1000 }, total: { burstCount: 3, refillMs: 1000 } };
  const limiter = createKeyedRateLimiter(createManualScheduler().scheduler, rate);
  const results = ['first', 'first', 'first', 'second', 'third'].map((key) => limiter.tryAcquire(key));
  assert.deepEqual(results, [true, true, false, true, false]);
});

test('a system sleep inside a step does not delay the next step', (t) => {
  const { clock, tickAfter, scheduler } = createManualScheduler();
  const onResult = t.mock.fn();
  function* runSuspendedSteps() {
    clock.timeMs += 8 * 3_600_000;
    yield;
  }
  createStepQueue(scheduler).enqueue(runSuspendedSteps(), 0, onResult);
  for (const delayMs of [0, 100]) tickAfter(delayMs);
  assert.equal(onResult.mock.callCount(), 1);
});
