import { getNextTimestamp } from '../backup/timestamps.js';
import { omitKey } from '../model/collections.js';
import { createError, parseChanges, parseInput } from '../model/errors.js';
import { routeKeySchema, routeProfileSchema } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';

const changesSchema = routeProfileSchema.pick({
  label: true,
  measuredLatencyMs: true,
  manualOffsetMs: true,
  tunedDelayUs: true,
});

const UNMEASURED = { measuredLatencyMs: null, measuredBy: null, manualOffsetMs: 0, tunedDelayUs: 0, updatedAt: 0 };

export function createRouteProfiles({ stores, getSelfId, getWallTimeMs }) {
  /** The saved profile of the current route, or its defaults. */
  function getCurrent() {
    const { key, kind, label } = stores.output.getState().route;
    return stores.saved.getState().routeProfiles[key] ?? { routeKey: key, kind, label, ...UNMEASURED };
  }

  function requireProfile(routeKey) {
    parseInput(routeKeySchema, routeKey, 'routeKey');
    const current = getCurrent();
    const profile = routeKey === current.routeKey ? current : stores.saved.getState().routeProfiles[routeKey];
    if (!profile) throw createError('invalidInput', `routeKey: No profile has the key "${routeKey}"`);
    return profile;
  }

  function update(routeKey, unparsedChanges) {
    const previous = requireProfile(routeKey);
    const changes = parseChanges(changesSchema, unparsedChanges);
    const { routeProfiles, deletedRoutes } = stores.saved.getState();
    const updatedAt = getNextTimestamp(getWallTimeMs(), previous.updatedAt, deletedRoutes[routeKey]);
    const profile = { ...previous, ...changes, updatedAt };
    if ('measuredLatencyMs' in changes) profile.measuredBy = changes.measuredLatencyMs === null ? null : getSelfId();
    // A tuned delay made up for the old latency; with the new one it would be compensated twice.
    if (profile.measuredLatencyMs !== previous.measuredLatencyMs) profile.tunedDelayUs = changes.tunedDelayUs ?? 0;
    updateStore(stores.saved, {
      routeProfiles: { ...routeProfiles, [routeKey]: profile },
      deletedRoutes: omitKey(deletedRoutes, routeKey),
    });
  }

  function remove(routeKey) {
    const { updatedAt } = requireProfile(routeKey);
    const { routeProfiles, deletedRoutes } = stores.saved.getState();
    const deletedAt = getNextTimestamp(getWallTimeMs(), updatedAt, deletedRoutes[routeKey]);
    updateStore(stores.saved, {
      routeProfiles: omitKey(routeProfiles, routeKey),
      deletedRoutes: { ...deletedRoutes, [routeKey]: deletedAt },
    });
  }

  return { getCurrent, update, remove };
}
