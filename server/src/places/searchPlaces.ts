import { splitSearchWords, type PlacesQuery, type PlacesResponse } from '@transit/core';
import type { Timetable } from '../timetable/timetable';
import { describePlace } from './describePlace';
import { getTarget, type PlaceData } from './placeData';
import { rankPlaces } from './rankPlaces';
import { listLineRouteIndexes } from './stopLines';

const MIN_QUERY_LENGTH = 2;
/** Bounds the work of one request. The longest addresses have about ten words. */
const MAX_QUERY_WORD_COUNT = 14;
/** As in "wetstraat16". */
const ATTACHED_NUMBER_PATTERN = /(?<=\p{L}{4})\d/gu;

export function searchPlaces(
  timetable: Timetable,
  places: PlaceData,
  { q, lang }: PlacesQuery,
): PlacesResponse {
  const words = splitSearchWords(q.replace(ATTACHED_NUMBER_PATTERN, ' $&')).slice(0, MAX_QUERY_WORD_COUNT);
  const matches = words.join('').length < MIN_QUERY_LENGTH ? [] : rankPlaces(places, words);
  const stopIndexes = matches
    .map(({ entryIndex }) => getTarget(places, entryIndex))
    .filter(({ kind }) => kind === 'stop')
    .map(({ index }) => index);
  return {
    places: matches.map((match) => describePlace(timetable, places, match, lang)),
    routes: timetable.routes.getRoutes(
      stopIndexes.flatMap((index) => listLineRouteIndexes(timetable, index)),
    ),
    stops: timetable.stops.getStops(stopIndexes),
  };
}
