import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtLeast,
  assertAtMost,
  assertNear,
  assertNoClicks,
  assertNoDropouts,
  assertSteady,
  getBufferMs,
  isAudioDatagram,
  startMonitoredSession,
  WIFI_PRESETS,
} from '../index.js';

for (const [bufferMode, expectedMs] of [
  ['adaptive', 120],
  ['extraStable', 400],
]) {
  test(`the ${bufferMode} buffer starts at ${expectedMs} ms, as heard and as shown`, async () => {
    const { house, rooms } = await startMonitoredSession({ bufferMode, settleSeconds: 2 });
    for (const room of rooms) {
      assertNear(house.getDelayUs(room) / 1000, expectedMs, 1, `${room.name}'s delay`);
      assert.equal(getBufferMs(room), expectedMs);
    }
  });
}

test('Extra stable does not shrink on quiet Wi-Fi', async () => {
  const { house } = await startMonitoredSession({ bufferMode: 'extraStable', speakers: [{}] });
  assertNear((await house.measure(45)).rooms.Kitchen.delayMs.last, 400, 1, 'delayMs');
});

for (const [bufferMode, nextMode, expectedMs] of [
  ['adaptive', 'extraStable', 400],
  ['extraStable', 'adaptive', 120],
]) {
  test(`switching to ${nextMode} is one crossfade, at the same moment in every room`, async () => {
    const { house, source } = await startMonitoredSession({ bufferMode });
    await source.commands.updateSettings({ bufferMode: nextMode });
    const sound = await house.measure(3);
    for (const room of Object.values(sound.rooms)) {
      assert.deepEqual(room.eventKinds, ['jump']);
      assertNear(room.events[0].startUs, sound.rooms.Lounge.events[0].startUs, 10_000, 'startUs');
      assertNear(room.delayMs.last, expectedMs, 1, 'delayMs');
    }
    assertNoClicks(sound);
  });
}

test("one speaker's underrun grows the buffer by 40 ms in every room", async () => {
  const { house, speakers } = await startMonitoredSession();
  speakers[0].wifi.stall(105);
  const sound = await house.measure(4);
  for (const room of Object.values(sound.rooms)) assertNear(room.delayMs.last, 160, 1, 'delayMs');
  assertNoClicks(sound);
});

test('growth is one crossfade in the rooms that had no underrun', async () => {
  const { house, speakers } = await startMonitoredSession();
  speakers[0].wifi.stall(105);
  const { rooms } = await house.measure(4);
  assert.deepEqual([rooms.Lounge.eventKinds, rooms.Bedroom.eventKinds], [['jump'], ['jump']]);
});

test('on awful Wi-Fi, the adaptive buffer grows until the dropouts stop', async () => {
  const { house } = await startMonitoredSession({ wifi: WIFI_PRESETS.awful, settleSeconds: 60 });
  const sound = await house.measure(25);
  for (const room of Object.values(sound.rooms)) assertAtLeast(room.playingShare, 0.995, 'playingShare');
  assertNoClicks(sound);
});

test('the adaptive buffer stops growing at 500 ms', async () => {
  const { house, speakers } = await startMonitoredSession({ speakers: [{}] });
  const measurement = house.startMeasurement();
  for (let stallMs = 100; stallMs <= 700; stallMs += 30) {
    speakers[0].wifi.stall(stallMs);
    await house.run(2);
  }
  const { max } = measurement.stop().rooms.Lounge.delayMs;
  assertAtLeast(max, 460, 'delayMs.max');
  assertAtMost(max, 501, 'delayMs.max');
});

test('after 30 clean seconds, the buffer shrinks by 10 ms, in sync and within 500 ppm', async () => {
  // Capture runs at the rate of the source's clock, so that only the buffer moves the delay.
  const clock = { driftPpm: 60 };
  const { house, source } = await startMonitoredSession({ source: { clock, capture: { clock } }, settleSeconds: 28 });
  assertNear(house.getDelayUs(source), 120_000, 100, 'the delay before 30 s');
  const measurement = house.startMeasurement();
  await house.waitUntil(() => house.getDelayUs(source) < 110_100, { timeoutSeconds: 90 });
  const sound = measurement.stop();
  assertSteady(sound, { maxSpreadUs: 100 });
  for (const room of Object.values(sound.rooms)) assertAtMost(room.pitchErrorPpm.p99, 500, 'pitchErrorPpm.p99');
});

test('one nearly late packet grows a shrunken buffer without a sound', async () => {
  // At this delay the buffer comes to rest at 110 ms, with 19 ms to spare.
  const wifi = { delayMs: 50, jitterMs: 0 };
  const { house, source } = await startMonitoredSession({ wifi, speakers: [{}], settleSeconds: 85 });
  house.network.setConditions({ delayMs: 60 });
  house.schedule(0.02, () => house.network.setConditions(wifi));
  assertSteady(await house.measure(15));
  assertAtLeast(getBufferMs(source), 111, 'bufferMs');
});

test('resends hide a loss of 5 % in the default buffer', async () => {
  const { house } = await startMonitoredSession({ wifi: { lossRate: 0.05, burstLength: 1 } });
  const sound = await house.measure(20);
  for (const room of Object.values(sound.rooms)) assertNoDropouts(room);
  assertNoClicks(sound);
});

test('audio that never arrives is concealed with a fade', async () => {
  const { house } = await startMonitoredSession({ bufferMode: 'extraStable' });
  // A resend has the same bytes, so this loses one datagram for good.
  let lostBytes = null;
  house.network.addFilter((datagram) => {
    if (datagram.toName !== 'Kitchen' || !isAudioDatagram(datagram)) return true;
    lostBytes ??= datagram.bytes;
    return Buffer.compare(datagram.bytes, lostBytes) !== 0;
  });
  const sound = await house.measure(2);
  assert.deepEqual(sound.rooms.Kitchen.eventKinds, ['glitch']);
  assertNoClicks(sound);
});

test('a stall of the source as its session starts does not grow the buffer', async () => {
  const { house, source } = await startMonitoredSession({ speakers: [{}], settleSeconds: 0.3 });
  source.stall(120);
  await house.run(6);
  assert.equal(getBufferMs(source), 120);
});
