import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { mergeBackups } from '../../backup/mergeBackups.js';
import { MAX_BACKUP_REMOVAL_COUNT } from '../../backup/schema.js';
import { buildBackup, buildDeviceId, buildHost, buildProfile, buildSettings, HOST_ID } from './builders.js';

describe('mergeBackups', () => {
  it('keeps chosen settings when untouched defaults arrive', () => {
    const stored = buildBackup({ settings: buildSettings({ theme: 'dark', updatedAt: 1 }) });
    assert.deepEqual(mergeBackups(stored, buildBackup()), stored);
  });

  it('keeps the later version of an entry in either order', () => {
    const earlier = buildBackup({ routeProfiles: [buildProfile({ manualOffsetMs: 1, updatedAt: 1000 })] });
    const later = buildBackup({ routeProfiles: [buildProfile({ manualOffsetMs: 2, updatedAt: 2000 })] });
    assert.deepEqual(mergeBackups(earlier, later), later);
    assert.deepEqual(mergeBackups(later, earlier), later);
  });

  it('keeps the stored entry on equal timestamps, so two devices do not overwrite each other in turn', () => {
    const stored = buildBackup({ routeProfiles: [buildProfile({ measuredLatencyMs: 180 })] });
    const incoming = buildBackup({ routeProfiles: [buildProfile({ measuredLatencyMs: 210 })] });
    assert.deepEqual(mergeBackups(stored, incoming), stored);
  });

  it('applies a removal with the same timestamp as the entry', () => {
    const granted = buildBackup({ trustedHosts: [buildHost({ grantedAt: 1000 })] });
    const revoked = buildBackup({ revokedHosts: [{ key: HOST_ID, removedAt: 1000 }] });
    assert.deepEqual(mergeBackups(granted, revoked), revoked);
  });

  it('accepts a grant that is later than the removal', () => {
    const revoked = buildBackup({ revokedHosts: [{ key: HOST_ID, removedAt: 1000 }] });
    const granted = buildBackup({ trustedHosts: [buildHost({ grantedAt: 1001 })] });
    assert.deepEqual(mergeBackups(revoked, granted).trustedHosts, granted.trustedHosts);
  });

  it('drops the oldest removal record beyond the limit', () => {
    const [oldestRemoval, ...newerRemovals] = Array.from({ length: MAX_BACKUP_REMOVAL_COUNT + 1 }, (_, index) => ({
      key: buildDeviceId(index),
      removedAt: index,
    }));
    const merged = mergeBackups(
      buildBackup({ revokedHosts: [oldestRemoval] }),
      buildBackup({ revokedHosts: newerRemovals }),
    );
    assert.deepEqual(merged.revokedHosts, newerRemovals);
  });
});
