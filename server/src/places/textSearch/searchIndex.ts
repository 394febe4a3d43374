import { DistinctStrings } from '../../arrays/distinctStrings';
import type { IndexLists } from '../../arrays/indexLists';
import { Int32List } from '../../arrays/int32List';
import { groupIndexesByKey } from '../../arrays/groupIndexesByKey';
import { sortDistinctStrings } from '../../arrays/sortDistinctStrings';
import { createStringTable } from '../../arrays/stringTable';
import type { Vocabulary } from './vocabulary';

/** Articles and prepositions, which riders omit from a name or add to it. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  'a au aux d de den der des du en et het in l la le les of op s sur t te the van'.split(' '),
);

/** Scoring keeps one bit for each name word. */
const MAX_NAME_WORD_COUNT = 30;

/** One name under which search finds something. */
export interface SearchEntry {
  nameWords: string[];
  /** How many leading `nameWords` only name the town, as in "Gent Korenmarkt". */
  townPrefixLength: number;
  /** Words that a query can add to the name, such as the municipality. */
  contextWords: string[];
  /** Points that every match of the entry starts from. */
  importance: number;
}

/** An inverted index. The key of every array is an entry index, unless stated otherwise. */
export interface SearchIndex {
  vocabulary: Vocabulary;
  /** Word index → entry indexes. */
  entriesByWord: IndexLists;
  /** Word indexes: first the significant words of the name, then its other words, then the context. */
  entryWords: IndexLists;
  significantWordCounts: Uint8Array;
  nameWordCounts: Uint8Array;
  importances: Float32Array;
}

function isSignificant({ nameWords, townPrefixLength }: SearchEntry, position: number): boolean {
  return position >= townPrefixLength && !FUNCTION_WORDS.has(nameWords[position]);
}

export class SearchIndexBuilder {
  private readonly words = new DistinctStrings();
  private readonly wordStarts = [0];
  private readonly wordIndexes = new Int32List();
  /** Parallel to `wordIndexes`. */
  private readonly entryIndexes = new Int32List();
  private readonly significantWordCounts: number[] = [];
  private readonly nameWordCounts: number[] = [];
  private readonly importances: number[] = [];

  /** Entry indexes count from 0 in order of addition. */
  addEntry(entry: SearchEntry): void {
    const nameWords = entry.nameWords.slice(0, MAX_NAME_WORD_COUNT);
    const significantWords = nameWords.filter((_, position) => isSignificant(entry, position));
    const otherWords = nameWords.filter((_, position) => !isSignificant(entry, position));
    for (const word of [...significantWords, ...otherWords, ...entry.contextWords]) {
      this.wordIndexes.push(this.words.add(word));
      this.entryIndexes.push(this.importances.length);
    }
    this.wordStarts.push(this.wordIndexes.length);
    this.significantWordCounts.push(significantWords.length);
    this.nameWordCounts.push(nameWords.length);
    this.importances.push(entry.importance);
  }

  getResult(): SearchIndex {
    const { sortedValues, sortedIndexes } = sortDistinctStrings(this.words);
    const wordIndexes = this.wordIndexes.toArray().map((index) => sortedIndexes[index]);
    const { starts, values: positions } = groupIndexesByKey(wordIndexes, sortedValues.length);
    return {
      vocabulary: createStringTable(sortedValues),
      entriesByWord: { starts, values: positions.map((position) => this.entryIndexes.get(position)) },
      entryWords: { starts: Int32Array.from(this.wordStarts), values: wordIndexes },
      significantWordCounts: Uint8Array.from(this.significantWordCounts),
      nameWordCounts: Uint8Array.from(this.nameWordCounts),
      importances: Float32Array.from(this.importances),
    };
  }
}
