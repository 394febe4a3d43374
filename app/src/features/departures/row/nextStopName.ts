import type { Language, Stop } from '@transit/core';

/** A shorter first word is an article, as in De Panne or La Louvière. */
const LOCALITY_PREFIX_PATTERN = /^\S{4,} /;

/**
 * Shortens `nextStopName` to fit a row. In Brussels it has the form "French / Dutch";
 * elsewhere it starts with a locality, which is dropped when the rider is already there.
 */
export function findNextStopName(
  { nextStopName, localName, nameNl }: Stop,
  language: Language,
): string | null {
  if (nextStopName === null) return null;
  if (nameNl === null) {
    return nextStopName.replace(LOCALITY_PREFIX_PATTERN, (prefix) =>
      localName.startsWith(prefix) ? '' : prefix,
    );
  }
  const [fr = nextStopName, nl = nextStopName] = nextStopName.split(' / ');
  return { fr, nl, en: nextStopName }[language];
}
