import { findNextStopName, type Language, type Stop } from '@transit/core';

/** A shorter first word is an article, as in De Panne or La Louvière. */
const LOCALITY_PREFIX_PATTERN = /^\S{4,} /;

/** Omits the locality with which both `stop` and its next stop start. A bilingual name has no locality. */
export function findShortNextStopName(stop: Stop, language: Language): string | null {
  const name = findNextStopName(stop, language);
  if (name === null || stop.nextStopNameNl !== null) return name;
  return name.replace(LOCALITY_PREFIX_PATTERN, (prefix) => (stop.localName.startsWith(prefix) ? '' : prefix));
}
