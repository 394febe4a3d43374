/** Writes sample routes as GTFS in their operator's conventions: id prefixes, capitals, French names. */
import { BELGIAN_TIME_ZONE, getReadableTextColor } from '@transit/core';
import type { ServicePeriod } from '../../src/importer/gtfs/feedStatistics';
import { PORTAL_SLUGS, type OperatorId } from '../../src/operators/portal';
import { formatGtfsTime } from '../../src/timetable/gtfsTime';
import type { Row, Tables } from '../csvArchive';
import { formatGtfsDate, ROUTE_TYPES } from '../gtfsValues';
import type { SampleRoute, SampleStop } from './sampleNetwork';
import { getStopTimeOffsets, getStartTimesSec } from './schedule';

/** A route in one direction. */
interface RouteDirection {
  operatorId: OperatorId;
  route: SampleRoute;
  routeNumber: number;
  directionId: number;
}

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const MEMBER_STOP_OFFSET_DEGREES = 0.00008;

function formatFeedId(operatorId: OperatorId, prefix: string, localId: string | number): string {
  return operatorId === 'stib' ? String(localId) : `${prefix}:${PORTAL_SLUGS[operatorId]}:${localId}`;
}

function getFeedName(operatorId: OperatorId, stop: SampleStop): string {
  return operatorId === 'stib' ? stop.name.toUpperCase() : stop.name;
}

function createStationRow(stop: SampleStop): Row {
  const stopId = formatFeedId('nmbs', 'gs', `S${stop.code}`);
  return { stop_id: stopId, stop_name: stop.name, stop_lat: stop.lat, stop_lon: stop.lon, location_type: 1 };
}

/** A station has a platform per route and direction; another stop has a member per mode and direction. */
function createMemberStopRow(
  { operatorId, route, routeNumber, directionId }: RouteDirection,
  stop: SampleStop,
): Row {
  const isRail = route.mode === 'rail';
  const memberNumber = (isRail ? routeNumber % 3 : ROUTE_TYPES[route.mode]) * 2 + directionId + 1;
  const angle = memberNumber + directionId * 2;
  return {
    stop_id: formatFeedId(operatorId, 'gs', `${stop.code}${isRail ? '_' : ''}${memberNumber}`),
    stop_name: getFeedName(operatorId, stop),
    stop_lat: (stop.lat + Math.sin(angle) * MEMBER_STOP_OFFSET_DEGREES).toFixed(6),
    stop_lon: (stop.lon + Math.cos(angle) * MEMBER_STOP_OFFSET_DEGREES * 2).toFixed(6),
    location_type: 0,
    parent_station: isRail ? createStationRow(stop).stop_id : '',
    platform_code: isRail ? memberNumber : '',
  };
}

function createTripTables(direction: RouteDirection): Tables {
  const { operatorId, route, routeNumber, directionId } = direction;
  const stopIds = route.patternStops.map(({ stop }) => createMemberStopRow(direction, stop).stop_id);
  const offsets = getStopTimeOffsets(route);
  const shapeId = formatFeedId(operatorId, 'gw', `${routeNumber}${directionId}`);
  const lastStop = route.patternStops[route.patternStops.length - 1].stop;
  const trips = getStartTimesSec(route, routeNumber).map((startTimeSec, index) => {
    const tripNumber = routeNumber * 500 + index * 2 + directionId;
    return { startTimeSec, tripNumber, tripId: formatFeedId(operatorId, 'gt', tripNumber) };
  });
  return {
    'trips.txt': trips.map(({ tripId, tripNumber }) => ({
      route_id: formatFeedId(operatorId, 'gr', routeNumber),
      service_id: formatFeedId(operatorId, 'gc', 'daily'),
      trip_id: tripId,
      trip_headsign: operatorId === 'tec' ? '' : getFeedName(operatorId, lastStop),
      trip_short_name: route.mode === 'rail' ? tripNumber : '',
      direction_id: directionId,
      shape_id: shapeId,
    })),
    'stop_times.txt': trips.flatMap(({ tripId, startTimeSec }) =>
      route.patternStops.map(({ isPassingPoint }, index) => ({
        trip_id: tripId,
        arrival_time: formatGtfsTime(startTimeSec + offsets[index].arrivalOffsetSec),
        departure_time: formatGtfsTime(startTimeSec + offsets[index].departureOffsetSec),
        stop_id: stopIds[index],
        stop_sequence: index + 1,
        pickup_type: Number(isPassingPoint),
        drop_off_type: Number(isPassingPoint),
      })),
    ),
    'shapes.txt': route.segments
      .flatMap((segment, index) => (index === 0 ? segment : segment.slice(1)))
      .map(([lon, lat], index) => ({
        shape_id: shapeId,
        shape_pt_lat: lat.toFixed(6),
        shape_pt_lon: lon.toFixed(6),
        shape_pt_sequence: index,
      })),
  };
}

function createStopRows(directions: RouteDirection[]): Row[] {
  const rows = directions.flatMap((direction) =>
    direction.route.patternStops.flatMap(({ stop }) => [
      createMemberStopRow(direction, stop),
      ...(direction.route.mode === 'rail' ? [createStationRow(stop)] : []),
    ]),
  );
  return [...new Map(rows.map((row) => [row.stop_id, row])).values()];
}

function createTranslationRows(operatorId: OperatorId, routes: SampleRoute[]): Row[] {
  const stops = new Set(routes.flatMap(({ patternStops }) => patternStops.map(({ stop }) => stop)));
  return [...stops].flatMap((stop) => {
    const key = { table_name: 'stops', field_name: 'stop_name', field_value: getFeedName(operatorId, stop) };
    return [
      { ...key, language: 'fr', translation: stop.name },
      { ...key, language: 'nl', translation: stop.nameNl },
    ];
  });
}

function reverseRoute(route: SampleRoute): SampleRoute {
  const segments = route.segments.map((segment) => segment.toReversed()).reverse();
  return { ...route, patternStops: route.patternStops.toReversed(), segments };
}

export function createGtfsTables(
  operatorId: OperatorId,
  routes: SampleRoute[],
  period: ServicePeriod,
): Tables {
  const directions = routes.flatMap((route, index): RouteDirection[] => [
    { operatorId, route, routeNumber: index + 1, directionId: 0 },
    { operatorId, route: reverseRoute(route), routeNumber: index + 1, directionId: 1 },
  ]);
  const tripTables = directions.map(createTripTables);
  const hasTranslations = operatorId === 'nmbs' || operatorId === 'stib';
  return {
    'agency.txt': [
      {
        agency_name: `Sample ${operatorId}`,
        agency_url: 'https://example.org',
        agency_timezone: BELGIAN_TIME_ZONE,
      },
    ],
    'calendar.txt': [
      {
        service_id: formatFeedId(operatorId, 'gc', 'daily'),
        ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
        start_date: formatGtfsDate(period.firstServiceDate),
        end_date: formatGtfsDate(period.lastServiceDate),
      },
    ],
    'routes.txt': routes.map(({ shortName, mode, color, patternStops }, index) => ({
      route_id: formatFeedId(operatorId, 'gr', index + 1),
      route_short_name: shortName,
      route_long_name: [patternStops[0], patternStops[patternStops.length - 1]]
        .map(({ stop }) => getFeedName(operatorId, stop))
        .join(' - '),
      route_type: ROUTE_TYPES[mode],
      route_color: color,
      route_text_color: getReadableTextColor(`#${color}`).slice(1),
    })),
    'stops.txt': createStopRows(directions),
    'trips.txt': tripTables.flatMap((tables) => tables['trips.txt']),
    'stop_times.txt': tripTables.flatMap((tables) => tables['stop_times.txt']),
    'shapes.txt': tripTables.flatMap((tables) => tables['shapes.txt']),
    ...(hasTranslations && { 'translations.txt': createTranslationRows(operatorId, routes) }),
  };
}
