import { getDistanceMeters } from '@transit/core';
import type Flatbush from 'flatbush';
import { getOrInsert } from '../../arrays/getOrInsert';
import { groupBy } from '../../arrays/groupBy';
import { isSameSpelling } from '../names/stopLabel';
import type { MemberStop } from './memberStop';
import { NameKeys } from './nameMatching';
import { findPointsAround } from './pointIndex';
import { isNamedAfterStation } from './stationNames';

export const MAX_GROUP_DIAMETER_METERS = 350;

const MAX_STATION_DISTANCE_METERS = 300;
const MAX_ADJACENT_DISTANCE_METERS = 100;
const MAX_PARTIAL_MATCH_DISTANCE_METERS = 40;
const MIN_PARTIAL_KEY_LENGTH = 5;

interface KeyedStop {
  stop: MemberStop;
  keys: NameKeys;
}

/** Evidence that two stops belong to one group. */
export interface StopLink {
  first: MemberStop;
  second: MemberStop;
  distanceMeters: number;
}

function sortByDistance(links: StopLink[]): StopLink[] {
  return links.sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Links a platform of each served rail station to the stops that are named after it, nearest first. */
export function findStationLinks(stops: readonly MemberStop[], pointIndex: Flatbush): StopLink[] {
  const links: StopLink[] = [];
  const servedStops = stops.filter(({ modeMask }) => modeMask !== 0);
  for (const [station, [platform]] of groupBy(servedStops, ({ station }) => station)) {
    if (!station?.isRail) continue;
    for (const stopIndex of findPointsAround(pointIndex, station, MAX_STATION_DISTANCE_METERS)) {
      const stop = stops[stopIndex];
      const distanceMeters = getDistanceMeters(station, stop);
      if (stop.station?.isRail || distanceMeters > MAX_STATION_DISTANCE_METERS) continue;
      if (isNamedAfterStation(stop.label, station.label))
        links.push({ first: platform, second: stop, distanceMeters });
    }
  }
  return sortByDistance(links);
}

function isPartOf(key: string, otherKey: string): boolean {
  return key.length >= MIN_PARTIAL_KEY_LENGTH && otherKey.includes(key);
}

function isInOneLocality({ label: first }: MemberStop, { label: second }: MemberStop): boolean {
  return !first.locality || !second.locality || isSameSpelling(first.locality, second.locality);
}

/** The less alike two names are, the closer the stops must be. Returns undefined for unrelated names. */
function findMaxLinkMeters(first: KeyedStop, second: KeyedStop): number | undefined {
  if (first.keys.exactKeys.some((key) => second.keys.exactKeys.includes(key))) {
    // Each village has its own "Kerk", but the two sides of a boundary street have two prefixes for one stop.
    return isInOneLocality(first.stop, second.stop)
      ? MAX_GROUP_DIAMETER_METERS
      : MAX_ADJACENT_DISTANCE_METERS;
  }
  if (first.stop.operatorId === second.stop.operatorId) return undefined;

  const firstKeys = first.keys.getLooseKeys();
  const secondKeys = second.keys.getLooseKeys();
  if (firstKeys.some((key) => secondKeys.includes(key))) return MAX_ADJACENT_DISTANCE_METERS;

  const isPartialMatch = firstKeys.some((key) =>
    secondKeys.some((otherKey) => isPartOf(key, otherKey) || isPartOf(otherKey, key)),
  );
  return isPartialMatch ? MAX_PARTIAL_MATCH_DISTANCE_METERS : undefined;
}

function addNameKeys(stops: readonly MemberStop[]): KeyedStop[] {
  const keysByName = new Map<string, NameKeys>();
  return stops.map((stop) => {
    const name = `${stop.operatorId}:${stop.label.localName}`;
    return { stop, keys: getOrInsert(keysByName, name, () => new NameKeys(stop.label)) };
  });
}

/** Links nearby stops of one name, nearest first. */
export function findNameLinks(stops: readonly MemberStop[], pointIndex: Flatbush): StopLink[] {
  const keyedStops = addNameKeys(stops);
  const links: StopLink[] = [];
  for (const first of stops) {
    for (const secondIndex of findPointsAround(pointIndex, first, MAX_GROUP_DIAMETER_METERS)) {
      if (secondIndex <= first.stopIndex) continue;
      const maxMeters = findMaxLinkMeters(keyedStops[first.stopIndex], keyedStops[secondIndex]);
      if (maxMeters === undefined) continue;

      const second = stops[secondIndex];
      const distanceMeters = getDistanceMeters(first, second);
      if (distanceMeters <= maxMeters) links.push({ first, second, distanceMeters });
    }
  }
  return sortByDistance(links);
}
