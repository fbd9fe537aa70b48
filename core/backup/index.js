import { z } from 'zod';

import { createError, parseInput } from '../model/errors.js';
import { settingsSchema } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';
import { createBackup } from './createBackup.js';
import { restoreRouteProfiles, restoreSettings, restoreTrustedHosts } from './restore.js';
import { BACKUP_VERSION, backupSchema } from './schema.js';

const importOptionsSchema = z.object({ baseSettings: settingsSchema.optional() });

export function createBackupCommands({ stores, getSelfId }) {
  function exportBackup() {
    return createBackup({ settings: stores.settings.getState(), saved: stores.saved.getState() });
  }

  /** Settings that changed since `options.baseSettings` are kept. Without it, the backup's settings replace all. */
  function importBackup(input, options = {}) {
    if (input?.version > BACKUP_VERSION) {
      throw createError('updateNeeded', `The backup has version ${input.version}; this app reads ${BACKUP_VERSION}.`);
    }
    const backup = parseInput(backupSchema, input, 'backup');
    const settings = stores.settings.getState();
    const saved = stores.saved.getState();
    const { baseSettings = settings } = parseInput(importOptionsSchema, options, 'options');

    updateStore(stores.saved, {
      ...restoreTrustedHosts(saved, backup),
      ...restoreRouteProfiles(saved, backup, getSelfId()),
    });
    updateStore(stores.settings, restoreSettings(settings, backup.settings, baseSettings));
  }

  return { exportBackup, importBackup };
}
