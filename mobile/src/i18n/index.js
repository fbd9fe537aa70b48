// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { nl } from './nl';

export const RESOURCES = { en, nl, de, fr };

/** Returns an i18next instance that is ready at once. It needs no React, so the background service uses it too. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) => console.error(`Missing translation: ${namespace}:${key}`),
  });
  return i18n;
}
