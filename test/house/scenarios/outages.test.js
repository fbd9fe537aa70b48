import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNoClicks,
  assertNoDropouts,
  assertSteady,
  AUDIO_PAYLOAD_BYTES,
  createTrustedRooms,
  getPeer,
  getRole,
  getRoomStats,
  getSourceSession,
  getSpeakerSession,
  isAudioDatagram,
  monitorHealth,
  recordDatagrams,
  startMonitoredSession,
  trackValues,
} from '../index.js';

const HOPELESS_WIFI = { lossRate: 0.6, burstLength: 10, jitterMs: 40, stallMs: 800, stallIntervalSeconds: 3 };

const ROLES = {
  'the source': ({ source }) => [source],
  'a speaker': ({ speakers }) => [speakers[0]],
  'every device': ({ rooms }) => rooms,
};

for (const [roleName, selectRooms] of Object.entries(ROLES)) {
  for (const outageSeconds of [3, 28]) {
    test(`${roleName} rejoins within 2 s, with no dialog, at a new address after ${outageSeconds} s offline`, async () => {
      const session = await startMonitoredSession({ speakers: [{}], isTrusted: false });
      const { house, speakers } = session;
      const consentPrompts = trackValues(speakers[0], 'prompts', (prompts) => prompts.consent);
      const measurement = house.startMeasurement();
      selectRooms(session).forEach((room, index) => {
        room.wifi.setConnected(false);
        room.wifi.setAddresses([`192.168.1.${200 + index}`]);
        house.schedule(outageSeconds, () => room.wifi.setConnected(true));
      });
      await house.run(outageSeconds + 2);

      assertSteady(await house.measure(12));
      assertNoClicks(measurement.stop());
      assert.deepEqual(consentPrompts, [null]);
    });
  }
}

test('a speaker rejoins within 2 s after 20 s of an outage that its system did not report', async () => {
  const { house, speakers } = await startMonitoredSession({ speakers: [{}], isTrusted: false });
  speakers[0].wifi.setReachable(false);
  house.schedule(20, () => speakers[0].wifi.setReachable(true));
  await house.run(22);
  assertSteady(await house.measure(5));
});

test("a speaker's 10 s off Wi-Fi is one fade out and one fade in, in that room alone", async () => {
  const { house, speakers } = await startMonitoredSession();
  speakers[0].wifi.setConnected(false);
  house.schedule(10, () => speakers[0].wifi.setConnected(true));
  const sound = await house.measure(18);
  assert.deepEqual(
    Object.values(sound.rooms).map((room) => room.eventKinds),
    [[], ['fadeOut', 'fadeIn'], []],
  );
  assertNoClicks(sound);
});

test('a source that is waiting for Wi-Fi keeps playing in its own room', async () => {
  const { house, source } = await startMonitoredSession({ speakers: [{}] });
  source.wifi.setConnected(false);
  assertSteady(await house.measure(10, [source]));
  assert.equal(getSourceSession(source).isWaitingForNetwork, true);
});

test('speakers fade out when the source is killed', async () => {
  const { house, source, speakers } = await startMonitoredSession();
  source.kill();
  const sound = await house.measure(3, speakers);
  for (const room of Object.values(sound.rooms)) assert.deepEqual(room.eventKinds, ['fadeOut']);
  assertNoClicks(sound);
});

test('speakers wait 30 s for a killed source, and are then available again', async () => {
  const { house, source, speakers } = await startMonitoredSession();
  source.kill();
  await house.run(29);
  assert.equal(getSpeakerSession(speakers[0]).state, 'reconnecting');
  await house.run(3);
  assert.deepEqual(speakers.map(getRole), ['idle', 'idle']);
  assert.equal(getPeer(speakers[1], speakers[0]).role, 'idle');
  assert.equal(getPeer(speakers[1], speakers[0]).state, 'available');
});

test("the others play on unharmed when one speaker's Wi-Fi is hopeless", async () => {
  const { house, source, speakers } = await startMonitoredSession();
  speakers[0].wifi.setConditions(HOPELESS_WIFI);
  // The buffer may grow before the source can tell that growing does not help.
  const onset = await house.measure(5);
  assertNoDropouts(onset.rooms.Bedroom);
  assertAtMost(onset.rooms.Bedroom.delayMs.max, 201, 'delayMs.max');
  assertSteady(await house.measure(40, [source, speakers[1]]));
});

test('a speaker on hopeless Wi-Fi never clicks', async () => {
  const { house, speakers } = await startMonitoredSession({ speakers: [{}] });
  speakers[0].wifi.setConditions(HOPELESS_WIFI);
  assertNoClicks(await house.measure(40));
});

test('the card of a speaker on hopeless Wi-Fi names the network', async () => {
  const { house, source, speakers } = await startMonitoredSession({ speakers: [{}] });
  speakers[0].wifi.setConditions(HOPELESS_WIFI);
  await house.run(6);
  const problems = trackValues(source, 'stats', (stats) => stats.byId[speakers[0].id].problem);
  await house.run(20);
  assert.ok(problems.includes('weakNetwork'));
  assert.deepEqual(
    problems.filter((problem) => !['weakNetwork', 'noReports'].includes(problem)),
    [],
  );
});

test('when small datagrams pass and audio never does, both screens say so and neither says "playing"', async () => {
  const session = await createTrustedRooms({ wifi: { maxDatagramBytes: AUDIO_PAYLOAD_BYTES - 1 }, speakers: [{}] });
  const { house, source, speakers } = session;
  const speakerStates = trackValues(speakers[0], 'session', ({ speaker }) => speaker?.state);
  const peerStates = trackValues(source, 'peers', (peers) => peers.byId[speakers[0].id].state);
  monitorHealth(session);
  await session.startSharing();
  await house.run(8);

  assert.equal(speakerStates.at(-1), 'audioBlocked');
  assert.equal(getRoomStats(source, speakers[0]).problem, 'audioBlocked');
  assert.ok(![...speakerStates, ...peerStates].includes('playing'), `Got ${speakerStates} and ${peerStates}.`);
});

test('when audio datagrams stop passing mid-session, both screens say so', async () => {
  const { house, source, speakers } = await startMonitoredSession({ speakers: [{}] });
  speakers[0].wifi.setConditions({ maxDatagramBytes: 500 });
  await house.run(5);
  assert.equal(getSpeakerSession(speakers[0]).state, 'audioBlocked');
  assert.equal(getRoomStats(source, speakers[0]).problem, 'audioBlocked');
});

test('resends to a speaker that loses most of its audio add at most 60 % to its traffic', async () => {
  const { house, speakers } = await startMonitoredSession({ bufferMode: 'extraStable' });
  speakers[0].wifi.setConditions({ lossRate: 0.6, burstLength: 4 });
  const audioDatagrams = (await recordDatagrams(house, () => house.run(10))).filter(isAudioDatagram);
  const countSentTo = (speaker) => audioDatagrams.filter(({ toName }) => toName === speaker.name).length;
  assertAtMost(countSentTo(speakers[0]) / countSentTo(speakers[1]), 1.6, 'the ratio of datagrams');
});

test('speakers that are waiting for a killed source play within 2 s of its next invitation', async () => {
  const { house, source, startSharing } = await startMonitoredSession();
  source.kill();
  await house.run(3);
  await source.restart();
  await startSharing();
  assertNoClicks(await house.measure(2));
  assertSteady(await house.measure(3));
});
