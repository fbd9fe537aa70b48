import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { startChirpTimer } from '../../calibration/chirpTimer.js';
import { createRun } from '../../calibration/run.js';

function createScene(startMicrophone) {
  const tickListeners = new Set();
  let timeUs = 0;
  const microphone = { requestPermission: async () => 'granted', start: startMicrophone, stop: mock.fn() };
  const context = {
    ports: { clock: { getTimeUs: () => timeUs }, microphone },
    output: { acquire: () => ({ release() {} }), getPlayer: () => ({ isReady: () => true }) },
    scheduler: {
      addTickListener(listener) {
        tickListeners.add(listener);
        return () => tickListeners.delete(listener);
      },
    },
  };
  return {
    context,
    microphone,
    run: createRun(context),
    advanceTime: (durationUs) => (timeUs += durationUs),
    runTick: () => tickListeners.forEach((listener) => listener()),
  };
}

test('a microphone that opens after the run was cancelled is closed again', async () => {
  let resolveStart;
  const { context, microphone, run } = createScene(() => new Promise((resolve) => (resolveStart = resolve)));
  startChirpTimer(context, run);
  await flushPromises();

  run.end();
  resolveStart();
  await flushPromises();

  assert.equal(microphone.stop.mock.callCount(), 1);
});

test('a microphone that cannot open is unavailable', async () => {
  const { context, run } = createScene(() => Promise.reject(new Error('Device busy')));

  await assert.rejects(startChirpTimer(context, run), { failure: 'unavailable' });
});

test('a microphone that delivers no samples is unavailable', async () => {
  const { context, run, advanceTime, runTick } = createScene(async () => {});
  const startPromise = startChirpTimer(context, run);
  await flushPromises();

  advanceTime(10_000_000);
  runTick();

  await assert.rejects(startPromise, { failure: 'unavailable' });
});

test('a long computation takes only as many slices from a tick as fit in its budget', () => {
  const { run, advanceTime, runTick } = createScene();
  let sliceCount = 0;
  function* computeForever() {
    while (true) {
      sliceCount++;
      yield advanceTime(2000);
    }
  }
  run.computeInSlices(computeForever());

  runTick();

  assert.equal(sliceCount, 2);
});
