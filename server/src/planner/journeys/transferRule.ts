import { getTripId, type LiveTrip } from '../../realtime/liveTrips/liveTrip';
import type { StopIndex } from '../../timetable/indexes';
import { stripRunSuffix } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import type { TripAtStop } from '../../timetable/tripTransferRuleTable';
import { getAlighting, getBoarding, type Ride } from './journey';

function getTripAtStop(timetable: Timetable, trip: LiveTrip, stopIndex: StopIndex): TripAtStop {
  return {
    stopIndex,
    tripId: stripRunSuffix(getTripId(timetable, trip)),
    routeId: timetable.routes.getRoute(trip.routeIndex).id,
  };
}

/** Returns the `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC` of a rule for the two trips or their routes. */
export function findTripMinTransferSec(
  timetable: Timetable,
  fromRide: Ride,
  toRide: Ride,
): number | undefined {
  const { stopIndex } = getAlighting(fromRide);
  if (!timetable.tripTransferRules.hasRulesFrom(stopIndex)) return undefined;
  return timetable.tripTransferRules.findMinTransferSec(
    getTripAtStop(timetable, fromRide.trip, stopIndex),
    getTripAtStop(timetable, toRide.trip, getBoarding(toRide).stopIndex),
  );
}
