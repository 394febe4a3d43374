import FlatQueue from 'flatqueue';

export interface EntryMatch {
  entryIndex: number;
  score: number;
}

/** Keeps the `limit` entries with the highest scores. */
export class BestMatches {
  /** The score that a further match must exceed. */
  minScore = -Infinity;
  private readonly scoresByEntry = new Map<number, number>();
  private readonly entriesByScore = new FlatQueue();

  constructor(private readonly limit: number) {}

  addMatch(entryIndex: number, score: number): void {
    if (score <= this.minScore || this.scoresByEntry.has(entryIndex)) return;
    this.scoresByEntry.set(entryIndex, score);
    this.entriesByScore.push(entryIndex, score);
    const worstEntryIndex = this.entriesByScore.length > this.limit ? this.entriesByScore.pop() : undefined;
    if (worstEntryIndex === undefined) return;
    this.scoresByEntry.delete(worstEntryIndex);
    this.minScore = this.entriesByScore.peekValue() ?? score;
  }

  toArray(): EntryMatch[] {
    return Array.from(this.scoresByEntry, ([entryIndex, score]) => ({ entryIndex, score }));
  }
}
