// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();
// With inline resources and initAsync off, init finishes before it returns. React Native renders text without HTML.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
