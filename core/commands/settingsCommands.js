import { z } from 'zod';

import { getNextTimestamp } from '../backup/timestamps.js';
import { createError, parseChanges, parseInput } from '../model/errors.js';
import { nameSchema, preferencesSchema, settingsSchema } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';

const editableSettingsSchema = settingsSchema.omit({ updatedAt: true });
const permissionNameSchema = z.enum(['notifications', 'batteryExemption', 'localNetwork']);

export function createSettingsCommands({ ports, stores, sessions, presence, getWallTimeMs }) {
  function callOptionalPort(portName, methodName, ...args) {
    const port = ports[portName];
    if (!port?.[methodName]) throw createError('unsupported', `This platform has no ${portName}.${methodName}.`);
    return port[methodName](...args);
  }

  function updateSettings(unparsedChanges) {
    const changes = parseChanges(editableSettingsSchema, unparsedChanges);
    const settings = stores.settings.getState();
    if (Object.keys(changes).every((field) => changes[field] === settings[field])) return;
    updateStore(stores.settings, { ...changes, updatedAt: getNextTimestamp(getWallTimeMs(), settings.updatedAt) });
  }

  function updatePreferences(unparsedChanges) {
    const changes = parseChanges(preferencesSchema, unparsedChanges);
    updateStore(stores.preferences, changes);
    // A sleep timer silences the session and not the preference, so the same value can be a change.
    if ('sourcePlaysAlong' in changes) sessions.source?.setPlaysAlong(changes.sourcePlaysAlong);
  }

  return {
    updateSettings,
    updatePreferences,
    renameSelf: (name) => updateStore(stores.identity, { name: parseInput(nameSchema, name, 'name') }),
    setDiscoverable: (value) => presence.setDiscoverable(parseInput(z.boolean(), value, 'isDiscoverable')),
    requestNetworkName: () => callOptionalPort('network', 'requestName'),
    requestSystemPermission: (name) =>
      callOptionalPort('system', 'requestPermission', parseInput(permissionNameSchema, name, 'name')),
    openSystemSettings: () => callOptionalPort('system', 'openSettings'),
  };
}
