import { createBandPass } from './filters.js';

export const NOISE_RMS = 0.02;
const SYLLABLE_RATE_HZ = 4;

/** `voices` lies almost wholly inside the chirp's band, and is the hardest. */
const NOISE_SHAPES = {
  hiss: { bandHz: { min: 20, max: 20_000 }, modulationDepth: 0 },
  fan: { bandHz: { min: 80, max: 2000 }, modulationDepth: 0 },
  voices: { bandHz: { min: 300, max: 3400 }, modulationDepth: 0.8 },
};

export const NOISE_KINDS = Object.keys(NOISE_SHAPES);

/** Returns a function that gives the next sample of a noise at `NOISE_RMS`. */
export function createNoise(random, { kind, sampleRate }) {
  const { bandHz, modulationDepth } = NOISE_SHAPES[kind];
  const filterSample = createBandPass(bandHz, sampleRate);
  let phase = random.getUniform(0, 2 * Math.PI);

  function getUnscaledSample() {
    phase += (2 * Math.PI * SYLLABLE_RATE_HZ) / sampleRate;
    return filterSample(random.getUniform(-1, 1)) * (1 + modulationDepth * Math.sin(phase));
  }

  let energy = 0;
  for (let index = 0; index < sampleRate; index++) energy += getUnscaledSample() ** 2;
  const gain = NOISE_RMS / Math.sqrt(energy / sampleRate);
  return () => gain * getUnscaledSample();
}
