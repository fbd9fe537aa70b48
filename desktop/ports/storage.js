import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

/** Stores each key in a file of `directory` that only the user can read. */
export function createFileStorage(directory, extension) {
  const getPath = (key) => path.join(directory, `${key}.${extension}`);

  return {
    async getItem(key) {
      try {
        return await readFile(getPath(key), 'utf8');
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },
    setItem: (key, text) => writeFileAtomic(getPath(key), text, { mode: 0o600 }),
    removeItem: (key) => rm(getPath(key), { force: true }),
  };
}

export const createStoragePorts = (dataDirectory) => ({
  storage: createFileStorage(dataDirectory, 'json'),
  secrets: createFileStorage(dataDirectory, 'secret'),
});
