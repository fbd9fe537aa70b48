import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a directory that is removed after the test `t`. */
export async function createTemporaryDirectory(t) {
  const directory = await mkdtemp(path.join(tmpdir(), 'roomchoir-test-'));
  t.after(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
