// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { RESOURCES } from '@/locales';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Messages are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
