import { z } from 'zod';

const changesSchema = z.record(z.string(), z.unknown());

export function createError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Returns the parsed value, or throws `invalidInput` with a message that names the field and the rule. */
export function parseInput(schema, value, parameterName = 'input') {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw createError('invalidInput', `${[parameterName, ...path].join('.')}: ${message}`);
}

/** Parses a partial update of an object schema. An unknown field is an error, and an undefined one is left out. */
export function parseChanges(objectSchema, changes) {
  const entries = Object.entries(parseInput(changesSchema, changes)).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    entries.map(([field, value]) => {
      if (!Object.hasOwn(objectSchema.shape, field)) throw createError('invalidInput', `${field}: Unknown field`);
      return [field, parseInput(objectSchema.shape[field], value, field)];
    }),
  );
}
