import { getDistanceMeters } from '@transit/core';
import { groupBy } from '../../arrays/groupBy';
import { describeGroup, findRailStation } from './describeGroup';
import type { MemberStop, StopGroup } from './memberStop';
import { createPointIndex } from './pointIndex';
import { findNameLinks, findStationLinks, MAX_GROUP_DIAMETER_METERS } from './stopLinks';

/** Beyond the radius in which stops join a station, so that a bus station is not split at that radius. */
const MAX_STATION_GROUP_RADIUS_METERS = 450;

/** The size limits apply to the whole group, so links do not chain along a street. */
function canMerge(first: readonly MemberStop[], second: readonly MemberStop[]): boolean {
  if (findRailStation(first) && findRailStation(second)) return false;

  const members = [...first, ...second];
  const station = findRailStation(members) ?? members.find((stop) => stop.station)?.station;
  if (station) {
    return members.every(
      (stop) =>
        stop.station === station || getDistanceMeters(station, stop) <= MAX_STATION_GROUP_RADIUS_METERS,
    );
  }
  return first.every((stop) =>
    second.every((other) => getDistanceMeters(stop, other) <= MAX_GROUP_DIAMETER_METERS),
  );
}

/** `stops` is indexed by `stopIndex`. Each stop ends up in exactly one group. */
export function groupStops(stops: readonly MemberStop[]): StopGroup[] {
  const clustersByStop = Array<MemberStop[]>(stops.length);
  function setCluster(members: MemberStop[]): void {
    for (const { stopIndex } of members) clustersByStop[stopIndex] = members;
  }

  groupBy(stops, (stop) => stop.station ?? stop).forEach(setCluster);
  const pointIndex = createPointIndex(stops);
  for (const link of [...findStationLinks(stops, pointIndex), ...findNameLinks(stops, pointIndex)]) {
    const first = clustersByStop[link.first.stopIndex];
    const second = clustersByStop[link.second.stopIndex];
    if (first !== second && canMerge(first, second)) setCluster([...first, ...second]);
  }
  return [...groupBy(stops, ({ stopIndex }) => clustersByStop[stopIndex]).values()].map(describeGroup);
}
