import { TEST_LOGIN } from '../../dev/firebase/demoProject.mjs';
import { expect, test } from '../browser/support/fixtures.js';
import { adminAuth, EMULATORS } from './support/emulators.js';

test.use({ devConfig: { emulators: EMULATORS } });

test('the dev button signs in with the test login', async ({ openPhone }) => {
  await adminAuth.createUser(TEST_LOGIN);
  const { phone } = await openPhone({ neighbourCount: 0 });
  await phone.tapButton('Dev tools');
  await phone.app.getByRole('button', { name: 'Test login' }).click();
  await phone.openTab('Settings');
  await expect(phone.app.getByRole('button', { name: TEST_LOGIN.email })).toBeVisible();
});
