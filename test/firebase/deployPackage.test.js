import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { it } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { bundleFunctions } from '../../backend/scripts/bundleFunctions.js';

const NODE_MODULES_DIRECTORY = fileURLToPath(new URL('../../node_modules', import.meta.url));
const REGISTRY_DEPENDENCIES = ['firebase-admin', 'firebase-functions'];

it('the deployed package loads outside the workspace with only registry dependencies', async (context) => {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'roomchoir-functions-'));
  context.after(() => rm(outputDirectory, { recursive: true }));
  await bundleFunctions(outputDirectory);
  await mkdir(path.join(outputDirectory, 'node_modules'));
  for (const name of REGISTRY_DEPENDENCIES) {
    await symlink(path.join(NODE_MODULES_DIRECTORY, name), path.join(outputDirectory, 'node_modules', name));
  }

  const manifest = JSON.parse(await readFile(path.join(outputDirectory, 'package.json'), 'utf8'));
  const exportedFunctions = await import(pathToFileURL(path.join(outputDirectory, manifest.main)));

  assert.deepEqual(Object.keys(manifest.dependencies), REGISTRY_DEPENDENCIES);
  assert.deepEqual(Object.keys(exportedFunctions), ['deleteAccount', 'loadBackup', 'saveBackup']);
});
