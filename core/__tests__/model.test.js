import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deviceIdSchema, nameSchema } from '../model/schemas.js';
import { parseTypedInteger } from '../model/typedNumber.js';

for (const [text, expected] of [
  ['35', 35],
  [' +35 ms ', 35],
  ['−12,5', -13],
  ['40 %', 40],
  ['-0,2', 0],
  ['３５', 35],
  ['', NaN],
  ['1e3', NaN],
  ['1,2,3', NaN],
]) {
  test(`the typed text "${text}" parses to ${expected}`, () => {
    assert.equal(parseTypedInteger(text), expected);
  });
}

test('a name loses its control characters and extra spaces', () => {
  assert.equal(nameSchema.parse('  Living\u001b\n room '), 'Living room');
});

test('a name of spaces only is rejected', () => {
  assert.equal(nameSchema.safeParse('   ').success, false);
});

test('a device id is accepted in upper case and with spaces around it', () => {
  const id = '3b241101-e2bb-4255-8caf-4136c566a962';
  assert.equal(deviceIdSchema.parse(` ${id.toUpperCase()} `), id);
});
