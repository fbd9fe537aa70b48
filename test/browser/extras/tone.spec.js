import { expect, retryRecording, test } from '../support/fixtures.js';
import { createWav, getPeak, getToneLevel } from '../support/sound.js';
import { expectStereoGains, tapRoomAction } from './support.js';

const BAND_FREQUENCIES_HZ = { bass: 50, middle: 800, treble: 12_000 };
/** The three tones together reach full scale. */
const THREE_TONES = createWav(2, (seconds) =>
  Object.values(BAND_FREQUENCIES_HZ).reduce(
    (sum, frequencyHz) => sum + Math.cos(2 * Math.PI * frequencyHz * seconds) / 3,
    0,
  ),
);

async function openToneSheet(house) {
  await house.startSession(house.a, [house.b]);
  await house.a.playFile(THREE_TONES);
  await tapRoomAction(house.a, house.b, 'Tone');
}

/** Expects the levels of b's bands against its middle band, to 2 dB, with no clipping. */
const expectBandsDb = (house, expectedBandsDb) =>
  retryRecording(async () => {
    const { sampleRate, b } = await house.record(400);
    const getLevel = (band) => getToneLevel(b.left, sampleRate, BAND_FREQUENCIES_HZ[band]);
    for (const [band, expectedDb] of Object.entries(expectedBandsDb)) {
      expect(Math.abs(20 * Math.log10(getLevel(band) / getLevel('middle')) - expectedDb), band).toBeLessThan(2);
    }
    expect(getPeak(b.left)).toBeLessThan(1);
  });

test('full bass and treble are heard, and full-scale music does not clip', async ({ openHouse }) => {
  const house = await openHouse();
  await openToneSheet(house);

  await house.a.app.getByRole('slider', { name: 'Bass' }).press('End');
  await house.a.app.getByRole('slider', { name: 'Treble' }).press('End');

  await expectBandsDb(house, { bass: 9, treble: 9 });
});

test('Small speaker takes out the deep bass and keeps the treble', async ({ openHouse }) => {
  const house = await openHouse();
  await openToneSheet(house);

  await house.a.app.getByRole('switch', { name: 'Small speaker' }).click();

  await expectBandsDb(house, { bass: -12, treble: 0 });
});

test("a host cannot play louder than the limit that a speaker's owner set", async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await b.openTab('Settings');
  await b.app.getByRole('slider', { name: 'Volume limit' }).press('PageDown');
  await house.startSession(a, [b]);

  await a.app.getByRole('slider', { name: `Volume: ${b.name}` }).press('End');

  const { volumeLimit } = await b.getState('preferences');
  expect(volumeLimit).toBeLessThanOrEqual(90);
  await expectStereoGains(house, b, [(volumeLimit / 100) ** 2, 0]);
});
