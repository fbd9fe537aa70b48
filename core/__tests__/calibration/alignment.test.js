import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alignRooms } from '../../calibration/alignment.js';

const buildTiming = (delayUs, overrides) => ({ delayUs, advanceUs: 0, tunedDelayUs: 0, ...overrides });
const getTunedDelaysUs = (timings) => alignRooms(timings).map((result) => result.tunedDelayUs);

test('the room nearest to its timestamps stays, and the others move to it', () => {
  assert.deepEqual(
    getTunedDelaysUs([buildTiming(185_000), buildTiming(5000), buildTiming(-60_000)]),
    [-180_000, 0, 65_000],
  );
});

test('when every output is slow, all move to their timestamps', () => {
  assert.deepEqual(getTunedDelaysUs([buildTiming(200_000), buildTiming(250_000)]), [-200_000, -250_000]);
});

test('what a room already makes up for is not made up for twice', () => {
  assert.deepEqual(getTunedDelaysUs([buildTiming(0), buildTiming(180_000, { advanceUs: 150_000 })]), [0, -30_000]);
});

test('a correction beyond the storable range is clamped, and the remainder is reported', () => {
  const [, result] = alignRooms([buildTiming(0), buildTiming(500_000, { advanceUs: -350_000 })]);

  assert.deepEqual(result, { tunedDelayUs: -800_000, beforeUs: 850_000, afterUs: 50_000 });
});
