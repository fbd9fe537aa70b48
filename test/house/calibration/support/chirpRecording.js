import { createChirp } from '@roomchoir/core/calibration/chirp.js';
import { detectChirp } from '@roomchoir/core/calibration/detector.js';

import { createAcousticPath, drawAcoustics } from './acousticPath.js';
import { NOISE_KINDS, NOISE_RMS, createNoise } from './noise.js';

/** The recording spans one room's time slot: it starts this long before the chirp is due. */
const LEAD_IN_SECONDS = 0.14;
const DURATION_SECONDS = 1.5;

/** What a microphone records of one chirp that sounds `delayUs` late in a drawn room. */
export function recordChirp(random, { delayUs, snrDb = 0, sampleRate = 48_000, chirp = createChirp(), ...options }) {
  const acoustics = { ...drawAcoustics(random), ...options.acoustics };
  const processSample = createAcousticPath(acoustics, { sampleRate, chirpRms: NOISE_RMS * 10 ** (snrDb / 20) });
  const kind = options.noiseKind ?? random.pickItem(NOISE_KINDS);
  const getNoiseSample = createNoise(random, { kind, sampleRate });
  const samples = new Float32Array(Math.round(DURATION_SECONDS * sampleRate)).map(
    (_, index) =>
      processSample(chirp.getSample(index / sampleRate - LEAD_IN_SECONDS - delayUs / 1e6)) + getNoiseSample(),
  );
  return { samples, sampleRate };
}

/** Runs the detector to its end on a result of `recordChirp`, and returns the delay that it found or `null`. */
export function detectDelayUs(recording, chirp = createChirp()) {
  const detection = detectChirp(recording, chirp);
  let step = detection.next();
  while (!step.done) step = detection.next();
  return step.value === null ? null : (step.value / recording.sampleRate - LEAD_IN_SECONDS) * 1e6;
}
