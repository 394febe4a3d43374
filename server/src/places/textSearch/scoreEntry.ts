import { NO_INDEX } from '../../arrays/indexLists';
import { NO_MATCH, type QueryTerm } from './queryTerm';
import type { SearchIndex } from './searchIndex';

/** For a query that spells out every significant word of the name. */
export const WHOLE_NAME_BONUS = 20;
const CONTEXT_WORD_PENALTY = 25;
const OMITTED_SIGNIFICANT_WORD_PENALTY = 5;
const OMITTED_OTHER_WORD_PENALTY = 1;
const ADDED_FUNCTION_WORD_PENALTY = 30;

/** `matchedMask` and `wholeWordMask` have one bit per position in the entry's word list. */
function scoreNameCoverage(
  index: SearchIndex,
  entryIndex: number,
  matchedMask: number,
  wholeWordMask: number,
): number {
  const significantWordCount = index.significantWordCounts[entryIndex];
  const significantMask = (1 << significantWordCount) - 1;
  let score = (wholeWordMask & significantMask) === significantMask ? WHOLE_NAME_BONUS : 0;
  for (let position = 0; position < index.nameWordCounts[entryIndex]; position++) {
    if (matchedMask & (1 << position)) continue;
    score -= position < significantWordCount ? OMITTED_SIGNIFICANT_WORD_PENALTY : OMITTED_OTHER_WORD_PENALTY;
  }
  return score;
}

/**
 * Gives each term its closest word of the entry, and each word of the name to at most one term.
 * Returns -Infinity when a term other than a function word has no match.
 */
export function scoreEntry(index: SearchIndex, entryIndex: number, terms: readonly QueryTerm[]): number {
  const { starts, values: wordIndexes } = index.entryWords;
  const start = starts[entryIndex];
  const wordCount = starts[entryIndex + 1] - start;
  const nameWordCount = index.nameWordCounts[entryIndex];
  let score = index.importances[entryIndex];
  let matchedMask = 0;
  let wholeWordMask = 0;
  for (const term of terms) {
    let bestPenalty = term.isFunctionWord ? ADDED_FUNCTION_WORD_PENALTY : Infinity;
    let bestNamePosition = NO_INDEX;
    for (let position = 0; position < wordCount; position++) {
      const wordPenalty = term.penalties[wordIndexes[start + position]];
      const isNameWord = position < nameWordCount;
      if (wordPenalty === NO_MATCH || (isNameWord && matchedMask & (1 << position))) continue;
      const penalty = isNameWord ? wordPenalty : wordPenalty + CONTEXT_WORD_PENALTY;
      if (penalty >= bestPenalty) continue;
      bestPenalty = penalty;
      bestNamePosition = isNameWord ? position : NO_INDEX;
    }
    if (bestPenalty === Infinity) return -Infinity;
    score -= bestPenalty;
    if (bestNamePosition === NO_INDEX) continue;
    matchedMask |= 1 << bestNamePosition;
    wholeWordMask |= term.isWholeWord[wordIndexes[start + bestNamePosition]] << bestNamePosition;
  }
  return score + scoreNameCoverage(index, entryIndex, matchedMask, wholeWordMask);
}
