// A collection is `{ entries: { [key]: entry }, removals: { [key]: removedAt } }`. A layout names its fields, which
// are the same in the `saved` store (as objects) and in a backup (as lists, since Firestore restricts map keys).
import { MAX_BACKUP_REMOVAL_COUNT } from './schema.js';

export const HOST_LAYOUT = {
  entriesField: 'trustedHosts',
  removalsField: 'revokedHosts',
  keyField: 'hostId',
  timestampField: 'grantedAt',
};

export const PROFILE_LAYOUT = {
  entriesField: 'routeProfiles',
  removalsField: 'deletedRoutes',
  keyField: 'routeKey',
  timestampField: 'updatedAt',
};

export function readCollection(backup, layout) {
  return {
    entries: Object.fromEntries(backup[layout.entriesField].map((entry) => [entry[layout.keyField], entry])),
    removals: Object.fromEntries(backup[layout.removalsField].map(({ key, removedAt }) => [key, removedAt])),
  };
}

/** Returns the collection's two backup fields. Lists are sorted by key, so equal content gives equal JSON. */
export function serializeCollection({ entries, removals }, layout) {
  const entryKeys = Object.keys(entries).sort();
  const removalKeys = Object.keys(keepNewestRemovals(removals)).sort();
  return {
    [layout.entriesField]: entryKeys.map((key) => entries[key]),
    [layout.removalsField]: removalKeys.map((key) => ({ key, removedAt: removals[key] })),
  };
}

/** Keeps the latest change for each key. A removal wins a tie against an entry, and `stored` against `incoming`. */
export function mergeCollections(stored, incoming, { timestampField }) {
  const removals = { ...stored.removals };
  for (const [key, removedAt] of Object.entries(incoming.removals)) {
    removals[key] = Math.max(removedAt, removals[key] ?? 0);
  }

  const entries = {};
  for (const [key, entry] of [...Object.entries(stored.entries), ...Object.entries(incoming.entries)]) {
    const latestChangeAt = entries[key]?.[timestampField] ?? removals[key] ?? -Infinity;
    if (entry[timestampField] > latestChangeAt) entries[key] = entry;
  }
  return { entries, removals: keepNewestRemovals(removals) };
}

function keepNewestRemovals(removals) {
  const newestFirst = Object.entries(removals).sort(([, firstAt], [, secondAt]) => secondAt - firstAt);
  return Object.fromEntries(newestFirst.slice(0, MAX_BACKUP_REMOVAL_COUNT));
}
