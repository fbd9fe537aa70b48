import { createHash } from 'node:crypto';

import { xoroshiro128plus } from 'pure-rand';

/** A seeded generator. Each label has its own sequence, so one component's draws never shift another's. */
export function createRandom(seed, label) {
  const generator = xoroshiro128plus(createHash('sha256').update(`${seed}/${label}`).digest().readInt32BE());
  const getFraction = () => (generator.unsafeNext() >>> 0) / 2 ** 32;
  const getUniform = (min, max) => min + (max - min) * getFraction();
  const getInteger = (min, max) => Math.floor(getUniform(min, max + 1));
  const getExponential = (mean) => -mean * Math.log(1 - getFraction());

  return {
    getUniform,
    getInteger,
    getExponential,
    getBoolean: (probability) => probability > 0 && getFraction() < probability,
    getGaussian: (deviation) => deviation * Math.sqrt(getExponential(2)) * Math.cos(getUniform(0, 2 * Math.PI)),
    getBytes: (count) => new Uint8Array(count).map(() => getInteger(0, 255)),
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    fork: (childLabel) => createRandom(seed, `${label}/${childLabel}`),
  };
}
