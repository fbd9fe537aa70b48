/**
 * Returns the timestamp for a change to a backed-up record. It exceeds every timestamp in `previousTimestamps`
 * (undefined ones are ignored), so the change wins a merge against them even when `wallTimeMs` is wrong.
 */
export function getNextTimestamp(wallTimeMs, ...previousTimestamps) {
  return Math.max(Math.floor(wallTimeMs), ...previousTimestamps.map((timestamp) => (timestamp ?? 0) + 1));
}
