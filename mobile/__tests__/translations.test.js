import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@roomchoir/core';

import { createI18n, RESOURCES } from '../src/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

function flattenEntries(value, key) {
  if (typeof value === 'string') return [[key, value]];
  const separator = key.includes(':') ? '.' : ':';
  return Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}${separator}${name}`));
}

const listEntries = (language) =>
  Object.entries(RESOURCES[language]).flatMap(([namespace, texts]) => flattenEntries(texts, namespace));

const listPlaceholders = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort();

const mapKeysToPlaceholders = (language) =>
  Object.fromEntries(listEntries(language).map(([key, text]) => [key, listPlaceholders(text)]));

/** Lists the keys in a file's `t()` calls. A template literal gives the fixed prefix before its first expression. */
function listUsedKeys(file) {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
  const hookCall = /useTranslation\((?:'(\w+)')?\)/.exec(source);
  // A file that receives `t` as a parameter can be given any namespace.
  const namespaces = hookCall ? [hookCall[1] ?? 'common'] : Object.keys(RESOURCES.en);

  return [...source.matchAll(/\bt\(\s*['`]([\w:.]+)(\$?)/g)].map(([, key, expressionMark]) => ({
    file,
    candidates: key.includes(':') ? [key] : namespaces.map((namespace) => `${namespace}:${key}`),
    isPrefix: expressionMark !== '',
  }));
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(mapKeysToPlaceholders(language)).toEqual(mapKeysToPlaceholders('en'));
  },
);

test.each(LANGUAGES)('%s has no empty text', (language) => {
  expect(listEntries(language).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every key that the source uses exists', () => {
  const knownKeys = listEntries('en').map(([key]) => key.replace(/_(zero|one|other)$/, ''));
  const usedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap(listUsedKeys);
  const isKnown = ({ candidates, isPrefix }) =>
    candidates.some((candidate) => knownKeys.some((key) => (isPrefix ? key.startsWith(candidate) : key === candidate)));

  expect(usedKeys.length).toBeGreaterThan(0);
  expect(usedKeys.filter((usedKey) => !isKnown(usedKey))).toEqual([]);
});

test('an instance translates into any language without React', () => {
  expect(createI18n('en').t('common:stop', { lng: 'fr' })).toBe('Arrêter');
});

test("a name that looks like markup or a translation's own syntax stays text", () => {
  const name = '<b>$t(stop) {{action}}</b>';

  expect(createI18n('en').t('namedAction', { action: 'Mute', name })).toBe(`Mute: ${name}`);
});
