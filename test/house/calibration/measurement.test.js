import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  BLUETOOTH_ROUTE,
  BUILTIN_ROUTE,
  assertAtMost,
  assertNear,
  assertSteady,
  createHouse,
  startSession,
} from '../index.js';
import { createListeningPosition } from './support/listeningPosition.js';

/** The peak of the first attempt's chirp, -27 dBFS. */
const SOFT_CHIRP_PEAK = 0.046;

/** Options for a machine beside its Bluetooth speaker. `snrDb` is that of a chirp at unity gain. */
function createRoomSetup({ output, microphone, snrDb = 20 } = {}) {
  const sampleRate = microphone?.sampleRate ?? 16_000;
  const { getSound, placeLoudspeakers } = createListeningPosition(sampleRate);
  return {
    options: {
      output: { route: BLUETOOTH_ROUTE, hiddenLatencyMs: 180, ...output },
      microphone: { sampleRate, getSound, ...microphone },
    },
    placeRoom: (house, room) =>
      placeLoudspeakers(house.createRandom('acoustics'), [{ room, distanceMeters: 0, snrDb }]),
  };
}

async function createIdleRoom(seed, setup) {
  const { options, placeRoom } = createRoomSetup(setup);
  const house = createHouse({ seed });
  const room = await house.addRoom('Kitchen', options);
  placeRoom(house, room);
  return { house, room };
}

async function createPlayingRoom(seed) {
  const { options, placeRoom } = createRoomSetup();
  const { house, speakers } = await startSession({ seed, speakers: [options], settleSeconds: 3 });
  placeRoom(house, speakers[0]);
  return { house, room: speakers[0] };
}

async function waitForResult({ house, room }) {
  await house.waitUntil(() => room.getState('measurement').state !== 'running');
  return room.getState('measurement');
}

async function measureOutputDelay(scene) {
  await scene.room.commands.measureOutputDelay();
  return waitForResult(scene);
}

for (const sampleRate of [8000, 44_100, 48_000]) {
  test(`a hidden delay of 180 ms is measured and saved with a ${sampleRate} Hz microphone`, async () => {
    const scene = await createIdleRoom(1, { microphone: { sampleRate } });

    const { latencyMs } = await measureOutputDelay(scene);

    assertNear(latencyMs, 180, 1, 'latencyMs');
    assert.equal(scene.room.getState('saved').routeProfiles[BLUETOOTH_ROUTE.key].measuredLatencyMs, latencyMs);
  });
}

test('the measured total includes the part that the system reports', async () => {
  const scene = await createIdleRoom(2, { output: { reportedLatencyMs: 150, hiddenLatencyMs: 60 } });

  assertNear((await measureOutputDelay(scene)).latencyMs, 210, 1, 'latencyMs');
});

test('a playing speaker is in sync once it has measured its delay', async () => {
  const scene = await createPlayingRoom(3);

  await measureOutputDelay(scene);
  await scene.house.run(2);

  assertSteady(await scene.house.measure(1), { maxSpreadUs: 1000 });
});

test('a muted speaker plays the soft chirp and none of the music', async () => {
  const scene = await createPlayingRoom(4);
  await scene.room.commands.updateRoom(scene.room.id, { muted: true });
  await scene.house.run(1);
  const measurement = scene.house.startMeasurement();

  const { state } = await measureOutputDelay(scene);
  await scene.house.run(1);

  assert.equal(state, 'done');
  assertAtMost(measurement.stop().rooms.Kitchen.peak, SOFT_CHIRP_PEAK, 'peak');
});

test('a chirp that was too soft is repeated louder', async () => {
  const scene = await createIdleRoom(5, { snrDb: 3 });
  const measurement = scene.house.startMeasurement();

  const { latencyMs } = await measureOutputDelay(scene);

  assertNear(latencyMs, 180, 1, 'latencyMs');
  assertNear(measurement.stop().rooms.Kitchen.peak, 4 * SOFT_CHIRP_PEAK, 0.01, 'peak');
});

const FAILING_SETUPS = {
  nothingHeard: { snrDb: -40 },
  microphoneDenied: { microphone: { permission: 'denied' } },
  microphoneBlocked: { microphone: { permission: 'blocked' } },
  delayTooLong: { output: { hiddenLatencyMs: 700 } },
};

for (const [failure, setup] of Object.entries(FAILING_SETUPS)) {
  test(`a run that ends with ${failure} saves nothing and releases the hardware`, async () => {
    const scene = await createIdleRoom(6, setup);

    const result = await measureOutputDelay(scene);
    await scene.house.run(2);

    assert.equal(result.failure, failure);
    assert.deepEqual(scene.room.getState('saved').routeProfiles, {});
    assert.deepEqual([scene.room.microphone.isActive(), scene.room.output.isOpen()], [false, false]);
  });
}

test('a change of route during the run saves nothing', async () => {
  const scene = await createIdleRoom(7);
  await scene.room.commands.measureOutputDelay();
  await scene.house.run(2);

  scene.room.output.changeRoute({ route: BUILTIN_ROUTE });

  assert.equal((await waitForResult(scene)).failure, 'unavailable');
  assert.deepEqual(scene.room.getState('saved').routeProfiles, {});
});

test('an output that does not open ends the run', async () => {
  const scene = await createIdleRoom(8);
  scene.room.output.setAvailable(false);

  assert.equal((await measureOutputDelay(scene)).failure, 'unavailable');
});

test('a run can be cancelled and started again at once', async () => {
  const scene = await createIdleRoom(9);
  await scene.room.commands.measureOutputDelay();
  await scene.house.run(0.8);

  await scene.room.commands.resetMeasurement();

  assertNear((await measureOutputDelay(scene)).latencyMs, 180, 1, 'latencyMs');
});

test('a device with no microphone refuses to measure', async () => {
  const room = await createHouse({ seed: 10 }).addRoom('Kitchen', { microphone: null });

  await assert.rejects(room.commands.measureOutputDelay(), { code: 'unsupported' });
});
