import { splitSearchWords } from '@transit/core';
import { listIndexes } from '../arrays/listIndexes';
import { getStopImportance } from '../stops/stopImportance';
import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';
import type { LocalityFinder } from './localityFinder';
import { getDistinctWords, getLocalityTexts, listOfficialNames, type SearchDocument } from './searchDocument';

/** Three or more words joined by hyphens or periods, as in "Louvain-la-Neuve" and "O.L.V.". */
const JOINED_WORDS_PATTERN = /(?<!\p{L})\p{L}+([.-]\p{L}+){2,}/gu;

/** Returns "lln" for "Louvain-la-Neuve". */
function listAcronyms(name: string): string[] {
  return (name.match(JOINED_WORDS_PATTERN) ?? []).map((joinedWords) =>
    splitSearchWords(joinedWords)
      .map((word) => word[0])
      .join(''),
  );
}

function getServedGroupIndexes(stops: StopTable): StopIndex[] {
  return listIndexes(stops.count).filter(
    (stopIndex) => stops.isGroup(stopIndex) && stops.isServed(stopIndex),
  );
}

function createStopDocument(
  stops: StopTable,
  groupIndex: StopIndex,
  findLocality: LocalityFinder,
): SearchDocument {
  const names = stops.getNames(groupIndex);
  const officialNames = listOfficialNames(names);
  const memberNames = stops
    .getMemberIndexes(groupIndex)
    .map((index) => stops.getNames(index))
    .flatMap((member) => [...listOfficialNames(member), ...member.aliases.map(({ name }) => name)]);
  const aliases = [...new Set([...names.aliases.map(({ name }) => name), ...memberNames])];
  const locality = findLocality(stops.getCoordinate(groupIndex));
  const isRail = stops.isServed(groupIndex, ['rail']);
  const modeTexts = [isRail ? 'station' : '', stops.isServed(groupIndex, ['metro']) ? 'metro station' : ''];
  return {
    target: { kind: 'stop', index: groupIndex },
    officialNames,
    aliases,
    townWords: getDistinctWords([names.municipality ?? '', ...(locality ? getLocalityTexts(locality) : [])]),
    // The words of its other names let a query mix languages, as in "brussel midi".
    extraWords: getDistinctWords([
      ...officialNames,
      ...aliases,
      ...officialNames.flatMap(listAcronyms),
      ...modeTexts,
    ]),
    importance: getStopImportance(stops, groupIndex),
  };
}

export function* createStopDocuments(
  stops: StopTable,
  findLocality: LocalityFinder,
): Generator<SearchDocument> {
  for (const groupIndex of getServedGroupIndexes(stops))
    yield createStopDocument(stops, groupIndex, findLocality);
}

/**
 * Returns municipality name → the words that replace it in its stations' aliases, such as "ghent" in
 * "Ghent-Dampoort". The address data has no English names, and few French ones in Flanders.
 */
export function getMunicipalityAliases(stops: StopTable): Map<string, string[]> {
  const aliasesByMunicipality = new Map<string, string[]>();
  for (const groupIndex of getServedGroupIndexes(stops).filter((index) => stops.isServed(index, ['rail']))) {
    const { localName, municipality, aliases } = stops.getNames(groupIndex);
    if (municipality === null || !`${localName}-`.startsWith(`${municipality}-`)) continue;
    const firstWords = aliases.flatMap(({ name }) => splitSearchWords(name).slice(0, 1));
    aliasesByMunicipality.set(municipality, [
      ...(aliasesByMunicipality.get(municipality) ?? []),
      ...firstWords,
    ]);
  }
  return aliasesByMunicipality;
}
