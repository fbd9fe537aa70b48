import { expectAccessible } from './support/audits.js';
import { expect, test } from './support/fixtures.js';
import { waitUntilDiscovered } from './support/house.js';
import { expectPlaying, expectSilence, expectSound } from './support/phoneAssertions.js';
import { SILENCE_LEVEL } from './support/sound.js';

async function acceptKitchenInvitation({ phone, kitchen }) {
  await waitUntilDiscovered(kitchen, phone);
  await phone.tapButton('Dev tools');
  await phone.panel.getByRole('button', { name: 'Kitchen invites me' }).click();
  await phone.tapButton('Allow');
  await expectPlaying(phone);
}

test('a neighbour answers an invitation by itself, and plays the generated music', async ({ openPhone }) => {
  const house = await openPhone();
  const { phone, kitchen } = house;
  await phone.setHardwareState({ permissions: { microphone: { granted: true } } });
  await phone.tapButton(`Use as speaker: ${kitchen.name}`);
  await phone.answerSystemPrompt('Allow');
  await expectSound(house, kitchen);
});

test('"Kitchen invites me" makes the phone a speaker', async ({ openPhone }) => {
  const house = await openPhone();
  await acceptKitchenInvitation(house);
  await expectSound(house, house.phone);
});

test('Kitchen stops sharing when the phone that it invited stops', async ({ openPhone }) => {
  const house = await openPhone();
  await acceptKitchenInvitation(house);
  await house.phone.tapButton('Stop');
  await expect.poll(() => house.kitchen.getState('session')).toMatchObject({ role: 'idle' });
  await expectSilence(house, house.kitchen);
});

test('"Hear one room alone" sends only that room to the computer’s output', async ({ openPhone }) => {
  const { page, phone, kitchen } = await openPhone();
  const analyser = await page.evaluateHandle(() => {
    const { acoustics, context } = window.house;
    return acoustics.output.connect(new AnalyserNode(context));
  });
  const readOutputPeak = () =>
    analyser.evaluate((node) => {
      const samples = new Float32Array(node.fftSize);
      node.getFloatTimeDomainData(samples);
      return Math.max(...samples);
    });
  await kitchen.playStereoTest();
  await phone.tapButton('Dev tools');

  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await expect.poll(readOutputPeak).toBeGreaterThan(0.15);
  await page.getByRole('radio', { name: 'Living room' }).click();
  await expect.poll(readOutputPeak).toBeLessThan(SILENCE_LEVEL);
});

test('the dev button leads to the house page', async ({ openPhone }) => {
  const { page, phone } = await openPhone();
  await phone.tapButton('Dev tools');
  await page.getByRole('button', { name: 'Open the house' }).click();
  await expect(page.locator('iframe')).toHaveCount(3);
});

test('the dev button stays in the margin, left of every control that scrolls', async ({ openPhone }) => {
  const { page, phone } = await openPhone({ viewport: { width: 320, height: 568 } });
  const devButton = await page.getByRole('button', { name: 'Dev tools' }).boundingBox();
  await phone.openTab('Settings');
  const leftEdges = await page
    .locator('[role=main] :is([role=button], [role=switch], [role=radio], [role=slider])')
    .filter({ visible: true })
    .evaluateAll((controls) => controls.map((control) => control.getBoundingClientRect().left));
  expect(leftEdges.length).toBeGreaterThan(0);
  expect(Math.min(...leftEdges)).toBeGreaterThanOrEqual(devButton.x + devButton.width);
});

test('the dev menu is accessible', async ({ openPhone }) => {
  const { page, phone } = await openPhone();
  await phone.tapButton('Dev tools');
  await expect(page.getByRole('dialog', { name: 'Dev tools' })).toBeVisible();
  await expectAccessible(page);
});
