import { NO_INDEX } from '../../arrays/indexLists';
import { NO_MATCH, type QueryTerm } from './queryTerm';
import type { SearchIndex } from './searchIndex';

/** For a query that spells out every significant word of the name. */
const WHOLE_NAME_BONUS = 20;
const CONTEXT_WORD_PENALTY = 25;
const OMITTED_SIGNIFICANT_WORD_PENALTY = 4;
const OMITTED_OTHER_WORD_PENALTY = 1;
/** Exceeds the penalty for a prefix, so that "le" can begin "Leuven". */
const ADDED_FUNCTION_WORD_PENALTY = 12;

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

/** An upper bound for `scoreEntry` when at most `wholeWordCount` of the terms equal a significant word. */
export function getMaxScore(
  index: SearchIndex,
  entryIndex: number,
  termCount: number,
  wholeWordCount: number,
): number {
  const significantWordCount = index.significantWordCounts[entryIndex];
  const bonus = significantWordCount <= wholeWordCount ? WHOLE_NAME_BONUS : 0;
  const omittedWordCount = Math.max(0, significantWordCount - termCount);
  return index.importances[entryIndex] + bonus - omittedWordCount * OMITTED_SIGNIFICANT_WORD_PENALTY;
}

/**
 * Gives each term its closest word of the entry, and each word of the name to at most one term.
 * Returns -Infinity when a required term has no match.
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
    let bestPenalty = term.isOptional ? ADDED_FUNCTION_WORD_PENALTY : Infinity;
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
