import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecording } from '../../calibration/recording.js';

const BLOCK_US = 10_000;

/** Twenty 10 ms blocks at 1 kHz, each filled with its own index. */
function recordBlocks(getTimestampErrorUs = () => 0) {
  const recording = createRecording();
  const samples = new Float32Array(10);
  for (let index = 0; index < 20; index++) {
    recording.append({
      samples: samples.fill(index),
      sampleRate: 1000,
      timeUs: index * BLOCK_US + getTimestampErrorUs(index),
    });
  }
  return recording;
}

test('a segment holds the overlapping blocks, although the port reused its buffer', () => {
  const { samples } = recordBlocks().takeSegment(25_000, 45_000);

  assert.deepEqual([...new Set(samples)], [2, 3, 4]);
});

test("one late timestamp does not move a sample's time", () => {
  const segment = recordBlocks((index) => (index === 5 ? 8000 : 0)).takeSegment(0, 200_000);

  assert.equal(segment.estimateTimeUs(55, 50_000), 55_000);
});

test("samples that were dropped earlier do not move a sample's time", () => {
  const segment = recordBlocks((index) => (index >= 14 ? BLOCK_US : 0)).takeSegment(0, 300_000);

  assert.equal(segment.estimateTimeUs(150, 50_000), 160_000);
});

test('a change of sample rate discards the earlier blocks', () => {
  const recording = recordBlocks();

  recording.append({ samples: new Float32Array(20), sampleRate: 2000, timeUs: 200_000 });

  assert.equal(recording.takeSegment(0, 200_000), null);
});
