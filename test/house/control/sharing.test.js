import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  createRooms,
  createTrustedRooms,
  getCard,
  getPeer,
  getRole,
  getSourceSession,
  getSpeakerSession,
  trackValues,
} from '../index.js';
import { assertNotice, getSaved, runWithoutMusic, startShortSession, waitForRole } from './support.js';

for (const code of ['captureRefused', 'capturePermissionBlocked', 'captureUnavailable']) {
  test(`${code} leaves the device idle, with that notice`, async () => {
    const { source, startSharing } = await createRooms({ speakers: [] });
    source.capture.setStartError(code);
    assert.deepEqual([await startSharing(), getRole(source)], ['refused', 'idle']);
    assertNotice(source, code);
  });
}

test('a device that cannot capture refuses to share', async () => {
  const { startSharing } = await createRooms({ source: { capture: { unsupportedReason: 'osTooOld' } }, speakers: [] });
  await assert.rejects(startSharing(), { code: 'unsupported' });
});

test('a device without a network refuses to share', async () => {
  const { house, source, startSharing } = await createRooms({ speakers: [] });
  source.wifi.setConnected(false);
  await house.run(0.5);
  await assert.rejects(startSharing(), { code: 'notConnected' });
});

test('two invitations from idle start one session with both speakers', async () => {
  const { house, source, speakers } = await createTrustedRooms();
  await Promise.all(speakers.map(({ id }) => source.commands.inviteSpeaker(id)));
  await house.waitUntil(() => speakers.every(house.isPlaying));
  assert.equal(getSourceSession(source).speakerIds.length, 2);
});

test('Stop while capture is still starting gives the sound back', async () => {
  const { house, source } = await createRooms({ speakers: [] });
  const [outcome] = await Promise.all([source.commands.startSharing(), source.commands.stopSharing()]);
  await house.run(0.1);
  assert.deepEqual([outcome, getRole(source), source.capture.isActive()], ['refused', 'idle', false]);
});

test('Stop sharing leaves the player running, and tells the speakers', async () => {
  const { house, source, speaker } = await startShortSession();
  await source.commands.stopSharing();
  await waitForRole(house, speaker, 'idle');
  assert.deepEqual(source.capture.stopCalls, [{ shouldPausePlayer: false }]);
  assertNotice(speaker, 'hostStopped', { name: 'Lounge' });
});

test('a speaker that missed the end of the session learns of it within a second of its return', async () => {
  const { house, source, speaker } = await startShortSession();
  speaker.wifi.setReachable(false);
  await source.commands.stopSharing();
  await house.run(5);
  speaker.wifi.setReachable(true);
  assertAtMost(await waitForRole(house, speaker, 'idle'), 1, 'seconds');
});

test('revoked capture ends the session and keeps its speakers for Resume', async () => {
  const { house, source, speaker } = await startShortSession();
  source.capture.end('revoked');
  await waitForRole(house, speaker, 'idle');
  assertNotice(source, 'captureEnded');
  assert.deepEqual(getSaved(source).lastSpeakerIds, [speaker.id]);
});

test('a speaker that was removed is not among the last speakers', async () => {
  const { source, speakers } = await startShortSession({ speakers: [{}, {}] });
  await source.commands.removeSpeaker(speakers[0].id);
  assert.deepEqual(getSaved(source).lastSpeakerIds, [speakers[1].id]);
});

test('a source that stays without a network ends, and pauses its player', async () => {
  const session = await startShortSession();
  session.source.wifi.setConnected(false);
  await runWithoutMusic(session, 32);
  assertNotice(session.source, 'networkLost');
  assert.deepEqual(session.source.capture.stopCalls, [{ shouldPausePlayer: true }]);
});

test('closing a speaker tells the source', async () => {
  const { house, source, speaker } = await startShortSession();
  await speaker.close();
  await house.run(0.2);
  assertNotice(source, 'speakerLeft', { name: 'Kitchen' });
});

test('closing a source releases its capture and its output', async () => {
  const { source } = await startShortSession();
  await source.close();
  assert.deepEqual([source.capture.isActive(), source.output.isOpen()], [false, false]);
});

test('new names reach both ends of a session', async () => {
  const { house, source, speaker } = await startShortSession();
  await source.commands.renameSelf('Den');
  await speaker.commands.renameSelf('Pantry');
  await house.run(0.3);
  assert.deepEqual([getSpeakerSession(speaker).hostName, getCard(source, speaker).name], ['Den', 'Pantry']);
});

test('a name that changes during a session is saved by the other device', async () => {
  const { house, source, speaker } = await startShortSession();
  await source.commands.renameSelf('Den');
  await speaker.commands.renameSelf('Pantry');
  await house.run(0.3);
  assert.equal(getSaved(speaker).devices[source.id].name, 'Den');
  assert.equal(getSaved(source).devices[speaker.id].name, 'Pantry');
});

test('a steady session updates only the stats store, at most four times a second', async () => {
  const { house, rooms } = await startShortSession({ settleSeconds: 2 });
  const trackers = rooms.flatMap((room) =>
    Object.keys(room.device.stores).map((name) => ({ name, states: trackValues(room, name, (state) => state) })),
  );
  await house.run(7);
  for (const { name, states } of trackers)
    assertAtMost(states.length - 1, name === 'stats' ? 29 : 0, `${name} updates`);
});

test('the sync history holds one sample a second for two minutes, oldest first', async () => {
  const session = await startShortSession();
  await runWithoutMusic(session, 125);
  const history = await session.source.commands.getSyncHistory(session.speaker.id);
  const expectedAges = Array.from({ length: 119 }, (_, index) => 119 - index);
  assert.deepEqual(history.map(({ ageSeconds }) => ageSeconds).slice(0, 119), expectedAges);
  assert.deepEqual(Object.keys(history[0]), ['ageSeconds', 'syncErrorUs', 'bufferMs', 'lossPercent']);
});

test('a lost speaker keeps its card, marked as lost, until it is dropped with a notice', async () => {
  const session = await startShortSession();
  const { source, speaker } = session;
  speaker.kill();
  await runWithoutMusic(session, 29);
  assert.deepEqual([getPeer(source, speaker).state, getSourceSession(source).speakerIds], ['lost', [speaker.id]]);
  await runWithoutMusic(session, 3);
  assertNotice(source, 'speakerLost', { name: 'Kitchen' });
});
