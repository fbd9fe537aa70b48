import { expect, test } from './support/fixtures.js';

async function shareWithKitchen(openPhone) {
  const house = await openPhone();
  await house.startSession(house.phone, [house.kitchen]);
  return house;
}

/** Hovering first waits until the element has stopped moving. */
async function dragBy(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 5 });
  await mouse.up();
}

test('the first drag of a slider in a sheet takes effect', async ({ openPhone }) => {
  const { page, phone, kitchen } = await shareWithKitchen(openPhone);
  await phone.tapButton(`Adjust: ${kitchen.name}`);
  await phone.tapButton('Tone');

  await dragBy(page.getByRole('slider', { name: 'Bass' }), { x: 180 });

  await expect.poll(async () => (await phone.getState('session')).source.rooms[kitchen.id].bassDb).toBe(10);
});

test('dragging a sheet down by its title closes it', async ({ openPhone }) => {
  const { page, phone } = await openPhone();
  await phone.tapButton('Add by address');

  await dragBy(page.getByRole('heading', { name: 'Add by address' }), { y: 150 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Escape returns focus to the button that opened the menu of a sheet', async ({ openPhone }) => {
  const { page } = await shareWithKitchen(openPhone);
  const menuButton = page.getByRole('button', { name: 'More', exact: true });
  await menuButton.press('Enter');
  await page.getByRole('button', { name: 'Groups' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Groups' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});

test('the space bar toggles a switch', async ({ openPhone }) => {
  const { page } = await shareWithKitchen(openPhone);
  const playsAlongSwitch = page.getByRole('switch', { name: 'Source plays along' });

  await playsAlongSwitch.press('Space');

  await expect(playsAlongSwitch).not.toBeChecked();
});
