import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, 'locales');

const readLocale = (fileName) => JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, fileName)));

/** `{ menu, permissions }` for each language. */
export const STRINGS = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [path.basename(fileName, '.json'), readLocale(fileName)]),
);
