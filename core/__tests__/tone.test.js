import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createToneFilter } from '../audio/tone.js';
import { TONE_RANGE_DB } from '../model/limits.js';

const SAMPLE_RATE = 48_000;
const FRAME_COUNT = 9600;
const FLAT_TONE = { bassDb: 0, trebleDb: 0, isSmallSpeaker: false };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const toneArbitrary = fc.record({
  bassDb: fc.integer(TONE_RANGE_DB),
  trebleDb: fc.integer(TONE_RANGE_DB),
  isSmallSpeaker: fc.boolean(),
});

const createStereo = (getSample) => new Float32Array(2 * FRAME_COUNT).map((_, index) => getSample(index >> 1));
const createSine = (frequencyHz) =>
  createStereo((frame) => Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE));
const getPeak = (pcm) => pcm.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

function applyTone(tone, input) {
  const filter = createToneFilter(SAMPLE_RATE);
  filter.setTone({ ...FLAT_TONE, ...tone });
  filter.process(createStereo(() => 0));
  const output = input.slice();
  filter.process(output);
  return output;
}

function getGainDb(tone, frequencyHz) {
  const settledOutput = applyTone(tone, createSine(frequencyHz)).subarray(FRAME_COUNT);
  return 20 * Math.log10(getPeak(settledOutput));
}

const getImpulseResponse = (tone) =>
  applyTone(
    tone,
    createStereo((frame) => (frame === 0 ? 1 : 0)),
  );

test('a flat tone leaves every sample as it was', () => {
  assert.deepEqual(applyTone(FLAT_TONE, createSine(440)), createSine(440));
});

for (const [tone, frequencyHz, expectedDb] of [
  [{ bassDb: 10 }, 40, 10],
  [{ bassDb: -6 }, 40, -6],
  [{ trebleDb: 6 }, 15_000, 6],
  [{ trebleDb: -10 }, 15_000, -10],
  [{ isSmallSpeaker: true }, 50, -12],
]) {
  test(`${JSON.stringify(tone)} moves ${frequencyHz} Hz by about ${expectedDb} dB against the midrange`, () => {
    const gainDb = getGainDb(tone, frequencyHz) - getGainDb(tone, 800);

    assert.ok(Math.abs(gainDb - expectedDb) < 1.6, `gainDb is ${gainDb}`);
  });
}

test('the full-scale signal that a tone amplifies most does not clip', () => {
  const property = fc.property(toneArbitrary, (tone) => {
    const worstInput = getImpulseResponse(tone).map(Math.sign).reverse();
    return getPeak(applyTone(tone, worstInput)) <= 1;
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an impulse keeps its peak on the same frame', () => {
  const property = fc.property(toneArbitrary, (tone) => {
    const response = getImpulseResponse(tone);
    return response[0] === getPeak(response);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the left channel does not leak into the right', () => {
  const input = createSine(440).map((sample, index) => (index % 2 === 0 ? sample : 0));

  const output = applyTone({ bassDb: 5, trebleDb: 5, isSmallSpeaker: true }, input);

  assert.equal(getPeak(output.filter((_, index) => index % 2 === 1)), 0);
});

test('changes between blocks of any length make no click', () => {
  const stepArbitrary = fc.record({
    tone: fc.oneof(toneArbitrary, fc.constant(FLAT_TONE)),
    frameCount: fc.integer({ min: 0, max: 2500 }),
  });
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    const filter = createToneFilter(SAMPLE_RATE);
    const pcm = createSine(100);
    let index = 0;
    for (const { tone, frameCount } of steps) {
      filter.process(pcm.subarray(index, index + 2 * frameCount));
      filter.setTone(tone);
      index += 2 * frameCount;
    }
    filter.process(pcm.subarray(index));
    // The sine's own second difference is 0.00017.
    return getPeak(pcm.subarray(4).map((sample, offset) => sample - 2 * pcm[offset + 2] + pcm[offset])) < 0.0003;
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a change made during a crossfade takes effect after it', () => {
  const filter = createToneFilter(SAMPLE_RATE);
  filter.setTone({ ...FLAT_TONE, bassDb: 10 });
  filter.process(new Float32Array(100));
  filter.setTone(FLAT_TONE);
  const blocks = [createSine(440), createSine(440), createSine(440)];

  blocks.forEach(filter.process);

  assert.deepEqual(blocks[2], createSine(440));
});
