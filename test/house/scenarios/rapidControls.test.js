import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHANNELS } from '@roomchoir/core';

import {
  assertNear,
  assertNoClicks,
  BUILTIN_ROUTE,
  getCard,
  getSpeakerSession,
  startMonitoredSession,
  WIFI_PRESETS,
} from '../index.js';

const LAST_VALUES = {
  volume: 100,
  muted: false,
  channel: 'left',
  manualOffsetMs: -23,
  bassDb: 0,
  trebleDb: 0,
  isSmallSpeaker: false,
};

function createRandomChange(random) {
  return random.pickItem([
    { volume: random.getInteger(0, 100) },
    { muted: random.getBoolean(0.3) },
    { channel: random.pickItem(CHANNELS) },
    { manualOffsetMs: random.getInteger(-200, 200) },
    { bassDb: random.getInteger(-10, 10) },
    { trebleDb: random.getInteger(-10, 10) },
    { isSmallSpeaker: random.getBoolean(0.5) },
  ]);
}

/** Changes a random control of the speaker, on one of `editors`, every 20 ms for 5 s. */
async function changeControlsRapidly({ house, source, speakers }, editors) {
  const random = house.createRandom('controls');
  for (let count = 0; count < 250; count += 1) {
    await random.pickItem(editors).commands.updateRoom(speakers[0].id, createRandomChange(random));
    if (random.getBoolean(0.2)) await source.commands.setMasterVolume(random.getInteger(0, 100));
    await house.run(0.02);
  }
}

const startLossySession = () =>
  startMonitoredSession({ wifi: { ...WIFI_PRESETS.busy, lossRate: 0.15, reorderRate: 0.1 }, speakers: [{}] });

test('changing every control quickly under loss makes no click', async () => {
  const session = await startLossySession();
  const measurement = session.house.startMeasurement();
  await changeControlsRapidly(session, session.rooms);
  await session.house.run(2);
  assertNoClicks(measurement.stop());
});

test('after quick changes under loss, the last values are heard, and the offset stays', async () => {
  const session = await startLossySession();
  const { house, source, speakers } = session;
  await changeControlsRapidly(session, [source]);
  await source.commands.updateRoom(speakers[0].id, LAST_VALUES);
  await source.commands.setMasterVolume(100);
  await source.commands.updateSettings({ bufferMode: 'extraStable' });
  await house.run(3);

  const { Lounge, Kitchen } = (await house.measure(15)).rooms;
  assert.deepEqual(Kitchen.eventKinds, []);
  assertNear(Kitchen.gains.rightFromLeft, 1, 0.002, 'rightFromLeft');
  assertNear(Kitchen.delayMs.last - Lounge.delayMs.last, 23, 0.5, 'the lag in ms');
});

test('after quick changes from both ends under loss, both show the same values', async () => {
  const session = await startLossySession();
  const [speaker] = session.speakers;
  await changeControlsRapidly(session, session.rooms);
  await session.house.run(3);

  const card = getCard(session.source, speaker);
  for (const field of ['volume', 'muted', 'channel'])
    assert.equal(getSpeakerSession(speaker)[field], card[field], field);
  assert.equal(speaker.getState('saved').routeProfiles[BUILTIN_ROUTE.key].manualOffsetMs, card.manualOffsetMs);
});
