import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAtLeast, assertNear, BLUETOOTH_ROUTE, startMonitoredSession } from '../index.js';

async function measureTestSync(stopMusic, options) {
  const { house, source } = await startMonitoredSession(options);
  stopMusic(source.capture);
  await house.run(3);
  const tapUs = house.getTrueTimeUs();
  await source.commands.testSync();
  return { tapUs, ...(await house.measure(6)) };
}

const silenceCapture = (capture) => capture.setSilent(true);

const CONDITIONS = {
  'the music is silent': silenceCapture,
  'capture delivers nothing': (capture) => capture.setDelivering(false),
  'capture is blocked': (capture) => capture.setBlocked(true),
};

function assertFourAlignedTicks({ rooms }) {
  for (const room of Object.values(rooms)) {
    assert.deepEqual(room.eventKinds, ['burst', 'burst', 'burst', 'burst']);
    room.events.forEach((tick, index) =>
      assertNear(tick.centerUs, rooms.Lounge.events[index].centerUs, 100, 'centerUs'),
    );
  }
}

for (const [condition, stopMusic] of Object.entries(CONDITIONS)) {
  test(`every room plays four ticks within 100 us of the source's while ${condition}`, async () => {
    assertFourAlignedTicks(await measureTestSync(stopMusic));
  });
}

test('the ticks are aligned on a slow Bluetooth output and on a 44.1 kHz one', async () => {
  const speakers = [{ output: { route: BLUETOOTH_ROUTE, reportedLatencyMs: 500 } }, { output: { sampleRate: 44_100 } }];
  assertFourAlignedTicks(await measureTestSync(silenceCapture, { speakers }));
});

test('the ticks start 1 s after the tap and are 500 ms apart', async () => {
  const { tapUs, rooms } = await measureTestSync(silenceCapture);
  [1000, 1500, 2000, 2500].forEach((expectedMs, index) =>
    assertNear((rooms.Kitchen.events[index].startUs - tapUs) / 1000, expectedMs, 10, `the start of tick ${index}`),
  );
});

test('the ticks also sound over music', async () => {
  const { rooms } = await measureTestSync(() => {});
  for (const room of Object.values(rooms)) assertAtLeast(room.events.length, 4, 'the number of events');
});
