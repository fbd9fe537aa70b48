import { createChirp } from '@roomchoir/core/calibration/chirp.js';

import { createBandPass, createDelayLine } from './filters.js';

const REFLECTION_COUNT = 12;
const REVERB_LOOP_COUNT = 6;
const MAX_ECHO_DELAY_MS = 60;
/** Soft clipping that gives the chirp about 5 % of third harmonic. */
const DISTORTION_DRIVE = 3;

const createList = (length, createItem) => Array.from({ length }, createItem);

/**
 * Draws the way from a phone's loudspeaker to a microphone: a narrow band, one or two echoes up to 6 dB louder than the
 * direct sound, weaker reflections from 0.3 ms on, and reverberation.
 */
export function drawAcoustics(random) {
  const drawEcho = (minDelayMs, minGain, maxGain) => ({
    delayMs: minDelayMs * (MAX_ECHO_DELAY_MS / minDelayMs) ** random.getUniform(0, 1),
    gain: random.pickItem([-1, 1]) * random.getUniform(minGain, maxGain),
  });
  return {
    bandHz: { min: random.getUniform(400, 1000), max: random.getUniform(3400, 7000) },
    echoes: [
      ...createList(random.getInteger(1, 2), () => drawEcho(1.5, 1.1, 2)),
      ...createList(REFLECTION_COUNT, () => drawEcho(0.3, 0.1, 0.5)),
    ],
    reverbTimeMs: random.getUniform(300, 800),
    reverbLoopsMs: createList(REVERB_LOOP_COUNT, () => random.getUniform(20, 50)),
  };
}

/** Parallel feedback combs. The tail holds half as much energy as the sound that feeds it. */
function createReverb({ reverbTimeMs, reverbLoopsMs }, toLength) {
  const loops = reverbLoopsMs.map((loopMs) => {
    const feedback = 10 ** ((-3 * loopMs) / reverbTimeMs);
    const gain = Math.sqrt((1 - feedback ** 2) / (2 * reverbLoopsMs.length));
    return { length: toLength(loopMs), line: createDelayLine(toLength(loopMs) + 1), feedback, gain };
  });
  return (input) => {
    let output = 0;
    for (const { length, line, feedback, gain } of loops) {
      const delayed = line.read(length);
      line.write(input + feedback * delayed);
      output += gain * delayed;
    }
    return output;
  };
}

function createUnscaledPath(acoustics, sampleRate) {
  const toLength = (durationMs) => Math.round((durationMs * sampleRate) / 1000);
  const filterSample = createBandPass(acoustics.bandHz, sampleRate);
  const taps = acoustics.echoes.map(({ delayMs, gain }) => ({ length: toLength(delayMs), gain }));
  const line = createDelayLine(Math.max(0, ...taps.map((tap) => tap.length)) + 1);
  const reverberate = createReverb(acoustics, toLength);
  return (input) => {
    let output = filterSample(Math.tanh(DISTORTION_DRIVE * input));
    line.write(output);
    for (const { length, gain } of taps) output += gain * line.read(length);
    return output + reverberate(output);
  };
}

/**
 * The path as a function from one sample to the next. The direct sound has no delay, and the chirp arrives with
 * `chirpRms` over its duration, echoes and reverberation included.
 */
export function createAcousticPath(acoustics, { sampleRate, chirpRms }) {
  const chirp = createChirp();
  const chirpLength = (chirp.durationUs * sampleRate) / 1e6;
  const probeSample = createUnscaledPath(acoustics, sampleRate);
  let energy = 0;
  for (let index = 0; index < 1.5 * chirpLength; index++)
    energy += probeSample(chirp.getSample(index / sampleRate)) ** 2;

  const gain = chirpRms / Math.sqrt(energy / chirpLength);
  const processSample = createUnscaledPath(acoustics, sampleRate);
  return (input) => gain * processSample(input);
}
