import { HOST_LAYOUT, PROFILE_LAYOUT, serializeCollection } from './collections.js';
import { BACKUP_VERSION } from './schema.js';

function pickBackupFields({ routeKey, label, measuredLatencyMs, manualOffsetMs, updatedAt }) {
  return { routeKey, label, measuredLatencyMs, manualOffsetMs, updatedAt };
}

/** Builds the backup from the states of the `settings` and `saved` stores. */
export function createBackup({ settings, saved }) {
  const profiles = Object.fromEntries(
    Object.values(saved.routeProfiles).map((profile) => [profile.routeKey, pickBackupFields(profile)]),
  );
  return {
    version: BACKUP_VERSION,
    settings,
    ...serializeCollection({ entries: saved.trustedHosts, removals: saved.revokedHosts }, HOST_LAYOUT),
    ...serializeCollection({ entries: profiles, removals: saved.deletedRoutes }, PROFILE_LAYOUT),
  };
}
