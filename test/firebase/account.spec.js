import { expectAccessible, expectNothingClipped } from '../browser/support/audits.js';
import { expect, test } from '../browser/support/fixtures.js';
import { adminAuth, createCredentials, EMULATORS, readBackupDocument } from './support/emulators.js';

test.use({ devConfig: { emulators: EMULATORS } });

async function createUser() {
  const credentials = createCredentials();
  const { uid } = await adminAuth.createUser(credentials);
  return { credentials, userId: uid };
}

async function openSignInSheet(phone) {
  await phone.openTab('Settings');
  await phone.app.getByRole('button', { name: 'Sign in' }).click();
}

async function submitCredentials(phone, { email, password }) {
  await phone.app.getByLabel('Email address').fill(email);
  await phone.app.getByLabel('Password', { exact: true }).fill(password);
  await phone.app.getByLabel('Password', { exact: true }).press('Enter');
}

async function signIn(phone, credentials) {
  await openSignInSheet(phone);
  await submitCredentials(phone, credentials);
  await expect(phone.app.getByText('Last backup')).toBeVisible();
}

test('acceptance check 12: signing in on a new phone restores language, theme, buffer mode and route profiles', async ({
  openHouse,
}) => {
  const { a: oldPhone, b: newPhone } = await openHouse();
  const credentials = createCredentials();
  await openSignInSheet(oldPhone);
  await oldPhone.tapButton('Create an account');
  await submitCredentials(oldPhone, credentials);
  await expect(oldPhone.app.getByText('Last backup')).toBeVisible();

  await oldPhone.setSwitch('Bluetooth speaker', true);
  await expect.poll(async () => (await oldPhone.getState('output')).route.kind).toBe('bluetooth');
  const { route } = await oldPhone.getState('output');
  await oldPhone.runCommand('updateRouteProfile', route.key, { measuredLatencyMs: 180, manualOffsetMs: 35 });
  await oldPhone.app.getByRole('radio', { name: 'Dark' }).click();
  await oldPhone.app.getByRole('radio', { name: 'Extra stable' }).click();
  await oldPhone.app.getByRole('button', { name: 'Language' }).click();
  await oldPhone.app.getByRole('radio', { name: 'Nederlands' }).click();
  const { uid } = await adminAuth.getUserByEmail(credentials.email);
  await expect.poll(async () => (await readBackupDocument(uid)).settings.language).toBe('nl');

  await openSignInSheet(newPhone);
  await submitCredentials(newPhone, { ...credentials, email: `${credentials.email.toUpperCase()} ` });

  await expect(newPhone.app.getByRole('button', { name: 'Taal Nederlands' })).toBeVisible();
  await expect(newPhone.app.getByRole('radio', { name: 'Donker' })).toBeChecked();
  await expect(newPhone.app.getByRole('radio', { name: 'Extra stabiel' })).toBeChecked();
  await newPhone.openTab('Apparaten');
  await expect(newPhone.app.getByText(route.label)).toBeVisible();
  await expect(newPhone.app.getByText('Vertraging 180 ms Correctie +35 ms')).toBeVisible();
});

test('the first request to Firebase is the sign-in', async ({ openPhone, page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(new URL(request.url())));
  const { phone } = await openPhone({ theme: 'dark', neighbourCount: 0 });

  await signIn(phone, (await createUser()).credentials);

  const firstUrl = requestUrls.find((url) => Object.values(EMULATORS).includes(Number(url.port)));
  expect(firstUrl.pathname).toContain('accounts:signInWithPassword');
});

test('deleting the account removes its backup and signs out', async ({ openPhone }) => {
  const { credentials, userId } = await createUser();
  const { phone, page } = await openPhone({ neighbourCount: 0 });
  await signIn(phone, credentials);

  await page.getByRole('button', { name: credentials.email }).click();
  await phone.tapButton('Delete account');
  await page
    .getByRole('dialog', { name: 'Delete your account?' })
    .getByRole('button', { name: 'Delete account' })
    .click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await readBackupDocument(userId)).toBeUndefined();
});

test.describe('with failing requests', () => {
  test.use({ expectedConsoleError: /Failed to load resource/ });

  test('a failed backup shows inline and is saved at the next launch', async ({ openPhone }) => {
    const { credentials, userId } = await createUser();
    const { phone, page } = await openPhone({ neighbourCount: 0 });
    await signIn(phone, credentials);
    await page.route('**/saveBackup', (route) => route.abort());

    await page.getByRole('radio', { name: 'Dark' }).click();
    await expect(page.getByText('The account service can’t be reached.')).toBeVisible();
    await page.unroute('**/saveBackup');
    await page.reload();

    await expect.poll(async () => (await readBackupDocument(userId)).settings.theme).toBe('dark');
  });

  for (const theme of ['light', 'dark']) {
    test(`the account sheets are accessible and fit German at 320 px in the ${theme} theme`, async ({ openPhone }) => {
      const { credentials } = await createUser();
      const viewport = { width: 320, height: 568 };
      const { phone, page } = await openPhone({ language: 'de', theme, viewport, neighbourCount: 0 });
      async function auditWhenVisible(text) {
        await expect(page.getByText(text)).toBeVisible();
        await expectNothingClipped(page);
        await expectAccessible(page);
      }
      async function submitPassword(password) {
        await page.getByLabel('Passwort', { exact: true }).fill(password);
        await phone.tapButton('Anmelden');
      }

      await phone.openTab('Einstellungen');
      await page.getByRole('button', { name: 'Anmelden' }).click();
      await page.getByLabel('E-Mail-Adresse').fill(credentials.email);
      await submitPassword('mistyped');
      await auditWhenVisible('passen nicht zusammen');
      await submitPassword(credentials.password);
      await page.getByRole('button', { name: 'Gesichert am' }).click();
      await auditWhenVisible('Jetzt sichern');
      await phone.tapButton('Konto löschen');
      await auditWhenVisible('Dein Konto löschen?');
    });
  }
});
