import { expect } from './expect.js';
import { recordRooms } from './recording.js';

async function attachPhone(page, phoneId) {
  const handle = await page.evaluateHandle((id) => window.house.phones[id], phoneId);
  const isInFrame = new URL(page.url()).pathname === '/house';
  const app = isInFrame ? page.frameLocator(`iframe[name="${phoneId}"]`) : page;
  const panel = isInFrame ? page.getByTestId(`phone-${phoneId}`) : page;

  const getState = (storeName) => handle.evaluate(({ device }, name) => device.stores[name].getState(), storeName);
  const { id, name } = await getState('identity');

  return {
    phoneId,
    id,
    name,
    /** A JSHandle of the page's `{ device, hardware, account }`. */
    handle,
    /** The root locator of the app. */
    app,
    /** The root locator of the controls around the app. */
    panel,
    getState,
    runCommand: (...call) =>
      handle.evaluate(({ device }, [command, ...args]) => device.commands[command](...args), call),
    getHardwareState: () => handle.evaluate(({ hardware }) => hardware.store.getState()),
    setHardwareState: (changes) => handle.evaluate(({ hardware }, state) => hardware.store.setState(state), changes),

    tapButton: (label) => app.getByRole('button', { name: label, exact: true }).click(),
    openTab: (label) => app.getByRole('tab', { name: label }).click(),
    setSwitch: (label, isOn) => panel.getByRole('switch', { name: label, exact: true }).setChecked(isOn),
    answerSystemPrompt: (label) =>
      panel
        .getByRole('dialog')
        .filter({ hasText: 'system asks this' })
        .getByRole('button', { name: label, exact: true })
        .click(),

    playStereoTest: () => handle.evaluate(({ hardware }) => hardware.player.playStereoTest()),
    pauseMusic: () => handle.evaluate(({ hardware }) => hardware.player.pause()),
    async playFile(buffer, fileName = 'test.wav') {
      await panel.locator('input[type=file]').setInputFiles({ name: fileName, mimeType: 'audio/wav', buffer });
      await expect(panel.getByText(fileName)).toBeVisible();
    },
  };
}

export async function waitUntilPlaying(speaker) {
  await expect.poll(async () => (await speaker.getState('session')).speaker?.state).toBe('playing');
}

export async function waitUntilDiscovered(phone, peer) {
  await expect.poll(async () => (await phone.getState('peers')).byId[peer.id]?.state).toBe('available');
}

/** Starts a session by commands, in which `source` shares the stereo test. No speaker is left trusting it. */
async function startSession(source, speakers) {
  await source.playStereoTest();
  await source.handle.evaluate(async ({ device, hardware }) => {
    const unsubscribe = hardware.store.subscribe(({ prompts }) => prompts[0]?.answer(true));
    await device.commands.startSharing({});
    unsubscribe();
  });
  for (const speaker of speakers) {
    await waitUntilDiscovered(source, speaker);
    await speaker.handle.evaluate(({ device }) => {
      const unsubscribe = device.stores.prompts.subscribe(({ consent }) => {
        if (!consent) return;
        unsubscribe();
        setTimeout(() => device.commands.answerConsent('allow'));
      });
    });
    await source.runCommand('inviteSpeaker', speaker.id);
  }
  for (const speaker of speakers) await waitUntilPlaying(speaker);
}

/** Returns a driver for the dev page that `page` shows, with a member for each phone, and the intro skipped. */
export async function attachHouse(page, { isFirstRun = false, ...settings } = {}) {
  await page.waitForFunction(() => window.house);
  const { id, phoneIds } = await page.evaluate(() => ({
    id: window.house.id,
    phoneIds: Object.keys(window.house.phones),
  }));

  const phones = {};
  for (const phoneId of phoneIds) {
    const phone = await attachPhone(page, phoneId);
    if (Object.keys(settings).length > 0) await phone.runCommand('updateSettings', settings);
    if (!isFirstRun) await phone.runCommand('updatePreferences', { hasSeenIntro: true });
    phones[phoneId] = phone;
  }

  const record = (durationMs, action) => recordRooms(page, durationMs, action);
  return { id, page, phones: Object.values(phones), ...phones, startSession, record };
}
