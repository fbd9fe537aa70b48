import { deviceIdSchema, MAX_NAME_LENGTH, nameSchema } from '@roomchoir/core';

import { UserError } from '../userError.js';
import { isSameName } from './names.js';

function parseOption(schema, text, errorMessage) {
  const result = schema.safeParse(text);
  if (!result.success) throw new UserError(errorMessage);
  return result.data;
}

export const parseSpeakerName = (text) =>
  parseOption(
    nameSchema,
    text,
    `"${text}" cannot be a speaker. Give its id, or its name of 1 to ${MAX_NAME_LENGTH} characters.`,
  );

const parseHostId = (text) =>
  parseOption(deviceIdSchema, text, `--trust "${text}" is not a device id. Run --print-id on that host to get it.`);

const parseOwnName = (text) =>
  parseOption(nameSchema, text, `--name is empty or too long. Use 1 to ${MAX_NAME_LENGTH} characters.`);

/** Validates the options that can be checked before anything has started. */
export const parseStartOptions = ({ name, trust = [], share = [], ...otherOptions }) => ({
  ...otherOptions,
  name: name === undefined ? undefined : parseOwnName(name),
  trust: trust.map(parseHostId),
  share: share.map(parseSpeakerName),
});

/** Returns the id of the output device that `text` names, or null for the system's default. */
export function findOutputId(devices, text) {
  const device = devices.find(({ id }) => isSameName(id, text)) ?? devices.find(({ label }) => isSameName(label, text));
  if (device) return device.id;
  if (isSameName(text, 'default')) return null;
  const choices = ['default', ...devices.map(({ id }) => id)].join(', ');
  throw new UserError(`There is no sound output "${text}". Use one of: ${choices}.`);
}

/** Saves the options as settings, just as the window would. */
export async function applyStartOptions({ commands }, { name, buffer, trust, outputId }) {
  if (name) await commands.renameSelf(name);
  if (outputId !== undefined) await commands.updatePreferences({ outputDeviceId: outputId });
  if (buffer) await commands.updateSettings({ bufferMode: buffer });
  for (const hostId of trust) await commands.trustHost(hostId);
}
