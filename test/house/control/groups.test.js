import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_GROUP_COUNT } from '@roomchoir/core';

import { assertAtLeast, assertNear, assertSilent, getSourceSession } from '../index.js';
import { assertNotice, getSaved, measureLevel, startShortSession } from './support.js';

const startTwoSpeakers = () => startShortSession({ speakers: [{}, {}] });

async function saveGroupAndStop() {
  const session = await startTwoSpeakers();
  const { house, source, speaker } = session;
  await source.commands.updateRoom(speaker.id, { volume: 50, channel: 'left' });
  const groupId = await source.commands.saveGroup('Dinner');
  await source.commands.updateRoom(speaker.id, { volume: 100, channel: 'stereo', muted: true });
  await source.commands.stopSharing();
  await house.run(0.5);
  return { ...session, groupId };
}

test('a group plays with its saved volumes and channels after a restart', async () => {
  const { house, source, groupId } = await saveGroupAndStop();
  await source.restart();
  assert.equal(await source.commands.startGroup(groupId), 'started');
  await house.run(1);
  const { Kitchen, Bedroom } = (await house.measure(0.5)).rooms;
  assertNear(Kitchen.gains.rightFromLeft, 0.25, 0.005, "Kitchen's rightFromLeft");
  assertNear(Bedroom.gains.rightFromRight, 1, 0.005, "Bedroom's rightFromRight");
});

test('a group with an absent speaker plays on the others, and names the absent one', async () => {
  const { house, source, speakers, groupId } = await saveGroupAndStop();
  speakers[0].kill();
  await source.commands.startGroup(groupId);
  await house.run(4.5);
  assert.deepEqual(getSourceSession(source).speakerIds, [speakers[1].id]);
  assertNotice(source, 'speakerUnreachable', { name: 'Kitchen' });
});

test('saving under the name of a group, in any letter case, updates it', async () => {
  const { source } = await startShortSession();
  assert.equal(await source.commands.saveGroup('Dinner'), await source.commands.saveGroup(' dinner '));
});

test('a group can be renamed', async () => {
  const { source, groupId } = await saveGroupAndStop();
  await source.commands.renameGroup(groupId, ' Late  dinner ');
  assert.equal(getSaved(source).groups[groupId].name, 'Late dinner');
});

test('a group can be deleted', async () => {
  const { source, groupId } = await saveGroupAndStop();
  await source.commands.deleteGroup(groupId);
  assert.deepEqual(getSaved(source).groups, {});
});

test('a forgotten device leaves its groups and the last speakers', async () => {
  const { source, speakers, groupId } = await saveGroupAndStop();
  await source.commands.forgetDevice(speakers[0].id);
  const { groups, lastSpeakerIds } = getSaved(source);
  const groupSpeakerIds = groups[groupId].speakers.map(({ deviceId }) => deviceId);
  assert.deepEqual([groupSpeakerIds, lastSpeakerIds], [[speakers[1].id], [speakers[1].id]]);
});

test('one group too many is refused', async () => {
  const { source } = await startShortSession();
  for (let index = 0; index < MAX_GROUP_COUNT; index += 1) await source.commands.saveGroup(`Group ${index}`);
  await assert.rejects(source.commands.saveGroup('Another'), { code: 'limitReached' });
});

test('a stereo pair that is swapped plays each channel on the other speaker', async () => {
  const { house, source, speakers } = await startTwoSpeakers();
  await source.commands.pairStereo(speakers[0].id, speakers[1].id);
  await source.commands.pairStereo(speakers[1].id, speakers[0].id);
  await house.run(0.5);
  const { Kitchen, Bedroom } = (await house.measure(0.5)).rooms;
  assertNear(Kitchen.gains.leftFromRight, 1, 0.005, "Kitchen's leftFromRight");
  assertNear(Bedroom.gains.rightFromLeft, 1, 0.005, "Bedroom's rightFromLeft");
});

test('Identify chimes in that room alone', async () => {
  const { house, source, speaker } = await startTwoSpeakers();
  source.capture.setSilent(true);
  await house.run(0.5);
  await source.commands.identifyRoom(speaker.id);
  const { Lounge, Kitchen, Bedroom } = (await house.measure(1.2)).rooms;
  assertAtLeast(Kitchen.peak, 0.1, "Kitchen's peak");
  assertSilent(Lounge);
  assertSilent(Bedroom);
});

test("a group that starts while a speaker's dialog is open plays at the group's volume", async () => {
  const { house, source, speaker } = await startShortSession({ isTrusted: false });
  await source.commands.updateRoom(speaker.id, { volume: 20 });
  const groupId = await source.commands.saveGroup('Evening');
  await source.commands.updateRoom(speaker.id, { volume: 100 });
  await source.commands.removeSpeaker(speaker.id);
  await house.run(0.5);
  await source.commands.inviteSpeaker(speaker.id);
  await house.waitUntil(() => speaker.getState('prompts').consent);
  await source.commands.startGroup(groupId);
  await speaker.commands.answerConsent('allow');
  await house.run(0.5);
  assertNear(await measureLevel(house, speaker), 0.04, 0.002, 'level');
});
