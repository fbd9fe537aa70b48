import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { createBackupCommands } from '../../backup/index.js';
import { BLUETOOTH_KEY, buildBackup, buildDeviceId, buildHost, buildProfile, buildSettings } from './builders.js';

const SELF_ID = buildDeviceId(99);

function buildLocalProfile(overrides) {
  return buildProfile({ kind: 'bluetooth', measuredBy: SELF_ID, tunedDelayUs: 0, ...overrides });
}

function createBackupFixture(savedOverrides) {
  const stores = {
    settings: createStore(() => buildSettings()),
    saved: createStore(() => ({
      trustedHosts: {},
      routeProfiles: {},
      revokedHosts: {},
      deletedRoutes: {},
      ...savedOverrides,
    })),
  };
  return { stores, ...createBackupCommands({ stores, getSelfId: () => SELF_ID }) };
}

/** Returns what remains of `localProfile` after importing a backup with `backupOverrides`. */
function importOverProfile(localProfile, backupOverrides) {
  const { stores, importBackup } = createBackupFixture({ routeProfiles: { [localProfile.routeKey]: localProfile } });
  importBackup(buildBackup(backupOverrides));
  return stores.saved.getState().routeProfiles[localProfile.routeKey];
}

describe('importBackup', () => {
  it('restores startOnBoot on a device with untouched settings', () => {
    const { stores, importBackup } = createBackupFixture();
    importBackup(buildBackup({ settings: buildSettings({ startOnBoot: true, updatedAt: 2000 }) }));
    assert.equal(stores.settings.getState().startOnBoot, true);
  });

  it('keeps startOnBoot on a device that was set up as a speaker', () => {
    const { stores, importBackup } = createBackupFixture();
    stores.settings.setState({ startOnBoot: true, updatedAt: 1000 });
    importBackup(buildBackup({ settings: buildSettings({ startOnBoot: false, updatedAt: 2000 }) }));
    assert.equal(stores.settings.getState().startOnBoot, true);
  });

  it("takes another device's offset for the same Bluetooth delay, and keeps the tuned delay", () => {
    const localProfile = buildLocalProfile({ tunedDelayUs: 1500 });
    const changes = { manualOffsetMs: -5, updatedAt: 2000 };
    const profile = importOverProfile(localProfile, { routeProfiles: [buildProfile(changes)] });
    assert.deepEqual(profile, { ...localProfile, ...changes });
  });

  it('takes only the label when another device measured a different Bluetooth delay', () => {
    const backupProfile = buildProfile({ label: 'Patio', measuredLatencyMs: 250, manualOffsetMs: -5, updatedAt: 2000 });
    const profile = importOverProfile(buildLocalProfile(), { routeProfiles: [backupProfile] });
    assert.deepEqual(profile, buildLocalProfile({ label: 'Patio', updatedAt: 2000 }));
  });

  it('updates a restored Bluetooth delay, and resets the tuning that was based on it', () => {
    const backupProfile = buildProfile({ measuredLatencyMs: 250, updatedAt: 2000 });
    const profile = importOverProfile(buildLocalProfile({ measuredBy: null, tunedDelayUs: 1500 }), {
      routeProfiles: [backupProfile],
    });
    assert.deepEqual([profile.measuredLatencyMs, profile.tunedDelayUs], [250, 0]);
  });

  it("keeps this device's built-in offset against a later one", () => {
    const localProfile = buildLocalProfile({
      routeKey: 'builtin',
      kind: 'builtin',
      measuredLatencyMs: null,
      measuredBy: null,
    });
    const backupProfile = buildProfile({ routeKey: 'builtin', manualOffsetMs: -20, updatedAt: 2000 });
    assert.deepEqual(importOverProfile(localProfile, { routeProfiles: [backupProfile] }), localProfile);
  });

  it('keeps a profile that this device measured when another device deleted it', () => {
    const profile = importOverProfile(buildLocalProfile(), {
      deletedRoutes: [{ key: BLUETOOTH_KEY, removedAt: 2000 }],
    });
    assert.deepEqual(profile, buildLocalProfile());
  });

  it('does not update the stores when the backup holds nothing new', () => {
    const { stores, importBackup } = createBackupFixture();
    const backup = buildBackup({
      settings: buildSettings({ updatedAt: 1 }),
      trustedHosts: [buildHost()],
      routeProfiles: [buildProfile()],
    });
    importBackup(backup);
    const [settings, saved] = [stores.settings.getState(), stores.saved.getState()];
    importBackup(backup);
    assert.equal(stores.settings.getState(), settings);
    assert.equal(stores.saved.getState(), saved);
  });

  it('refuses a backup with one invalid entry and applies none of it', () => {
    const { importBackup, exportBackup } = createBackupFixture();
    const backup = buildBackup({ trustedHosts: [buildHost()], routeProfiles: [buildProfile({ manualOffsetMs: 201 })] });
    assert.throws(() => importBackup(backup), { code: 'invalidInput', message: /manualOffsetMs/ });
    assert.deepEqual(exportBackup(), buildBackup());
  });

  it('asks for an update when the backup has a later version', () => {
    assert.throws(() => createBackupFixture().importBackup(buildBackup({ version: 2 })), { code: 'updateNeeded' });
  });
});
