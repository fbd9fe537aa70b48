import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { findDirectDependencies, readManifest, ROOT_DIRECTORY } from '../licenses/findPackages.mjs';

const { packages } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'mobile/assets/licenses.json'), 'utf8'));

for (const workspace of ['core', 'mobile', 'desktop']) {
  test(`the license list has every dependency of ${workspace}`, () => {
    const missingNames = findDirectDependencies(path.join(ROOT_DIRECTORY, workspace))
      .map((directory) => readManifest(directory).name)
      .filter((name) => !packages.some((entry) => entry.name === name));
    assert.deepEqual(missingNames, [], `Missing ${missingNames.join(', ')}. Run: npm run licenses`);
  });
}
