import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAtMost, assertNear, createHouse, getPeer, getRole, WIFI_PRESETS } from '../index.js';
import { assertNotice, getPrompt, runWithoutMusic, startShortSession, waitForRole } from './support.js';

async function addNewcomer({ house, rooms }) {
  const newcomer = await house.addRoom('Guest');
  await house.waitUntil(() => rooms.every((room) => getPeer(newcomer, room)));
  return newcomer;
}

/** Resolves once the source shows its dialog. `outcome` is what the newcomer's confirmation resolves to. */
async function requestAsStranger() {
  const session = await startShortSession();
  const newcomer = await addNewcomer(session);
  await newcomer.commands.startSharing({ speakerIds: [session.speaker.id] });
  const outcome = newcomer.commands.answerTakeover(true);
  await session.house.waitUntil(() => getPrompt(session.source, 'yieldRequest'));
  return { ...session, newcomer, outcome };
}

test('a second source is told who the source is', async () => {
  const session = await startShortSession();
  const newcomer = await addNewcomer(session);
  assert.equal(await newcomer.commands.startSharing(), 'takeoverNeeded');
  const expected = { sourceId: session.source.id, sourceName: 'Lounge', isWaiting: false };
  assert.deepEqual(getPrompt(newcomer, 'takeover'), expected);
  assert.equal(newcomer.capture.isActive(), false);
});

test('the source yields at once to a device that it has played with', async () => {
  const { house, source, speaker } = await startShortSession();
  await speaker.commands.startSharing();
  assert.equal(await house.waitFor(speaker.commands.answerTakeover(true), { timeoutSeconds: 1 }), 'started');
  assert.deepEqual([source, speaker].map(getRole), ['idle', 'source']);
  assertNotice(source, 'takenOver', { name: 'Kitchen' });
});

test('the source yields at once to a device that it trusts', async () => {
  const session = await startShortSession();
  const newcomer = await addNewcomer(session);
  await session.source.commands.trustHost(newcomer.id);
  await newcomer.commands.startSharing();
  assert.equal(await session.house.waitFor(newcomer.commands.answerTakeover(true), { timeoutSeconds: 1 }), 'started');
});

test('a source that is taken over pauses its player', async () => {
  const { house, source, outcome } = await requestAsStranger();
  await source.commands.answerYieldRequest(true);
  await house.waitFor(outcome);
  assert.deepEqual(source.capture.stopCalls, [{ shouldPausePlayer: true }]);
});

test('Keep sharing refuses a stranger', async () => {
  const { house, source, speaker, newcomer, outcome } = await requestAsStranger();
  await source.commands.answerYieldRequest(false);
  assert.equal(await house.waitFor(outcome), 'refused');
  assertNotice(newcomer, 'takeoverRefused', { name: 'Lounge' });
  assert.deepEqual([newcomer.capture.isActive(), house.isPlaying(speaker)], [false, true]);
});

test('a stranger takes over after 10 s without an answer', async () => {
  const { house, source, newcomer } = await requestAsStranger();
  source.capture.setDelivering(false);
  assertNear(await waitForRole(house, newcomer, 'source', { timeoutSeconds: 20 }), 10, 0.2, 'seconds');
  assert.equal(getRole(source), 'idle');
});

test('a newcomer that stops waiting closes the dialog on the source', async () => {
  const { house, source, newcomer, outcome } = await requestAsStranger();
  await newcomer.commands.answerTakeover(false);
  await house.waitUntil(() => !getPrompt(source, 'yieldRequest'), { timeoutSeconds: 1 });
  assert.deepEqual([await outcome, getRole(source), newcomer.capture.isActive()], ['refused', 'source', false]);
});

test('speakers ask for consent for the new host', async () => {
  const { house, source, speaker, newcomer } = await requestAsStranger();
  await source.commands.answerYieldRequest(true);
  await house.waitUntil(() => getPrompt(speaker, 'consent'));
  assert.deepEqual([getPrompt(speaker, 'consent').hostId, getRole(speaker)], [newcomer.id, 'idle']);
});

test('a takeover whose capture is refused leaves the session playing', async () => {
  const { house, source, speaker } = await startShortSession();
  speaker.capture.setStartError('captureRefused');
  await speaker.commands.startSharing();
  assert.equal(await house.waitFor(speaker.commands.answerTakeover(true)), 'refused');
  await house.run(1);
  assert.deepEqual([source, speaker].map(house.isPlaying), [true, true]);
});

test('a source that has died does not block a takeover', async () => {
  const { house, source, speaker } = await startShortSession();
  source.kill();
  await speaker.commands.startSharing();
  assert.equal(await house.waitFor(speaker.commands.answerTakeover(true), { timeoutSeconds: 5 }), 'started');
});

for (const [seed, gapSeconds] of [0, 0, 0.02, 1, 3].entries()) {
  test(`two sources that start ${gapSeconds} s apart settle on one (seed ${seed})`, async () => {
    const house = createHouse({ seed, wifi: WIFI_PRESETS.busy });
    const rooms = [await house.addRoom('First'), await house.addRoom('Second')];
    await house.waitUntil(() => getPeer(...rooms));
    rooms[1].wifi.setReachable(false);
    await rooms[0].commands.startSharing();
    await house.run(gapSeconds);
    assert.equal(await rooms[1].commands.startSharing(), 'started');
    rooms[1].wifi.setReachable(true);
    await house.run(4);
    assert.deepEqual(rooms.map(getRole).sort(), ['idle', 'source']);
  });
}

test('a device that shares before it has discovered anyone gives way, even with its clock a day behind', async () => {
  const session = await startShortSession();
  await runWithoutMusic(session, 10);
  const newcomer = await session.house.addRoom('Guest');
  newcomer.stepWallClock(-86_400_000);
  assert.equal(await newcomer.commands.startSharing(), 'started');
  assertAtMost(await waitForRole(session.house, newcomer, 'idle'), 3, 'seconds');
  assertNotice(newcomer, 'alreadySource', { name: 'Lounge' });
});

test('when two parts of a network join, the source that has speakers stays', async () => {
  const session = await startShortSession();
  const other = await session.house.addRoom('Attic');
  other.wifi.setReachable(false);
  other.stepWallClock(-86_400_000);
  other.capture.setDelivering(false);
  await other.commands.startSharing();
  await runWithoutMusic(session, 12);
  other.wifi.setReachable(true);
  await session.house.waitFor(other.commands.addDeviceByAddress(session.source.getEndpoint().address));
  await runWithoutMusic(session, 12);
  assert.deepEqual([session.source, other].map(getRole), ['source', 'idle']);
});
