import { munkres } from 'munkres';
import { groupBy } from '../../../arrays/groupBy';
import type { TripKey } from '../../../realtime/liveTrips/tripKey';
import type { Timetable } from '../../../timetable/timetable';
import { getStibNetwork } from '../live/network';
import type { ObservedVehicle } from '../live/vehiclePositions';
import {
  getAssignmentCost,
  isAwaitingDeparture,
  OTHER_DESTINATION_COST,
  UNASSIGNED_COST,
  type Assignment,
} from './assignmentCost';
import { findMatchableTrips, isMatchableDelay, MAX_DELAY_SEC, type MatchableTrip } from './matchableTrips';
import { getTripLocation, type TripLocation } from './tripLocation';

export interface PositionPoll {
  vehicles: ObservedVehicle[];
  observedAtSec: number;
}

/** Includes trips whose vehicle has disappeared, so that they are not given to another vehicle. */
export type Assignments = ReadonlyMap<TripKey, Assignment>;

interface VehicleMatch {
  vehicle: ObservedVehicle;
  trip: MatchableTrip;
  location: TripLocation;
  cost: number;
}

/** Returns, for each of `trips`, the cheapest way in which `vehicle` can be running it. */
function listPossibleMatches(
  timetable: Timetable,
  vehicle: ObservedVehicle,
  trips: MatchableTrip[],
  previousAssignments: Assignments,
  nowSec: number,
): (VehicleMatch | undefined)[] {
  const { pointId, distanceMeters, destinationPointId } = vehicle;
  const isDestinationScheduled = trips.some(
    ({ pattern }) => pattern.lastPointId === destinationPointId && pattern.positionsByPointId.has(pointId),
  );
  return trips.map((trip) => {
    const hasOtherDestination = isDestinationScheduled && trip.pattern.lastPointId !== destinationPointId;
    return trip.pattern.positionsByPointId
      .get(pointId)
      ?.map((position) => getTripLocation(timetable, trip, position, distanceMeters))
      .filter((location) => isMatchableDelay(nowSec - location.scheduledSec))
      .map((location) => {
        const cost = getAssignmentCost(timetable, trip, location, previousAssignments.get(trip.key), nowSec);
        return { vehicle, trip, location, cost: cost + (hasOtherDestination ? OTHER_DESTINATION_COST : 0) };
      })
      .sort((first, second) => first.cost - second.cost)
      .at(0);
  });
}

/** Selects at most one match per vehicle (row) and per trip (column), at the least total cost. */
function selectMatches(possibleMatches: (VehicleMatch | undefined)[][]): VehicleMatch[] {
  const costs = possibleMatches.map((row) =>
    row.map((match) => Math.min(match?.cost ?? Infinity, UNASSIGNED_COST)),
  );
  return munkres(costs)
    .flatMap(([row, column]) => possibleMatches[row][column] ?? [])
    .filter(({ cost }) => cost < UNASSIGNED_COST);
}

/** A vehicle at a terminus could be ending or starting any of several trips, unless it was tracked to there. */
function isUnambiguousMatch({ trip, location }: VehicleMatch, previous: Assignment | undefined): boolean {
  if (location.position < trip.pattern.lastPosition) return !isAwaitingDeparture(location);
  return previous !== undefined && previous.position < trip.pattern.lastPosition;
}

/** Returns the trip of each vehicle that has one, and the assignments to pass in with the next poll. */
export function matchVehicles(
  { vehicles, observedAtSec }: PositionPoll,
  timetable: Timetable,
  previousAssignments: Assignments,
): { matches: VehicleMatch[]; assignments: Assignments } {
  const matches = [...groupBy(vehicles, ({ lineId }) => lineId)]
    .flatMap(([lineId, lineVehicles]) => {
      const line = getStibNetwork(timetable).lines.get(lineId);
      const trips = line ? findMatchableTrips(timetable, line, observedAtSec, observedAtSec) : [];
      return selectMatches(
        lineVehicles.map((vehicle) =>
          listPossibleMatches(timetable, vehicle, trips, previousAssignments, observedAtSec),
        ),
      );
    })
    .filter((match) => isUnambiguousMatch(match, previousAssignments.get(match.trip.key)));

  const assignments = new Map(
    [...previousAssignments].filter(
      ([, assignment]) => observedAtSec - assignment.observedAtSec <= MAX_DELAY_SEC,
    ),
  );
  for (const { trip, location } of matches) {
    assignments.set(trip.key, {
      tripIndex: trip.tripIndex,
      serviceDay: trip.serviceDay,
      ...location,
      observedAtSec,
    });
  }
  return { matches, assignments };
}
