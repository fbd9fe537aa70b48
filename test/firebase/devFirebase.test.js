import assert from 'node:assert/strict';
import { it } from 'node:test';

import { startDevFirebase } from '../../dev/firebase/startDevFirebase.mjs';

it('without Java, the dev server gets no emulators and one line that says why', async (context) => {
  const originalPath = process.env.PATH;
  context.after(() => (process.env.PATH = originalPath));
  process.env.PATH = '';
  const lines = [];

  const { emulators } = await startDevFirebase({ log: (line) => lines.push(line) });

  assert.equal(emulators, null);
  assert.deepEqual(lines, ['Account and backup are off: Java was not found. Everything else works.']);
});
