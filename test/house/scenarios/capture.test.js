import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNear,
  assertNoClicks,
  assertSilent,
  assertSteady,
  getSourceSession,
  getSpeakerSession,
  startMonitoredSession,
  trackValues,
} from '../index.js';

test('blocked capture fades the speakers to silence', async () => {
  const { house, source } = await startMonitoredSession();
  source.capture.setBlocked(true);
  assertNoClicks(await house.measure(1));
  assertSilent((await house.measure(3)).rooms.Kitchen);
});

test('both ends say that capture is blocked', async () => {
  const { house, source, speakers } = await startMonitoredSession({ settleSeconds: 1 });
  source.capture.setBlocked(true);
  await house.run(1);
  assert.equal(getSourceSession(source).state, 'captureBlocked');
  assert.equal(getSpeakerSession(speakers[0]).state, 'captureBlocked');
});

test('all rooms play in sync again once capture is no longer blocked', async () => {
  const { house, source } = await startMonitoredSession();
  source.capture.setBlocked(true);
  await house.run(5);
  source.capture.setBlocked(false);
  assertNoClicks(await house.measure(1));
  assertSteady(await house.measure(3));
});

for (const hasTimestamps of [true, false]) {
  const captureName = hasTimestamps ? 'timestamped capture' : 'capture without timestamps';

  for (const gapSeconds of [0.5, 5, 300]) {
    test(`after ${captureName} stops for ${gapSeconds} s, rooms are back in sync with no warble or banner`, async () => {
      const { house, source } = await startMonitoredSession({ source: { capture: { hasTimestamps } }, speakers: [{}] });
      const sourceStates = trackValues(source, 'session', (session) => session.source.state);
      const measurement = house.startMeasurement();
      source.capture.setDelivering(false);
      await house.run(gapSeconds);
      source.capture.setDelivering(true);
      await house.run(0.5);
      const sound = await house.measure(8);

      assertSteady(sound, { maxSpreadUs: 200 });
      assertAtMost(sound.rooms.Kitchen.pitchErrorPpm.p99, 500, 'pitchErrorPpm.p99');
      assertNoClicks(measurement.stop());
      assert.deepEqual(sourceStates, ['live']);
    });
  }

  test(`a gap in ${captureName} does not grow the buffer`, async () => {
    const { house, source } = await startMonitoredSession({ source: { capture: { hasTimestamps } }, speakers: [{}] });
    source.capture.setDelivering(false);
    await house.run(0.5);
    source.capture.setDelivering(true);
    assertAtMost((await house.measure(5)).rooms.Kitchen.delayMs.last, 125, 'delayMs');
  });

  for (const driftPpm of [200, -200]) {
    test(`the delay does not creep when ${captureName} runs ${driftPpm} ppm off the source's clock`, async () => {
      const { house } = await startMonitoredSession({
        source: { clock: { driftPpm: 0 }, capture: { hasTimestamps, clock: { driftPpm } } },
        speakers: [{}],
        bufferMode: 'extraStable',
        settleSeconds: 80,
      });
      // Uncorrected, the delay would be 16 to 20 ms off by now.
      const sound = await house.measure(20);
      const { first, last } = sound.rooms.Kitchen.delayMs;
      assertNear(last, 400, 3, 'delayMs.last');
      assertNear(last - first, 0, 0.3, 'the change of delayMs');
      assertSteady(sound, { maxSpreadUs: 200 });
    });
  }
}

for (const blockFrames of [128, 1024]) {
  test(`capture in blocks of ${blockFrames} frames plays cleanly`, async () => {
    const { house } = await startMonitoredSession({ source: { capture: { blockFrames } }, speakers: [{}] });
    assertSteady(await house.measure(5));
  });
}
