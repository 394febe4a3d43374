import { getSynonyms } from '@transit/core';
import { countStrings } from '../../arrays/stringTable';
import { getRelatedWords } from './relatedWords';
import type { SearchIndex } from './searchIndex';
import { getNextLetters, getPrefixRange, getWordLength, hasPrefix, type Vocabulary } from './vocabulary';

export const NO_MATCH = 255;

/** Penalties are in the points of `SearchEntry.importance`. */
const SYNONYM_PENALTY = 2;
const PREFIX_PENALTY = 10;
const RELATED_WORD_PENALTY = 30;
const TYPO_PENALTY = 50;

const MIN_TYPO_WORD_LENGTH = 2;
const MIN_TYPO_PREFIX_LENGTH = 5;
/** Longer than any word in a Belgian name; the work grows with the square of the length. */
const MAX_TYPO_WORD_LENGTH = 40;

/** The vocabulary words that one query word matches. */
export interface QueryTerm {
  /** Closest matches first. */
  wordIndexes: number[];
  /** Word index → penalty or `NO_MATCH`. */
  penalties: Uint8Array;
  /** Word index → 1 when the query word is the whole word, its synonym or a related word. */
  isWholeWord: Uint8Array;
  /** The summed length of the words' lists in `entriesByWord`. */
  postingCount: number;
  /** An entry can match the query without matching this term. */
  isOptional: boolean;
}

/** Returns the strings at Damerau-Levenshtein distance 1, except those whose start begins no vocabulary word. */
function getSingleEdits(vocabulary: Vocabulary, word: string): string[] {
  const edits: string[] = [];
  for (let position = 0; position < word.length; position++) {
    const head = word.slice(0, position);
    if (!hasPrefix(vocabulary, head)) break;
    const character = word[position];
    const tail = word.slice(position + 1);
    edits.push(head + tail, head + tail.slice(0, 1) + character + tail.slice(1));
    for (const letter of getNextLetters(vocabulary, head)) {
      edits.push(head + letter + tail, head + letter + character + tail);
    }
  }
  return edits;
}

function allowsTypo(word: string): boolean {
  return word.length >= MIN_TYPO_WORD_LENGTH && word.length <= MAX_TYPO_WORD_LENGTH && !/^\d/.test(word);
}

export function createQueryTerm({ vocabulary, entriesByWord }: SearchIndex, word: string): QueryTerm {
  const term: QueryTerm = {
    wordIndexes: [],
    penalties: new Uint8Array(countStrings(vocabulary)).fill(NO_MATCH),
    isWholeWord: new Uint8Array(countStrings(vocabulary)),
    postingCount: 0,
    isOptional: false,
  };

  function addMatches(spelling: string, penalty: number, allowsPrefix: boolean): void {
    const { start, end } = getPrefixRange(vocabulary, spelling);
    for (let wordIndex = start; wordIndex < end; wordIndex++) {
      const isWholeWord = getWordLength(vocabulary, wordIndex) === spelling.length;
      if (!isWholeWord && !allowsPrefix) return;
      const wordPenalty = isWholeWord ? penalty : penalty + PREFIX_PENALTY;
      if (wordPenalty >= term.penalties[wordIndex]) continue;
      term.wordIndexes.push(wordIndex);
      term.penalties[wordIndex] = wordPenalty;
      term.isWholeWord[wordIndex] = Number(isWholeWord && penalty < TYPO_PENALTY);
      term.postingCount += entriesByWord.starts[wordIndex + 1] - entriesByWord.starts[wordIndex];
    }
  }

  addMatches(word, 0, true);
  for (const synonym of getSynonyms(word)) addMatches(synonym, SYNONYM_PENALTY, false);
  for (const relatedWord of getRelatedWords(word)) addMatches(relatedWord, RELATED_WORD_PENALTY, false);
  for (const edit of allowsTypo(word) ? getSingleEdits(vocabulary, word) : []) {
    addMatches(edit, TYPO_PENALTY, word.length >= MIN_TYPO_PREFIX_LENGTH);
  }
  return term;
}
