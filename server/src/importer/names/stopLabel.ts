import { splitSearchWords, type Stop } from '@transit/core';

/** `nameNl` and `nameFr` are set only where both languages are official. */
export type OfficialNames = Pick<Stop, 'localName' | 'nameNl' | 'nameFr'>;

/** What riders read about a stop. The names exclude the platform code. */
export interface StopLabel extends OfficialNames, Pick<Stop, 'aliases'> {
  /** The town or village with which `localName` begins; empty when it has no such prefix. */
  locality: string;
  /** Empty when the stop has none. */
  platformCode: string;
}

export function createMonolingualNames(localName: string): OfficialNames {
  return { localName, nameNl: null, nameFr: null };
}

export function createBilingualNames(nameFr: string, nameNl: string): OfficialNames {
  const isOneName = splitSearchWords(nameFr).join('') === splitSearchWords(nameNl).join('');
  return { localName: isOneName ? nameFr : `${nameFr} / ${nameNl}`, nameNl, nameFr };
}
