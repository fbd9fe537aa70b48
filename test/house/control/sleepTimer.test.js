import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAtMost, assertNear, assertNoClicks, getCard, getRole, getSpeakerSession } from '../index.js';
import {
  assertNotice,
  getSaved,
  measureLevel,
  measurePeak,
  runWithoutMusic,
  startShortSession,
  waitForRole,
} from './support.js';

/** Sets a timer of one minute for the room that `getRoomId` selects, and runs until `remainingSeconds` are left. */
async function runTimer({ getRoomId = () => null, remainingSeconds, ...options }) {
  const session = await startShortSession(options);
  await session.source.commands.setSleepTimer({ roomId: getRoomId(session), minutes: 1 });
  await runWithoutMusic(session, 59 - remainingSeconds);
  await session.house.run(1);
  return session;
}

test('the timer ends in a slow fade with no click', async () => {
  const { house, speaker } = await runTimer({ remainingSeconds: 21 });
  const measurement = house.startMeasurement();
  const peaks = [];
  for (let step = 0; step < 7; step += 1) peaks.push(await measurePeak(house, speaker, 3));
  await house.run(1);
  assertNoClicks(measurement.stop());
  for (let step = 1; step < peaks.length; step += 1) assertNear(peaks[step] / peaks[step - 1], 0.5, 0.35, 'peak ratio');
});

test('a timer for one speaker ends that room alone', async () => {
  const session = await runTimer({ speakers: [{}, {}], getRoomId: ({ speaker }) => speaker.id, remainingSeconds: 1 });
  const { house, speakers } = session;
  await waitForRole(house, speakers[0], 'idle', { timeoutSeconds: 2 });
  assertNotice(speakers[0], 'sleepTimerEnded');
  assertNear(await measureLevel(house, speakers[1]), 1, 0.005, "Bedroom's level");
});

test('a timer for all pauses the player, and sharing ends once it is silent', async () => {
  const { house, source, speaker } = await runTimer({ remainingSeconds: 1 });
  await house.waitUntil(() => source.mediaCommands.includes('pause'));
  source.capture.setSilent(true);
  await waitForRole(house, source, 'idle', { timeoutSeconds: 2 });
  assert.deepEqual([getRole(speaker), getSaved(source).lastSpeakerIds], ['idle', [speaker.id]]);
});

for (const [description, hasMedia] of [
  ['ignores the pause', true],
  ['cannot be paused', false],
]) {
  test(`a source whose player ${description} keeps it captured and stays silent`, async () => {
    const { house, source, speaker } = await runTimer({ source: { hasMedia }, remainingSeconds: 0.2 });
    assertAtMost(await measurePeak(house, source, 7), 0.0001, "Lounge's peak");
    assert.deepEqual([source.capture.isActive(), getRole(speaker)], [true, 'idle']);
  });
}

test('a source that a timer silenced keeps its capture when the Wi-Fi goes off for the night', async () => {
  const session = await runTimer({ source: { hasMedia: false }, remainingSeconds: -1 });
  session.source.wifi.setConnected(false);
  await runWithoutMusic(session, 40);
  assert.equal(session.source.capture.isActive(), true);
});

test("a timer for the source's own room leaves it silent while the speakers play", async () => {
  const { house, source, speaker } = await runTimer({ getRoomId: ({ source }) => source.id, remainingSeconds: 0.2 });
  assertAtMost(await measurePeak(house, source, 2), 0.0001, "Lounge's peak");
  assert.equal(house.isPlaying(speaker), true);
});

test('a source that a timer silenced plays along again when asked', async () => {
  const { house, source } = await runTimer({ getRoomId: ({ source }) => source.id, remainingSeconds: -1 });
  await source.commands.updatePreferences({ sourcePlaysAlong: true });
  assertNear(await measureLevel(house, source), 1, 0.005, 'level');
});

test('cancelling during the fade brings the volume back', async () => {
  const { house, source, speaker } = await runTimer({ remainingSeconds: 2 });
  await source.commands.setSleepTimer({ roomId: null, minutes: null });
  await house.run(2);
  assertNear(await measureLevel(house, speaker), 1, 0.005, 'level');
});

test("a timer that a speaker sets shows on the source's card", async () => {
  const { house, source, speaker } = await startShortSession();
  await speaker.commands.setSleepTimer({ roomId: null, minutes: 30 });
  await house.run(0.2);
  const remainingMs = getCard(source, speaker).sleepEndsAt - source.ports.clock.getWallTimeMs();
  assertNear(remainingMs, 1_800_000, 1000, 'remainingMs');
});

test('a step of the wall clock does not end a timer', async () => {
  const { house, speaker } = await startShortSession();
  await speaker.commands.setSleepTimer({ roomId: null, minutes: 30 });
  speaker.stepWallClock(3_600_000);
  await house.run(1);
  const remainingMs = getSpeakerSession(speaker).sleepEndsAt - speaker.ports.clock.getWallTimeMs();
  assertNear(remainingMs, 1_799_000, 1000, 'remainingMs');
});

test("a source that its own room's timer silenced keeps its capture when the Wi-Fi goes off", async () => {
  const getRoomId = ({ source }) => source.id;
  const session = await runTimer({ source: { hasMedia: false }, getRoomId, remainingSeconds: -1 });
  session.source.wifi.setConnected(false);
  await runWithoutMusic(session, 33);
  assert.equal(session.source.capture.isActive(), true);
});

test('a source that invites a speaker after its timer ends on a lost network again', async () => {
  const session = await runTimer({ source: { hasMedia: false }, remainingSeconds: -1 });
  await session.startSharing();
  session.source.wifi.setConnected(false);
  await runWithoutMusic(session, 33);
  assert.equal(session.source.capture.isActive(), false);
});

test("a speaker's own timer survives a restart of its source", async () => {
  const { house, source, speaker } = await startShortSession();
  await speaker.commands.setSleepTimer({ roomId: null, minutes: 30 });
  const expectedEndsAt = getSpeakerSession(speaker).sleepEndsAt;
  await source.restart();
  await source.commands.inviteSpeaker(speaker.id);
  await house.waitUntil(() => getCard(source, speaker));
  assertNear(getSpeakerSession(speaker).sleepEndsAt, expectedEndsAt, 1000, 'sleepEndsAt');
});
