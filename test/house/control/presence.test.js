import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNear,
  createRooms,
  getPeer,
  getRoomStats,
  recordDatagrams,
  trackValues,
  waitForHeartbeat,
  WIFI_PRESETS,
} from '../index.js';
import { getSaved, startShortSession } from './support.js';

async function createPair(options) {
  const { house, source, speakers } = await createRooms({ speakers: [{}], ...options });
  return { house, room: source, other: speakers[0] };
}

test('a peer is lost 10 s after its last heartbeat', async () => {
  const { house, room, other } = await createPair();
  await waitForHeartbeat(house, other);
  other.kill();
  const seconds = await house.waitUntil(() => getPeer(room, other).state === 'lost', { timeoutSeconds: 20 });
  assertNear(seconds, 10.3, 0.35, 'seconds');
});

test('a peer that stays away leaves the list', async () => {
  const { house, room, other } = await createPair();
  other.kill();
  await house.run(65);
  assert.deepEqual(room.getState('peers').byId, {});
});

test('a peer that was out of range for five minutes is listed again within 5 s, with no help from discovery', async () => {
  const { house, room, other } = await createPair();
  house.network.setMulticast(false);
  other.wifi.setReachable(false);
  await house.run(300);
  other.wifi.setReachable(true);
  assertAtMost(await house.waitUntil(() => getPeer(room, other)), 5, 'seconds');
});

test('an hour of awful Wi-Fi never changes the list', async () => {
  const { house, room } = await createPair({ wifi: WIFI_PRESETS.awful });
  const lists = trackValues(room, 'peers', (state) => state);
  await house.run(3600);
  assert.equal(lists.length, 1);
});

test('an idle device sends each peer one datagram every 3 s', async () => {
  const { house, room } = await createPair();
  await house.run(10);
  const datagrams = await recordDatagrams(house, () => house.run(60));
  assertNear(datagrams.filter(({ fromName }) => fromName === room.name).length, 20, 1, 'datagram count');
});

test('a peer that restarts gets a new instance id', async () => {
  const { house, room, other } = await createPair();
  const { instanceId } = getPeer(room, other);
  await other.restart();
  await house.run(1);
  assert.notEqual(getPeer(room, other).instanceId, instanceId);
});

for (const [movedRole, otherRole] of [
  ['source', 'speaker'],
  ['speaker', 'source'],
]) {
  test(`a ${movedRole} whose address changes with no outage is followed in both directions`, async () => {
    const session = await startShortSession();
    const { house, source, speaker } = session;
    session[movedRole].wifi.setAddresses(['192.168.1.77']);
    await house.run(3);
    assert.equal(getPeer(session[otherRole], session[movedRole]).address, '192.168.1.77');
    assert.equal(getRoomStats(source, speaker).health, 'green');
  });
}

test('an alias replaces the name in the list', async () => {
  const { room, other } = await createPair();
  await room.commands.renameDevice(other.id, 'By the sink');
  assert.equal(getPeer(room, other).displayName, 'By the sink');
});

test('an idle device that is not discoverable sends nothing', async () => {
  const { house, room } = await createPair();
  await room.commands.setDiscoverable(false);
  const datagrams = await recordDatagrams(house, () => house.run(30));
  assert.equal(datagrams.filter(({ fromName }) => fromName === room.name).length, 0);
});

test('a device that is discoverable again is listed again', async () => {
  const { house, room, other } = await createPair();
  await room.commands.setDiscoverable(false);
  await house.run(1000);
  await room.commands.setDiscoverable(true);
  assertAtMost(await house.waitUntil(() => getPeer(other, room) && getPeer(room, other)), 1, 'seconds');
});

test('a speaker that is not discoverable plays on and obeys its host', async () => {
  const { house, source, speaker } = await startShortSession();
  await speaker.commands.setDiscoverable(false);
  await source.commands.updateRoom(speaker.id, { volume: 80 });
  await house.run(1);
  assert.deepEqual([house.isPlaying(speaker), speaker.getState('session').speaker.volume], [true, 80]);
});

test('an address typed with commas and spaces adds and remembers the device', async () => {
  const { house, room, other } = await createPair();
  const text = ` ${other.getEndpoint().address.replaceAll('.', ',')} `;
  assert.equal(await house.waitFor(room.commands.addDeviceByAddress(text)), other.id);
  assert.equal(getSaved(room).devices[other.id].name, 'Kitchen');
});

test('an address at which nothing answers is unreachable', async () => {
  const { house, room } = await createPair();
  await assert.rejects(house.waitFor(room.commands.addDeviceByAddress('192.168.1.200')), { code: 'unreachable' });
});
