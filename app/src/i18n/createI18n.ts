// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import type { Language } from '@transit/core';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { fr } from './fr';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { nl: { translation: nl }, fr: { translation: fr }, en: { translation: en } },
    initAsync: false,
    // Messages are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
