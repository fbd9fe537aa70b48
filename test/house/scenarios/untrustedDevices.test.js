import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deriveKeyPair, generateKey } from '@roomchoir/core/protocol/box.js';
import { createHello, createInitiate, openWelcome } from '@roomchoir/core/protocol/curveHandshake.js';
import { DatagramType, decodeLinkDatagram, encodeLinkDatagram } from '@roomchoir/core/protocol/datagram.js';
import { encodeHeartbeat } from '@roomchoir/core/protocol/heartbeat.js';

import {
  assertAtLeast,
  assertAtMost,
  assertSilent,
  assertSteady,
  createRooms,
  createTrustedRooms,
  getPeer,
  getRole,
  monitorHealth,
  recordDatagrams,
  startMonitoredSession,
  trackValues,
  waitForHeartbeat,
} from '../index.js';

/** More dialogs than this in two minutes would keep the owner from using the device. */
const MAX_DIALOG_COUNT = 8;

function runGenerator(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

/** Runs a client's handshake with a new key pair, whose public key may be replaced. Resolves to whether it is accepted. */
async function attemptHandshake(house, speaker, claimedPublicKey) {
  const { publicKey: speakerPublicKey } = await waitForHeartbeat(house, speaker);
  const { socket, cipher } = house.addMachine('Client').createPorts();
  const ownKeyPair = deriveKeyPair(generateKey(cipher));
  const keyPair = { ...ownKeyPair, publicKey: claimedPublicKey ?? ownKeyPair.publicKey };
  const answers = new Map();
  await socket.open((bytes) => answers.set(bytes[1], decodeLinkDatagram(bytes).payload));

  async function sendCommand(type, payload) {
    socket.send(encodeLinkDatagram(type, 1, payload), [speaker.getEndpoint()]);
    await house.run(2);
  }

  const hello = runGenerator(createHello(speakerPublicKey, cipher));
  await sendCommand(DatagramType.hello, hello.payload);
  const welcome = openWelcome(hello.state, answers.get(DatagramType.welcome));
  const initiate = runGenerator(createInitiate(welcome, keyPair, { name: 'Lounge', platform: 'android' }, cipher));
  await sendCommand(DatagramType.initiate, initiate.payload);
  return answers.has(DatagramType.ready);
}

/** Sends each datagram again, from its original endpoint and at its original pace. */
function replayDatagrams(house, datagrams) {
  for (const datagram of datagrams) {
    house.schedule((datagram.trueTimeUs - datagrams[0].trueTimeUs) / 1e6, () => house.network.inject(datagram));
  }
}

/** Sends `target` ten heartbeats a second that carry `victim`'s key, from another address and under another name. */
async function forgeHeartbeats(house, victim, target) {
  const heartbeat = await waitForHeartbeat(house, victim);
  const bytes = encodeHeartbeat({ ...heartbeat, instanceId: new Uint8Array(8), name: 'Forged', role: 'idle' });
  const from = { address: '192.168.1.250', port: 47_800 };
  house.repeat(0.1, () => house.network.inject({ bytes, from, to: target.getEndpoint() }));
}

async function recordWholeSession({ house, source, speakers, startSharing }) {
  return recordDatagrams(house, async () => {
    await startSharing();
    for (const muted of [true, false]) {
      await house.run(1);
      await source.commands.updateRoom(speakers[0].id, { muted });
    }
    await house.run(1);
    await source.commands.stopSharing();
    await house.run(1);
  });
}

const trackDialogs = (room) => trackValues(room, 'prompts', (prompts) => prompts.consent);

test('a handshake with the key that the client owns is accepted', async () => {
  const { house, speakers } = await createTrustedRooms({ speakers: [{}] });
  assert.equal(await attemptHandshake(house, speakers[0]), true);
});

test("a handshake that claims a trusted host's key is refused", async () => {
  const { house, source, speakers } = await createTrustedRooms({ speakers: [{}] });
  const { publicKey } = await waitForHeartbeat(house, source);
  assert.equal(await attemptHandshake(house, speakers[0], publicKey), false);
});

test("heartbeats that claim either end's id change nothing in a live session", async () => {
  const { house, source, speakers, rooms } = await startMonitoredSession({ speakers: [{}] });
  const getSessions = () => rooms.map((room) => room.getState('session'));
  const expectedSessions = getSessions();
  await forgeHeartbeats(house, source, speakers[0]);
  await forgeHeartbeats(house, speakers[0], source);
  assertSteady(await house.measure(12));
  assert.deepEqual(getSessions(), expectedSessions);
});

test("heartbeats that claim a speaker's id do not keep it from being invited", async () => {
  const { house, source, speakers, startSharing } = await createTrustedRooms({ speakers: [{}] });
  await forgeHeartbeats(house, speakers[0], source);
  await house.run(15);
  await startSharing();
  await house.run(2);
  assertSteady(await house.measure(1));
});

test('a heartbeat with its own id does not make a device change its key', async () => {
  const { house, source } = await createRooms({ speakers: [{}] });
  await forgeHeartbeats(house, source, source);
  await house.run(10);
  assert.equal(source.getState('identity').id, source.id);
});

for (const pauseSeconds of [0, 60]) {
  test(`a trusted host's session, replayed ${pauseSeconds} s after its end, gets no sound and no dialog`, async () => {
    const session = await createTrustedRooms({ speakers: [{}] });
    const { house, speakers } = session;
    const datagrams = await recordWholeSession(session);
    await house.run(pauseSeconds);
    const roles = trackValues(speakers[0], 'session', ({ role }) => role);
    const dialogs = trackDialogs(speakers[0]);
    replayDatagrams(house, datagrams);
    assertSilent((await house.measure(6)).rooms.Kitchen);
    assert.deepEqual([roles, dialogs], [['idle'], [null]]);
  });
}

test('an earlier session, replayed during a live one, is not heard', async () => {
  const session = await createTrustedRooms({ speakers: [{}] });
  const datagrams = await recordWholeSession(session);
  await session.startSharing();
  await session.house.run(1);
  monitorHealth(session);
  replayDatagrams(session.house, datagrams);
  assertSteady(await session.house.measure(6));
});

test("a live session's own audio and mute command, replayed, are not heard", async () => {
  const { house, source, speakers } = await startMonitoredSession({ speakers: [{}] });
  const datagrams = await recordDatagrams(house, async () => {
    await source.commands.updateRoom(speakers[0].id, { muted: true });
    await house.run(1);
  });
  await source.commands.updateRoom(speakers[0].id, { muted: false });
  await house.run(0.3);
  replayDatagrams(house, datagrams);
  assertSteady(await house.measure(4));
});

const REQUEST_ENDINGS = {
  'is declined': ({ speakers }) => speakers[0].commands.answerConsent('decline'),
  withdraws: ({ source, speakers }) => source.commands.removeSpeaker(speakers[0].id),
  'is declined and takes a new key': async ({ house, source, speakers }) => {
    await speakers[0].commands.answerConsent('decline');
    source.secrets.items.clear();
    await source.restart();
    await house.waitUntil(() => getPeer(source, speakers[0]));
  },
};

for (const [description, endRequest] of Object.entries(REQUEST_ENDINGS)) {
  test(`a device that asks, ${description}, and asks again for two minutes raises few dialogs`, async () => {
    const session = await createRooms({ speakers: [{}] });
    const { house, source, speakers } = session;
    source.capture.setDelivering(false);
    const dialogs = trackDialogs(speakers[0]);
    while (house.getTrueTimeUs() < 120e6) {
      await source.commands.inviteSpeaker(speakers[0].id);
      await house.run(2);
      await endRequest(session);
      await house.run(0.5);
    }
    assertAtLeast(dialogs.filter(Boolean).length, 1, 'the number of dialogs');
    assertAtMost(dialogs.filter(Boolean).length, MAX_DIALOG_COUNT, 'the number of dialogs');
  });
}

test('a device that keeps asking a playing speaker causes no dialog and no dropout', async () => {
  const { house, source, speakers, rooms } = await startMonitoredSession({ speakers: [{}] });
  // Cut off from the source, so that it may become a source itself.
  const separatedNames = [source.name, 'Stranger'];
  house.network.addFilter(({ fromName, toName }) => ![fromName, toName].every((name) => separatedNames.includes(name)));
  const stranger = await house.addRoom('Stranger');
  await house.waitUntil(() => getPeer(stranger, speakers[0]));
  const dialogs = trackDialogs(speakers[0]);
  house.repeat(0.3, () => stranger.commands.inviteSpeaker(speakers[0].id));

  assertSteady(await house.measure(15, rooms));
  assert.equal(getRole(stranger), 'source');
  assert.deepEqual(dialogs, [null]);
});
