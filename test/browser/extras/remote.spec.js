import { STEREO_TEST } from '../../../dev/music/tracks.js';
import { expect, test } from '../support/fixtures.js';
import { expectStereoGains } from './support.js';

async function startSessionWithRemote(house) {
  await house.a.openTab('Settings');
  await house.a.app.getByRole('switch', { name: 'Allow remote control' }).click();
  await house.startSession(house.a, [house.b]);
}

test('a speaker has no remote buttons until the host allows them', async ({ openHouse }) => {
  const { a, b, startSession } = await openHouse();

  await startSession(a, [b]);

  await expect(b.app.getByTestId('speaker-state')).toHaveText('Playing');
  await expect(b.app.getByRole('button', { name: 'Pause' })).toBeHidden();
});

test("Pause and Play on a speaker's screen stop and restart the source's music", async ({ openHouse }) => {
  const house = await openHouse();
  await startSessionWithRemote(house);

  await house.b.tapButton('Pause');
  await expect.poll(house.a.getHardwareState).toMatchObject({ isMusicPlaying: false });
  await expectStereoGains(house, house.b, [0, 0]);

  await house.b.tapButton('Play');
  await expectStereoGains(house, house.b, [1, 0]);
});

test("Next in a speaker's notification skips the source's track", async ({ openHouse }) => {
  const house = await openHouse();
  await startSessionWithRemote(house);

  await house.b.panel
    .getByRole('group', { name: /^Notification/ })
    .getByRole('button', { name: 'Next' })
    .click();

  await expect.poll(house.a.getHardwareState).not.toMatchObject({ trackName: STEREO_TEST.name });
});
