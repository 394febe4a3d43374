import { getCanonicalWord, splitSearchWords } from '@transit/core';
import { createStringTable } from '../arrays/stringTable';
import type { Timetable } from '../timetable/timetable';
import { AddressCollector } from './addressCollector';
import type { AddressData } from './addressData';
import { createAddressDocuments } from './addressDocuments';
import { createLocalityFinder } from './localityFinder';
import { TARGET_KINDS, type PlaceData } from './placeData';
import type { SearchDocument } from './searchDocument';
import { createStopDocuments, getMunicipalityAliases } from './stopDocuments';
import { SearchIndexBuilder, type SearchEntry } from './textSearch/searchIndex';

/** Exceeds the penalty for one omitted word, so that a shorter alias does not displace a matching official name. */
const ALIAS_PENALTY = 6;

/** Returns 0 where the town is what identifies the name, as in "Gent" and "Berchem Station". */
function getTownPrefixLength(nameWords: readonly string[], townWords: readonly string[]): number {
  const isTownWord = (word: string): boolean => townWords.includes(word);
  if (nameWords.every((word) => isTownWord(word) || getCanonicalWord(word) === 'station')) return 0;
  return nameWords.findIndex((word) => !isTownWord(word));
}

function createEntry(
  { townWords, extraWords, importance }: SearchDocument,
  nameWords: string[],
  isAlias: boolean,
): SearchEntry {
  return {
    nameWords,
    townPrefixLength: getTownPrefixLength(nameWords, townWords),
    contextWords: [
      ...townWords,
      ...extraWords.filter((word) => !nameWords.includes(word) && !townWords.includes(word)),
    ],
    importance: isAlias ? importance - ALIAS_PENALTY : importance,
  };
}

function* createDocuments({ stops }: Timetable, addresses: AddressData): Generator<SearchDocument> {
  yield* createStopDocuments(stops, createLocalityFinder(addresses));
  yield* createAddressDocuments(addresses, getMunicipalityAliases(stops));
}

export function buildPlaceData(timetable: Timetable, addressData: AddressData | null): PlaceData {
  const addresses = addressData ?? new AddressCollector().getResult();
  const indexBuilder = new SearchIndexBuilder();
  const targetKinds: number[] = [];
  const targetIndexes: number[] = [];
  const aliases: string[] = [];
  for (const document of createDocuments(timetable, addresses)) {
    const spellings = new Set<string>();
    for (const name of [...document.officialNames, ...document.aliases]) {
      const nameWords = splitSearchWords(name);
      const spelling = nameWords.join(' ');
      if (spelling === '' || spellings.has(spelling)) continue;
      spellings.add(spelling);
      const isAlias = !document.officialNames.includes(name);
      indexBuilder.addEntry(createEntry(document, nameWords, isAlias));
      targetKinds.push(TARGET_KINDS.indexOf(document.target.kind));
      targetIndexes.push(document.target.index);
      aliases.push(isAlias ? name : '');
    }
  }
  return {
    searchIndex: indexBuilder.getResult(),
    targetKinds: Uint8Array.from(targetKinds),
    targetIndexes: Int32Array.from(targetIndexes),
    aliases: createStringTable(aliases),
    addresses,
  };
}
