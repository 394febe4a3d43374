import { HOUR_SEC, MINUTE_SEC, transitModeSchema } from '@transit/core';
import { DistinctStrings } from '../../src/arrays/distinctStrings';
import { groupBy } from '../../src/arrays/groupBy';
import { NO_INDEX } from '../../src/arrays/indexLists';
import type { OperatorFeed } from '../../src/importer/build/operatorFeed';
import { createFeedShape } from '../../src/importer/gtfs/feedShape';
import {
  NO_TRAVELED_DISTANCE,
  type FeedRoute,
  type FeedStop,
  type StopTransfer,
} from '../../src/importer/gtfs/gtfsFeed';
import { PatternCollector, type StopTimeRecord } from '../../src/importer/gtfs/patternCollector';
import {
  createBilingualNames,
  createMonolingualNames,
  type OfficialNames,
  type StopLabel,
} from '../../src/importer/names/stopLabel';
import {
  NO_DIRECTION_ID,
  CAN_ALIGHT_FLAG,
  CAN_BOARD_FLAG,
  FORBIDDEN_TRANSFER_SEC,
  type TripTransferRule,
} from '../../src/timetable/timetableData';
import { TEST_SERVICE_DATE } from '../testTime';
import type { TextStop, TextTimetable, TextTransfer, TextTrip } from './parseTimetableText';

const FLAGS_BY_CELL_SUFFIX: Record<string, number> = { ')': 0, b: CAN_BOARD_FLAG, a: CAN_ALIGHT_FLAG };

function parseNames(text: string): OfficialNames {
  const [name, nameNl] = text.split(' / ');
  return nameNl ? createBilingualNames(name, nameNl) : createMonolingualNames(name);
}

function createLabel(stopId: string, { options }: TextStop): StopLabel {
  const aliases = (options.aliases?.split(',') ?? []).map((alias) => alias.split(':'));
  return {
    ...parseNames(options.name ?? options.station ?? stopId),
    aliases: aliases.map(([language, name]) => ({ language, name })),
    locality: options.locality ?? '',
    platformCode: options.platform ?? '',
  };
}

function createStops(
  textStops: [string, TextStop][],
): Pick<OperatorFeed, 'stops' | 'stopLabels' | 'stations' | 'stationLabels'> {
  const stationIds = [...new Set(textStops.flatMap(([, { options }]) => options.station ?? []))];
  const stopLabels = textStops.map(([id, stop]) => createLabel(id, stop));
  const stops = textStops.map(([id, { lat, lon, options }]) => ({
    id,
    name: id,
    translations: {},
    lat,
    lon,
    stationIndex: stationIds.indexOf(options.station ?? ''),
    platformCode: '',
    wheelchairCode: Number(options.wheelchair ?? 0),
  }));
  const firstPlatformIndexes = stationIds.map((_, index) =>
    stops.findIndex((stop) => stop.stationIndex === index),
  );
  return {
    stops,
    stopLabels,
    stations: firstPlatformIndexes.map((stopIndex, index) => ({
      ...stops[stopIndex],
      id: stationIds[index],
    })),
    stationLabels: firstPlatformIndexes.map((stopIndex) => ({ ...stopLabels[stopIndex], platformCode: '' })),
  };
}

function createRoute({ options }: TextTrip): FeedRoute {
  return {
    id: options.route,
    shortName: options.line ?? options.route,
    longName: '',
    mode: transitModeSchema.parse(options.mode ?? (options.operator === 'nmbs' ? 'rail' : 'bus')),
    color: options.color ?? null,
    textColor: null,
  };
}

/** Returns the one or two times in a cell such as `10:05/10:07:30`. */
function parseCellTimesSec(cell: string): number[] {
  return [...cell.matchAll(/(\d+):(\d\d)(?::(\d\d))?/g)].map(
    ([, hours, minutes, seconds = '0']) =>
      Number(hours) * HOUR_SEC + Number(minutes) * MINUTE_SEC + Number(seconds),
  );
}

function createStopTimes({ stopTimes, options }: TextTrip, stops: FeedStop[]): StopTimeRecord[] {
  const stopSequences = options.sequences?.split(',').map(Number);
  return stopTimes.map(({ stopId, cell }, position) => {
    const [arrivalSec, departureSec = arrivalSec] = parseCellTimesSec(cell);
    return {
      stopIndex: stops.findIndex(({ id }) => id === stopId),
      stopSequence: stopSequences?.[position] ?? position + 1,
      flags: FLAGS_BY_CELL_SUFFIX[cell.slice(-1)] ?? CAN_BOARD_FLAG | CAN_ALIGHT_FLAG,
      headsignIndex: NO_INDEX,
      arrivalSec,
      departureSec,
      traveledDistance: NO_TRAVELED_DISTANCE,
    };
  });
}

function createTransfer(
  { fromId, toId, rule }: TextTransfer,
  stops: FeedStop[],
  stations: FeedStop[],
): StopTransfer {
  const findStopIndexes = (id: string) =>
    [...stops.keys()].filter(
      (index) => stops[index].id === id || stations[stops[index].stationIndex]?.id === id,
    );
  return {
    fromStopIndexes: findStopIndexes(fromId),
    toStopIndexes: findStopIndexes(toId),
    minTransferSec: rule === 'forbidden' ? FORBIDDEN_TRANSFER_SEC : Number(rule),
  };
}

function isTripRule({ options }: TextTransfer): boolean {
  return Object.keys(options).length > 0;
}

function createTripTransferRules(
  timetable: TextTimetable,
  stops: FeedStop[],
  stations: FeedStop[],
): TripTransferRule[] {
  return timetable.transfers.filter(isTripRule).map((transfer) => {
    const { fromStopIndexes, toStopIndexes, minTransferSec } = createTransfer(transfer, stops, stations);
    const { fromTrip, fromRoute, toTrip, toRoute } = transfer.options;
    return {
      from: { stopIndexes: fromStopIndexes, tripId: fromTrip, routeId: fromRoute },
      to: { stopIndexes: toStopIndexes, tripId: toTrip, routeId: toRoute },
      minTransferSec,
    };
  });
}

/** A stop belongs to every operator that serves it. An unserved one belongs to the first, unless it names one. */
function getOperatorStops({ stops, trips }: TextTimetable, operatorId: string): [string, TextStop][] {
  return [...stops].filter(([id, { options }]) => {
    const servingTrips = trips.filter(({ stopTimes }) => stopTimes.some(({ stopId }) => stopId === id));
    if (servingTrips.length === 0) return operatorId === (options.operator ?? trips[0].options.operator);
    return servingTrips.some((trip) => trip.options.operator === operatorId);
  });
}

function createFeed(timetable: TextTimetable, operatorId: string, trips: TextTrip[]): OperatorFeed {
  const { stops, stations, ...labels } = createStops(getOperatorStops(timetable, operatorId));
  const routes = [...groupBy(trips, ({ options }) => options.route).values()].map(([trip]) =>
    createRoute(trip),
  );
  const [services, headsigns, shapes] = [new DistinctStrings(), new DistinctStrings(), new DistinctStrings()];
  const patternCollector = new PatternCollector();
  for (const trip of trips) {
    const { options } = trip;
    const stopTimes = createStopTimes(trip, stops);
    const shape =
      timetable.shapes.get(options.shape ?? '') ?? stopTimes.map(({ stopIndex }) => stops[stopIndex]);
    const shapeKey = JSON.stringify(shape.map(({ lat, lon }) => [lon, lat]));
    const tripRecord = {
      id: trip.id,
      routeIndex: routes.findIndex(({ id }) => id === options.route),
      shapeIndex: options.shape === 'none' ? NO_INDEX : shapes.add(shapeKey),
      serviceIndex: services.add(options.dates ?? TEST_SERVICE_DATE),
      headsignIndex: options.headsign ? headsigns.add(options.headsign) : NO_INDEX,
      trainNumber: options.number ?? '',
      blockId: options.block ?? '',
      directionId: Number(options.direction ?? NO_DIRECTION_ID),
      wheelchairCode: Number(options.wheelchair ?? 0),
    };
    patternCollector.addTrip(tripRecord, stopTimes);
  }
  return {
    operatorId,
    datasetDate: null,
    stops,
    stations,
    ...labels,
    routes,
    serviceDates: services.values.map((dates) => dates.split(',').sort()),
    ...patternCollector.getResult(),
    headsigns: headsigns.values.map((text) => ({ text, translations: {} })),
    headsignNames: headsigns.values.map(parseNames),
    shapes: shapes.values.map((shapeKey) => createFeedShape(JSON.parse(shapeKey))),
    stopTransfers: timetable.transfers
      .filter((transfer) => !isTripRule(transfer))
      .map((transfer) => createTransfer(transfer, stops, stations)),
    tripTransferRules: createTripTransferRules(timetable, stops, stations),
    inSeatTransfers: trips.flatMap(({ id, options }) =>
      options.linkedTrip ? { fromTripId: id, toTripId: options.linkedTrip, isAllowed: true } : [],
    ),
    headwayPeriods: [],
  };
}

export function createTextFeeds(timetable: TextTimetable): OperatorFeed[] {
  return [...groupBy(timetable.trips, ({ options }) => options.operator)].map(([operatorId, trips]) =>
    createFeed(timetable, operatorId, trips),
  );
}
