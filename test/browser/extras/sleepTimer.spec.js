import { STEREO_TEST } from '../../../dev/music/tracks.js';
import { expect, test } from '../support/fixtures.js';
import { getPeak, SILENCE_LEVEL } from '../support/sound.js';
import { openMenuSheet, tapRoomAction } from './support.js';

const TIMER_TIMEOUT_MS = 90_000;
const SEGMENT_SECONDS = 3;

function getSegmentPeaks(samples, sampleRate) {
  const length = SEGMENT_SECONDS * sampleRate;
  return Array.from({ length: Math.floor(samples.length / length) }, (_, index) =>
    getPeak(samples.subarray(index * length, (index + 1) * length)),
  );
}

test('a timer for all rooms fades them out slowly, and the source stays silent afterwards', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await house.startSession(a, [b]);
  const sheet = await openMenuSheet(a, 'Sleep timer');
  await a.tapButton('Other…');
  await a.app.getByRole('textbox', { name: 'Minutes' }).fill('1');
  await a.tapButton('Start timer');

  await expect(sheet.getByTestId('sleep-countdown')).toHaveText(/^0:1[0-7]$/, { timeout: TIMER_TIMEOUT_MS });
  const recording = await house.record(1000 * SEGMENT_SECONDS, () =>
    expect.poll(async () => (await a.getState('session')).role).toBe('idle'),
  );

  for (const { left } of [recording.a, recording.b]) {
    const peaks = getSegmentPeaks(left, recording.sampleRate);
    const fadingPeaks = peaks.filter((peak) => peak > SILENCE_LEVEL && peak < 0.9 * STEREO_TEST.level);
    expect(peaks).toEqual(peaks.toSorted((first, second) => second - first));
    expect(fadingPeaks.length).toBeGreaterThanOrEqual(3);
    expect(peaks.at(-1)).toBeLessThan(SILENCE_LEVEL);
  }
});

test('a timer for one room runs on that speaker alone', async ({ openHouse }) => {
  const { a, b, startSession } = await openHouse();
  await startSession(a, [b]);
  await tapRoomAction(a, b, 'Sleep timer');

  await a.tapButton('30 min');

  const getRemainingMinutes = async () => ((await b.getState('session')).speaker.sleepEndsAt - Date.now()) / 60_000;
  await expect.poll(getRemainingMinutes).toBeCloseTo(30, 0);
  expect((await a.getState('session')).source.sleepEndsAt).toBeNull();
});
