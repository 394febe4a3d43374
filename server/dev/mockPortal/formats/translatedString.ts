import type { TranslatedText } from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';

export function buildTranslatedString(translatedText: TranslatedText): transit_realtime.ITranslatedString {
  return { translation: Object.entries(translatedText).map(([language, text]) => ({ language, text })) };
}
