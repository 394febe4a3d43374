import { getStopName, type Language, type Stop } from '@transit/core';

/** The subtitle is the other official name in Brussels, and elsewhere the translation in `language`, if any. */
export function getStopTitle(
  stop: Stop,
  language: Language,
): { title: string; subtitle: string | undefined } {
  const title = getStopName(stop, language);
  const alias = stop.aliases.find((candidate) => candidate.language === language);
  const otherNames = stop.nameNl && stop.nameFr ? [stop.nameNl, stop.nameFr] : [alias?.name];
  return { title, subtitle: otherNames.find((name) => name !== undefined && !title.includes(name)) };
}
