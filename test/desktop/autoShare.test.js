import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAutoShare } from '../../desktop/app/autoShare.js';
import { assertSilent, createHouse } from '../house/index.js';

async function startSource() {
  const house = createHouse();
  const source = await house.addRoom('Study');
  const lines = [];

  async function shareWith(...texts) {
    const { device, ports } = source;
    const printLine = (line) => lines.push(line);
    const onError = (error) => lines.push(error.message);
    const autoShare = await createAutoShare({ device, storage: ports.storage, printLine, onError });
    return house.waitFor(autoShare.shareWith(texts));
  }

  async function addSpeaker(machineName, name = machineName) {
    const speaker = await house.addRoom(machineName, { info: { modelName: name } });
    await speaker.commands.trustHost(source.id);
    return speaker;
  }

  const waitUntilPlaying = (speaker) => house.waitUntil(() => house.isPlaying(speaker));
  const assertStaysSilent = async (speaker) => assertSilent((await house.measure(5)).rooms[speaker.name]);
  return { house, source, lines, shareWith, addSpeaker, waitUntilPlaying, assertStaysSilent };
}

async function startWithKitchen() {
  const context = await startSource();
  await context.shareWith(' KITCHEN ');
  const kitchen = await context.addSpeaker('Kitchen');
  await context.waitUntilPlaying(kitchen);
  return { ...context, kitchen };
}

/** After a restart of the source, another device has the name Kitchen. */
async function replaceKitchen() {
  const context = await startWithKitchen();
  await context.kitchen.close();
  await context.house.run(1);
  await context.source.restart();
  return { ...context, newcomer: await context.addSpeaker('Newcomer', 'Kitchen') };
}

test('a speaker that appears later is invited, and one that was not named is not', async () => {
  const { addSpeaker, assertStaysSilent } = await startWithKitchen();
  await assertStaysSilent(await addSpeaker('Bedroom'));
});

test('another device that takes a pinned name gets no audio, and is reported once', async () => {
  const { newcomer, lines, shareWith, assertStaysSilent } = await replaceKitchen();
  await shareWith('Kitchen');
  await assertStaysSilent(newcomer);
  assert.deepEqual(lines, [
    `The name "Kitchen" belonged to another device before. Share by id instead: ${newcomer.id}.`,
  ]);
});

test('sharing by id pins the name anew', async () => {
  const { house, source, newcomer, lines, shareWith, waitUntilPlaying } = await replaceKitchen();
  await shareWith(newcomer.id);
  await waitUntilPlaying(newcomer);
  await house.run(1);
  await source.commands.stopSharing();
  await house.run(1);

  await shareWith('Kitchen');
  await waitUntilPlaying(newcomer);
  assert.deepEqual(lines, []);
});

test('a name that two devices have invites neither', async () => {
  const { house, source, lines, shareWith, addSpeaker } = await startSource();
  await addSpeaker('First', 'Pixel');
  await addSpeaker('Second', 'Pixel');
  await house.run(5);
  await shareWith('Pixel');
  await house.run(3);
  assert.deepEqual(source.getState('session').source.speakerIds, []);
  assert.match(lines[0], /used by several devices/);
});

test('a speaker whose owner stopped it is not invited again', async () => {
  const { house, kitchen, assertStaysSilent } = await startWithKitchen();
  await kitchen.commands.stopPlaying();
  await house.run(1);
  await assertStaysSilent(kitchen);
});

test('a speaker that restarts is invited again', async () => {
  const { house, kitchen, waitUntilPlaying } = await startWithKitchen();
  await kitchen.commands.stopPlaying();
  await house.run(1);
  await kitchen.restart();
  await waitUntilPlaying(kitchen);
});

test('a speaker that was away for longer than the session waits is invited again', async () => {
  const { house, kitchen, waitUntilPlaying } = await startWithKitchen();
  kitchen.wifi.setConnected(false);
  await house.run(40);
  kitchen.wifi.setConnected(true);
  await waitUntilPlaying(kitchen);
});

test("sharing that ended with the source's network starts again with it", async () => {
  const { house, source, kitchen, waitUntilPlaying } = await startWithKitchen();
  source.wifi.setConnected(false);
  await house.waitUntil(() => source.getState('session').role === 'idle', { timeoutSeconds: 40 });
  await house.run(5);
  source.wifi.setConnected(true);
  await waitUntilPlaying(kitchen);
});

test('after the user stops sharing, a new session does not invite the old names', async () => {
  const { house, source, kitchen, assertStaysSilent } = await startWithKitchen();
  await source.commands.stopSharing();
  await house.run(1);
  await kitchen.restart();
  await house.waitFor(source.commands.startSharing());
  await assertStaysSilent(kitchen);
});

test('damaged pins are set aside, and sharing works', async () => {
  const { source, shareWith, addSpeaker, waitUntilPlaying } = await startSource();
  await source.ports.storage.setItem('pinnedNames', '{"vers');
  await shareWith('Kitchen');
  await waitUntilPlaying(await addSpeaker('Kitchen'));
  assert.equal(source.storage.items.get('pinnedNames.damaged'), '{"vers');
});
