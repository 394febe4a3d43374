import type { TranslatedText } from './schemas/alert';
import { LANGUAGES, type Headsigns, type Language } from './schemas/primitives';
import type { Stop } from './schemas/stop';

export type StopNames = Pick<Stop, 'localName' | 'nameNl' | 'nameFr' | 'nameEn'>;

export interface Translation {
  language: string;
  text: string;
}

const BILINGUAL_NAME_SEPARATOR = ' / ';

/** Returns the French and the Dutch part of a Brussels name, or else only `name`. */
export function splitBilingualName(name: string): string[] {
  return name.split(BILINGUAL_NAME_SEPARATOR);
}

/** Unlike a stop name, a municipality has no localised fields: in Brussels it is "French / Dutch". */
export function findMunicipalityName(
  { municipality }: Pick<Stop, 'municipality'>,
  language: Language,
): string | null {
  if (municipality === null) return null;
  const [nameFr, nameNl] = splitBilingualName(municipality);
  return { nl: nameNl, fr: nameFr, en: null }[language] ?? municipality;
}

export function getStopName(stop: StopNames, language: Language): string {
  return { nl: stop.nameNl, fr: stop.nameFr, en: stop.nameEn }[language] ?? stop.localName;
}

export function findNextStopName(stop: Stop, language: Language): string | null {
  return { nl: stop.nextStopNameNl, fr: stop.nextStopNameFr, en: null }[language] ?? stop.nextStopName;
}

export function getHeadsign(headsigns: Headsigns, language: Language): string {
  return { nl: headsigns.headsignNl, fr: headsigns.headsignFr, en: null }[language] ?? headsigns.headsign;
}

/** Falls back from `language` to the other interface languages, then to any language. */
export function findTranslation(translatedText: TranslatedText, language: Language): Translation | undefined {
  for (const candidate of [language, ...LANGUAGES, ...Object.keys(translatedText)]) {
    const text = translatedText[candidate];
    if (text) return { language: candidate, text };
  }
  return undefined;
}
