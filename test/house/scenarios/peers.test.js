import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeHeartbeat } from '@roomchoir/core/protocol/heartbeat.js';
import { PROTOCOL_VERSION } from '@roomchoir/core/protocol/version.js';

import {
  assertSilent,
  assertSteady,
  createHouse,
  createRooms,
  createTrustedRooms,
  getPeer,
  monitorHealth,
  startMonitoredSession,
  startSession,
  waitForHeartbeat,
} from '../index.js';

const BEHIND_VPN = {
  source: { addresses: ['10.8.0.2', '192.168.1.50'] },
  speakers: [{ addresses: ['10.8.0.3', '192.168.1.51'] }],
};

const getPeers = (room) => Object.values(room.getState('peers').byId);

async function assertStartsWithinTwoSeconds(session) {
  monitorHealth(session);
  await session.startSharing();
  await session.house.run(2);
  assertSteady(await session.house.measure(2));
}

test("devices whose first address is a VPN's play together", async () => {
  await assertStartsWithinTwoSeconds(await createTrustedRooms(BEHIND_VPN));
});

test('remembered devices play together after a restart, with multicast dropped and a VPN', async () => {
  const session = await startSession({ ...BEHIND_VPN, settleSeconds: 1 });
  session.house.network.setMulticast(false);
  for (const room of session.rooms) await room.restart();
  await session.house.run(3);
  await assertStartsWithinTwoSeconds(session);
});

test('a device that is added by its address plays, with multicast dropped', async () => {
  const house = createHouse();
  house.network.setMulticast(false);
  const source = await house.addRoom('Lounge', BEHIND_VPN.source);
  const speaker = await house.addRoom('Kitchen', BEHIND_VPN.speakers[0]);
  await speaker.commands.trustHost(source.id);
  const speakerId = await house.waitFor(source.commands.addDeviceByAddress('192.168.1.51'));
  const startSharing = () => source.commands.inviteSpeaker(speakerId);
  await assertStartsWithinTwoSeconds({ house, source, speakers: [speaker], startSharing });
});

test('two devices with one name are listed under different names', async () => {
  const twin = { info: { modelName: 'Pixel 4a' } };
  const { source, speakers } = await createRooms({ speakers: [twin, twin] });
  assert.notEqual(getPeer(source, speakers[0]).displayName, getPeer(source, speakers[1]).displayName);
});

test('of two devices with one name, only the invited one plays', async () => {
  const twin = { info: { modelName: 'Pixel 4a' } };
  const { house, source, speakers } = await createTrustedRooms({ speakers: [twin, twin] });
  await source.commands.inviteSpeaker(speakers[1].id);
  assertSilent((await house.measure(2)).rooms[speakers[0].name]);
  assert.ok(house.isPlaying(speakers[1]));
});

const addClone = (house, room) =>
  house.addRoom('Clone', { storage: room.storage.getSnapshot(), secrets: room.secrets.getSnapshot() });

test("a clone of a playing speaker's storage does not disturb it", async () => {
  const { house, speakers, rooms } = await startMonitoredSession({ speakers: [{}], settleSeconds: 10 });
  await addClone(house, speakers[0]);
  assertSteady(await house.measure(12, rooms));
  assert.equal(speakers[0].getState('identity').id, speakers[0].id);
});

test('a clone takes an id of its own, and plays beside the original', async () => {
  const { house, source, speakers } = await startMonitoredSession({ speakers: [{}], settleSeconds: 10 });
  const clone = await addClone(house, speakers[0]);
  await house.run(5);
  await source.commands.inviteSpeaker(clone.getState('identity').id);
  await house.run(2);
  assertSteady(await house.measure(2));
});

test('a speaker that has been idle for 12 hours starts within 2 s', async () => {
  const session = await startSession({ speakers: [{}], settleSeconds: 1 });
  await session.source.commands.stopSharing();
  await session.house.run(12 * 3600);
  await assertStartsWithinTwoSeconds(session);
});

for (const [description, version, expected] of [
  ['a newer protocol asks for an update of this device', PROTOCOL_VERSION + 1, 'self'],
  ['an older protocol is marked as needing the update', PROTOCOL_VERSION - 1, 'peer'],
]) {
  test(`a peer with ${description}, and is not heard`, async () => {
    const { house, source } = await startMonitoredSession({ speakers: [{}], settleSeconds: 1 });
    const heartbeat = await waitForHeartbeat(house, source);
    const publicKey = house.createRandom('key').getBytes(32);
    const bytes = encodeHeartbeat({ ...heartbeat, version, publicKey, name: 'Other', role: 'idle' });
    house.network.inject({ bytes, from: { address: '192.168.1.250', port: 47_800 }, to: source.getEndpoint() });

    assertSteady(await house.measure(2));
    const updatesByName = Object.fromEntries(getPeers(source).map((peer) => [peer.name, peer.updateNeeded]));
    assert.deepEqual(updatesByName, { Kitchen: null, Other: expected });
  });
}
