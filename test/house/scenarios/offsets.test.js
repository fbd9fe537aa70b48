import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertNear,
  assertNoClicks,
  BLUETOOTH_ROUTE,
  BUILTIN_ROUTE,
  startMonitoredSession,
  startSession,
} from '../index.js';

const SOUNDBAR = { route: BLUETOOTH_ROUTE };

function assertLagMs({ house, source, speakers }, expectedMs) {
  assert.ok(house.isPlaying(speakers[0]), 'The speaker is not playing.');
  assertNear((house.getDelayUs(speakers[0]) - house.getDelayUs(source)) / 1000, expectedMs, 0.2, 'the lag in ms');
}

async function setOffset({ house, source, speakers }, manualOffsetMs) {
  await source.commands.updateRoom(speakers[0].id, { manualOffsetMs });
  return house.measure(3);
}

for (const offsetMs of [1, 35, 200]) {
  test(`an offset of +${offsetMs} ms plays that much earlier`, async () => {
    const session = await startMonitoredSession({ speakers: [{}] });
    assertNoClicks(await setOffset(session, offsetMs));
    assertLagMs(session, -offsetMs);
  });

  test(`an offset of -${offsetMs} ms plays that much later`, async () => {
    const session = await startMonitoredSession({ speakers: [{}] });
    assertNoClicks(await setOffset(session, -offsetMs));
    assertLagMs(session, offsetMs);
  });
}

test('an offset is one crossfade in that room alone', async () => {
  const { rooms } = await setOffset(await startMonitoredSession(), -12);
  assert.deepEqual(
    Object.values(rooms).map((room) => room.eventKinds),
    [[], ['jump'], []],
  );
});

test("the source's stepper replaces the offset that the speaker saved, and does not add to it", async () => {
  const session = await startMonitoredSession({ speakers: [{}] });
  await session.speakers[0].commands.updateRouteProfile(BUILTIN_ROUTE.key, { manualOffsetMs: 10 });
  await session.house.run(1);
  await setOffset(session, 25);
  assertLagMs(session, -25);
});

test('an offset belongs to the route on which it was set', async () => {
  const session = await startMonitoredSession({ speakers: [{}] });
  await setOffset(session, 35);
  session.speakers[0].output.changeRoute(SOUNDBAR);
  await session.house.run(4);
  assertLagMs(session, 0);
});

test("a Bluetooth speaker's offset returns when it reconnects", async () => {
  const session = await startMonitoredSession({ speakers: [{ output: SOUNDBAR }] });
  await setOffset(session, 35);
  session.speakers[0].output.changeRoute({ route: BUILTIN_ROUTE });
  await session.house.run(3);
  session.speakers[0].output.changeRoute(SOUNDBAR);
  await session.house.run(4);
  assertLagMs(session, -35);
});

for (const reportedLatencyMs of [0, 80, 220]) {
  test(`a measured delay of 220 ms aligns an output whose timestamps hold ${reportedLatencyMs} ms of it`, async () => {
    const output = { ...SOUNDBAR, reportedLatencyMs, hiddenLatencyMs: 220 - reportedLatencyMs };
    // Not monitored: before the measurement, no device can know of the hidden latency.
    const session = await startSession({ speakers: [{ output }] });
    await session.speakers[0].commands.updateRouteProfile(BLUETOOTH_ROUTE.key, { measuredLatencyMs: 220 });
    assertNoClicks(await session.house.measure(3));
    assertLagMs(session, 0);
  });
}
