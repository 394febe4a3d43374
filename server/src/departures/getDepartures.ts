import {
  DAY_SEC,
  DEPARTURE_WINDOW_SEC,
  formatIsoTime,
  type Departure,
  type DeparturesQuery,
  type DeparturesResponse,
} from '@transit/core';
import { getAlertReferences } from '../alerts/alertReferences';
import { findAlerts } from '../alerts/findAlerts';
import { createLiveResponse } from '../realtime/liveResponse';
import { describeTrip } from '../realtime/liveTrips/describeTrip';
import { isServed, type LiveStopTime } from '../realtime/liveTrips/liveTrip';
import { getPlatformCodes } from '../realtime/liveTrips/platformCodes';
import type { QueryContext } from '../realtime/queryContext';
import type { StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import { findDepartures, type LiveDeparture } from './findDepartures';

/** Longer than the summer holidays, during which some stops have no service. */
const NEXT_DEPARTURE_HORIZON_SEC = 128 * DAY_SEC;

/** Doubles the range each time, so that a busy stop at night does not collect a whole day of departures. */
function findNextDeparture(
  context: QueryContext,
  stopIndex: StopIndex,
  startSec: number,
): LiveDeparture | undefined {
  for (let lengthSec = DEPARTURE_WINDOW_SEC; lengthSec <= NEXT_DEPARTURE_HORIZON_SEC; lengthSec *= 2) {
    const departures = findDepartures(context, stopIndex, { startSec, endSec: startSec + lengthSec });
    const departure = departures.find(({ stopTime }) => isServed(stopTime));
    if (departure) return departure;
  }
  return undefined;
}

function findAssumedDelaySec({ status, departureSec, scheduledDepartureSec }: LiveStopTime): number | null {
  const isShifted = status === 'scheduled' && departureSec !== scheduledDepartureSec;
  return isShifted ? departureSec - scheduledDepartureSec : null;
}

/** The fields that differ from row to row come first, so that the others compress as one run. */
function formatDeparture(timetable: Timetable, { trip, stopTime }: LiveDeparture): Departure {
  return {
    scheduledTime: formatIsoTime(stopTime.scheduledDepartureSec),
    delaySec: stopTime.departureDelaySec,
    assumedDelaySec: findAssumedDelaySec(stopTime),
    status: stopTime.status,
    ...describeTrip(timetable, trip, stopTime),
    stopId: timetable.stops.getId(stopTime.stopIndex),
    stopSequence: stopTime.stopSequence,
    ...getPlatformCodes(timetable, stopTime),
  };
}

export function getDepartures(
  context: QueryContext,
  stopId: string,
  query: DeparturesQuery = {},
): DeparturesResponse {
  const { timetable } = context;
  const stopIndex = timetable.stops.getIndex(stopId);

  const startSec = query.time ?? context.nowSec;
  const endSec = startSec + DEPARTURE_WINDOW_SEC;
  const allDepartures = findDepartures(context, stopIndex, { startSec, endSec });
  const departures = allDepartures.slice(0, query.limit);
  const hasService = allDepartures.some(({ stopTime }) => isServed(stopTime));
  const nextDeparture = hasService ? undefined : findNextDeparture(context, stopIndex, endSec);

  const stopIndexes = timetable.stops.getMemberIndexes(stopIndex);
  const departingTrips = allDepartures.map(({ trip }) => trip);
  const alerts = findAlerts(
    context,
    { stopIndexes, departingTrips, fromSec: startSec, toSec: endSec },
    query.lang,
  );
  const alertReferences = getAlertReferences(timetable, alerts);
  const listedDepartures = nextDeparture ? [...departures, nextDeparture] : departures;
  const stops = timetable.stops.getStops([
    stopIndex,
    ...listedDepartures.map(({ stopTime }) => stopTime.stopIndex),
    ...alertReferences.stopIndexes,
  ]);
  return {
    ...createLiveResponse(context, stops[0].operatorIds),
    departures: departures.map((departure) => formatDeparture(timetable, departure)),
    nextDeparture: nextDeparture ? formatDeparture(timetable, nextDeparture) : null,
    alerts,
    routes: timetable.routes.getRoutes([
      ...listedDepartures.map(({ trip }) => trip.routeIndex),
      ...alertReferences.routeIndexes,
    ]),
    stops,
  };
}
