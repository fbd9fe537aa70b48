import assert from 'node:assert/strict';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { detectEncodedFormat } from '../../desktop/ports/encodedAudio.js';
import { createPipeCapture } from '../../desktop/ports/pipeCapture.js';
import { runProgram, waitUntil } from '../system/rig/processes.js';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

const toBytes = (samples) => Buffer.from(Int16Array.from(samples).buffer);

async function startCapture(t, { pauseMs = 0 } = {}) {
  const inputPath = path.join(await createTemporaryDirectory(t), 'music.pcm');
  await runProgram(['mkfifo', inputPath]);
  const samples = [];
  const errors = [];
  const capture = createPipeCapture({ inputPath, onError: (error) => errors.push(error) });
  t.after(capture.close);
  await capture.start({
    onPcm({ pcm }) {
      samples.push(...pcm);
      return pauseMs;
    },
  });
  const waitForSamples = (count) => waitUntil(`${count} samples arrive`, () => samples.length >= count);
  return { inputPath, samples, errors, waitForSamples };
}

test('a frame that is split between two writes is joined', async (t) => {
  const { inputPath, samples, waitForSamples } = await startCapture(t);
  const writer = await open(inputPath, 'w');
  t.after(() => writer.close());
  const bytes = toBytes([1000, -1000, 2000, -2000]);
  await writer.write(bytes.subarray(0, 5));
  await waitForSamples(2);
  await writer.write(bytes.subarray(5));
  await waitForSamples(4);
  assert.deepEqual(samples, [1000, -1000, 2000, -2000]);
});

test('no sample is lost under back-pressure', async (t) => {
  const { inputPath, samples, waitForSamples } = await startCapture(t, { pauseMs: 1 });
  const expectedSamples = Array.from({ length: 100_000 }, (_, index) => index % 30_000);
  await writeFile(inputPath, toBytes(expectedSamples));
  await waitForSamples(expectedSamples.length);
  assert.deepEqual(samples, expectedSamples);
});

test('an encoded file in the pipe is refused, and none of it is played', async (t) => {
  const { inputPath, samples, errors } = await startCapture(t);
  await writeFile(inputPath, 'fLaC and the rest of the file');
  await waitUntil('the error is reported', () => errors.length > 0);
  assert.match(errors[0].message, /^The input is FLAC.*ffmpeg/);
  assert.deepEqual(samples, []);
});

/** 128 kbit/s at 44.1 kHz. */
const MP3_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00])], 417);

test('an MP3 with no tag is recognized by two frames in a row', () => {
  assert.equal(detectEncodedFormat(Buffer.concat([MP3_FRAME, MP3_FRAME])), 'MP3');
});

test('PCM whose first samples look like one MP3 header is accepted', () => {
  assert.equal(detectEncodedFormat(Buffer.concat([MP3_FRAME], 1920)), null);
});
