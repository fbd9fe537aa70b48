import wavefile from 'wavefile';

/** -80 dBFS. */
export const SILENCE_LEVEL = 1e-4;

export const getRms = (samples) => Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);

export const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** Returns the amplitude of the sine at `frequencyHz`. A Hann window keeps other tones out of it. */
export function getToneLevel(samples, sampleRate, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const weighted = sample * (1 - Math.cos((2 * Math.PI * index) / samples.length));
    const phase = (2 * Math.PI * frequencyHz * index) / sampleRate;
    real += weighted * Math.cos(phase);
    imaginary += weighted * Math.sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** Returns the times, in ms, at which the signal rises above `threshold` after `gapMs` below it. */
export function findOnsets(samples, sampleRate, { threshold = 0.05, gapMs = 100 } = {}) {
  const onsetsMs = [];
  let lastLoudMs = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < threshold) return;
    const timeMs = (index * 1000) / sampleRate;
    if (timeMs - lastLoudMs > gapMs) onsetsMs.push(timeMs);
    lastLoudMs = timeMs;
  });
  return onsetsMs;
}

/** Returns a 16-bit, 48 kHz stereo WAV file. `getSample(timeSeconds, channel)` gives values from -1 to 1. */
export function createWav(durationSeconds, getSample) {
  const sampleRate = 48_000;
  const samples = Int16Array.from({ length: 2 * durationSeconds * sampleRate }, (_, index) =>
    Math.round(32767 * getSample(Math.floor(index / 2) / sampleRate, index % 2)),
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(2, sampleRate, '16', samples);
  return Buffer.from(file.toBuffer());
}
