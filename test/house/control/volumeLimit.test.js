import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAtMost, assertNear, createRooms, createTrustedRooms, getCard } from '../index.js';
import { getPrompt, measureLevel, startShortSession } from './support.js';

async function startLimitedSession() {
  const session = await startShortSession();
  await session.speaker.commands.updatePreferences({ volumeLimit: 50 });
  return session;
}

test("full volume from the host plays at the owner's limit", async () => {
  const { house, speaker } = await startLimitedSession();
  assertNear(await measureLevel(house, speaker), 0.25, 0.005, 'level');
});

test('a volume under the limit plays unchanged', async () => {
  const { house, source, speaker } = await startLimitedSession();
  await source.commands.updateRoom(speaker.id, { volume: 40 });
  assertNear(await measureLevel(house, speaker), 0.16, 0.005, 'level');
});

test('the limit holds from the first sample', async () => {
  const { house, speakers, startSharing } = await createTrustedRooms({ speakers: [{}] });
  await speakers[0].commands.updatePreferences({ volumeLimit: 50 });
  await startSharing();
  const { Lounge, Kitchen } = (await house.measure(1.5)).rooms;
  assertNear(Kitchen.peak / Lounge.peak, 0.25, 0.01, 'the ratio of the peaks');
});

test('a master volume that was lowered while the dialog was open holds from the first sample', async () => {
  const { house, source, speakers, startSharing } = await createRooms({ speakers: [{}] });
  await startSharing();
  await house.waitUntil(() => getPrompt(speakers[0], 'consent'));
  await source.commands.setMasterVolume(30);
  await house.run(0.5);
  await speakers[0].commands.answerConsent('allow');
  const { Lounge, Kitchen } = (await house.measure(1.5)).rooms;
  assertAtMost(Kitchen.peak, Lounge.peak * 1.02, "Kitchen's peak");
});

test('a restarted source shares at the master volume that it was left at', async () => {
  const { house, source, speaker, startSharing } = await startShortSession();
  await source.commands.setMasterVolume(30);
  await source.close();
  await source.restart();
  await startSharing();
  await house.run(1);
  assertNear(await measureLevel(house, speaker), 0.09, 0.005, 'level');
});

test("the source's card shows the limit, and cannot change it", async () => {
  const { house, source, speaker } = await startLimitedSession();
  await assert.rejects(source.commands.updateRoom(speaker.id, { volumeLimit: 100 }), { code: 'invalidInput' });
  await house.run(0.2);
  assert.equal(getCard(source, speaker).volumeLimit, 50);
});
