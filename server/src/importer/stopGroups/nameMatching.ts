import { getCanonicalWord, splitSearchWords } from '@transit/core';
import type { StopLabel } from '../names/stopLabel';

const ARTICLES = 'd de des du het l la le les van';
/** These tell the member stops of one group apart. */
const QUALIFIERS =
  'afstap afstaphalte debarquement dummy metro mivb opstaphalte stib tram vervanghalte wachthalte';
const IGNORED_WORDS = new Set(`${ARTICLES} ${QUALIFIERS}`.split(' '));

/** "Mons SNCB" is the stop that another operator calls "Mons Station". */
const RAILWAY_NAMES = new Set(['nmbs', 'sncb']);

const STREET_TYPE_PATTERN =
  /^(avenue|boulevard|chaussee|place|rue|square)$|(laan|plaats|plein|square|straat)$/;

export function getNameWords(name: string): string[] {
  return splitSearchWords(name.replace(/\(.*?\)/g, ' '))
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => (RAILWAY_NAMES.has(word) ? 'station' : getCanonicalWord(word)));
}

/** Returns the name in each of its languages, without the locality prefix. */
export function getComparedNames({ localName, nameNl, nameFr, locality }: StopLabel): string[] {
  if (nameNl !== null && nameFr !== null) return [nameNl, nameFr];
  return (localName.slice(locality.length) || localName).split('/');
}

/** Keys ignore word order, and also spaces where the order is the same. */
function createKeys(wordLists: readonly string[][]): string[] {
  const keys: string[] = [];
  for (const words of wordLists) keys.push(words.join(''), words.toSorted().join(''));
  return keys.filter((key, index) => key !== '' && keys.indexOf(key) === index);
}

export class NameKeys {
  /** Two stops have one name when they share one of these. */
  readonly exactKeys: string[];
  private readonly wordLists: string[][];
  private looseKeys: string[] | undefined;

  constructor(label: StopLabel) {
    // The full name matches that of an operator whose names have no prefix: "Vilvoorde Station".
    this.wordLists = [...getComparedNames(label), label.localName].map(getNameWords);
    this.exactKeys = createKeys(this.wordLists);
  }

  /**
   * Returns keys without street types, which one operator writes and another omits: "Victor Hortaplein", "Victor Horta".
   * Only stops near another operator's need them.
   */
  getLooseKeys(): string[] {
    return (this.looseKeys ??= createKeys(
      this.wordLists.map((words) => words.map((word) => word.replace(STREET_TYPE_PATTERN, ''))),
    ));
  }
}
