import assert from 'node:assert/strict';
import { test } from 'node:test';

import { detectDelayUs, recordChirp } from '../../../test/house/calibration/support/chirpRecording.js';
import { NOISE_KINDS } from '../../../test/house/calibration/support/noise.js';
import { createRandom } from '../../../test/house/simulation/random.js';
import { createChirp } from '../../calibration/chirp.js';

const DELAY_US = 180_000;

const record = (seed, options) =>
  recordChirp(createRandom(seed, 'detector'), { delayUs: DELAY_US, sampleRate: 16_000, ...options });

function assertDetected(recording, expectedUs = DELAY_US, toleranceUs = 1000) {
  const delayUs = detectDelayUs(recording);
  assert.ok(
    delayUs !== null && Math.abs(delayUs - expectedUs) <= toleranceUs,
    `delayUs is ${delayUs}, not ${expectedUs}`,
  );
}

for (const sampleRate of [8000, 11_025, 22_050, 32_000, 44_100, 48_000, 96_000]) {
  test(`the delay is found in a ${sampleRate} Hz recording`, () => {
    assertDetected(record(1, { sampleRate, snrDb: 10 }));
  });
}

for (const noiseKind of NOISE_KINDS) {
  test(`delays of 0 to 400 ms are found under ${noiseKind} as loud as the chirp`, () => {
    for (let delayUs = 0; delayUs <= 400_000; delayUs += 100_000)
      assertDetected(record(delayUs, { delayUs, noiseKind }), delayUs);
  });
}

test('a delay between two samples is resolved to 10 microseconds', () => {
  const referenceUs = detectDelayUs(record(2, { snrDb: 40 }));

  assertDetected(record(2, { snrDb: 40, delayUs: DELAY_US + 30 }), referenceUs + 30, 10);
});

test('the direct sound is chosen over an echo 18 dB louder', () => {
  assertDetected(record(3, { snrDb: 20, acoustics: { echoes: [{ delayMs: 12, gain: 8 }] } }));
});

test('a chirp that sinks into the noise is reported as not heard, never at the time of its echo', () => {
  const acoustics = { echoes: [{ delayMs: 9, gain: 2 }] };
  const delaysUs = Array.from({ length: 30 }, (_, index) =>
    detectDelayUs(record(index, { snrDb: -3 - index / 2, acoustics })),
  );

  const heardDelaysUs = delaysUs.filter((delayUs) => delayUs !== null);

  assert.ok(heardDelaysUs.length > 0 && heardDelaysUs.length < delaysUs.length);
  assert.deepEqual(
    heardDelaysUs.filter((delayUs) => Math.abs(delayUs - DELAY_US) > 1000),
    [],
  );
});

test('noise alone is not heard as a chirp', () => {
  for (const noiseKind of NOISE_KINDS) assert.equal(detectDelayUs(record(4, { snrDb: -200, noiseKind })), null);
});

test('digital silence is not heard as a chirp', () => {
  assert.equal(detectDelayUs({ samples: new Float32Array(24_000), sampleRate: 16_000 }), null);
});

test('a click in digital silence is not heard as a chirp', () => {
  const samples = new Float32Array(24_000);
  samples[12_000] = 1;

  assert.equal(detectDelayUs({ samples, sampleRate: 16_000 }), null);
});

test('a full-scale clap during the chirp does not move the result', () => {
  const recording = record(5, { snrDb: 10 });
  const random = createRandom(5, 'clap');
  for (let index = 0; index < 800; index++)
    recording.samples[7000 + index] += random.getUniform(-1, 1) * Math.exp(-index / 160);

  assertDetected(recording);
});

test('a chirp that overloads the microphone is still timed', () => {
  const { samples, sampleRate } = record(6, { snrDb: 40 });

  assertDetected({ samples: samples.map((sample) => Math.max(-1, Math.min(1, sample))), sampleRate });
});

test('another variant of the chirp is not heard as the expected one', () => {
  for (const variantIndex of [1, 2, 3]) {
    assert.equal(detectDelayUs(record(variantIndex, { snrDb: 20, chirp: createChirp(variantIndex) })), null);
  }
});

test('a recording shorter than the chirp gives no result', () => {
  assert.equal(detectDelayUs({ samples: new Float32Array(100), sampleRate: 48_000 }), null);
});
