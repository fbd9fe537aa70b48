import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRateConverter } from '../audio/rateConverter.js';
import { resample } from '../audio/resampler.js';

const AMPLITUDE = 0.9;
const getSine = (cyclesPerFrame, frame) => AMPLITUDE * Math.sin(2 * Math.PI * cyclesPerFrame * frame);

/** A sine on the left channel and its negative on the right. */
const createSine = (cyclesPerFrame, frameCount) =>
  Int16Array.from({ length: 2 * frameCount }, (unused, index) =>
    Math.round(32768 * (index % 2 ? -1 : 1) * getSine(cyclesPerFrame, index >> 1)),
  );

function measureErrorDb(output, getExpected) {
  const errorPower = output.reduce(
    (sum, sample, index) => sum + (sample - (index % 2 ? -1 : 1) * getExpected(index >> 1)) ** 2,
    0,
  );
  return 10 * Math.log10(errorPower / output.length / (AMPLITUDE ** 2 / 2));
}

for (const { frequencyHz, step, maxErrorDb } of [
  { frequencyHz: 1000, step: 1, maxErrorDb: -85 },
  { frequencyHz: 1000, step: 1 + 60e-6, maxErrorDb: -85 },
  { frequencyHz: 1000, step: 1 - 500e-6, maxErrorDb: -82 },
  { frequencyHz: 18_000, step: 1 + 500e-6, maxErrorDb: -57 },
  { frequencyHz: 1000, step: 48_000 / 44_100, maxErrorDb: -80 },
  { frequencyHz: 15_000, step: 48_000 / 44_100, maxErrorDb: -65 },
  { frequencyHz: 1000, step: 48_000 / 96_000, maxErrorDb: -85 },
]) {
  test(`${frequencyHz} Hz resampled with step ${step.toFixed(6)} is within ${maxErrorDb} dB of the exact sine`, () => {
    const cyclesPerFrame = frequencyHz / 48_000;
    const position = 20.37;
    const output = new Float32Array(2 * 8000);
    resample({ input: createSine(cyclesPerFrame, 9600), position, step, cutoff: Math.min(1, 1 / step), output });
    const errorDb = measureErrorDb(output, (frame) => getSine(cyclesPerFrame, position + frame * step));
    assert.ok(errorDb <= maxErrorDb, `the error is ${errorDb} dB`);
  });
}

for (const inputRate of [44_100, 96_000]) {
  test(`${inputRate} Hz blocks convert to a continuous 48 kHz sine with the stated delay`, () => {
    const input = createSine(1000 / inputRate, 10_000);
    const converter = createRateConverter(inputRate);
    const delaySeconds = converter.getDelayUs() / 1e6;
    const samples = [];
    for (let index = 0; index < input.length; index += 2 * 317) {
      samples.push(...converter.convert(input.subarray(index, index + 2 * 317)));
    }
    const skippedFrames = 100;
    const output = samples.slice(2 * skippedFrames).map((sample) => sample / 32768);
    const errorDb = measureErrorDb(output, (frame) => getSine(1000, (frame + skippedFrames) / 48_000 - delaySeconds));
    assert.ok(errorDb <= -75, `the error is ${errorDb} dB`);
  });
}
