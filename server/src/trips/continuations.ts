import { describeTrip } from '../realtime/liveTrips/describeTrip';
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

/** Of a train that splits, returns the one part that keeps its number, else the one that keeps its headsign. */
function findMainPart(
  timetable: Timetable,
  trip: LiveTrip,
  parts: readonly LiveTrip[],
): LiveTrip | undefined {
  const description = describeTrip(timetable, trip);
  return (['tripShortName', 'headsign'] as const)
    .map((field) =>
      parts.filter(
        (part) => description[field] && describeTrip(timetable, part)[field] === description[field],
      ),
    )
    .find((matchingParts) => matchingParts.length === 1)
    ?.at(0);
}

function findContinuation(context: TripContext, trip: LiveTrip): LiveTrip | undefined {
  const { timetable } = context;
  if (!isTimetableTrip(trip)) return undefined;

  const candidates = getContinuations(timetable, trip)
    .map((instance) => getLiveTrip(context, instance))
    .filter((nextTrip) => !isReturnTrip(timetable, trip, nextTrip));
  const continuation = candidates.length === 1 ? candidates[0] : findMainPart(timetable, trip, candidates);
  return continuation && applyPreviousDelay(trip, continuation);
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
