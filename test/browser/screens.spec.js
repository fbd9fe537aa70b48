import { expectAccessible, expectNothingClipped, findClippedText } from './support/audits.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { createTranslator } from './support/translate.js';

const t = createTranslator('de');
const nameAction = (actionKey, name) => t('common:namedAction', { action: t(actionKey), name });

async function switchColorScheme(page) {
  const main = page.locator('[role=main]').first();
  const previousColor = await main.evaluate((element) => getComputedStyle(element).backgroundColor);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await expect(main).not.toHaveCSS('background-color', previousColor);
}

/** Walks the app in German, its longest language, on the narrowest phone. */
function createTour(page) {
  const tap = (label) => page.getByRole('button', { name: label }).first().click();

  const audit = (screenName) =>
    baseTest.step(screenName, async () => {
      await expectNothingClipped(page);
      await expectAccessible(page);
      await switchColorScheme(page);
      await expectAccessible(page);
    });

  async function closeLayers() {
    await expect(async () => {
      await page.keyboard.press('Escape');
      expect(await page.getByRole('dialog', { includeHidden: true }).count()).toBe(0);
    }).toPass({ intervals: [0] });
  }

  /** Taps each label in turn, audits the sheet or dialog that this leads to, and closes it. */
  async function auditSheet(...labels) {
    for (const label of labels) await tap(label);
    await expect(page.getByRole('dialog')).toBeVisible();
    await audit(labels.join(' > '));
    await closeLayers();
  }

  async function auditState(expectedText) {
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await audit(expectedText);
  }

  return { tap, auditSheet, auditState };
}

const test = baseTest.extend({
  startTour: async ({ page, openPhone }, use) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await use(async (options) => {
      const house = await openPhone({ language: 'de', viewport: { width: 320, height: 568 }, ...options });
      return { ...house, ...createTour(page) };
    });
  },
});

test.describe('accessible in both themes, with nothing cut off in German at 320 px:', () => {
  test('the first run and the empty screens', async ({ startTour }) => {
    const { phone, tap, auditState, auditSheet } = await startTour({ isFirstRun: true, neighbourCount: 0 });
    await auditState(t('app:intro.rooms.title'));
    await tap(t('common:next'));
    await auditState(t('app:intro.source.title'));
    await tap(t('common:next'));
    await auditState(t('app:intro.privacy.title'));
    await tap(t('app:intro.start'));
    await auditState(t('home:empty.title'));
    await auditSheet(t('home:addDevice.title'));
    await phone.setHardwareState({ isWifiOn: false });
    await auditState(t('home:banners.connect.title'));
    await phone.openTab(t('common:tabs.devices'));
    await auditState(t('devices:empty.title'));
  });

  test('idle Home and the speaker set-up', async ({ startTour }) => {
    const { page, tap, auditState } = await startTour();
    await auditState(t('home:peer.action.invite'));
    await page.getByRole('switch', { name: t('home:keepReady.label') }).click();
    await auditState(t('home:keepReady.name.label'));
    await tap(t('common:next'));
    for (const step of ['notifications', 'batteryExemption']) {
      await auditState(t(`home:keepReady.${step}.title`));
      await tap(t('home:keepReady.notNow'));
    }
    await auditState(t('home:keepReady.boot.title'));
    await tap(t('common:done'));
    await auditState(t('home:banners.notifications.title'));
  });

  test('the questions and a toast', async ({ startTour }) => {
    const { phone, auditState } = await startTour({ neighbourCount: 0 });
    const name = 'Wohnzimmer';
    const expiresAt = Date.now() + 10_000;
    // Real prompts would time out during an audit on a slow machine.
    const setStore = (...call) =>
      phone.handle.evaluate(({ device }, [key, state]) => device.stores[key].setState(state), call);

    await setStore('prompts', { takeover: { sourceName: name, isWaiting: false } });
    await auditState(t('app:takeover.title', { name }));
    await setStore('prompts', { takeover: null, yieldRequest: { peerName: name, expiresAt } });
    await auditState(t('app:yield.title', { name }));
    await setStore('prompts', { yieldRequest: null, consent: { hostName: name, expiresAt } });
    await auditState(t('app:consent.title', { name }));
    await setStore('prompts', { consent: null });
    await setStore('notices', { latest: { id: 1, code: 'capturePermissionBlocked', params: {} } });
    await auditState(t('app:notices.capturePermissionBlocked'));
  });

  test('the source and its sheets', async ({ startTour }) => {
    const { phone, kitchen, livingRoom, startSession, tap, auditState, auditSheet } = await startTour();
    await startSession(phone, [kitchen, livingRoom]);
    await phone.pauseMusic();
    await tap(nameAction('home:room.adjust', kitchen.name));
    await auditState(t('common:offset.hint'));
    await auditSheet(t('home:room.tone'));
    await auditSheet(t('home:room.syncDetails', { name: kitchen.name, health: '' }));
    await auditSheet(t('home:menu.title'));
    for (const key of ['menu.tune.label', 'menu.groups.label', 'menu.stereoPair.label', 'sleepTimer.title']) {
      await auditSheet(t('home:menu.title'), t(`home:${key}`));
    }
    await auditSheet(t('home:menu.title'), t('home:menu.groups.label'), t('extras:groups.save'));
  });

  test('the stereo pair’s pickers with a name of 40 characters', async ({ startTour }) => {
    const { phone, kitchen, livingRoom, startSession, auditSheet } = await startTour();
    await livingRoom.runCommand('renameSelf', 'Mamas Handy oben im Raum neben dem Kamin');
    await startSession(phone, [kitchen, livingRoom]);
    await auditSheet(t('home:menu.title'), t('home:menu.stereoPair.label'));
  });

  test('the source’s banners', async ({ startTour }) => {
    const { phone, kitchen, startSession, auditState } = await startTour();
    await startSession(phone, [kitchen]);
    await phone.setHardwareState({ isCaptureBlocked: true });
    await auditState(t('home:banners.captureBlocked.title'));
    await phone.setHardwareState({ isWifiOn: false });
    await auditState(t('home:banners.waiting.title'));
  });

  test('the speaker and its sheets', async ({ startTour }) => {
    const { phone, kitchen, startSession, auditState, auditSheet } = await startTour();
    await kitchen.runCommand('updatePreferences', { allowRemote: true });
    await phone.setHardwareState({ isBluetoothConnected: true });
    await startSession(kitchen, [phone]);
    await auditState(t('home:speaker.host', { name: kitchen.name }));
    await auditSheet(t('home:output.measure'));
    await auditSheet(t('home:output.measure'), t('extras:measure.enter'));
    await auditSheet(t('home:sleepTimer.title'), t('extras:sleep.custom'));
    await phone.setHardwareState({ isBluetoothConnected: false });
    await auditState(t('home:banners.routeDropped.message'));
    await phone.openTab(t('common:tabs.devices'));
    await auditState(t('devices:hosts.empty'));
  });

  test('Devices and its dialogs', async ({ startTour }) => {
    const { phone, kitchen, startSession, auditState, auditSheet } = await startTour();
    const groupName = 'Erdgeschoss';
    await phone.setHardwareState({ isBluetoothConnected: true });
    await startSession(phone, [kitchen]);
    const { route } = await phone.getState('output');
    await phone.runCommand('updateRouteProfile', route.key, { measuredLatencyMs: 200, manualOffsetMs: 35 });
    await phone.runCommand('saveGroup', groupName);
    await phone.runCommand('trustHost', kitchen.id);
    await phone.runCommand('stopSharing');
    await auditState(groupName);

    await phone.openTab(t('common:tabs.devices'));
    await auditState(t('devices:remembered.title'));
    await auditSheet(nameAction('common:rename', kitchen.name));
    await auditSheet(nameAction('devices:remembered.forget', kitchen.name));
    await auditSheet(nameAction('devices:hosts.revoke', kitchen.name));
    await auditSheet(nameAction('devices:outputs.edit', route.label));
    await auditSheet(nameAction('common:delete', route.label));
    await auditSheet(nameAction('common:rename', groupName));
    await auditSheet(nameAction('common:delete', groupName));
  });

  test('Settings and its sheets', async ({ startTour }) => {
    const { phone, auditState, auditSheet } = await startTour({ neighbourCount: 0 });
    await phone.openTab(t('common:tabs.settings'));
    await auditState(t('settings:general'));
    for (const key of ['name.label', 'language', 'feedback.title', 'privacy.title', 'licenses.title']) {
      await auditSheet(t(`settings:${key}`));
    }
    await auditSheet(t('settings:licenses.title'), 'MIT');
  });

  test('the account sheets', async ({ page, devServer, startTour }) => {
    // The sheets need a configured account service. Nothing is submitted, so no request reaches these ports.
    const port = Number(new URL(devServer.url).port);
    await page.route('**/dev/config.json', (route) =>
      route.fulfill({ json: { emulators: { authPort: port, functionsPort: port } } }),
    );
    const { phone, auditSheet } = await startTour({ neighbourCount: 0 });
    await phone.openTab(t('common:tabs.settings'));
    await auditSheet(t('account:signIn.title'));
    await auditSheet(t('account:signIn.title'), t('account:signUp.link'));
    await auditSheet(t('account:signIn.title'), t('account:resetPassword.link'));

    const user = { id: 'user', email: 'someone@example.test' };
    await phone.handle.evaluate(({ account }, state) => account.store.setState(state), {
      user,
      lastBackupAt: Date.now(),
    });
    await auditSheet(user.email);
    await auditSheet(user.email, t('account:signOut.label'));
    await auditSheet(user.email, t('account:deleteAccount.label'));
  });
});

const CLIPPING_STYLES = {
  'an ellipsis': 'width: 80px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
  'a word that breaks': 'width: 40px; overflow-wrap: anywhere',
  'a hidden second line': 'width: 110px; height: 20px; overflow: hidden',
};

for (const [fault, style] of Object.entries(CLIPPING_STYLES)) {
  test(`the audit of cut-off text finds ${fault}`, async ({ page }) => {
    await page.setContent(`<div id="root"><div style="${style}">Lautsprecher hinzufügen</div></div>`);
    expect(await page.evaluate(findClippedText)).not.toEqual([]);
  });
}
