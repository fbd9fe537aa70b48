import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNear,
  assertNoClicks,
  assertNoDropouts,
  assertSilent,
  assertSteady,
  BLUETOOTH_ROUTE,
  createTrustedRooms,
  getRoomStats,
  getSpeakerSession,
  IN_SYNC_US,
  monitorHealth,
  startMonitoredSession,
} from '../index.js';

const SLOW_BLUETOOTH = { route: BLUETOOTH_ROUTE, reportedLatencyMs: 300 };

test('noisy output timestamps cause no correction', async () => {
  const { house } = await startMonitoredSession({ speakers: [{ output: { timestampNoiseUs: 1000 } }] });
  assertSteady(await house.measure(20));
});

test('a 14 ms step in noisy output timestamps gets one correction, and no hunting', async () => {
  const { house, speakers } = await startMonitoredSession({
    speakers: [{ output: { timestampNoiseUs: 1000 } }],
    bufferMode: 'extraStable',
    settleSeconds: 20,
  });
  speakers[0].output.insertDelay(14);
  // The gap that the output itself makes passes first.
  await house.run(0.07);
  const sound = await house.measure(3);
  assert.deepEqual(sound.rooms.Kitchen.eventKinds, ['jump']);
  assertNoClicks(sound);
  assertSteady(await house.measure(30));
});

test('a speaker plays on in sync while its output gives no timestamps for 10 s', async () => {
  const { house, speakers } = await startMonitoredSession({ speakers: [{}], settleSeconds: 10 });
  speakers[0].output.setHasTimestamps(false);
  house.schedule(10, () => speakers[0].output.setHasTimestamps(true));
  assertSteady(await house.measure(15));
});

test('a speaker whose output never gives a timestamp does not claim to play', async () => {
  const session = await createTrustedRooms({ speakers: [{ output: { hasTimestamps: false } }] });
  const { house, source, speakers } = session;
  await session.startSharing();
  assertSilent((await house.measure(5)).rooms.Kitchen);
  assert.notEqual(getSpeakerSession(speakers[0]).state, 'playing');
  assert.notEqual(getRoomStats(source, speakers[0]).health, 'green');
});

test('a room is back in sync within a second of a reset of its output', async () => {
  const { house, rooms } = await startMonitoredSession({ speakers: [{}] });
  for (const room of rooms) {
    room.output.reset();
    assertNoClicks(await house.measure(1));
    assertSteady(await house.measure(3));
  }
});

test('all rooms stay aligned when a speaker switches to a 300 ms Bluetooth output', async () => {
  const { house, speakers } = await startMonitoredSession();
  speakers[0].output.changeRoute(SLOW_BLUETOOTH);
  const sound = await house.measure(3);
  assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
  assert.deepEqual(sound.rooms.Bedroom.eventKinds, ['jump']);
  assertNoClicks(sound);
  assertSteady(await house.measure(10));
});

test('all rooms stay aligned while a speaker with a 300 ms Bluetooth output joins and leaves', async () => {
  const session = await createTrustedRooms({ speakers: [{}, { output: SLOW_BLUETOOTH }] });
  const { house, source, speakers } = session;
  await source.commands.inviteSpeaker(speakers[0].id);
  await house.run(3);
  monitorHealth(session);
  const measurement = house.startMeasurement();
  await source.commands.inviteSpeaker(speakers[1].id);
  await house.run(2);
  assertSteady(await house.measure(5));
  await source.commands.removeSpeaker(speakers[1].id);
  await house.run(10);

  const sound = measurement.stop();
  assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
  assertNoDropouts(sound.rooms.Kitchen);
  assertNoClicks(sound);
});

test('the source names the room whose output holds the buffer up', async () => {
  const { source, speakers } = await startMonitoredSession({ speakers: [{}, { output: SLOW_BLUETOOTH }] });
  assert.equal(source.getState('stats').slowRoomId, speakers[1].id);
});

test("the speakers wait for the source's own slow output", async () => {
  const { house } = await startMonitoredSession({ source: { output: SLOW_BLUETOOTH } });
  assertSteady(await house.measure(5));
});

test("a slow output lifts Extra stable to that output's lead plus 30 ms", async () => {
  const output = { route: BLUETOOTH_ROUTE, reportedLatencyMs: 450, bufferMs: 10, blockFrames: 480 };
  const { house } = await startMonitoredSession({ speakers: [{ output }], bufferMode: 'extraStable' });
  const sound = await house.measure(10);
  assertSteady(sound);
  assertNear(sound.rooms.Kitchen.delayMs.last, 515, 16, 'delayMs');
});

test('an output that is 1,100 ppm slow keeps a bounded error, with no click', async () => {
  const { house } = await startMonitoredSession({ speakers: [{ output: { clock: { driftPpm: -1100 } } }] });
  const sound = await house.measure(90);
  assertAtMost(sound.spreadUs.max, 20_000, 'spreadUs.max');
  assertNoDropouts(sound.rooms.Kitchen);
  assertNoClicks(sound);
});

test('the card of an output that is 1,100 ppm slow names the drift', async () => {
  const options = { speakers: [{ output: { clock: { driftPpm: -1100 } } }], settleSeconds: 20 };
  const { source, speakers } = await startMonitoredSession(options);
  assert.equal(getRoomStats(source, speakers[0]).problem, 'outputDrift');
});

test('a 44.1 kHz output that takes 96 to 4,096 frames at a time has the right pitch and no creeping error', async () => {
  const output = { sampleRate: 44_100, blockFrames: [96, 4096] };
  const { house } = await startMonitoredSession({ speakers: [{ output }] });
  const sound = await house.measure(120);
  assertSteady(sound, { maxSpreadUs: 200 });
  assertAtMost(sound.rooms.Kitchen.pitchErrorPpm.p99, 500, 'pitchErrorPpm.p99');
});

for (const sampleRate of [16_000, 44_100, 96_000]) {
  test(`a ${sampleRate} Hz output plays in sync with THD+N under -80 dB`, async () => {
    const output = { sampleRate, blockFrames: sampleRate / 100 };
    const { house } = await startMonitoredSession({ speakers: [{ output }] });
    const sound = await house.measure(5);
    assertSteady(sound, { maxSpreadUs: 200 });
    assertAtMost(sound.rooms.Kitchen.thdnDb.p95, -80, 'thdnDb.p95');
  });
}
