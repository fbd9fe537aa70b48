import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { createError, parseInput } from '../model/errors.js';
import { settingsSchema } from '../model/schemas.js';
import { createBackup } from './createBackup.js';
import { restoreRouteProfiles, restoreSettings, restoreTrustedHosts } from './restore.js';
import { BACKUP_VERSION, backupSchema } from './schema.js';

const importOptionsSchema = z.object({ baseSettings: settingsSchema.optional() });

/** Sets only the fields whose content differs, so that an unchanged branch keeps its identity. */
function setChangedFields(store, fields) {
  const state = store.getState();
  const changedFields = Object.entries(fields).filter(([field, value]) => !isEqual(value, state[field]));
  if (changedFields.length > 0) store.setState(Object.fromEntries(changedFields));
}

export function createBackupCommands({ stores, getSelfId }) {
  function exportBackup() {
    return createBackup({ settings: stores.settings.getState(), saved: stores.saved.getState() });
  }

  /** Settings that changed since `options.baseSettings` are kept. Without it, the backup's settings replace all. */
  function importBackup(input, options = {}) {
    if (input?.version > BACKUP_VERSION) {
      throw createError('updateNeeded', `The backup has version ${input.version}; this app reads ${BACKUP_VERSION}.`);
    }
    const backup = parseInput(backupSchema, input);
    const settings = stores.settings.getState();
    const saved = stores.saved.getState();
    const { baseSettings = settings } = parseInput(importOptionsSchema, options);

    setChangedFields(stores.saved, {
      ...restoreTrustedHosts(saved, backup),
      ...restoreRouteProfiles(saved, backup, getSelfId()),
    });
    setChangedFields(stores.settings, restoreSettings(settings, backup.settings, baseSettings));
  }

  return { exportBackup, importBackup };
}
