import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportPages } from '../../../dev/server/expo.mjs';

/** Builds the dev pages once for all workers, unless ROOMCHOIR_PAGES_DIRECTORY already names a build. */
export default async function buildPages() {
  if (process.env.ROOMCHOIR_PAGES_DIRECTORY) return async () => {};
  const pagesDirectory = await mkdtemp(join(tmpdir(), 'roomchoir-pages-'));
  await exportPages(pagesDirectory);
  process.env.ROOMCHOIR_PAGES_DIRECTORY = pagesDirectory;
  return () => rm(pagesDirectory, { recursive: true });
}
