import { HOST_LAYOUT, mergeCollections, PROFILE_LAYOUT, readCollection, serializeCollection } from './collections.js';
import { BACKUP_VERSION } from './schema.js';

/** The server's merge: an entry that `incoming` lacks stays, unless `incoming` has a later removal record for it. */
export function mergeBackups(stored, incoming) {
  function mergeLists(layout) {
    const merged = mergeCollections(readCollection(stored, layout), readCollection(incoming, layout), layout);
    return serializeCollection(merged, layout);
  }

  return {
    version: BACKUP_VERSION,
    settings: incoming.settings.updatedAt > stored.settings.updatedAt ? incoming.settings : stored.settings,
    ...mergeLists(HOST_LAYOUT),
    ...mergeLists(PROFILE_LAYOUT),
  };
}
