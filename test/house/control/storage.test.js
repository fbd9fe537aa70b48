import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDevice, loadIdentity } from '@roomchoir/core';

import { assertAtMost, createHouse } from '../index.js';
import { assertNotice, getSaved } from './support.js';

const HOST_ID = '04dc7c4b-1a9b-5f29-ae70-97161effccc5';
const OTHER_ID = 'e1f0f01f-c269-502e-8dbc-51c77b5331c8';
const GROUP_ID = '5f1effad-b1c8-43b9-ba5e-5e6b9e71d1f8';
const TRUSTED_HOST = { hostId: HOST_ID, hostName: 'Lounge', grantedAt: 5 };

/** What version 1 wrote. Every later release must open it, so this data never changes. */
const VERSION_1_DATA = {
  identity: { name: 'Küche' },
  settings: { language: 'nl', theme: 'dark', bufferMode: 'extraStable', startOnBoot: true, updatedAt: 7 },
  preferences: {
    hasSeenIntro: true,
    keepReady: true,
    allowRemote: true,
    sourcePlaysAlong: false,
    localVolume: 40,
    masterVolume: 70,
    volumeLimit: 80,
    outputDeviceId: null,
  },
  devices: {
    devices: {
      [HOST_ID]: {
        id: HOST_ID,
        name: 'Lounge',
        alias: 'TV',
        platform: 'mac',
        address: '192.168.1.99',
        port: 47800,
        hasPlayed: true,
        lastSeenAt: 3,
      },
    },
  },
  trust: { trustedHosts: { [HOST_ID]: TRUSTED_HOST }, revokedHosts: { [OTHER_ID]: 6 } },
  routes: {
    routeProfiles: {
      wired: {
        routeKey: 'wired',
        kind: 'wired',
        label: 'Amplifier',
        measuredLatencyMs: 20,
        measuredBy: HOST_ID,
        manualOffsetMs: -3,
        tunedDelayUs: 1500,
        updatedAt: 4,
      },
    },
    deletedRoutes: { '00:11:22:33:44:55': 8 },
  },
  speakers: {
    lastSpeakerIds: [HOST_ID],
    speakerConfigs: {
      [HOST_ID]: {
        deviceId: HOST_ID,
        volume: 55,
        muted: true,
        channel: 'mono',
        bassDb: 3,
        trebleDb: -2,
        isSmallSpeaker: true,
      },
    },
  },
  groups: {
    groups: {
      [GROUP_ID]: { id: GROUP_ID, name: 'Party', speakers: [{ deviceId: HOST_ID, volume: 9, channel: 'left' }] },
    },
  },
};

const encodeItem = (data, version = 1) => JSON.stringify({ version, data });
const VERSION_1_ITEMS = Object.fromEntries(
  Object.entries(VERSION_1_DATA).map(([name, data]) => [`roomchoir.${name}`, encodeItem(data)]),
);

async function startRoom(options) {
  const house = createHouse();
  return { house, room: await house.addRoom('Pixel 8', options) };
}

async function restartAfterSaving({ house, room }, seconds = 0.1) {
  await house.run(seconds);
  await room.restart();
}

test('a first run takes the model name and the system language, and has nothing saved', async () => {
  const { room } = await startRoom({ info: { systemLanguage: 'de-AT' } });
  assert.deepEqual([room.getState('identity').name, room.getState('settings').language], ['Pixel 8', 'de']);
  assert.deepEqual(room.storage.getSnapshot(), {});
});

test('data of version 1 opens in full', async () => {
  const { room } = await startRoom({ storage: VERSION_1_ITEMS });
  const { identity, settings, preferences, ...savedDocuments } = VERSION_1_DATA;
  assert.equal(room.getState('identity').name, identity.name);
  assert.deepEqual([room.getState('settings'), room.getState('preferences')], [settings, preferences]);
  assert.deepEqual(getSaved(room), Object.assign({}, ...Object.values(savedDocuments)));
});

test('a secret key of version 1 gives the same id', async () => {
  const secrets = { 'roomchoir.secretKey.v1': Buffer.alloc(32, 7).toString('base64') };
  assert.equal((await startRoom({ secrets })).room.id, 'd858b4f3-80f9-5089-a6cf-dc2b8656dfd0');
});

test('the secret key is in no storage item', async () => {
  const { house, room } = await startRoom();
  await room.commands.renameSelf('Hall');
  await house.run(0.1);
  const [secretKey] = room.secrets.items.values();
  assert.equal(JSON.stringify(room.storage.getSnapshot()).includes(secretKey), false);
});

test('loadIdentity creates the id that the device then has, from two ports alone', async () => {
  const ports = createHouse().addMachine('Server').createPorts();
  const { id } = await loadIdentity({ secrets: ports.secrets, cipher: ports.cipher });
  assert.equal((await createDevice(ports)).stores.identity.getState().id, id);
});

test('a secret store that cannot be read fails the start and keeps its key', async () => {
  const { room } = await startRoom();
  const expected = room.secrets.getSnapshot();
  const ports = room.createPorts();
  const secrets = { ...ports.secrets, getItem: () => Promise.reject(new Error('The keychain is locked.')) };
  await assert.rejects(createDevice({ ...ports, secrets }), /locked/);
  assert.deepEqual(room.secrets.getSnapshot(), expected);
});

test('a damaged item is set aside, and the other items load', async () => {
  const damagedText = VERSION_1_ITEMS['roomchoir.settings'].slice(0, 40);
  const { room } = await startRoom({ storage: { ...VERSION_1_ITEMS, 'roomchoir.settings': damagedText } });
  assert.equal(room.storage.items.get('roomchoir.settings.damaged'), damagedText);
  assert.deepEqual(getSaved(room).trustedHosts, { [HOST_ID]: TRUSTED_HOST });
  assertNotice(room, 'storageDamaged');
});

test('a damaged entry does not take the other entries of its item with it', async () => {
  const trustedHosts = { [OTHER_ID]: { hostId: OTHER_ID, hostName: 7 }, [HOST_ID]: TRUSTED_HOST };
  const { room } = await startRoom({ storage: { 'roomchoir.trust': encodeItem({ trustedHosts }) } });
  assert.deepEqual(getSaved(room).trustedHosts, { [HOST_ID]: TRUSTED_HOST });
});

test('damage is reported at one start only', async () => {
  const session = await startRoom({ storage: { 'roomchoir.groups': '\0\0' } });
  await restartAfterSaving(session);
  assert.equal(session.room.getState('notices').latest, null);
});

test('an item of a newer version is read and never overwritten, and changes are still saved', async () => {
  const newerText = encodeItem({ ...VERSION_1_DATA.settings, theme: 'sepia', fontScale: 2 }, 2);
  const session = await startRoom({ storage: { 'roomchoir.settings': newerText } });
  await session.room.commands.updateSettings({ theme: 'light' });
  await restartAfterSaving(session);
  const { language, theme } = session.room.getState('settings');
  assert.deepEqual([language, theme], ['nl', 'light']);
  assert.equal(session.room.storage.items.get('roomchoir.settings'), newerText);
});

test('an item that could not be read at the start is set aside before it is overwritten', async () => {
  const house = createHouse();
  const machine = house.addMachine('Server', { storage: VERSION_1_ITEMS });
  const ports = machine.createPorts();
  const { getItem } = ports.storage;
  ports.storage.getItem = () => Promise.reject(new Error('The disk is not ready.'));
  const { commands } = await createDevice(ports);
  ports.storage.getItem = getItem;
  await commands.updateSettings({ theme: 'light' });
  await house.run(0.1);
  assert.equal(machine.storage.items.get('roomchoir.settings.damaged'), VERSION_1_ITEMS['roomchoir.settings']);
});

test('a failed save is reported, and repeated until it succeeds', async () => {
  const session = await startRoom();
  const { house, room } = session;
  room.storage.setFailing(true);
  await room.commands.renameSelf('Hall');
  await house.run(1);
  assertNotice(room, 'saveFailed');
  room.storage.setFailing(false);
  await restartAfterSaving(session, 6);
  assert.equal(room.getState('identity').name, 'Hall');
});

test('a dragged slider is written a few times, and its last value is kept', async () => {
  const session = await startRoom();
  const { house, room } = session;
  let writeCount = 0;
  room.storage.setBeforeWrite(() => (writeCount += 1));
  for (let localVolume = 99; localVolume >= 0; localVolume -= 1) {
    await room.commands.updatePreferences({ localVolume });
    await house.run(0.01);
  }
  await restartAfterSaving(session, 1);
  assertAtMost(writeCount, 15, 'writeCount');
  assert.equal(room.getState('preferences').localVolume, 0);
});

test('closing writes what was still waiting', async () => {
  const { room } = await startRoom();
  for (let localVolume = 99; localVolume >= 0; localVolume -= 1) await room.commands.updatePreferences({ localVolume });
  await room.close();
  await room.restart();
  assert.equal(room.getState('preferences').localVolume, 0);
});

test('the valid entries of a damaged item survive a start on a full disk', async () => {
  const house = createHouse();
  const room = await house.addRoom('Server');
  const text = JSON.stringify({ version: 1, data: { trustedHosts: { [HOST_ID]: TRUSTED_HOST, [OTHER_ID]: 7 } } });
  room.storage.items.set('roomchoir.trust', text);
  room.storage.setFailing(true);
  await room.restart();
  room.storage.setFailing(false);
  await house.run(6);
  assert.deepEqual(getSaved(room).trustedHosts, { [HOST_ID]: TRUSTED_HOST });
  assert.equal(room.storage.items.get('roomchoir.trust.damaged'), text);
});

test('a clone that fails to save its new key tries again', async () => {
  const house = createHouse();
  const original = await house.addRoom('Original');
  await house.run(1);
  const clone = await house.addRoom('Clone', { secrets: original.secrets.getSnapshot() });
  for (const room of [original, clone]) room.secrets.setFailing(true);
  await house.run(3);
  for (const room of [original, clone]) room.secrets.setFailing(false);
  await house.run(10);
  assert.notEqual(clone.getState('identity').id, original.getState('identity').id);
});

test('Resume still starts when the record of a last speaker is damaged', async () => {
  const speakersText = JSON.stringify({ version: 1, data: { lastSpeakerIds: [HOST_ID] } });
  const house = createHouse();
  const room = await house.addRoom('Server', {
    storage: { 'roomchoir.speakers': speakersText, 'roomchoir.devices': '{' },
  });
  assert.equal(await room.commands.startSharing({ speakerIds: getSaved(room).lastSpeakerIds }), 'started');
});
