import { HOST_LAYOUT, mergeCollections, PROFILE_LAYOUT, readCollection } from './collections.js';
import { getNextTimestamp } from './timestamps.js';

/**
 * Three-way merge, independent of wall clocks: a field that differs from `baseSettings` (this device's settings at
 * sign-in or at the last sync) keeps its local value, and every other field takes the backup's.
 */
export function restoreSettings(localSettings, backupSettings, baseSettings) {
  // updatedAt 0 marks another device's untouched defaults.
  if (backupSettings.updatedAt === 0) return localSettings;

  const { updatedAt, ...localValues } = localSettings;
  const localChanges = Object.entries(localValues).filter(
    ([field, value]) => value !== baseSettings[field] && value !== backupSettings[field],
  );
  // startOnBoot differs between a spare phone and a main one, so only a device with untouched settings restores it.
  const { startOnBoot } = updatedAt === 0 ? backupSettings : localSettings;
  const restoredSettings = { ...backupSettings, startOnBoot };

  if (localChanges.length === 0) return restoredSettings;
  return {
    ...restoredSettings,
    ...Object.fromEntries(localChanges),
    updatedAt: getNextTimestamp(updatedAt, backupSettings.updatedAt),
  };
}

/** Returns the `trustedHosts` and `revokedHosts` of the `saved` store with `backup` merged in. */
export function restoreTrustedHosts(saved, backup) {
  const local = { entries: saved.trustedHosts, removals: saved.revokedHosts };
  const { entries, removals } = restoreCollection(local, backup, HOST_LAYOUT);
  return { trustedHosts: entries, revokedHosts: removals };
}

/** Returns the `routeProfiles` and `deletedRoutes` of the `saved` store with `backup` merged in. */
export function restoreRouteProfiles(saved, backup, deviceId) {
  const local = { entries: saved.routeProfiles, removals: saved.deletedRoutes };
  const { entries, removals } = restoreCollection(local, backup, PROFILE_LAYOUT);

  // Built-in and wired profiles describe this device's hardware. They and its own measurements outlive a deletion on
  // another device.
  const routeProfiles = Object.fromEntries(
    Object.entries(local.entries).filter(
      ([, profile]) => profile.kind !== 'bluetooth' || profile.measuredBy === deviceId,
    ),
  );
  for (const [routeKey, latestProfile] of Object.entries(entries)) {
    routeProfiles[routeKey] = restoreProfile(local.entries[routeKey], latestProfile, deviceId);
  }
  return { routeProfiles, deletedRoutes: removals };
}

function restoreProfile(localProfile, latestProfile, deviceId) {
  if (!localProfile) {
    return { ...latestProfile, kind: getRouteKind(latestProfile.routeKey), measuredBy: null, tunedDelayUs: 0 };
  }
  if (localProfile.kind !== 'bluetooth') return localProfile;
  if (localProfile.measuredLatencyMs === latestProfile.measuredLatencyMs) return { ...localProfile, ...latestProfile };

  // manualOffsetMs and tunedDelayUs are relative to measuredLatencyMs, so the three are kept or replaced together.
  if (localProfile.measuredBy === deviceId) {
    return { ...localProfile, label: latestProfile.label, updatedAt: latestProfile.updatedAt };
  }
  return { ...localProfile, ...latestProfile, tunedDelayUs: 0 };
}

function getRouteKind(routeKey) {
  return routeKey === 'builtin' || routeKey === 'wired' ? routeKey : 'bluetooth';
}

function restoreCollection(local, backup, layout) {
  const stored = readCollection(backup, layout);

  // A removal that has not reached the backup yet overrides the backup's entry, whichever clock stamped either.
  const removals = { ...local.removals };
  for (const [key, removedAt] of Object.entries(local.removals)) {
    const isUnsaved = !local.entries[key] && removedAt > (stored.removals[key] ?? -Infinity);
    if (isUnsaved) removals[key] = getNextTimestamp(removedAt, stored.entries[key]?.[layout.timestampField]);
  }
  return mergeCollections(stored, { entries: local.entries, removals }, layout);
}
