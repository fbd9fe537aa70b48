import { expect, retryRecording, test } from '../support/fixtures.js';
import { findOnsets } from '../support/sound.js';
import { getSheet, openMenuSheet } from './support.js';

/** In the dev house, b's Bluetooth speaker adds 180 ms and stands 4 m from a. */
const TRAVEL_MS = 4 / 0.343;

const expectTicksToReachSourceTogether = (house) =>
  retryRecording(async () => {
    const { sampleRate, a, b } = await house.record(3200, () => house.a.runCommand('testSync'));
    const [sourceOnsetsMs, speakerOnsetsMs] = [a, b].map(({ left }) => findOnsets(left, sampleRate));
    expect(Math.abs(speakerOnsetsMs.at(-1) + TRAVEL_MS - sourceOnsetsMs.at(-1))).toBeLessThan(1);
  });

async function tuneBluetoothSpeaker(house) {
  const { a, b } = house;
  await b.setSwitch('Bluetooth speaker', true);
  await house.startSession(a, [b]);
  await a.pauseMusic();
  const sheet = await openMenuSheet(a, 'Tune rooms');
  await retryRecording(async () => {
    await sheet.getByRole('button', { name: /Start tuning|Try again/ }).click();
    await expect.poll(async () => (await a.getState('tuning')).state).toMatch(/done|failed/);
    expect(await a.getState('tuning')).toMatchObject({ state: 'done' });
  });
}

test('Tune rooms makes a distant Bluetooth speaker reach the source on time', async ({ openHouse }) => {
  const house = await openHouse();

  await tuneBluetoothSpeaker(house);

  await expect(getSheet(house.a, 'Tune rooms')).toContainText(/was 19[1-3]\sms late/);
  await expectTicksToReachSourceTogether(house);
});

test('Undo removes the tuned delay that the speaker stored', async ({ openHouse }) => {
  const house = await openHouse();
  const getTunedDelayUs = async () => Object.values((await house.b.getState('saved')).routeProfiles)[0]?.tunedDelayUs;
  await tuneBluetoothSpeaker(house);
  await expect.poll(getTunedDelayUs).toBeLessThan(0);

  await house.a.tapButton('Undo');

  await expect.poll(getTunedDelayUs).toBe(0);
});
