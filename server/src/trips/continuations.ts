import { getTripStatus, type LiveTrip } from '../realtime/liveTrips/liveTrip';
import { inheritDelayIfContinuous, MAX_THROUGH_TRIP_LENGTH } from '../realtime/liveTrips/throughTrip';
import { isTimetableTrip } from '../realtime/liveTrips/tripKey';
import { getLiveTrip, type TripContext } from '../realtime/liveTrips/tripLookup';
import { getContinuations } from '../timetable/continuations';
import type { Timetable } from '../timetable/timetable';

function isReturnTrip({ stops }: Timetable, previousTrip: LiveTrip, trip: LiveTrip): boolean {
  const [previousGroupIndex, nextGroupIndex] = [previousTrip.stopTimes.at(-2), trip.stopTimes.at(1)].map(
    (stopTime) => stopTime && stops.getGroupIndex(stopTime.stopIndex),
  );
  return previousGroupIndex === nextGroupIndex;
}

/** An inherited delay is live data, and comes from the feed of `previousTrip`. */
function applyPreviousDelay(previousTrip: LiveTrip, trip: LiveTrip): LiveTrip {
  const delayedTrip = inheritDelayIfContinuous(previousTrip, trip);
  if (delayedTrip === trip) return trip;
  return {
    ...delayedTrip,
    status: getTripStatus(delayedTrip.stopTimes),
    feedTimestampSec: trip.feedTimestampSec ?? previousTrip.feedTimestampSec,
  };
}

/** Returns nothing for a train that splits, because the rider's carriage is unknown. */
function findContinuation(context: TripContext, trip: LiveTrip): LiveTrip | undefined {
  const { timetable } = context;
  if (!isTimetableTrip(trip)) return undefined;

  const candidates = getContinuations(timetable, trip)
    .map((instance) => getLiveTrip(context, instance))
    .filter((nextTrip) => !isReturnTrip(timetable, trip, nextTrip));
  return candidates.length === 1 ? applyPreviousDelay(trip, candidates[0]) : undefined;
}

/** Returns the trips that the vehicle of `trip` is to run next with riders aboard, cancelled ones included. */
export function listContinuations(context: TripContext, trip: LiveTrip): LiveTrip[] {
  const continuations: LiveTrip[] = [];
  while (continuations.length < MAX_THROUGH_TRIP_LENGTH - 1) {
    const continuation = findContinuation(context, continuations.at(-1) ?? trip);
    if (!continuation) break;
    continuations.push(continuation);
  }
  return continuations;
}
