import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createControlHandlers } from '../../desktop/app/controlHandlers.js';
import { describeStatus } from '../../desktop/terminal/describeStatus.js';
import { createHouse, startSession } from '../house/index.js';

const getHandlers = ({ device }) => createControlHandlers({ device });
const startShortSession = () => startSession({ speakers: [{}], settleSeconds: 1 });

async function startConsentRequest() {
  const house = createHouse();
  const [source, speaker] = [await house.addRoom('Study'), await house.addRoom('Kitchen')];
  await house.waitUntil(() => source.getState('peers').byId[speaker.id]);
  await house.waitFor(source.commands.inviteSpeaker(speaker.id));
  await house.waitUntil(() => speaker.getState('prompts').consent);
  return { house, source, speaker };
}

test('status has a line with the figures of each room', async () => {
  const { source, rooms } = await startShortSession();
  const text = describeStatus(getHandlers(source).getStatus()).join('\n');
  for (const { name } of rooms) {
    assert.match(
      text,
      new RegExp(`^  ${name}: playing, sync ±[\\d.]+ ms, buffer 120 ms, loss 0.0 %, volume 100$`, 'm'),
    );
  }
});

test('volume sets the master volume on a source, from a number as people type it', async () => {
  const { source } = await startShortSession();
  await getHandlers(source).setVolume(' 39,6 % ', null);
  assert.equal(source.getState('session').source.masterVolume, 40);
});

test("volume sets a speaker's own volume on that speaker", async () => {
  const {
    speakers: [speaker],
  } = await startShortSession();
  await getHandlers(speaker).setVolume('25', null);
  assert.equal(speaker.getState('session').speaker.volume, 25);
});

test('volume refuses a number out of range', async () => {
  const { source } = await startShortSession();
  await assert.rejects(getHandlers(source).setVolume('101', null), /Use a number from 0 to 100/);
});

test('volume lists the rooms when it does not know one', async () => {
  const { source, rooms } = await startShortSession();
  const expectedMessage = `No room "Attic" is playing. Use one of: ${rooms.map(({ name }) => name).join(', ')}.`;
  await assert.rejects(getHandlers(source).setVolume('10', 'Attic'), { message: expectedMessage });
});

const ANSWER_CASES = [
  { text: 'Y', role: 'speaker', isTrusted: false },
  { text: ' always ', role: 'speaker', isTrusted: true },
  { text: 'no', role: 'idle', isTrusted: false },
];

for (const { text, role, isTrusted } of ANSWER_CASES) {
  test(`the answer "${text}" leaves the role ${role}, with the host ${isTrusted ? 'trusted' : 'not trusted'}`, async () => {
    const { house, source, speaker } = await startConsentRequest();
    await getHandlers(speaker).answerPrompt(text);
    await house.run(1);
    assert.equal(speaker.getState('prompts').consent, null);
    assert.equal(speaker.getState('session').role, role);
    assert.equal(source.id in speaker.getState('saved').trustedHosts, isTrusted);
  });
}

test('an empty answer leaves the question open', async () => {
  const { speaker } = await startConsentRequest();
  await assert.rejects(getHandlers(speaker).answerPrompt(''), /Use yes, always or no/);
  assert.notEqual(speaker.getState('prompts').consent, null);
});
