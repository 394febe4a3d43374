import type { Language, Stop } from '@transit/core';

/** `nextStopName` is a local name, which in Brussels has the form "French / Dutch". */
export function findNextStopName({ nextStopName, nameNl }: Stop, language: Language): string | null {
  const [fr, nl] = nextStopName?.split(' / ') ?? [];
  if (nameNl === null || fr === undefined || nl === undefined) return nextStopName;
  return { fr, nl, en: nextStopName }[language];
}
