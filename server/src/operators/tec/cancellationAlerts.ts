/** TEC publishes an alert for each cancelled trip, thousands on a strike day. Riders get one per route. */
import { formatClockTime, getBelgianDate, type ActivePeriod, type TranslatedText } from '@transit/core';
import bindings from 'gtfs-realtime-bindings';
import {
  readActivePeriods,
  readGtfsAlert,
  type AlertEntity,
  type AlertSource,
} from '../../realtime/alertDecoding/readGtfsAlert';
import { findSelectorRouteId, readInformedEntities } from '../../realtime/alertDecoding/readInformedEntities';
import type { FeedAlert } from '../../realtime/alerts/feedAlert';
import { matchTripInstance } from '../../realtime/apply/matchTrip';
import { readTripDescriptor } from '../../realtime/gtfs/readTripDescriptor';
import { getScheduledTimeRange } from '../../realtime/liveTrips/scheduledTrip';

const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { NO_SERVICE } = bindings.transit_realtime.Alert.Effect;

/** A strike cancels hundreds of trips on a busy route. Departure lists show each of them. */
const MAX_LISTED_TRIP_COUNT = 10;

/** Returns nothing unless the alert cancels a single trip. */
export function findCancellationRouteId({ alert }: AlertEntity, source: AlertSource): string | undefined {
  if (alert.informedEntity?.length !== 1) return undefined;
  const [selector] = alert.informedEntity;
  if (!selector.trip || selector.stopId) return undefined;
  const isCancellation = selector.trip.scheduleRelationship === CANCELED || alert.effect === NO_SERVICE;
  return isCancellation ? findSelectorRouteId(selector, source) : undefined;
}

interface CancelledTrip {
  departureSec: number;
  arrivalSec: number;
  label: string;
}

interface Cancellation {
  entity: AlertEntity;
  /** Absent when the timetable lacks it. */
  trip: CancelledTrip | undefined;
}

/** TEC's own text names an internal trip number, whereas a rider knows "23/11 05:13 Mons Gare → Dour Place". */
function findCancelledTrip(
  { alert }: AlertEntity,
  { timetable, nowSec, getPublicId }: AlertSource,
): CancelledTrip | undefined {
  const { patterns, stops, trips } = timetable;
  const descriptor = readTripDescriptor(alert.informedEntity?.[0].trip ?? {}, getPublicId);
  const instance = matchTripInstance(timetable, descriptor, nowSec);
  if (!instance) return undefined;

  const { tripIndex } = instance;
  const { startSec: departureSec, endSec: arrivalSec } = getScheduledTimeRange(timetable, instance);
  const [, month, day] = getBelgianDate(departureSec).split('-');
  const origin = stops.getNames(patterns.getStopIndex(trips.getPatternIndex(tripIndex), 0)).localName;
  const { headsign } = trips.getHeadsigns(tripIndex);
  return {
    departureSec,
    arrivalSec,
    label: `${day}/${month} ${formatClockTime(departureSec)} ${origin} → ${headsign}`,
  };
}

function formatTripList(lines: string[]): string {
  const omittedCount = lines.length - MAX_LISTED_TRIP_COUNT;
  const text = lines.slice(0, MAX_LISTED_TRIP_COUNT).join('\n');
  return omittedCount > 0 ? `${text}\n… (+${omittedCount})` : text;
}

/** Lists the trips in order of time, and uses TEC's text for a trip that the timetable lacks. */
function listCancelledTrips(
  cancellations: Cancellation[],
  languages: string[],
  source: AlertSource,
): TranslatedText {
  const labels = cancellations
    .flatMap(({ trip }) => trip ?? [])
    .sort((first, second) => first.departureSec - second.departureSec)
    .map(({ label }) => label);
  const feedDescriptions = cancellations
    .filter(({ trip }) => trip === undefined)
    .map(({ entity }) => readGtfsAlert(entity, source).description);
  return Object.fromEntries(
    languages.map((language) => {
      const feedTexts = feedDescriptions.flatMap((description) => description[language] ?? []);
      return [language, formatTripList([...new Set([...labels, ...feedTexts])])];
    }),
  );
}

function mergeActivePeriods(cancellations: Cancellation[]): ActivePeriod[] {
  const periodLists = cancellations.map(({ entity }) => readActivePeriods(entity.alert));
  if (periodLists.some((periods) => periods.length === 0)) return [];
  return [...new Map(periodLists.flat().map((period) => [JSON.stringify(period), period])).values()];
}

/** TEC keeps a cancellation all day. This omits the trips that would have ended, and returns nothing when none is left. */
export function mergeCancellations(
  routeId: string,
  entities: AlertEntity[],
  source: AlertSource,
): FeedAlert | undefined {
  const cancellations = entities
    .map((entity) => ({ entity, trip: findCancelledTrip(entity, source) }))
    .filter(({ trip }) => trip === undefined || trip.arrivalSec >= source.nowSec);
  if (cancellations.length === 0) return undefined;

  const { header } = readGtfsAlert(entities[0], source);
  const activePeriods = mergeActivePeriods(cancellations);
  return {
    id: `${routeId}:cancellations`,
    informedEntities: cancellations
      .flatMap(({ entity }) => entity.alert.informedEntity ?? [])
      .flatMap((selector) => readInformedEntities(selector, activePeriods.length > 0, source)),
    header,
    description: listCancelledTrips(cancellations, Object.keys(header), source),
    // The route's other trips still run, so TEC's NO_SERVICE would overstate it.
    effect: 'REDUCED_SERVICE',
    activePeriods,
  };
}
