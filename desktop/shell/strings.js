import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_URL = new URL('locales/', import.meta.url);

/** `{ menu, permissions }` for each language. */
export const STRINGS = Object.fromEntries(
  readdirSync(LOCALES_URL)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [path.basename(fileName, '.json'), JSON.parse(readFileSync(new URL(fileName, LOCALES_URL)))]),
);
