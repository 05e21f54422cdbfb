// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, so HTML escaping would corrupt file and profile names.
  interpolation: { escapeValue: false },
});
