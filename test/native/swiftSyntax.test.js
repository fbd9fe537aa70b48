import assert from 'node:assert/strict';
import { test } from 'node:test';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { readSources } from './support/paths.js';

registerDynamicLanguage({ swift });

/** The parser marks what it skipped as `ERROR`, and inserts what is missing as an empty node. */
function findErrorLines(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(findErrorLines);
}

const checkSyntax = (text) => findErrorLines(parse('swift', text).root());

test('the check finds a missing brace and a stray token', () => {
  assert.notDeepEqual(checkSyntax('func run() {\n  print(1)\n'), []);
  assert.notDeepEqual(checkSyntax('let count = = 1\n'), []);
});

for (const { name, text } of readSources(['mobile/modules/**/*.swift', 'desktop/macos/**/*.swift'])) {
  test(`${name} has no syntax error`, () => assert.deepEqual(checkSyntax(text), []));
}
