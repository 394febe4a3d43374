import type { Coordinate } from '@transit/core';
import { formatPublicId } from '../../timetable/publicId';
import { getModeMask } from '../../timetable/stopTable';
import { countTripInstances, countTripsByDate } from '../gtfs/feedStatistics';
import type { MemberStop, Station } from '../stopGroups/memberStop';
import type { MergedFeed } from './operatorFeed';

export type MunicipalityFinder = (coordinate: Coordinate) => string | null;

function createStations(feed: MergedFeed): Station[] {
  // A railway's station remains one while only replacement buses serve it.
  const isRail = feed.routes.some(({ mode }) => mode === 'rail');
  return feed.stations.map(({ id, lat, lon }, stationIndex) => ({
    id: formatPublicId(feed.operatorId, id),
    label: feed.stationLabels[stationIndex],
    lat,
    lon,
    isRail,
  }));
}

/** Both arrays are parallel to `feed.stops`. */
function getServiceLevels(feed: MergedFeed): { modeMasks: Uint8Array; dailyStopTimeCounts: Float64Array } {
  const modeMasks = new Uint8Array(feed.stops.length);
  const dailyStopTimeCounts = new Float64Array(feed.stops.length);
  const serviceDateCount = countTripsByDate(feed).size;
  for (const pattern of feed.patterns) {
    const modeMask = getModeMask([feed.routes[pattern.routeIndex].mode]);
    const dailyTripCount = countTripInstances(feed, pattern) / serviceDateCount;
    pattern.stopIndexes.forEach((stopIndex, position) => {
      if (pattern.stopFlags[position] === 0) return;
      modeMasks[stopIndex] |= modeMask;
      dailyStopTimeCounts[stopIndex] += dailyTripCount;
    });
  }
  return { modeMasks, dailyStopTimeCounts };
}

export function createMemberStops(feed: MergedFeed, findMunicipality: MunicipalityFinder): MemberStop[] {
  const stations = createStations(feed);
  const { modeMasks, dailyStopTimeCounts } = getServiceLevels(feed);
  return feed.stops.map(({ id, lat, lon, stationIndex, wheelchairCode }, stopIndex) => ({
    id: formatPublicId(feed.operatorId, id),
    label: feed.stopLabels[stopIndex],
    lat,
    lon,
    stopIndex: feed.firstStopIndex + stopIndex,
    operatorId: feed.operatorId,
    municipality: findMunicipality({ lat, lon }),
    station: stations[stationIndex],
    wheelchairCode,
    modeMask: modeMasks[stopIndex],
    dailyStopTimeCount: dailyStopTimeCounts[stopIndex],
  }));
}
