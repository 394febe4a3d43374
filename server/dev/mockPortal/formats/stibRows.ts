/** The rows of STIB's datasets, whose values are JSON inside strings. */
import { formatIsoTime, getHeadsign, MINUTE_SEC } from '@transit/core';
import { groupBy } from '../../../src/arrays/groupBy';
import type { StopIndex } from '../../../src/timetable/indexes';
import type { Timetable } from '../../../src/timetable/timetable';
import { createRandomSource } from '../../seededRandom';
import { getAlertText } from '../simulation/alertTexts';
import { simulateAlerts } from '../simulation/simulateAlerts';
import { findSegmentProgress, type SimulatedStopTime, type SimulatedTrip } from '../simulation/simulatedTrip';
import type { Simulation } from '../simulation/simulation';
import { formatLocalId } from './feedIds';

export type StibRow = Record<string, string | number>;

interface StibVehiclePosition {
  directionId: string;
  distanceFromPoint: number;
  pointId: string;
}

interface Arrival {
  trip: SimulatedTrip;
  stopTime: SimulatedStopTime;
}

const UNSERVED_DIRECTION_PROBABILITY = 0.19;
const UNSERVED_POINT_ID = '9999';
const ARRIVALS_PER_ROW = 2;

const NO_BOARDING_MESSAGE = { fr: 'Ne pas embarquer', nl: 'Niet instappen', en: 'Do not embark' };
const THEORETICAL_MESSAGE = { fr: 'Temps théorique', nl: 'Theoretische tijd', en: 'Theoretical time' };

function formatPointId({ stops }: Timetable, stopIndex: StopIndex): string {
  return formatLocalId(stops.getId(stopIndex)).replace(/(?<=^\d+)[A-Z]$/, '');
}

function findStibPosition(
  timetable: Timetable,
  trip: SimulatedTrip,
  nowSec: number,
): StibVehiclePosition | undefined {
  const progress = findSegmentProgress(trip, nowSec);
  if (!progress) return undefined;
  const { from, to, fraction } = progress;
  const segmentMeters =
    trip.route.mode === 'metro' ? 1 : Math.max(1, to.shapeDistanceMeters - from.shapeDistanceMeters);
  const isDirectionServed = createRandomSource(trip.tripIndex)('direction') >= UNSERVED_DIRECTION_PROBABILITY;
  const lastStopIndex = trip.stopTimes[trip.stopTimes.length - 1].stopIndex;
  return {
    directionId: isDirectionServed ? formatPointId(timetable, lastStopIndex) : UNSERVED_POINT_ID,
    distanceFromPoint: Math.ceil(segmentMeters * fraction),
    pointId: formatPointId(timetable, from.stopIndex),
  };
}

export function buildPositionRows(timetable: Timetable, trips: SimulatedTrip[], nowSec: number): StibRow[] {
  return [...groupBy(trips, (trip) => trip.route.shortName)].map(([lineid, lineTrips]) => ({
    lineid,
    vehiclepositions: JSON.stringify(
      lineTrips.flatMap((trip) => findStibPosition(timetable, trip, nowSec) ?? []),
    ),
  }));
}

function findMessage({ trip, stopTime }: Arrival): object | undefined {
  if (trip.isCancelled) return THEORETICAL_MESSAGE;
  return stopTime === trip.stopTimes.at(-1) ? NO_BOARDING_MESSAGE : undefined;
}

function getDestination({ trips }: Timetable, trip: SimulatedTrip): object {
  const headsigns = trips.getHeadsigns(trip.tripIndex);
  return { fr: getHeadsign(headsigns, 'fr').toUpperCase(), nl: getHeadsign(headsigns, 'nl').toUpperCase() };
}

/** An expected time is the current time plus whole minutes. An entry without a destination pads a short row. */
export function buildWaitingTimeRows(
  timetable: Timetable,
  trips: SimulatedTrip[],
  nowSec: number,
): StibRow[] {
  const destinationByTrip = new Map(trips.map((trip) => [trip, getDestination(timetable, trip)]));
  const arrivals = trips
    .flatMap((trip) => trip.stopTimes.map((stopTime): Arrival => ({ trip, stopTime })))
    .filter(({ stopTime }) => stopTime.departureSec >= nowSec);
  const arrivalLists = groupBy(
    arrivals,
    ({ trip, stopTime }) => `${trip.route.shortName}/${stopTime.stopIndex}`,
  );

  return [...arrivalLists.values()].map((stopArrivals) => {
    const lineId = stopArrivals[0].trip.route.shortName;
    const passingTimes = stopArrivals
      .sort((first, second) => first.stopTime.arrivalSec - second.stopTime.arrivalSec)
      .slice(0, ARRIVALS_PER_ROW)
      .map((arrival) => {
        const waitMin = Math.max(0, Math.round((arrival.stopTime.arrivalSec - nowSec) / MINUTE_SEC));
        return {
          destination: destinationByTrip.get(arrival.trip),
          expectedArrivalTime: formatIsoTime(nowSec + waitMin * MINUTE_SEC),
          lineId,
          message: findMessage(arrival),
        };
      });
    const paddingEntry = { expectedArrivalTime: formatIsoTime(nowSec), lineId };
    return {
      pointid: formatPointId(timetable, stopArrivals[0].stopTime.stopIndex),
      lineid: lineId,
      passingtimes: JSON.stringify([...passingTimes, paddingEntry].slice(0, ARRIVALS_PER_ROW)),
    };
  });
}

/** A notice has no title and no period. Unlike the other datasets, its stop ids keep their letter suffix. */
export function buildNoticeRows(simulation: Simulation, nowSec: number): StibRow[] {
  const { timetable } = simulation;
  return simulateAlerts(simulation, 'stib', nowSec).map((alert) => ({
    content: JSON.stringify([{ text: [getAlertText(timetable, alert).description], type: 'Description' }]),
    type: 'LongText',
    lines: JSON.stringify([{ id: alert.route.shortName }]),
    priority: 5,
    points: JSON.stringify(
      alert.stopIndexes.map((stopIndex) => ({ id: formatLocalId(timetable.stops.getId(stopIndex)) })),
    ),
  }));
}
