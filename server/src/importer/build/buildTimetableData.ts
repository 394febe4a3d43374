import { addDays, countDaysBetween, getReadableTextColor, type Route } from '@transit/core';
import { formatPublicId } from '../../timetable/publicId';
import type { CalendarData, OperatorDataset, TimetableData } from '../../timetable/timetableData';
import { getServicePeriod } from '../gtfs/feedStatistics';
import { buildPatternData } from './buildPatternData';
import { buildShapeData } from './buildShapeData';
import { buildStopData } from './buildStopData';
import { buildTransferRuleData } from './buildTransferRuleData';
import { buildTripData } from './buildTripData';
import { HeadsignCollector } from './headsignCollector';
import type { MunicipalityFinder } from './memberStops';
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
    const color = route.color ?? DEFAULT_ROUTE_COLOR;
    const textColor = route.textColor ?? getReadableTextColor(color);
    return { ...route, id: formatPublicId(operatorId, route.id), operatorId, color, textColor };
  });
}

function buildCalendarData(
  feeds: readonly OperatorFeed[],
  datasets: readonly OperatorDataset[],
): CalendarData {
  const dates = datasets.flatMap((dataset) => [dataset.firstServiceDate, dataset.lastServiceDate]).sort();
  const firstServiceDate = dates[0];
  const dayCount = countDaysBetween(firstServiceDate, dates[dates.length - 1]) + 1;
  const dayIndexByDate = new Map(
    Array.from({ length: dayCount }, (_, dayIndex) => [addDays(firstServiceDate, dayIndex), dayIndex]),
  );
  const services = feeds.flatMap(({ serviceDates }) => serviceDates);
  const activeDays = new Uint8Array(services.length * dayCount);
  services.forEach((serviceDates, serviceIndex) => {
    for (const date of serviceDates) {
      // Only a service without trips has dates outside the timetable's period.
      const dayIndex = dayIndexByDate.get(date);
      if (dayIndex !== undefined) activeDays[serviceIndex * dayCount + dayIndex] = 1;
    }
  });
  return { firstServiceDate, dayCount, activeDays };
}

/** Merges the operators' feeds, each of which has at least one trip, into the arrays that the server reads. */
export function buildTimetableData(
  operatorFeeds: readonly OperatorFeed[],
  findMunicipality: MunicipalityFinder,
): TimetableData {
  const feeds = assignIndexRanges(operatorFeeds);
  const datasets = feeds.map(createDataset);
  const stops = buildStopData(feeds, findMunicipality);
  const shapes = buildShapeData(feeds.flatMap((feed) => feed.shapes));
  const headsigns = new HeadsignCollector();
  const patterns = buildPatternData(feeds, stops.lats.length, shapes, headsigns);
  const trips = buildTripData(feeds, headsigns);
  return {
    datasets,
    routes: feeds.flatMap(createRoutes),
    headsigns: headsigns.toStringTable(),
    stops,
    patterns,
    trips,
    calendar: buildCalendarData(feeds, datasets),
    shapes,
    transferRules: buildTransferRuleData(feeds, stops.lats.length),
  };
}
