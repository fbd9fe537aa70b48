import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertSteady, BLUETOOTH_ROUTE, BUILTIN_ROUTE, getCard, getSpeakerSession } from '../index.js';
import { measurePeak, runWithoutMusic, startShortSession } from './support.js';

const WIRED_ROUTE = { key: 'wired', kind: 'wired', label: 'Cable' };

async function assertBackInSync({ house, rooms }) {
  await house.waitUntil(() => rooms.every(house.isPlaying), { timeoutSeconds: 1.5 });
  await house.run(0.5);
  assertSteady(await house.measure(0.5));
}

async function interrupt(getRoom, options) {
  const session = await startShortSession(options);
  getRoom(session).output.setInterrupted(true);
  await session.house.run(0.5);
  return session;
}

async function dropRoute(route) {
  const session = await startShortSession({ speakers: [{ output: { route } }] });
  session.speaker.output.changeRoute({ route: BUILTIN_ROUTE });
  await session.house.run(0.05);
  return session;
}

test('a call pauses a speaker, and both ends say so', async () => {
  const { house, source, speaker } = await interrupt(({ speaker }) => speaker);
  assert.equal(await measurePeak(house, speaker, 0.5), 0);
  assert.deepEqual([getSpeakerSession(speaker).state, getCard(source, speaker).pauseReason], ['paused', 'interrupted']);
});

test('a speaker comes back in sync when the call ends', async () => {
  const session = await interrupt(({ speaker }) => speaker);
  session.speaker.output.setInterrupted(false);
  await assertBackInSync(session);
});

test('an iPhone that is suspended during a two-minute call comes back in sync', async () => {
  const session = await interrupt(({ speaker }) => speaker, { speakers: [{ info: { platform: 'ios' } }] });
  session.speaker.sleep({ seconds: 120, isClockRunning: true });
  await runWithoutMusic(session, 120.1);
  session.speaker.output.setInterrupted(false);
  await assertBackInSync(session);
});

test('resuming takes the output back from another player', async () => {
  const session = await interrupt(({ speaker }) => speaker);
  await session.speaker.commands.resumeOutput();
  await assertBackInSync(session);
});

test('a call on the source silences its own room and keeps the session', async () => {
  const { house, source, speaker } = await interrupt(({ source }) => source);
  assert.equal(await measurePeak(house, source, 0.5), 0);
  assertSteady(await house.measure(0.5, [speaker]));
});

for (const route of [BLUETOOTH_ROUTE, WIRED_ROUTE]) {
  test(`a dropped ${route.kind} route is named, and nothing sounds from the loudspeaker`, async () => {
    const { house, speaker } = await dropRoute(route);
    assert.equal(await measurePeak(house, speaker, 2), 0);
    assert.deepEqual(speaker.getState('output').droppedRoute, route);
  });
}

test('the music moves to the loudspeaker when the user asks', async () => {
  const session = await dropRoute(BLUETOOTH_ROUTE);
  await session.speaker.commands.resumeOutput();
  await assertBackInSync(session);
});

test('reconnecting the dropped route resumes', async () => {
  const session = await dropRoute(BLUETOOTH_ROUTE);
  session.speaker.output.changeRoute({ route: BLUETOOTH_ROUTE });
  await assertBackInSync(session);
});

test('the end of a call does not move the music of a dropped route to the loudspeaker', async () => {
  const { house, speaker } = await dropRoute(BLUETOOTH_ROUTE);
  speaker.output.setInterrupted(true);
  await house.run(0.2);
  await speaker.commands.resumeOutput();
  assert.equal(await measurePeak(house, speaker, 1), 0);
});

test('a source that restarts does not move the music of a dropped route to the loudspeaker', async () => {
  const { house, source, speaker } = await dropRoute(BLUETOOTH_ROUTE);
  await source.restart();
  await source.commands.inviteSpeaker(speaker.id);
  assert.equal(await measurePeak(house, speaker, 2), 0);
  assert.equal(getCard(source, speaker).pauseReason, 'routeDropped');
});

test('a speaker says that its output is unavailable, and plays again once it opens', async () => {
  const session = await startShortSession();
  const { house, speaker } = session;
  speaker.output.setAvailable(false);
  await house.run(1);
  assert.equal(speaker.getState('output').pauseReason, 'outputUnavailable');
  speaker.output.setAvailable(true);
  await assertBackInSync(session);
});

test('a route whose key and label are too long still plays', async () => {
  const route = { key: 'ü'.repeat(300), kind: 'bluetooth', label: `a${'🔊'.repeat(60)}` };
  const { source, speaker } = await startShortSession({ speakers: [{ output: { route } }] });
  assert.equal(getCard(source, speaker).route.label, `a${'🔊'.repeat(19)}`);
});
