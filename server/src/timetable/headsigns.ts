import type { Headsigns, StopNames } from '@transit/core';

export function createHeadsigns({ localName, nameNl, nameFr }: Omit<StopNames, 'nameEn'>): Headsigns {
  return { headsign: localName, headsignNl: nameNl, headsignFr: nameFr };
}
