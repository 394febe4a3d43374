import { getOrInsert } from '../../arrays/getOrInsert';
import { BestMatches, type EntryMatch } from './bestMatches';
import { createQueryTerm, type QueryTerm } from './queryTerm';
import { getMaxScore, scoreEntry } from './scoreEntry';
import { FUNCTION_WORDS, type SearchIndex } from './searchIndex';
import { findBoundaryVariants } from './wordBoundaries';

const BOUNDARY_VARIANT_PENALTY = 15;
/** Ends a request that has no selective word. Entries of whole words and of stops are scored first. */
const MAX_TERM_COMPARISON_COUNT = 100_000;

interface MatchOptions {
  limit: number;
  isCandidate?: (entryIndex: number) => boolean;
}

function getRarestTerm(terms: QueryTerm[]): QueryTerm {
  return terms.reduce((rarest, term) => (term.postingCount < rarest.postingCount ? term : rarest));
}

/** Serves one request, whose interpretations share most of their words. */
export class EntryMatcher {
  private readonly termsByWord = new Map<string, QueryTerm>();
  private termComparisonCount = 0;

  constructor(private readonly index: SearchIndex) {}

  /** Returns the `limit` best matches of `words` and of each boundary variant, unordered. */
  findMatches(words: readonly string[], options: MatchOptions): EntryMatch[] {
    const literalMatches = this.findBestEntries(this.getLiteralTerms(words), options);
    const variantMatches = findBoundaryVariants(this.index.vocabulary, words)
      .map((variantWords) => variantWords.map((word) => this.getTerm(word)))
      .flatMap((terms) => this.findBestEntries(terms, options))
      .map(({ entryIndex, score }) => ({ entryIndex, score: score - BOUNDARY_VARIANT_PENALTY }));
    return [...literalMatches, ...variantMatches];
  }

  private getTerm(word: string): QueryTerm {
    return getOrInsert(this.termsByWord, word, () => createQueryTerm(this.index, word));
  }

  /** Function words are optional, unless the query has no other word. */
  private getLiteralTerms(words: readonly string[]): QueryTerm[] {
    const hasOtherWord = words.some((word) => !FUNCTION_WORDS.has(word));
    return words.map((word) => ({
      ...this.getTerm(word),
      isOptional: hasOtherWord && FUNCTION_WORDS.has(word),
    }));
  }

  /** Scores the entries that match the rarest required term, since every result is among them. */
  private findBestEntries(terms: QueryTerm[], { limit, isCandidate }: MatchOptions): EntryMatch[] {
    const { index } = this;
    const { starts, values: entryIndexes } = index.entriesByWord;
    const requiredTerms = terms.filter(({ isOptional }) => !isOptional);
    const rarestTerm = getRarestTerm(requiredTerms);
    const matches = new BestMatches(limit);
    for (const wordIndex of rarestTerm.wordIndexes) {
      const wordPenalty = rarestTerm.penalties[wordIndex];
      const wholeWordCount = requiredTerms.length - (rarestTerm.isWholeWord[wordIndex] ? 0 : 1);
      for (let offset = starts[wordIndex]; offset < starts[wordIndex + 1]; offset++) {
        if (this.termComparisonCount >= MAX_TERM_COMPARISON_COUNT) return matches.toArray();
        const entryIndex = entryIndexes[offset];
        const maxScore = getMaxScore(index, entryIndex, terms.length, wholeWordCount) - wordPenalty;
        if (maxScore <= matches.minScore || isCandidate?.(entryIndex) === false) continue;
        matches.addMatch(entryIndex, scoreEntry(index, entryIndex, terms));
        this.termComparisonCount += terms.length;
      }
    }
    return matches.toArray();
  }
}
