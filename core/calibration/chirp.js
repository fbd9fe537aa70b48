/** What both a phone's loudspeaker and a cheap microphone pass. The width resolves an echo 0.5 ms behind the sound. */
export const CHIRP_BAND_HZ = { min: 600, max: 5000 };
/** With the bandwidth, this gives a matched filter 32 dB of processing gain. */
export const SWEEP_DURATION_US = 400_000;
/** -10.5 dBFS: a little below the level of mastered music at the same volume. */
const CHIRP_AMPLITUDE = 0.3;
const FADE_SECONDS = 0.02;
/** Variants differ in the gap between the sweeps, so that one room's late chirp is never taken for the next room's. */
const GAP_STEP_US = 7000;
const VARIANT_COUNT = 4;

export const MAX_CHIRP_DURATION_US = 2 * SWEEP_DURATION_US + (VARIANT_COUNT - 1) * GAP_STEP_US;

const SWEEP_SECONDS = SWEEP_DURATION_US / 1e6;

/** A linear sweep that begins `startUs` into the chirp. Its functions take seconds since its own start. */
function createSweep(startUs, startHz, endHz) {
  const slopeHzPerSecond = (endHz - startHz) / SWEEP_SECONDS;
  return {
    startUs,
    getFrequencyHz: (seconds) => startHz + slopeHzPerSecond * seconds,
    getPhase: (seconds) => 2 * Math.PI * seconds * (startHz + 0.5 * slopeHzPerSecond * seconds),
  };
}

function getSweepSample(sweep, seconds) {
  const edgeSeconds = Math.min(seconds, SWEEP_SECONDS - seconds);
  if (edgeSeconds <= 0) return 0;
  const fadeGain = edgeSeconds < FADE_SECONDS ? 0.5 - 0.5 * Math.cos((Math.PI * edgeSeconds) / FADE_SECONDS) : 1;
  return CHIRP_AMPLITUDE * fadeGain * Math.sin(sweep.getPhase(seconds));
}

/**
 * The player's cue for a measurement: a rising sweep and then a falling one. Each is timed on its own, and a noise
 * that resembles one of them does not also resemble the other. `variantIndex` is any non-negative integer.
 */
export function createChirp(variantIndex = 0) {
  const gapUs = (variantIndex % VARIANT_COUNT) * GAP_STEP_US;
  const rising = createSweep(0, CHIRP_BAND_HZ.min, CHIRP_BAND_HZ.max);
  const falling = createSweep(SWEEP_DURATION_US + gapUs, CHIRP_BAND_HZ.max, CHIRP_BAND_HZ.min);
  const fallingStartSeconds = falling.startUs / 1e6;
  return {
    sweeps: [rising, falling],
    durationUs: falling.startUs + SWEEP_DURATION_US,
    getSample: (seconds) =>
      seconds < fallingStartSeconds
        ? getSweepSample(rising, seconds)
        : getSweepSample(falling, seconds - fallingStartSeconds),
  };
}
