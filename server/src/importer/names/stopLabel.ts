import { splitSearchWords, type Stop, type StopAlias } from '@transit/core';
import type { Translations } from '../gtfs/gtfsFeed';

/** `nameNl` and `nameFr` are set only where both languages are official. */
export type OfficialNames = Pick<Stop, 'localName' | 'nameNl' | 'nameFr'>;

/** What riders read about a stop. The names exclude the platform code. */
export interface StopLabel extends OfficialNames, Pick<Stop, 'aliases'> {
  /** The town or village with which `localName` begins; empty when it has no such prefix. */
  locality: string;
  /** Empty when the stop has none. */
  platformCode: string;
}

/** Names that differ only in case, accents or punctuation have one key. */
export function getSpellingKey(name: string): string {
  return splitSearchWords(name).join('');
}

export function isSameSpelling(first: string, second: string): boolean {
  return first === second || getSpellingKey(first) === getSpellingKey(second);
}

export function createMonolingualNames(localName: string): OfficialNames {
  return { localName, nameNl: null, nameFr: null };
}

export function createBilingualNames(nameFr: string, nameNl: string): OfficialNames {
  const isOneName = isSameSpelling(nameFr, nameNl);
  return { localName: isOneName ? nameFr : `${nameFr} / ${nameNl}`, nameNl, nameFr };
}

/** Lists each field, because a spread before further fields takes V8 several microseconds for each stop. */
export function createStopLabel(
  { localName, nameNl, nameFr }: OfficialNames,
  { aliases, locality, platformCode }: Omit<StopLabel, keyof OfficialNames>,
): StopLabel {
  return { localName, nameNl, nameFr, aliases, locality, platformCode };
}

/** Returns the translations that differ from the official names and from each other. */
export function createAliases(
  names: OfficialNames,
  ...translationSets: (Translations | undefined)[]
): StopAlias[] {
  const knownNames = [names.localName, names.nameNl, names.nameFr].filter((name) => name !== null);
  const aliases: StopAlias[] = [];
  for (const translations of translationSets) {
    for (const [language, name] of Object.entries(translations ?? {})) {
      if (!name || knownNames.some((knownName) => isSameSpelling(knownName, name))) continue;
      knownNames.push(name);
      aliases.push({ language, name });
    }
  }
  return aliases;
}
