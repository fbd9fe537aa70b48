import { STEREO_TEST } from '../../../dev/music/tracks.js';
import { expect, retryRecording } from './expect.js';
import { getPeak, getToneLevel, SILENCE_LEVEL } from './sound.js';

const [LEFT_HZ, RIGHT_HZ] = STEREO_TEST.frequenciesHz;

export const expectRole = (phone, role) => expect(phone.app.getByTestId('role-badge')).toHaveText(role);
export const expectPlaying = (speaker) => expect(speaker.app.getByTestId('speaker-state')).toHaveText('Playing');

export const expectStereoTest = (house, phone) =>
  retryRecording(async () => {
    const { sampleRate, [phone.phoneId]: room } = await house.record(300);
    expect(getToneLevel(room.left, sampleRate, LEFT_HZ)).toBeCloseTo(STEREO_TEST.level, 2);
    expect(getToneLevel(room.right, sampleRate, RIGHT_HZ)).toBeCloseTo(STEREO_TEST.level, 2);
  });

export const expectSilence = (house, phone) =>
  retryRecording(async () => {
    const { [phone.phoneId]: room } = await house.record(1000);
    expect(Math.max(getPeak(room.left), getPeak(room.right))).toBeLessThan(SILENCE_LEVEL);
  });

export const expectSound = (house, phone) =>
  retryRecording(async () => {
    const { [phone.phoneId]: room } = await house.record(500);
    expect(getPeak(room.left)).toBeGreaterThan(0.05);
  });
