import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNear,
  assertNoClicks,
  assertSteady,
  createTrustedRooms,
  getRoomStats,
  IN_SYNC_US,
  startMonitoredSession,
  WIFI_PRESETS,
} from '../index.js';

test('all rooms play within 500 ms of the tap when the host is trusted', async () => {
  const { house, rooms, startSharing } = await createTrustedRooms();
  await house.run(5);
  const tapUs = house.getTrueTimeUs();
  await startSharing();
  await house.waitUntil(() => rooms.every(house.isPlaying));
  assertAtMost((house.getTrueTimeUs() - tapUs) / 1000, 500, 'milliseconds from tap to sound');
});

test('each room starts with one fade in, already in sync', async () => {
  const { house, startSharing } = await createTrustedRooms();
  await startSharing();
  const sound = await house.measure(10);
  for (const room of Object.values(sound.rooms)) assert.deepEqual(room.eventKinds, ['fadeIn']);
  assertNoClicks(sound);
  assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
});

test('on quiet Wi-Fi, three rooms play within 50 us', async () => {
  const { house } = await startMonitoredSession({ settleSeconds: 15 });
  const sound = await house.measure(60);
  assertSteady(sound);
  assertAtMost(sound.spreadUs.p95, 50, 'spreadUs.p95');
});

test('on busy Wi-Fi, three rooms play within 200 us', async () => {
  const { house } = await startMonitoredSession({ wifi: WIFI_PRESETS.busy, settleSeconds: 15 });
  const sound = await house.measure(60);
  assertSteady(sound);
  assertAtMost(sound.spreadUs.p95, 200, 'spreadUs.p95');
});

test('on awful Wi-Fi in Extra stable, three rooms play within 400 us', async () => {
  const options = { wifi: WIFI_PRESETS.awful, bufferMode: 'extraStable', settleSeconds: 15 };
  const { house } = await startMonitoredSession(options);
  const sound = await house.measure(60);
  assertSteady(sound);
  assertAtMost(sound.spreadUs.p95, 400, 'spreadUs.p95');
});

test('fifteen speakers play within 250 us', async () => {
  const { house } = await startMonitoredSession({ speakers: Array(15).fill({}) });
  assertSteady(await house.measure(10), { maxSpreadUs: 250 });
});

test('rooms whose cipher is asynchronous play in sync', async () => {
  const phone = { cipher: { isAsync: true } };
  const { house } = await startMonitoredSession({ source: phone, speakers: [phone, {}], settleSeconds: 15 });
  assertSteady(await house.measure(20), { maxSpreadUs: 200 });
});

test('every room plays at the level of the original', async () => {
  const { house } = await startMonitoredSession({ settleSeconds: 1 });
  for (const room of Object.values((await house.measure(1)).rooms)) assertNear(room.level, 1, 0.002, 'level');
});

test('correcting drift keeps THD+N under -80 dB', async () => {
  const { house } = await startMonitoredSession();
  for (const room of Object.values((await house.measure(15)).rooms)) assertAtMost(room.thdnDb.p95, -80, 'thdnDb.p95');
});

test('every dot is green while the rooms are in sync', async () => {
  const { source, rooms } = await startMonitoredSession();
  assert.deepEqual(
    rooms.map((room) => getRoomStats(source, room).health),
    ['green', 'green', 'green'],
  );
});

test("a card shows the true drift of the speaker's clock", async () => {
  const { source, speakers } = await startMonitoredSession({
    source: { clock: { driftPpm: 40 } },
    speakers: [{ clock: { driftPpm: -50 } }],
    settleSeconds: 25,
  });
  assertNear(Math.abs(getRoomStats(source, speakers[0]).driftPpm), 90, 3, 'driftPpm');
});

test('a card shows the true round trip', async () => {
  const { source, speakers } = await startMonitoredSession({ wifi: { delayMs: 4, jitterMs: 0.1 }, speakers: [{}] });
  assertNear(getRoomStats(source, speakers[0]).roundTripUs, 8000, 300, 'roundTripUs');
});
