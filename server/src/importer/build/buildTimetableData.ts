import { getReadableTextColor, type Route } from '@transit/core';
import { createStringTable } from '../../arrays/stringTable';
import { LIVE_STOP_INDEX_COUNT } from '../../timetable/liveStopTable';
import { formatPublicId } from '../../timetable/publicId';
import type { HeadwayPeriod, OperatorDataset, TimetableData } from '../../timetable/timetableData';
import { getServicePeriod } from '../gtfs/feedStatistics';
import { applyBilingualLabel, createHeadsignNamer, findBilingualLabels } from '../stopGroups/bilingualNames';
import { groupStops } from '../stopGroups/groupStops';
import { buildCalendarData } from './buildCalendarData';
import { buildPatternData } from './buildPatternData';
import { buildShapeData } from './buildShapeData';
import { buildStopData } from './buildStopData';
import { buildTransferRuleData, buildTripTransferRules } from './buildTransferRuleData';
import { buildTripData } from './buildTripData';
import { HeadsignCollector } from './headsignCollector';
import { createMemberStops, type MunicipalityFinder } from './memberStops';
import { assignIndexRanges, type OperatorFeed } from './operatorFeed';

/** The GTFS default for `route_color`. */
const DEFAULT_ROUTE_COLOR = '#FFFFFF';

function createDataset(feed: OperatorFeed): OperatorDataset {
  const servicePeriod = getServicePeriod(feed);
  const datasetDate = feed.datasetDate ?? servicePeriod.firstServiceDate;
  return { operatorId: feed.operatorId, datasetDate, ...servicePeriod };
}

function createRoutes({ operatorId, routes }: OperatorFeed): Route[] {
  return routes.map((route) => {
    const { shortName, longName, mode } = route;
    const color = route.color ?? DEFAULT_ROUTE_COLOR;
    const textColor = route.textColor ?? getReadableTextColor(color);
    return {
      id: formatPublicId(operatorId, route.id),
      operatorId,
      shortName,
      longName,
      mode,
      color,
      textColor,
    };
  });
}

function listRouteAgencyIds({ operatorId, routes }: OperatorFeed): (string | null)[] {
  const hasSeveralAgencies = new Set(routes.flatMap(({ agencyId }) => agencyId ?? [])).size > 1;
  return routes.map(({ agencyId }) =>
    hasSeveralAgencies && agencyId ? formatPublicId(operatorId, agencyId) : null,
  );
}

function listShapeIds({ operatorId, shapes }: OperatorFeed): string[] {
  return shapes.map(({ id }) => (id === undefined ? '' : formatPublicId(operatorId, id)));
}

function createHeadwayPeriods({ operatorId, headwayPeriods }: OperatorFeed): HeadwayPeriod[] {
  return headwayPeriods.map((period) => ({ ...period, tripId: formatPublicId(operatorId, period.tripId) }));
}

/** Merges the operators' feeds, each of which has at least one trip, into the arrays that the server reads. */
export function buildTimetableData(
  operatorFeeds: readonly OperatorFeed[],
  findMunicipality: MunicipalityFinder,
): TimetableData {
  const feeds = assignIndexRanges(operatorFeeds);
  const datasets = feeds.map(createDataset);
  const memberStops = feeds.flatMap((feed) => createMemberStops(feed, findMunicipality));
  const groups = groupStops(memberStops);
  const bilingualLabels = findBilingualLabels(groups);
  const namedMemberStops = memberStops.map((member) => applyBilingualLabel(member, bilingualLabels));
  const stops = buildStopData(feeds, namedMemberStops, groups, findMunicipality);
  const stopIndexCount = stops.lats.length + LIVE_STOP_INDEX_COUNT;
  const shapes = buildShapeData(feeds.flatMap((feed) => feed.shapes));
  const headsigns = new HeadsignCollector(createHeadsignNamer(bilingualLabels));
  const patterns = buildPatternData(feeds, stopIndexCount, shapes, headsigns);
  const trips = buildTripData(feeds, headsigns);
  return {
    datasets,
    routes: feeds.flatMap(createRoutes),
    routeAgencyIds: feeds.flatMap(listRouteAgencyIds),
    headsigns: headsigns.toStringTable(),
    stops,
    patterns,
    trips,
    calendar: buildCalendarData(feeds, datasets),
    shapes,
    shapeIds: createStringTable(feeds.flatMap(listShapeIds)),
    transferRules: buildTransferRuleData(feeds, stopIndexCount),
    tripTransferRules: feeds.flatMap(buildTripTransferRules),
    headwayPeriods: feeds.flatMap(createHeadwayPeriods),
  };
}
