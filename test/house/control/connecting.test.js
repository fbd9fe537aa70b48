import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DatagramType } from '@roomchoir/core/protocol/datagram.js';

import { assertAtLeast, assertAtMost, createTrustedRooms, recordDatagrams, WIFI_PRESETS } from '../index.js';
import { startShortSession } from './support.js';

const filterByType = (datagrams, type) => datagrams.filter(({ bytes }) => bytes[1] === type);

/** Strangers repeat a valid HELLO 200 times a second, each time with another link id and port. */
async function startHelloFlood() {
  const session = await createTrustedRooms({ speakers: [{}] });
  const { house, source, speakers, startSharing } = session;
  await startSharing();
  const [hello] = filterByType(await recordDatagrams(house, () => house.run(0.5)), DatagramType.hello);
  await source.commands.stopSharing();
  let helloCount = 0;
  house.repeat(0.005, () => {
    helloCount += 1;
    const bytes = new Uint8Array(hello.bytes);
    new DataView(bytes.buffer).setUint32(2, helloCount);
    house.network.inject({ bytes, from: { address: '192.168.1.99', port: helloCount }, to: speakers[0].getEndpoint() });
  });
  await house.run(2);
  return session;
}

test('15 speakers that are invited at once all play within 1.5 s', async () => {
  const { house, speakers, startSharing } = await createTrustedRooms({ speakers: Array(15).fill({}) });
  await startSharing();
  assertAtMost(await house.waitUntil(() => speakers.every(house.isPlaying)), 1.5, 'seconds');
});

test('a speaker joins although a third of the datagrams are lost', async () => {
  const { house, speakers, startSharing } = await createTrustedRooms({
    wifi: { ...WIFI_PRESETS.busy, lossRate: 0.33 },
  });
  await startSharing();
  const hasStream = (speaker) => speaker.getState('stats').bufferMs !== null;
  assertAtMost(await house.waitUntil(() => speakers.every(hasStream)), 4, 'seconds');
});

test('strangers get two handshakes a second, however many they ask for', async () => {
  const { house } = await startHelloFlood();
  const welcomeCount = filterByType(await recordDatagrams(house, () => house.run(10)), DatagramType.welcome).length;
  assertAtLeast(welcomeCount, 19, 'welcomeCount');
  assertAtMost(welcomeCount, 21, 'welcomeCount');
});

test('a trusted host is heard within 500 ms while strangers exhaust their handshakes', async () => {
  const { house, speakers, startSharing } = await startHelloFlood();
  await startSharing();
  assertAtMost(await house.waitUntil(() => house.isPlaying(speakers[0])), 0.5, 'seconds');
});

test('a steady session sends no control message', async () => {
  const { house } = await startShortSession();
  assert.deepEqual(filterByType(await recordDatagrams(house, () => house.run(4)), DatagramType.message), []);
});

test('a slider that moves 200 times in a second costs about 20 messages and their acknowledgements', async () => {
  const { house, source } = await startShortSession();
  const datagrams = await recordDatagrams(house, async () => {
    for (let count = 0; count < 200; count += 1) {
      await source.commands.setMasterVolume(count % 100);
      await house.run(0.005);
    }
  });
  assertAtMost(filterByType(datagrams, DatagramType.message).length, 44, 'message count');
});
