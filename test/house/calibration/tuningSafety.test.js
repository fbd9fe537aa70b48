import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DatagramType } from '@roomchoir/core/protocol/datagram.js';

import { WIFI_PRESETS, assertAtMost, assertSteady } from '../index.js';
import { startAudibleSession } from './support/listeningPosition.js';

async function startTuning(seed) {
  const session = await startAudibleSession({ seed, speakers: [{}, {}] });
  await session.source.commands.tuneRooms();
  await session.house.run(1.5);
  return session;
}

async function assertMusicIsBack({ house, source }) {
  await house.run(1.5);
  assertSteady(await house.measure(1), { maxSpreadUs: 1000 });
  assert.equal(source.microphone.isActive(), false);
}

test('the music comes back when a run is cancelled', async () => {
  const session = await startTuning(1);

  await session.source.commands.resetTuning();

  await assertMusicIsBack(session);
});

test('the music comes back when nothing is heard', async () => {
  const microphone = { getSound: ({ frameCount }) => new Float32Array(frameCount) };
  const session = await startAudibleSession({ seed: 2, speakers: [{}], microphone });

  const { failure } = await session.tuneRooms();

  assert.equal(failure, 'nothingHeard');
  await assertMusicIsBack(session);
});

test('the music comes back when the message that ends the run is lost', async () => {
  const session = await startTuning(3);
  await session.house.run(3);
  session.house.network.addFilter(({ bytes }) => bytes[1] !== DatagramType.message);

  await session.source.commands.resetTuning();
  await session.house.run(1);

  await assertMusicIsBack(session);
});

test('a session that starts after sharing was stopped during a run has music', async () => {
  const session = await startTuning(4);

  await session.house.waitFor(session.source.commands.stopSharing());
  await session.startSharing();
  await session.house.run(1);

  await assertMusicIsBack(session);
  assert.equal(session.source.getState('tuning').state, 'idle');
});

test('a speaker that leaves during the run is reported as not heard', async () => {
  const { house, source, speakers } = await startTuning(5);

  await speakers[1].commands.stopPlaying();
  await house.waitUntil(() => source.getState('tuning').state === 'done');

  assert.deepEqual(
    source.getState('tuning').rooms.map((room) => room.wasHeard),
    [true, true, false],
  );
});

test('a refused microphone never interrupts the music', async () => {
  const { house, tuneRooms } = await startAudibleSession({
    seed: 6,
    speakers: [{}],
    microphone: { permission: 'denied' },
  });
  const measurement = house.startMeasurement();

  const { failure } = await tuneRooms();
  await house.run(1);

  assert.equal(failure, 'microphoneDenied');
  assertSteady(measurement.stop(), { maxSpreadUs: 1000 });
});

test("the chirp follows a room's volume, and a muted room stays silent", async () => {
  const { house, source, speakers, tuneRooms } = await startAudibleSession({ seed: 7, speakers: [{}, {}] });
  await source.commands.updateRoom(speakers[0].id, { volume: 30 });
  await source.commands.updateRoom(speakers[1].id, { muted: true });
  await house.run(1);
  const musicGain = (await house.measure(1)).rooms.Kitchen.level;
  const measurement = house.startMeasurement();

  await tuneRooms();

  const { Kitchen, Bedroom } = measurement.stop().rooms;
  assertAtMost(Kitchen.peak, musicGain, 'peak');
  assert.equal(Bedroom.peak, 0);
});

test('a source with no speaker is told so without the microphone being opened', async () => {
  const { tuneRooms } = await startAudibleSession({ seed: 8, speakers: [], microphone: { permission: 'denied' } });

  const { failure } = await tuneRooms();

  assert.equal(failure, 'tooFewRooms');
});

test('no delay is stored while a room is out of sync', async () => {
  const wifi = { ...WIFI_PRESETS.quiet, delayMs: 15 };
  const { speakers, tuneRooms } = await startAudibleSession({ seed: 11, wifi, speakers: [{}] });

  const { failure } = await tuneRooms();

  assert.equal(failure, 'notInSync');
  assert.deepEqual(speakers[0].getState('saved').routeProfiles, {});
});

test('a speaker cannot start a tuning', async () => {
  const { speakers } = await startAudibleSession({ seed: 9, speakers: [{}] });

  await assert.rejects(speakers[0].commands.tuneRooms(), { code: 'wrongRole' });
});

test('a measurement cannot start during a tuning', async () => {
  const { source } = await startTuning(10);

  await assert.rejects(source.commands.measureOutputDelay(), { code: 'wrongRole' });
});
