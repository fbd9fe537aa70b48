import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { globSync } from 'tinyglobby';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

/** Returns `{ name, text }` for each file that matches `patterns`, which are relative to the repository. */
export function readSources(patterns) {
  return globSync(patterns, { cwd: ROOT_DIRECTORY, ignore: '**/node_modules/**' })
    .sort()
    .map((name) => ({ name, text: readFileSync(path.join(ROOT_DIRECTORY, name), 'utf8') }));
}
