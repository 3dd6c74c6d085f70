// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules to Russian.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';
import { ru } from './locales/ru';

const resources = { en, ru };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Returns a new instance that is ready to translate. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
