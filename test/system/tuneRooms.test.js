import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { addDelayedSink } from './rig/delayedSink.js';
import { createRig } from './rig/index.js';
import { waitUntil } from './rig/processes.js';
import { SAMPLE_RATE } from './rig/recording.js';

/** One for each room; the first is the source. */
const HIDDEN_DELAYS_MS = [0, 180, 37, 400, 5];
const CLICK_INTERVAL_FRAMES = SAMPLE_RATE;
const CLICK_COUNT = 150;
const CLOCK_SETTLING_MS = 5000;

async function playClicks(rig) {
  const pcm = new Int16Array(2 * CLICK_INTERVAL_FRAMES * CLICK_COUNT);
  for (let index = 0; index < pcm.length; index += 2 * CLICK_INTERVAL_FRAMES) pcm.fill(16_000, index, index + 20);
  const filePath = path.join(rig.directory, 'clicks.raw');
  await writeFile(filePath, pcm);
  rig.startProcess(['pacat', '--format=s16le', `--rate=${SAMPLE_RATE}`, '--channels=2', filePath]);
}

/** The time between the first and the last room to play the same click, or null while some room plays none. */
async function measureSpread(rig) {
  const clickFrames = (await rig.record(1500)).map(({ left }) => left.findLastIndex((sample) => sample > 0.25));
  if (clickFrames.includes(-1)) return null;
  const offsetsMs = clickFrames.map((frame) => {
    const intervals = (frame - clickFrames[0]) / CLICK_INTERVAL_FRAMES;
    return ((intervals - Math.round(intervals)) * CLICK_INTERVAL_FRAMES * 1000) / SAMPLE_RATE;
  });
  return { spreadMs: Math.max(...offsetsMs) - Math.min(...offsetsMs) };
}

test('Tune rooms aligns four speakers behind delays that PulseAudio does not report', async (t) => {
  const rig = await createRig({ roomCount: HIDDEN_DELAYS_MS.length });
  t.after(rig.close);
  const [source, ...speakers] = rig.apps;
  const sourceId = await source.getId();
  for (const [index, speaker] of speakers.entries()) {
    await speaker.start(['--trust', sourceId], {
      output: await addDelayedSink(rig, speaker.name, HIDDEN_DELAYS_MS[index + 1]),
    });
  }
  await rig.runProgram(['pactl', 'set-default-source', 'house.monitor']);
  await source.start(['--buffer', 'extraStable', ...speakers.flatMap(({ name }) => ['--share', name])]);
  const isInSync = ({ rooms }) => rooms.filter(({ stats }) => stats?.health === 'green').length === rig.apps.length;
  await source.waitForStatus('has every room in sync', isInSync);
  await playClicks(rig);
  await rig.record(CLOCK_SETTLING_MS);
  const before = await waitUntil('every room plays', () => measureSpread(rig));

  await source.runCommand('call', 'tuneRooms');
  const { tuning } = await source.waitForStatus('has finished tuning', (status) => status.tuning.state !== 'running');
  await waitUntil('the music is back', () => measureSpread(rig));
  const after = await waitUntil('every room plays', () => measureSpread(rig));

  t.diagnostic(`spread: ${before.spreadMs.toFixed(2)} ms before, ${after.spreadMs.toFixed(2)} ms after`);
  assert.ok(before.spreadMs > 390, `${before.spreadMs} ms before`);
  assert.ok(after.spreadMs <= 1, `${after.spreadMs} ms after ${JSON.stringify(tuning)}`);
});
