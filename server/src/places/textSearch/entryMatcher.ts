import FlatQueue from 'flatqueue';
import { createQueryTerm, type QueryTerm } from './queryTerm';
import { scoreEntry, WHOLE_NAME_BONUS } from './scoreEntry';
import type { SearchIndex } from './searchIndex';
import { findBoundaryVariants } from './wordBoundaries';

const BOUNDARY_VARIANT_PENALTY = 15;

export interface EntryMatch {
  entryIndex: number;
  score: number;
}

/** Returns the term with the fewest postings among those that every result must match. */
function getRarestTerm(terms: QueryTerm[]): QueryTerm {
  const requiredTerms = terms.filter(({ isFunctionWord }) => !isFunctionWord);
  return (requiredTerms.length > 0 ? requiredTerms : terms).reduce((rarest, term) =>
    term.postingCount < rarest.postingCount ? term : rarest,
  );
}

/** Serves one request, whose interpretations share most of their words. */
export class EntryMatcher {
  private readonly termsByWord = new Map<string, QueryTerm>();

  constructor(private readonly index: SearchIndex) {}

  /** Returns the `limit` best matches of `words` and of each boundary variant, unordered. */
  findMatches(words: readonly string[], limit: number): EntryMatch[] {
    const variantMatches = findBoundaryVariants(this.index.vocabulary, words)
      .flatMap((variantWords) => this.findBestEntries(variantWords, limit))
      .map(({ entryIndex, score }) => ({ entryIndex, score: score - BOUNDARY_VARIANT_PENALTY }));
    return [...this.findBestEntries(words, limit), ...variantMatches];
  }

  private getTerm(word: string): QueryTerm {
    const term = this.termsByWord.get(word) ?? createQueryTerm(this.index, word);
    this.termsByWord.set(word, term);
    return term;
  }

  private findBestEntries(words: readonly string[], limit: number): EntryMatch[] {
    const { entriesByWord, importances } = this.index;
    const terms = words.map((word) => this.getTerm(word));
    const rarestTerm = getRarestTerm(terms);
    const scoresByEntry = new Map<number, number>();
    const bestScores = new FlatQueue();
    let minScore = -Infinity;
    for (const wordIndex of rarestTerm.wordIndexes) {
      const maxTextScore = WHOLE_NAME_BONUS - rarestTerm.penalties[wordIndex];
      for (
        let offset = entriesByWord.starts[wordIndex];
        offset < entriesByWord.starts[wordIndex + 1];
        offset++
      ) {
        const entryIndex = entriesByWord.values[offset];
        if (importances[entryIndex] + maxTextScore <= minScore) continue;
        const score = scoreEntry(this.index, entryIndex, terms);
        if (score <= minScore || scoresByEntry.has(entryIndex)) continue;
        scoresByEntry.set(entryIndex, score);
        bestScores.push(score, score);
        if (bestScores.length > limit) minScore = bestScores.pop() ?? minScore;
      }
    }
    return Array.from(scoresByEntry, ([entryIndex, score]) => ({ entryIndex, score })).filter(
      ({ score }) => score >= minScore,
    );
  }
}
