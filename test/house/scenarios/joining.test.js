import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertNoClicks,
  assertSilent,
  assertSteady,
  getPeer,
  isAudioDatagram,
  startMonitoredSession,
  WIFI_PRESETS,
} from '../index.js';

async function inviteGuest() {
  const session = await startMonitoredSession({ speakers: [{}], settleSeconds: 1 });
  const { house, source } = session;
  const guest = await house.addRoom('Guest');
  await house.waitUntil(() => getPeer(source, guest));
  const audioDatagrams = [];
  house.network.addTap((datagram) => {
    if (datagram.toName === guest.name && isAudioDatagram(datagram)) audioDatagrams.push(datagram);
  });
  await source.commands.inviteSpeaker(guest.id);
  await house.waitUntil(() => guest.getState('prompts').consent);
  return { ...session, guest, audioDatagrams };
}

test('no audio is sent to a device that has not answered', async () => {
  const { house, audioDatagrams } = await inviteGuest();
  assertSilent((await house.measure(5)).rooms.Guest);
  assert.equal(audioDatagrams.length, 0);
});

test('no audio is sent to a device that declined', async () => {
  const { house, guest, audioDatagrams } = await inviteGuest();
  await guest.commands.answerConsent('decline');
  assertSilent((await house.measure(3)).rooms.Guest);
  assert.equal(audioDatagrams.length, 0);
});

test('a device plays in sync within a second of Allow', async () => {
  const { house, guest } = await inviteGuest();
  await guest.commands.answerConsent('allow');
  await house.run(1);
  assertSteady(await house.measure(3));
});

test('a speaker that joins does not disturb the others', async () => {
  const { house, rooms, guest } = await inviteGuest();
  await guest.commands.answerConsent('allow');
  assertSteady(await house.measure(5, rooms));
});

test('removing a speaker on busy Wi-Fi does not disturb the others', async () => {
  const options = { wifi: WIFI_PRESETS.busy, bufferMode: 'extraStable' };
  const { house, source, speakers } = await startMonitoredSession(options);
  await source.commands.removeSpeaker(speakers[0].id);
  assertSteady(await house.measure(5, [source, speakers[1]]));
});

const ENDINGS = {
  'is removed': ({ source, speakers }) => source.commands.removeSpeaker(speakers[0].id),
  'taps Stop': ({ speakers }) => speakers[0].commands.stopPlaying(),
};

for (const [description, endPlayback] of Object.entries(ENDINGS)) {
  test(`a speaker that ${description} fades out within 200 ms, before its buffer is spent`, async () => {
    const session = await startMonitoredSession({ bufferMode: 'extraStable', settleSeconds: 1 });
    await endPlayback(session);
    const sound = await session.house.measure(0.2);
    assert.deepEqual(sound.rooms.Kitchen.eventKinds, ['fadeOut']);
    assertNoClicks(sound);
  });
}

test('Stop sharing fades out every room', async () => {
  const { house, source } = await startMonitoredSession({ settleSeconds: 1 });
  await source.commands.stopSharing();
  const sound = await house.measure(1);
  for (const room of Object.values(sound.rooms)) assert.deepEqual(room.eventKinds, ['fadeOut']);
  assertNoClicks(sound);
});

test('sharing again right after Stop makes no click', async () => {
  const { house, source, rooms, startSharing } = await startMonitoredSession({ settleSeconds: 1 });
  const measurement = house.startMeasurement();
  for (const pauseSeconds of [0, 0.02, 0.05, 0.1, 0.2]) {
    await source.commands.stopSharing();
    await house.run(pauseSeconds);
    await startSharing();
    await house.run(2);
    assert.ok(rooms.every(house.isPlaying), `Not all rooms play after a pause of ${pauseSeconds} s.`);
  }
  assertNoClicks(measurement.stop());
});
