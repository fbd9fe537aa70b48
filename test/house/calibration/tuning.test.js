import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BLUETOOTH_ROUTE, BUILTIN_ROUTE, assertAtMost, assertNear } from '../index.js';
import { startAudibleSession } from './support/listeningPosition.js';
import { tuneRandomHouse } from './support/randomTuning.js';

const SPEAKERS = [
  { hiddenLatencyMs: 180, distanceMeters: 2 },
  { hiddenLatencyMs: 0, distanceMeters: 7 },
];

const getProfile = (room) => room.getState('saved').routeProfiles[BLUETOOTH_ROUTE.key];

for (const seed of [1, 2]) {
  test(`four speakers in noisy, echoing house ${seed} are within 1 ms after less than 10 s`, async () => {
    const { seconds, unheardCount, spreadUs } = await tuneRandomHouse(seed);

    assert.equal(unheardCount, 0);
    assertAtMost(spreadUs, 1000, 'spreadUs');
    assertAtMost(seconds, 10, 'seconds');
  });
}

test('the result says how late each room was, output delay and distance together', async () => {
  const { tuneRooms } = await startAudibleSession({ seed: 3, speakers: SPEAKERS });

  const { rooms } = await tuneRooms();

  [0, 185_540, 20_120].forEach((expectedUs, index) => assertNear(rooms[index].beforeUs, expectedUs, 500, 'beforeUs'));
});

test('tuning allows for a manual offset and leaves it unchanged', async () => {
  const { house, source, speakers, tuneRooms, measureSpreadUs } = await startAudibleSession({
    seed: 4,
    speakers: SPEAKERS,
  });
  await source.commands.updateRoom(speakers[0].id, { manualOffsetMs: -200 });
  await house.run(1);

  await tuneRooms();

  assertAtMost(await measureSpreadUs(), 1000, 'spreadUs');
  assert.equal(getProfile(speakers[0]).manualOffsetMs, -200);
});

test('a speaker whose stored output delay is 500 ms too long is still heard and aligned', async () => {
  const { house, speakers, tuneRooms, measureSpreadUs } = await startAudibleSession({ seed: 5, speakers: SPEAKERS });
  await speakers[1].commands.updateRouteProfile(BLUETOOTH_ROUTE.key, { measuredLatencyMs: 500 });
  await house.run(1);

  await tuneRooms();

  assertAtMost(await measureSpreadUs(), 1000, 'spreadUs');
});

test('a second run finds the rooms already together', async () => {
  const { house, tuneRooms } = await startAudibleSession({ seed: 6, speakers: SPEAKERS });
  await tuneRooms();
  await house.run(1);

  const { rooms } = await tuneRooms();

  assert.ok(rooms.every((room) => room.wasHeard));
  rooms.forEach((room) => assertNear(room.beforeUs, 0, 200, `beforeUs of ${room.name}`));
});

test('undo brings back the timing from before the run', async () => {
  const { source, tuneRooms, measureSpreadUs } = await startAudibleSession({ seed: 7, speakers: SPEAKERS });
  await tuneRooms();

  await source.commands.undoTuning();

  assertNear(await measureSpreadUs(), 185_540, 200, 'spreadUs');
  assert.equal(source.getState('tuning').canUndo, false);
});

test('a speaker that is not heard is named and left alone, and the others are aligned', async () => {
  const session = await startAudibleSession({ seed: 8, speakers: [SPEAKERS[0], { hiddenLatencyMs: 90, snrDb: -40 }] });
  const { source, speakers, tuneRooms, measureSpreadUs } = session;

  const { rooms } = await tuneRooms();

  assert.deepEqual(rooms[2], { id: speakers[1].id, name: 'Bedroom', wasHeard: false, beforeUs: null, afterUs: null });
  assertAtMost(await measureSpreadUs([source, speakers[0]]), 1000, 'spreadUs');
  assert.equal(getProfile(speakers[1]), undefined);
});

test("a chirp that is late enough to fall in the next room's slot is credited to neither room", async () => {
  const speakers = [{ hiddenLatencyMs: 1600, snrDb: 20 }, { snrDb: -40 }];
  const { tuneRooms } = await startAudibleSession({ seed: 9, speakers });

  const { failure } = await tuneRooms();

  assert.equal(failure, 'onlyOneHeard');
});

test('the tuned delay belongs to the route, and applies again when the route comes back', async () => {
  const { house, speakers, tuneRooms, measureSpreadUs } = await startAudibleSession({ seed: 10, speakers: SPEAKERS });
  await tuneRooms();
  await house.run(1);

  speakers[0].output.changeRoute({ route: BUILTIN_ROUTE });
  await house.run(1);
  speakers[0].output.changeRoute({ route: BLUETOOTH_ROUTE, hiddenLatencyMs: 180 });

  assertAtMost(await measureSpreadUs(), 1000, 'spreadUs');
});

test('a speaker keeps its tuned delay through a restart', async () => {
  const { house, speakers, tuneRooms } = await startAudibleSession({ seed: 11, speakers: SPEAKERS });
  await tuneRooms();
  await house.run(2);

  await speakers[0].restart();

  assertNear(getProfile(speakers[0]).tunedDelayUs, -185_540, 500, 'tunedDelayUs');
});

test('a silent source tunes its speakers without making a sound', async () => {
  const session = await startAudibleSession({ seed: 12, speakers: SPEAKERS });
  const { house, source, speakers, tuneRooms, measureSpreadUs } = session;
  await source.commands.updatePreferences({ sourcePlaysAlong: false });
  await house.run(1);
  const measurement = house.startMeasurement([source]);

  await tuneRooms();

  assert.equal(measurement.stop().rooms.Lounge.peak, 0);
  assertAtMost(await measureSpreadUs(speakers), 1000, 'spreadUs');
});

test('tuning works when opening the microphone resets the output', async () => {
  const microphone = { shouldResetOutput: true };
  const { tuneRooms, measureSpreadUs } = await startAudibleSession({ seed: 13, speakers: SPEAKERS, microphone });

  await tuneRooms();

  assertAtMost(await measureSpreadUs(), 1000, 'spreadUs');
});
