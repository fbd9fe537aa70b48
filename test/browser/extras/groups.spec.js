import { expect, retryRecording, test } from '../support/fixtures.js';
import { getPeak, SILENCE_LEVEL } from '../support/sound.js';
import { expectStereoGains, openMenuSheet } from './support.js';

test('a saved group starts its speakers with their volumes and channels', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await house.startSession(a, [b]);
  await b.runCommand('trustHost', a.id);
  await a.runCommand('updateRoom', b.id, { volume: 50, channel: 'right' });
  const sheet = await openMenuSheet(a, 'Groups');
  await a.tapButton('Save playing speakers');
  await a.app.getByRole('textbox', { name: 'Group name' }).fill('Dinner');
  await a.tapButton('Save');
  await sheet.getByRole('button', { name: 'Close' }).click();
  await a.runCommand('updateRoom', b.id, { volume: 100, channel: 'stereo' });
  await a.tapButton('Stop sharing');

  await a.tapButton('Play group: Dinner');
  await a.answerSystemPrompt('Allow');

  await expectStereoGains(house, b, [0, 0.25]);
});

test('a stereo pair splits the channels, and a swap exchanges them', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await house.startSession(a, [b]);
  await openMenuSheet(a, 'Stereo pair');

  await a.tapButton('Make stereo pair');
  await expectStereoGains(house, b, [1, 0]);
  await expectStereoGains(house, a, [0, 1]);

  await a.tapButton('Swap left and right');
  await expectStereoGains(house, b, [0, 1]);
  await expectStereoGains(house, a, [1, 0]);
});

test('Identify makes one speaker chime and no other room', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await house.startSession(a, [b]);
  await a.pauseMusic();
  await a.tapButton(`Adjust: ${b.name}`);

  await retryRecording(async () => {
    const recording = await house.record(2000, () => a.tapButton('Identify'));
    expect(getPeak(recording.b.left)).toBeGreaterThan(0.05);
    expect(getPeak(recording.a.left)).toBeLessThan(SILENCE_LEVEL);
  });
});
