import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  assertAtMost,
  assertNoClicks,
  createHouse,
  createRooms,
  getRole,
  getSourceSession,
  IN_SYNC_US,
  WIFI_PRESETS,
} from '../index.js';

const ROOM_COUNT = 3;
/** Outlasts the consent timeout and then the rejoin timeout, 30 s each. */
const SETTLE_SECONDS = 65;
const REFUSAL_CODES = ['notConnected', 'wrongRole', 'unknownDevice', 'unreachable'];

const ACTIONS = {
  invite: { weight: 6, run: (room, other) => room.commands.inviteSpeaker(other.id) },
  allow: { weight: 4, run: (room) => room.commands.answerConsent('allow') },
  allowAlways: { weight: 2, run: (room) => room.commands.answerConsent('always') },
  decline: { weight: 1, run: (room) => room.commands.answerConsent('decline') },
  trust: { weight: 3, run: (room, other) => room.commands.trustHost(other.id) },
  revoke: { weight: 1, run: (room, other) => room.commands.revokeHost(other.id) },
  forget: { weight: 1, run: (room, other) => room.commands.forgetDevice(other.id) },
  share: { weight: 1, run: (room) => room.commands.startSharing({}) },
  stopSharing: { weight: 1, run: (room) => room.commands.stopSharing() },
  stopPlaying: { weight: 1, run: (room) => room.commands.stopPlaying() },
  remove: { weight: 1, run: (room, other) => room.commands.removeSpeaker(other.id) },
  takeOver: { weight: 3, run: (room) => room.commands.answerTakeover(true) },
  yieldSource: { weight: 1, run: (room) => room.commands.answerYieldRequest(true) },
  keepSharing: { weight: 1, run: (room) => room.commands.answerYieldRequest(false) },
  endCapture: { weight: 1, run: async (room) => room.capture.end('revoked') },
  resetOutput: { weight: 1, run: async (room) => room.output.reset() },
  disconnect: { weight: 1, run: async (room) => room.wifi.setConnected(false) },
  connect: { weight: 3, run: async (room) => room.wifi.setConnected(true) },
  restart: { weight: 1, run: (room) => room.restart() },
};

const stepArbitrary = fc.record({
  action: fc.oneof(...Object.entries(ACTIONS).map(([name, { weight }]) => ({ arbitrary: fc.constant(name), weight }))),
  roomIndex: fc.nat(ROOM_COUNT - 1),
  otherOffset: fc.integer({ min: 1, max: ROOM_COUNT - 1 }),
  pauseSeconds: fc.constantFrom(0, 0.01, 0.05, 0.15, 0.4, 0.4, 1, 4),
});

function assertConsistent(room, allowedHostIds) {
  const { role, source, speaker } = room.getState('session');
  assert.deepEqual([source !== null, speaker !== null], [role === 'source', role === 'speaker']);
  if (speaker) assert.ok(allowedHostIds.has(speaker.hostId), `${room.name} plays for a host that it never allowed.`);
}

async function runSteps({ house, rooms }, steps) {
  const allowedHostIds = new Map(rooms.map((room) => [room, new Set()]));
  const failures = [];
  house.repeat(0.05, () => {
    assert.ifError(failures[0]);
    for (const room of rooms) assertConsistent(room, allowedHostIds.get(room));
  });

  for (const { action, roomIndex, otherOffset, pauseSeconds } of steps) {
    const room = rooms[roomIndex];
    const other = rooms[(roomIndex + otherOffset) % ROOM_COUNT];
    if (action === 'trust') allowedHostIds.get(room).add(other.id);
    if (action.startsWith('allow')) allowedHostIds.get(room).add(room.getState('prompts').consent?.hostId);
    // Not awaited: a takeover stays pending while later steps run.
    ACTIONS[action].run(room, other).catch((error) => {
      if (!REFUSAL_CODES.includes(error.code)) failures.push(error);
    });
    await house.run(pauseSeconds);
  }
}

/** Restores the network and lets every timeout pass. The music is paused meanwhile, which makes the run faster. */
async function waitUntilSettled({ house, rooms }) {
  for (const room of rooms) {
    room.wifi.setConnected(true);
    room.capture.setDelivering(false);
  }
  await house.run(SETTLE_SECONDS);
  for (const room of rooms) room.capture.setDelivering(true);
  await house.run(1);
}

async function assertAgreement({ house, rooms }) {
  const [source, ...otherSources] = rooms.filter((room) => getRole(room) === 'source');
  const speakers = rooms.filter((room) => getRole(room) === 'speaker');
  assert.equal(otherSources.length, 0, 'There is more than one source.');
  assert.deepEqual(new Set(speakers.map(({ id }) => id)), new Set(source && getSourceSession(source).speakerIds));

  const sound = await house.measure(1);
  for (const room of rooms) {
    const isInSession = getRole(room) !== 'idle';
    assert.equal(sound.rooms[room.name].playingShare > 0.9, isInSession, `${room.name}'s sound`);
    assert.equal(room.output.isOpen(), isInSession, `${room.name}'s output`);
    assert.equal(room.capture.isActive(), room === source, `${room.name}'s capture`);
    assert.equal(room.getState('prompts').consent, null);
  }
  if (speakers.length > 0) assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
}

test('any sequence of commands and faults respects consent, never clicks, and ends with all devices agreeing', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
    const session = await createRooms({ wifi: WIFI_PRESETS.busy });
    const measurement = session.house.startMeasurement();
    await runSteps(session, steps);
    await waitUntilSettled(session);
    await assertAgreement(session);
    assertNoClicks(measurement.stop());
  });
  const seed = createHouse()
    .createRandom('steps')
    .getInteger(0, 2 ** 31 - 1);
  await fc.assert(property, { seed, numRuns: 20, unbiased: true });
});
