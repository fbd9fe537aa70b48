import { z } from 'zod';

import { parseJson } from '../protocol/bytes.js';

export const STORAGE_VERSION = 1;

const recordSchema = z.record(z.string(), z.unknown());
const envelopeSchema = z.looseObject({ version: z.number().int().positive() });

export const getFieldNames = ({ values, collections }) => [...Object.keys(values), ...Object.keys(collections)];

export function encodeDocument(document, state) {
  const data = Object.fromEntries(getFieldNames(document).map((field) => [field, state[field]]));
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

function decodeCollection({ entrySchema, keyField, keySchema }, stored) {
  const record = recordSchema.safeParse(stored);
  if (!record.success) return record;
  const data = {};
  for (const [key, storedEntry] of Object.entries(record.data)) {
    const entry = entrySchema.safeParse(storedEntry);
    if (!entry.success) continue;
    const expectedKey = keyField ? entry.data[keyField] : keySchema.safeParse(key).data;
    if (key === expectedKey) data[key] = entry.data;
  }
  return { data, success: Object.keys(data).length === Object.keys(record.data).length };
}

/** Returns every field and entry of `text` that is valid. A field that is absent is not damage: it keeps its default. */
export function decodeDocument(document, text) {
  const envelope = parseJson(text, envelopeSchema);
  const isNewer = envelope !== null && envelope.version > STORAGE_VERSION;
  const data = recordSchema.safeParse(envelope?.data).data;
  if (!data) return { state: {}, isNewer, isDamaged: !isNewer };

  const state = {};
  let isValid = true;
  for (const field of getFieldNames(document).filter((name) => name in data)) {
    const stored = data[field];
    const result = document.values[field]?.safeParse(stored) ?? decodeCollection(document.collections[field], stored);
    if (result.data !== undefined) state[field] = result.data;
    if (!result.success) isValid = false;
  }
  return { state, isNewer, isDamaged: !isValid && !isNewer };
}
