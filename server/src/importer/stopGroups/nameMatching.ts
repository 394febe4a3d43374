import { getCanonicalWord, splitSearchWords } from '@transit/core';
import type { StopLabel } from '../names/stopLabel';

const IGNORED_WORDS = new Set(['d', 'de', 'des', 'du', 'het', 'l', 'la', 'le', 'les', 'van']);

export function getNameWords(name: string): string[] {
  return splitSearchWords(name)
    .filter((word) => !IGNORED_WORDS.has(word))
    .map(getCanonicalWord);
}

/** Returns the stop's name in each official language, without its locality prefix. */
export function getComparedNames({ localName, nameNl, nameFr, locality }: StopLabel): string[] {
  if (nameNl !== null && nameFr !== null) return [nameNl, nameFr];
  return [localName.slice(locality.length) || localName];
}

/** Two stops have one name when they share a key. */
export function getNameKeys(label: StopLabel): string[] {
  return getComparedNames(label).map((name) => getNameWords(name).sort().join(''));
}
