import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DatagramType } from '@roomchoir/core/protocol/datagram.js';

import { assertNear, createRooms, getPeer, getRole, getSpeakerSession, trackValues } from '../index.js';
import { assertNotice, getPrompt, getSaved, startShortSession, waitForRole } from './support.js';

async function invite({ house, source, speaker }) {
  await source.commands.inviteSpeaker(speaker.id);
  await house.waitUntil(() => getPrompt(speaker, 'consent'));
}

async function openDialog() {
  const { house, source, speakers } = await createRooms({ speakers: [{}] });
  const session = { house, source, speaker: speakers[0] };
  await invite(session);
  return session;
}

async function playOnce(answer) {
  const session = await openDialog();
  const { house, source, speaker } = session;
  await speaker.commands.answerConsent(answer);
  await house.waitUntil(() => house.isPlaying(speaker));
  await source.commands.stopSharing();
  await house.waitUntil(() => !speaker.output.isOpen());
  return session;
}

async function assertPlaysWithoutDialog({ house, source, speaker }) {
  const dialogs = trackValues(speaker, 'prompts', (prompts) => prompts.consent);
  await source.commands.inviteSpeaker(speaker.id);
  await house.waitUntil(() => getPeer(source, speaker)?.state === 'playing' && house.isPlaying(speaker));
  assert.deepEqual(dialogs, [null]);
}

test('the dialog names the host', async () => {
  const { source, speaker } = await openDialog();
  const { hostId, hostName } = getPrompt(speaker, 'consent');
  assert.deepEqual([hostId, hostName], [source.id, 'Lounge']);
});

test('the source shows a speaker as requested, then connecting, then playing', async () => {
  const { house, source, speaker } = await openDialog();
  const states = trackValues(source, 'peers', ({ byId }) => byId[speaker.id].state);
  await speaker.commands.answerConsent('allow');
  await house.run(1.5);
  assert.deepEqual(states, ['requested', 'connecting', 'playing']);
});

test('Allow holds for one session only', async () => {
  const session = await playOnce('allow');
  await invite(session);
  assert.equal(getRole(session.speaker), 'idle');
});

test('Always allow holds after the speaker restarts', async () => {
  const session = await playOnce('always');
  await session.speaker.restart();
  await assertPlaysWithoutDialog(session);
});

for (const command of ['revokeHost', 'forgetDevice']) {
  test(`${command} brings the dialog back`, async () => {
    const session = await playOnce('always');
    await session.speaker.commands[command](session.source.id);
    await invite(session);
    assert.equal(getRole(session.speaker), 'idle');
  });
}

test('Decline marks the speaker as declined on the source', async () => {
  const { house, source, speaker } = await openDialog();
  await speaker.commands.answerConsent('decline');
  await house.waitUntil(() => getPeer(source, speaker).state === 'declined');
  assertNotice(source, 'speakerDeclined', { name: 'Kitchen' });
});

test('a host that was declined is not remembered', async () => {
  const { speaker } = await openDialog();
  await speaker.commands.answerConsent('decline');
  assert.deepEqual(getSaved(speaker).devices, {});
});

test('a speaker that declined can be asked again', async () => {
  const session = await openDialog();
  const { house, source, speaker } = session;
  await speaker.commands.answerConsent('decline');
  await house.waitUntil(() => getPeer(source, speaker).state === 'declined');
  await invite(session);
  assert.equal(getPeer(source, speaker).state, 'requested');
});

test('no answer within 30 s declines', async () => {
  const { house, source, speaker } = await openDialog();
  source.capture.setDelivering(false);
  const seconds = await house.waitUntil(() => getPeer(source, speaker).state === 'declined', { timeoutSeconds: 40 });
  assertNear(seconds, 30, 0.2, 'seconds');
  assert.equal(getPrompt(speaker, 'consent'), null);
});

test('an answer after the request was withdrawn grants nothing', async () => {
  const { house, source, speaker } = await openDialog();
  await source.commands.removeSpeaker(speaker.id);
  await house.waitUntil(() => !getPrompt(speaker, 'consent'));
  await speaker.commands.answerConsent('always');
  assert.deepEqual([getRole(speaker), getSaved(speaker).trustedHosts], ['idle', {}]);
});

test('a speaker that dies with the dialog open is reported as unreachable', async () => {
  const { house, source, speaker } = await openDialog();
  source.capture.setDelivering(false);
  speaker.kill();
  await house.run(11);
  assertNotice(source, 'speakerUnreachable', { name: 'Kitchen' });
});

test('a speaker that was allowed once keeps that consent when its source restarts', async () => {
  const session = await startShortSession({ isTrusted: false });
  await session.source.restart();
  await assertPlaysWithoutDialog(session);
});

test('a speaker that restarts in mid-session is invited again', async () => {
  const { house, source, speaker } = await startShortSession();
  await speaker.restart();
  await house.waitUntil(() => getSpeakerSession(speaker)?.state === 'playing', { timeoutSeconds: 3 });
  assert.equal(getSpeakerSession(speaker).hostId, source.id);
});

test('a host that is trusted before it is seen gets its name when it first plays', async () => {
  const { house, source, speakers } = await createRooms({ speakers: [{}] });
  const [speaker] = speakers;
  await speaker.restart();
  await speaker.commands.trustHost(` ${source.id.toUpperCase()} `);
  await assertPlaysWithoutDialog({ house, source, speaker });
  assert.equal(getSaved(speaker).trustedHosts[source.id].hostName, 'Lounge');
});

test('requests that the user allows never use up the limit on dialogs', async () => {
  const session = await openDialog();
  const { house, source, speaker } = session;
  for (let count = 0; count < 6; count += 1) {
    await speaker.commands.answerConsent('allow');
    await source.commands.removeSpeaker(speaker.id);
    await waitForRole(house, speaker, 'idle');
    await invite(session);
  }
  assert.equal(getPeer(source, speaker).state, 'requested');
});

test('a speaker that plays for another host is reported as busy, and plays on', async () => {
  const { house, source, speaker } = await startShortSession();
  house.network.addFilter(({ fromName, toName }) => [fromName, toName].includes(speaker.name));
  const otherHost = await house.addRoom('Guest');
  await house.waitUntil(() => getPeer(otherHost, speaker));
  await otherHost.commands.inviteSpeaker(speaker.id);
  await house.run(2.5);
  assertNotice(otherHost, 'speakerBusy', { name: 'Kitchen' });
  assert.deepEqual([getSpeakerSession(speaker).hostId, house.isPlaying(speaker)], [source.id, true]);
});

test('a speaker that restarted just before its invitation keeps its consent through an outage', async () => {
  const { house, source, speakers } = await createRooms({ speakers: [{}] });
  const [speaker] = speakers;
  const isHeartbeat = ({ bytes }) => bytes[1] === DatagramType.heartbeat;
  const restoreHeartbeats = house.network.addFilter((datagram) => !isHeartbeat(datagram));
  await speaker.restart();
  await invite({ house, source, speaker });
  await speaker.commands.answerConsent('allow');
  restoreHeartbeats();
  await house.run(3.5);
  speaker.wifi.setReachable(false);
  await house.run(1.5);
  speaker.wifi.setReachable(true);
  await house.run(2);
  assert.deepEqual([getPrompt(speaker, 'consent'), house.isPlaying(speaker)], [null, true]);
});
