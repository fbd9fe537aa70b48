import { STEREO_TEST } from '../../../dev/music/tracks.js';
import { expect, retryRecording } from '../support/fixtures.js';
import { getToneLevel } from '../support/sound.js';

export const getSheet = (phone, name) => phone.app.getByRole('dialog', { name, exact: true });

export async function openMenuSheet(source, name) {
  await source.tapButton('More');
  await source.app.getByRole('dialog').getByRole('button', { name }).click();
  return getSheet(source, name);
}

export async function tapRoomAction(source, room, name) {
  await source.tapButton(`Adjust: ${room.name}`);
  await source.app.getByTestId(`room-${room.id}`).getByRole('button', { name }).click();
}

/** Expects the gains with which the stereo test's left and right tones leave the room's left loudspeaker. */
export const expectStereoGains = (house, phone, expectedGains) =>
  retryRecording(async () => {
    const { sampleRate, [phone.phoneId]: room } = await house.record(300);
    const gains = STEREO_TEST.frequenciesHz.map(
      (frequencyHz) => getToneLevel(room.left, sampleRate, frequencyHz) / STEREO_TEST.level,
    );
    expect(gains).toEqual(expectedGains.map((gain) => expect.closeTo(gain, 1)));
  });
