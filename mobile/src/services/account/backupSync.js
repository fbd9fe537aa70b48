import { mergeBackups } from '@roomchoir/core/backup/mergeBackups.js';
import isEqual from 'fast-deep-equal';

import { writeSessionRecord } from './sessionRecord.js';

/** Batches a burst of changes, such as a held stepper, into one request. */
export const SYNC_DELAY_MS = 1500;

/**
 * Keeps `device` and one signed-in user's backup in sync until `stop()`. `onStatus` receives partial updates of
 * `{ isSyncing, lastBackupAt, errorCode }`.
 */
export function startBackupSync({ device, storage, getApi, initialRecord, onStatus }) {
  const { exportBackup, importBackup } = device.commands;
  let record = initialRecord;
  let lastAttemptedBackup = null;
  let syncQueue = Promise.resolve();
  let syncTimer = null;
  let isStopped = false;

  function reportStatus(status) {
    if (!isStopped) onStatus(status);
  }

  async function updateRecord(changes) {
    if (isStopped) return;
    record = { ...record, ...changes };
    await writeSessionRecord(storage, record);
  }

  async function restoreBackup(stored) {
    const baseSettings = isEqual(stored.settings, record.sentSettings) ? record.sentSettings : record.baseSettings;
    await importBackup(stored, { baseSettings });
    // Settings with updatedAt 0 are another device's defaults, which the import ignores.
    if (stored.settings.updatedAt > 0) await updateRecord({ baseSettings: stored.settings });
  }

  // Every sync loads and restores before it saves, so a failed load can never be followed by a save.
  async function exchangeBackup() {
    const api = await getApi();
    const stored = await api.loadBackup();
    if (isStopped) return;
    if (stored) await restoreBackup(stored);

    const backup = await exportBackup();
    lastAttemptedBackup = backup;
    if (!stored || !isEqual(mergeBackups(stored, backup), stored)) {
      await updateRecord({ sentSettings: backup.settings });
      if (isStopped) return;
      await api.saveBackup(backup);
    }
    await updateRecord({ baseSettings: backup.settings, lastBackupAt: Date.now() });
  }

  async function runSync({ onlyIfChanged }) {
    try {
      const backup = await exportBackup();
      // The `saved` store also holds data that is not backed up.
      if (isStopped || (onlyIfChanged && isEqual(backup, lastAttemptedBackup))) return;
      lastAttemptedBackup = backup;
      reportStatus({ isSyncing: true });
      await exchangeBackup();
      reportStatus({ isSyncing: false, lastBackupAt: record.lastBackupAt, errorCode: null });
    } catch (error) {
      reportStatus({ isSyncing: false, errorCode: error.code ?? 'unknown' });
    }
  }

  function enqueueSync(options) {
    syncQueue = syncQueue.then(() => runSync(options));
    return syncQueue;
  }

  function scheduleSync() {
    syncTimer ??= setTimeout(() => {
      syncTimer = null;
      enqueueSync({ onlyIfChanged: true });
    }, SYNC_DELAY_MS);
  }

  const unsubscribeFromSettings = device.stores.settings.subscribe(scheduleSync);
  const unsubscribeFromSaved = device.stores.saved.subscribe(scheduleSync);

  return {
    /** Never rejects: a failure is reported through `onStatus`. */
    syncBackup: () => enqueueSync({ onlyIfChanged: false }),
    stop() {
      isStopped = true;
      clearTimeout(syncTimer);
      unsubscribeFromSettings();
      unsubscribeFromSaved();
    },
  };
}
