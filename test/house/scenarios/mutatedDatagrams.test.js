import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertSilent, assertSteady, startMutationSession, trackValues } from '../index.js';

const DATAGRAM_COUNT = 15_000;

test('mutated datagrams do not disturb a session', async () => {
  const { house, source, playingSpeaker, injectDatagrams } = await startMutationSession({ seed: 1 });
  const measurement = house.startMeasurement([source, playingSpeaker]);
  await injectDatagrams(DATAGRAM_COUNT);
  await house.run(2);
  assertSteady(measurement.stop());
});

test('mutated datagrams get no sound and no dialog from an idle speaker', async () => {
  const { house, idleSpeaker, injectDatagrams } = await startMutationSession({ seed: 2 });
  const consentPrompts = trackValues(idleSpeaker, 'prompts', (prompts) => prompts.consent);
  const measurement = house.startMeasurement();
  await injectDatagrams(DATAGRAM_COUNT);
  await house.run(2);
  assertSilent(measurement.stop().rooms[idleSpeaker.name]);
  assert.deepEqual(consentPrompts, [null]);
});

test('mutated datagrams change nothing that is stored', async () => {
  const { rooms, injectDatagrams } = await startMutationSession({ seed: 3 });
  const getSnapshots = () => rooms.map((room) => [room.storage.getSnapshot(), room.secrets.getSnapshot()]);
  const expectedSnapshots = getSnapshots();
  await injectDatagrams(DATAGRAM_COUNT);
  assert.deepEqual(getSnapshots(), expectedSnapshots);
});

test('a speaker still starts within 2 s after a flood of mutated datagrams', async () => {
  const { house, source, idleSpeaker, injectDatagrams } = await startMutationSession({ seed: 4 });
  await injectDatagrams(DATAGRAM_COUNT);
  await source.commands.inviteSpeaker(idleSpeaker.id);
  await house.run(2);
  assertSteady(await house.measure(1));
});
