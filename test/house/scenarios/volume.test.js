import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNear,
  assertNoClicks,
  assertSilent,
  assertSteady,
  startMonitoredSession,
} from '../index.js';

const startShortSession = (options) => startMonitoredSession({ settleSeconds: 1, ...options });

test("a speaker's volume ramps that room alone", async () => {
  const { house, source, speakers } = await startShortSession();
  await source.commands.updateRoom(speakers[0].id, { volume: 50 });
  const sound = await house.measure(1);
  assert.deepEqual(
    Object.values(sound.rooms).map((room) => room.eventKinds),
    [[], ['levelChange'], []],
  );
  assertNoClicks(sound);
});

test('half volume is 10 to 25 dB down, which sounds half as loud or less', async () => {
  const { house, source, speakers } = await startShortSession();
  await source.commands.updateRoom(speakers[0].id, { volume: 50 });
  assertNear(20 * Math.log10((await house.measure(1)).rooms.Kitchen.level), -17.5, 7.5, 'the level in dB');
});

test('a volume change is heard within 200 ms, whatever the buffer holds', async () => {
  const { house, source, speakers } = await startShortSession({ bufferMode: 'extraStable' });
  await source.commands.updateRoom(speakers[0].id, { volume: 50 });
  assert.deepEqual((await house.measure(0.2)).rooms.Kitchen.eventKinds, ['levelChange']);
});

test('the master volume scales every room by one factor', async () => {
  const { house, source, speakers, rooms } = await startShortSession();
  await source.commands.updateRoom(speakers[0].id, { volume: 70 });
  const before = await house.measure(1);
  await source.commands.setMasterVolume(60);
  const after = await house.measure(1);
  const factors = rooms.map(({ name }) => after.rooms[name].level / before.rooms[name].level);
  assertAtMost(factors[0], 0.6, "the source's factor");
  for (const factor of factors) assertNear(factor, factors[0], 0.001, 'factor');
  assertNoClicks(after);
});

test("a volume key changes the source's room alone", async () => {
  const { house, source } = await startShortSession();
  source.capture.pressVolumeKey(-1);
  assert.deepEqual(
    Object.values((await house.measure(1)).rooms).map((room) => room.eventKinds),
    [['levelChange'], [], []],
  );
});

test('mute fades a room to silence', async () => {
  const { house, source, speakers } = await startShortSession();
  await source.commands.updateRoom(speakers[0].id, { muted: true });
  assertNoClicks(await house.measure(0.3));
  assertSilent((await house.measure(1)).rooms.Kitchen);
});

test('unmuting returns to the volume from before', async () => {
  const { house, source, speakers } = await startShortSession();
  await source.commands.updateRoom(speakers[0].id, { volume: 40 });
  const expectedLevel = (await house.measure(0.5)).rooms.Kitchen.level;
  await source.commands.updateRoom(speakers[0].id, { muted: true });
  await house.run(0.5);
  await source.commands.updateRoom(speakers[0].id, { muted: false });
  const sound = await house.measure(0.5);
  assertNear(sound.rooms.Kitchen.level, expectedLevel, 0.0001, 'level');
  assertNoClicks(sound);
});

test('a speaker starts the next session no louder than it was left', async () => {
  const { house, source, speakers, startSharing } = await startShortSession();
  await source.commands.updateRoom(speakers[0].id, { volume: 20 });
  await house.run(0.5);
  const expectedPeak = (await house.measure(1)).rooms.Kitchen.peak;
  await source.commands.stopSharing();
  await house.run(2);
  await startSharing();
  assertNear((await house.measure(3)).rooms.Kitchen.peak, expectedPeak, expectedPeak / 20, 'peak');
});

test('a source that does not play along is silent', async () => {
  const { house, source } = await startShortSession();
  await source.commands.updatePreferences({ sourcePlaysAlong: false });
  assertNoClicks(await house.measure(0.3));
  assertSilent((await house.measure(2)).rooms.Lounge);
});

test('the speakers play on when the source stops playing along', async () => {
  const { house, source, speakers } = await startShortSession();
  await source.commands.updatePreferences({ sourcePlaysAlong: false });
  assertSteady(await house.measure(3, speakers));
});

test('a source that plays along again is in sync', async () => {
  const { house, source } = await startShortSession();
  await source.commands.updatePreferences({ sourcePlaysAlong: false });
  await house.run(5);
  await source.commands.updatePreferences({ sourcePlaysAlong: true });
  assertNoClicks(await house.measure(0.5));
  assertSteady(await house.measure(2));
});

const CHANNEL_GAINS = {
  stereo: { leftFromLeft: 1, leftFromRight: 0, rightFromLeft: 0, rightFromRight: 1 },
  left: { leftFromLeft: 1, leftFromRight: 0, rightFromLeft: 1, rightFromRight: 0 },
  right: { leftFromLeft: 0, leftFromRight: 1, rightFromLeft: 0, rightFromRight: 1 },
  mono: { leftFromLeft: 0.5, leftFromRight: 0.5, rightFromLeft: 0.5, rightFromRight: 0.5 },
};

for (const [channel, expectedGains] of Object.entries(CHANNEL_GAINS)) {
  test(`a speaker that is set to ${channel} crossfades to that mix`, async () => {
    const { house, source, speakers } = await startShortSession({ speakers: [{}] });
    await source.commands.updateRoom(speakers[0].id, { channel });
    const sound = await house.measure(1);
    for (const [path, gain] of Object.entries(sound.rooms.Kitchen.gains)) {
      assertNear(gain, expectedGains[path], 0.001, path);
    }
    assertNoClicks(sound);
  });
}
