import { VOLUME_RANGE } from '../model/limits.js';

/** A square law: half the slider is 12 dB down, which is heard as about half as loud. 100 is unity. */
export const convertVolumeToGain = (volume) => (volume / VOLUME_RANGE.max) ** 2;
