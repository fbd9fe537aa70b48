import { test } from 'node:test';

import { assertAtMost, createHouse, createRooms, getPeer, WIFI_PRESETS } from '../index.js';

// The browser suite walks these checks on real time, where a loaded machine would fail their time limit.
const TIME_LIMIT_SECONDS = 5;

const isListedBy = (room, peer) => getPeer(room, peer)?.state === 'available';

test('acceptance check 1: idle devices on a busy Wi-Fi list each other within 5 s', async () => {
  const house = createHouse({ wifi: WIFI_PRESETS.busy });
  const lounge = await house.addRoom('Lounge');
  const kitchen = await house.addRoom('Kitchen');

  const seconds = await house.waitUntil(() => isListedBy(lounge, kitchen) && isListedBy(kitchen, lounge));

  assertAtMost(seconds, TIME_LIMIT_SECONDS, 'seconds');
});

test('acceptance check 3: an invited device on a busy Wi-Fi plays within 5 s of Allow', async () => {
  const { house, speakers, startSharing } = await createRooms({ speakers: [{}], wifi: WIFI_PRESETS.busy });
  const [speaker] = speakers;
  await startSharing();
  await house.waitUntil(() => speaker.getState('prompts').consent);

  await speaker.commands.answerConsent('allow');

  assertAtMost(await house.waitUntil(() => house.isPlaying(speaker)), TIME_LIMIT_SECONDS, 'seconds');
});
