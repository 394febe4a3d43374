/** NMBS alerts select only the agency. Their headers name stations: "Landen - Luik-Guillemins: Geen treinen". */
import { getCanonicalWord, splitSearchWords, type TranslatedText } from '@transit/core';
import { groupBy } from '../../arrays/groupBy';
import { listIndexes } from '../../arrays/listIndexes';
import type { StopTable } from '../../timetable/stopTable';

/** The key of a station's name or of a city's → station ids. */
type StationNameIndex = Map<string, string[]>;

interface StationName {
  stationId: string;
  name: string;
}

const MAX_NAME_WORD_COUNT = 6;
const HEADER_SEPARATOR_PATTERN = /\s[-–]\s|[/:,]/;

function getNameKey(name: string): string {
  return splitSearchWords(name).map(getCanonicalWord).join(' ');
}

function listStationNames(stops: StopTable): StationName[] {
  return listIndexes(stops.count)
    .filter((stopIndex) => stops.isGroup(stopIndex) && stops.getOperatorId(stopIndex) === 'nmbs')
    .flatMap((stopIndex) => {
      const { localName, nameNl, nameFr, aliases } = stops.getNames(stopIndex);
      const names = [nameNl ?? localName, nameFr ?? localName, ...aliases.map(({ name }) => name)];
      return names.map((name) => ({ stationId: stops.getId(stopIndex), name }));
    });
}

/** "Gent-Dampoort" gives "Gent", and "Sint-Gillis-Dendermonde" gives "Sint-Gillis". */
function getCityName(stationName: string): string {
  const parts = stationName.split(/[-(]/);
  return parts.slice(0, getNameKey(parts[0]) === 'sint' ? 2 : 1).join('-');
}

/** A city's name stands for all its stations, unless one station has exactly that name. */
export function buildStationNameIndex(stops: StopTable): StationNameIndex {
  const stationNames = listStationNames(stops);
  const groups = [
    ...groupBy(stationNames, ({ name }) => getNameKey(getCityName(name))),
    ...groupBy(stationNames, ({ name }) => getNameKey(name)),
  ];
  return new Map(groups.map(([key, names]) => [key, names.map(({ stationId }) => stationId)]));
}

/** Takes the longest name at each capitalised word. */
function findStationIdsInSentence(index: StationNameIndex, sentence: string): Set<string> {
  const words = sentence.match(/[\p{L}\p{M}\d]+/gu) ?? [];
  const stationIds: string[] = [];
  for (let start = 0; start < words.length; start++) {
    if (!/^\p{Lu}/u.test(words[start])) continue;
    for (let end = Math.min(start + MAX_NAME_WORD_COUNT, words.length); end > start; end--) {
      const matchingIds = index.get(getNameKey(words.slice(start, end).join(' ')));
      if (!matchingIds) continue;
      stationIds.push(...matchingIds);
      start = end - 1;
      break;
    }
  }
  return new Set(stationIds);
}

/**
 * A name between separators is a station. Inside a sentence it must occur in a second language,
 * where there is one, because "Code Geel" (yellow) is not about Geel.
 */
export function findNamedStationIds(index: StationNameIndex, header: TranslatedText): string[] {
  const texts = Object.values(header);
  const separatedIds = texts
    .flatMap((text) => text.split(HEADER_SEPARATOR_PATTERN))
    .flatMap((part) => index.get(getNameKey(part)) ?? []);
  const idSets = texts.map((text) => findStationIdsInSentence(index, text));
  const confirmedIds = idSets
    .flatMap((idSet) => [...idSet])
    .filter(
      (stationId) => idSets.filter((idSet) => idSet.has(stationId)).length >= Math.min(2, texts.length),
    );
  return [...new Set([...separatedIds, ...confirmedIds])];
}
