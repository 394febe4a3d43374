/** TEC publishes an alert for each cancelled trip, thousands on a strike day. Riders get one per route. */
import { formatClockTime, getBelgianDate, type ActivePeriod, type TranslatedText } from '@transit/core';
import bindings from 'gtfs-realtime-bindings';
import type { AlertEntity } from '../../realtime/alertDecoding/alertEntities';
import { mapTranslations } from '../../realtime/alertDecoding/alertText';
import {
  findSelectorRouteId,
  readGtfsAlert,
  type AlertSource,
} from '../../realtime/alertDecoding/readGtfsAlert';
import type { FeedAlert } from '../../realtime/alerts/feedAlert';
import { matchTripInstance } from '../../realtime/apply/matchTrip';
import { readTripDescriptor } from '../../realtime/gtfs/readTripDescriptor';

const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { NO_SERVICE } = bindings.transit_realtime.Alert.Effect;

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
  label: string;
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

  const { tripIndex, serviceDay } = instance;
  const departureSec = serviceDay.startSec + trips.getDepartureTimeSec(tripIndex, 0);
  const [, month, day] = getBelgianDate(departureSec).split('-');
  const origin = stops.getNames(patterns.getStopIndex(trips.getPatternIndex(tripIndex), 0)).localName;
  const { headsign } = trips.getHeadsigns(tripIndex);
  return { departureSec, label: `${day}/${month} ${formatClockTime(departureSec)} ${origin} → ${headsign}` };
}

/** Lists the trips in order of time, and uses TEC's text for a trip that the timetable lacks. */
function listCancelledTrips(alerts: FeedAlert[], trips: (CancelledTrip | undefined)[]): TranslatedText {
  const labels = trips
    .filter((trip) => trip !== undefined)
    .sort((a, b) => a.departureSec - b.departureSec)
    .map(({ label }) => label);
  const unmatchedAlerts = alerts.filter((_alert, index) => trips[index] === undefined);
  return mapTranslations(alerts[0].header, (_header, language) => {
    const feedTexts = unmatchedAlerts.flatMap(({ description }) => description[language] ?? []);
    return [...new Set([...labels, ...feedTexts])].join('\n');
  });
}

function mergeActivePeriods(alerts: FeedAlert[]): ActivePeriod[] {
  if (alerts.some(({ activePeriods }) => activePeriods.length === 0)) return [];
  const periods = alerts.flatMap(({ activePeriods }) => activePeriods);
  return [...new Map(periods.map((period) => [JSON.stringify(period), period])).values()];
}

export function foldCancellations(routeId: string, entities: AlertEntity[], source: AlertSource): FeedAlert {
  const alerts = entities.map((entity) => readGtfsAlert(entity, source));
  const trips = entities.map((entity) => findCancelledTrip(entity, source));
  return {
    id: `${routeId}:cancellations`,
    informedEntities: [{ routeId }],
    header: alerts[0].header,
    description: listCancelledTrips(alerts, trips),
    // The route's other trips still run, so TEC's NO_SERVICE would overstate it.
    effect: 'REDUCED_SERVICE',
    activePeriods: mergeActivePeriods(alerts),
  };
}
