import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { createInstance } from 'i18next';

/** Returns the app's `t` for `language`, so that a test can name controls in it. */
export function createTranslator(language) {
  const directoryUrl = new URL(`../../../mobile/src/i18n/${language}/`, import.meta.url);
  const namespaces = readdirSync(directoryUrl)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [basename(fileName, '.json'), JSON.parse(readFileSync(new URL(fileName, directoryUrl)))]);

  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
