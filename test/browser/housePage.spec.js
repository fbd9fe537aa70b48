import { STEREO_TEST } from '../../dev/music/tracks.js';
import { expect, retryRecording, test } from './support/fixtures.js';
import { attachHouse, waitUntilDiscovered } from './support/house.js';
import { expectPlaying, expectRole, expectSilence, expectStereoTest } from './support/phoneAssertions.js';
import { getPeak } from './support/sound.js';

const tapNotificationAction = (phone, title, label) =>
  phone.panel
    .getByRole('group', { name: `Notification: ${title}` })
    .getByRole('button', { name: label, exact: true })
    .click();

test('each phone keeps its own identity and settings over a reload', async ({ openHouse }) => {
  const before = await openHouse();
  await before.b.runCommand('renameSelf', 'Attic');
  await expect(before.a.app.getByTestId(`peer-${before.b.id}`)).toContainText('Attic');
  await before.page.reload();
  const after = await attachHouse(before.page);
  expect(after.phones.map(({ id }) => id)).toEqual(before.phones.map(({ id }) => id));
  expect(after.phones.map(({ name }) => name)).toEqual([before.a.name, 'Attic', before.c.name]);
});

test('a file that is not audio gets an explanation', async ({ openHouse }) => {
  const { a } = await openHouse();
  const file = { name: 'notes.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('not audio') };
  await a.panel.locator('input[type=file]').setInputFiles(file);
  await expect(a.panel.getByRole('alert')).toContainText('notes.mp3 could not be played');
});

test('the tile opens the app for the capture consent, and starts sharing', async ({ openHouse }) => {
  const { a } = await openHouse();
  await a.setHardwareState({ isAppOpen: false, permissions: { microphone: { granted: true } } });
  await a.panel.getByRole('switch', { name: 'Quick-settings tile' }).click();
  await a.answerSystemPrompt('Allow');
  await expect.poll(() => a.getState('session')).toMatchObject({ source: { state: 'live' } });
});

test('a phone kept ready in the background gives consent from its notification', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await b.runCommand('updatePreferences', { keepReady: true });
  await b.setSwitch('App in front', false);
  await house.startSession(a, []);
  await waitUntilDiscovered(a, b);
  await a.runCommand('inviteSpeaker', b.id);
  await tapNotificationAction(b, `${a.name} wants to play here`, 'Allow');
  await expectStereoTest(house, b);
});

test.describe('in a live session', () => {
  let house;

  test.beforeEach(async ({ openHouse }) => {
    house = await openHouse();
    await house.startSession(house.a, [house.b]);
  });

  test('the source’s volume keys change its own room only', async () => {
    await expect(house.a.panel.getByText('The volume keys go to Roomchoir')).toBeVisible();
    await house.a.panel.getByRole('button', { name: 'Volume down' }).click({ clickCount: 3 });
    await retryRecording(async () => {
      const relativeLevel = getPeak((await house.record(300)).a.left) / STEREO_TEST.level;
      expect(relativeLevel).toBeGreaterThan(0.1);
      expect(relativeLevel).toBeLessThan(0.9);
    });
    await expectStereoTest(house, house.b);
  });

  test('a speaker is silent during a phone call, and plays again after it', async () => {
    await house.b.setSwitch('Phone call', true);
    await expectSilence(house, house.b);
    await house.b.setSwitch('Phone call', false);
    await expectStereoTest(house, house.b);
  });

  test('a speaker plays on a busy network', async () => {
    await house.b.setSwitch('Busy network', true);
    await expect.poll(async () => (await house.b.getState('stats')).byId[house.b.id].lossPercent).toBeGreaterThan(0);
    await expectStereoTest(house, house.b);
  });

  test('Stop in a speaker’s notification ends its playback', async () => {
    await tapNotificationAction(house.b, `Speaker for ${house.a.name}`, 'Stop');
    await expectRole(house.b, 'Idle');
  });

  test('Resume in the notification brings the rooms back after the system revokes capture', async () => {
    const { a, b } = house;
    await b.runCommand('trustHost', a.id);
    await a.panel.getByRole('button', { name: 'Revoke' }).click();
    await expectRole(b, 'Idle');
    await tapNotificationAction(a, 'Sharing has stopped', 'Resume');
    await a.answerSystemPrompt('Allow');
    await expectPlaying(b);
  });
});
