import { languageSchema, type Language } from '@transit/core';

/** `systemLanguageTag` is a BCP 47 tag such as `nl-BE`. A language that the app lacks gives English. */
export function resolveLanguage(setting: Language | 'system', systemLanguageTag: string): Language {
  if (setting !== 'system') return setting;
  return languageSchema.catch('en').parse(systemLanguageTag.toLowerCase().split(/[-_]/)[0]);
}
