import assert from 'node:assert/strict';

/** The product's promise: rooms play within a millisecond of each other. */
export const IN_SYNC_US = 1000;

export function assertAtMost(value, max, label = 'value') {
  assert.ok(value <= max, `Expected ${label} to be at most ${max}, got ${value}.`);
}

export function assertAtLeast(value, min, label = 'value') {
  assert.ok(value >= min, `Expected ${label} to be at least ${min}, got ${value}.`);
}

export function assertNear(value, expected, tolerance, label = 'value') {
  assert.ok(
    Math.abs(value - expected) <= tolerance,
    `Expected ${label} to be ${expected} ± ${tolerance}, got ${value}.`,
  );
}

export function assertSilent(roomSound) {
  assert.equal(roomSound.peak, 0, `Expected silence, got a peak of ${roomSound.peak}.`);
}

export function assertNoClicks(sound) {
  for (const [name, room] of Object.entries(sound.rooms)) assertAtMost(room.clickCount, 0, `${name}'s clickCount`);
}

/** Every measured room played throughout, with no event and no click, and in sync. */
export function assertSteady(sound, { maxSpreadUs = IN_SYNC_US } = {}) {
  const entries = Object.entries(sound.rooms);
  for (const [name, room] of entries) {
    assert.equal(
      room.events.length,
      0,
      `Expected no event in ${name}, got ${JSON.stringify(room.events.slice(0, 5))}.`,
    );
    assertAtLeast(room.playingShare, 1, `${name}'s playingShare`);
  }
  assertNoClicks(sound);
  if (entries.length > 1) assertAtMost(sound.spreadUs.max, maxSpreadUs, 'spreadUs.max');
}

/** The room never fell silent or dipped. A crossfade to a larger buffer is no dropout. */
export function assertNoDropouts(roomSound) {
  assert.deepEqual(
    roomSound.events.filter((event) => event.kind !== 'jump'),
    [],
  );
  assertAtLeast(roomSound.playingShare, 0.9, 'playingShare');
}
