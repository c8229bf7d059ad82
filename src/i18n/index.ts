// Hermes has no Intl.PluralRules; without it i18next applies English plurals to French.
import 'intl-pluralrules';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import type { Language } from '../types/settings';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;
export type TranslationKey = ParseKeys;

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, and the report escapes them when it builds its HTML.
  interpolation: { escapeValue: false },
});

/** For text that is built outside React: reminders, widgets and the report. */
export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}
