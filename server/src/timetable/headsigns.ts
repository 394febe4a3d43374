import type { Headsigns, StopNames } from '@transit/core';

export function createHeadsigns({ localName, nameNl, nameFr }: Omit<StopNames, 'nameEn'>): Headsigns {
  return { headsign: localName, headsignNl: nameNl, headsignFr: nameFr };
}

export function createUntranslatedHeadsigns(headsign: string): Headsigns {
  return { headsign, headsignNl: null, headsignFr: null };
}
