import { expect, test } from '../support/fixtures.js';
import { getSheet } from './support.js';

async function openSyncDetails({ a, b, startSession }) {
  await startSession(a, [b]);
  await a.app.getByRole('button', { name: `Sync details: ${b.name}` }).click();
  return getSheet(a, 'Sync details');
}

test('the buffer plot follows the history that the device records', async ({ openHouse }) => {
  const house = await openHouse();
  const sheet = await openSyncDetails(house);

  await house.a.runCommand('updateSettings', { bufferMode: 'extraStable' });

  await expect.poll(async () => (await house.a.runCommand('getSyncHistory', house.b.id)).at(-1)?.bufferMs).toBe(400);
  // On an axis of 500 ms and 48 px, 400 ms lies 9.6 px below the top.
  await expect(
    sheet
      .getByRole('img', { name: /^Buffer: 400\sms/ })
      .locator('path')
      .last(),
  ).toHaveAttribute('d', / 9\.6$/);
});

test('a room that stops answering gets a sentence of advice', async ({ openHouse }) => {
  const house = await openHouse();
  const sheet = await openSyncDetails(house);

  await house.b.setSwitch('Wi-Fi', false);

  await expect(sheet.getByRole('alert')).toContainText('This room isn’t answering');
});
