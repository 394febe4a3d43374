import { getDistanceMeters } from '@transit/core';
import { describeGroup } from './describeGroup';
import type { MemberStop, Station, StopGroup } from './memberStop';
import { getNameKeys } from './nameMatching';

const MAX_GROUP_DIAMETER_METERS = 300;

export function groupStops(stops: readonly MemberStop[]): StopGroup[] {
  const clustersByKey = new Map<Station | string, MemberStop[][]>();
  for (const stop of stops) {
    const key = stop.station ?? getNameKeys(stop.label)[0];
    const clusters = clustersByKey.get(key) ?? [];
    const cluster = clusters.find(
      (members) =>
        stop.station ??
        members.every((member) => getDistanceMeters(member, stop) <= MAX_GROUP_DIAMETER_METERS),
    );
    if (cluster) cluster.push(stop);
    else clustersByKey.set(key, [...clusters, [stop]]);
  }
  return [...clustersByKey.values()].flat().map(describeGroup);
}
