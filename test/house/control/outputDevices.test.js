import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, BLUETOOTH_ROUTE, BUILTIN_ROUTE, createTrustedRooms, getCard } from '../index.js';
import { measureLevel, measurePeak } from './support.js';

const ROUTES_BY_DEVICE_ID = { internal: BUILTIN_ROUTE, soundbar: BLUETOOTH_ROUTE };
const SWITCH_DELAY_SECONDS = 0.5;

/** Gives every later process of `room` an output port with `devices` and `selectDevice`, as a computer has. */
function addDeviceSelection(house, room) {
  const devices = Object.entries(ROUTES_BY_DEVICE_ID).map(([id, { label, kind }]) => ({ id, label, kind }));
  const { createPorts } = room;
  function selectDevice(id) {
    house.schedule(SWITCH_DELAY_SECONDS, () => room.output.changeRoute({ route: ROUTES_BY_DEVICE_ID[id] }));
  }
  room.createPorts = () => {
    const { output, ...ports } = createPorts();
    return { ...ports, output: { ...output, selectDevice, getState: () => ({ ...output.getState(), devices }) } };
  };
}

async function startOnRoute(route) {
  const { house, source, speakers, startSharing } = await createTrustedRooms({ speakers: [{ output: { route } }] });
  const [speaker] = speakers;
  addDeviceSelection(house, speaker);
  await speaker.restart();
  await startSharing();
  await house.waitUntil(() => house.isPlaying(speaker));
  return { house, source, speaker };
}

async function selectOutput({ house, speaker }, outputDeviceId) {
  await speaker.commands.updatePreferences({ outputDeviceId });
  await house.run(SWITCH_DELAY_SECONDS + 0.3);
}

test("a selected output plays, and the source's card names it", async () => {
  const session = await startOnRoute(BUILTIN_ROUTE);
  await selectOutput(session, 'soundbar');
  assertNear(await measureLevel(session.house, session.speaker), 1, 0.005, 'level');
  assert.deepEqual(getCard(session.source, session.speaker).route, BLUETOOTH_ROUTE);
});

test('selecting the built-in output does not count as a dropped route', async () => {
  const session = await startOnRoute(BLUETOOTH_ROUTE);
  await selectOutput(session, 'internal');
  assertNear(await measureLevel(session.house, session.speaker), 1, 0.005, 'level');
});

test('the selected output is selected again after a restart', async () => {
  const session = await startOnRoute(BUILTIN_ROUTE);
  const { house, speaker } = session;
  await selectOutput(session, 'soundbar');
  await speaker.close();
  speaker.output.changeRoute({ route: BUILTIN_ROUTE });
  await speaker.restart();
  await house.run(1);
  assert.deepEqual(speaker.getState('output').route, BLUETOOTH_ROUTE);
});

test('a Bluetooth output that drops right after its selection does not fall back to the built-in one', async () => {
  const session = await startOnRoute(BUILTIN_ROUTE);
  const { house, speaker } = session;
  await selectOutput(session, 'soundbar');
  speaker.output.changeRoute({ route: BUILTIN_ROUTE });
  await house.run(0.05);
  assert.equal(await measurePeak(house, speaker, 1), 0);
});
