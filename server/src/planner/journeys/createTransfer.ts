import { ArrivalRules } from '../../timetable/arrivalRules';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import type { TripAtStop } from '../../timetable/tripTransferRuleTable';
import { getRoutingStopIndex, getTripAtStop } from '../network/routingStop';
import { getTransferLength } from '../network/transferLength';
import { getAlighting, getBoarding, type Ride, type Transfer } from './journey';
import type { JourneyContext } from './journeyContext';

/** A new timetable or a platform change can forbid a planned transfer, which must then be at risk. */
const MAX_FORBIDDEN_SLACK_SEC = -1;

export function getTripAtAlighting({ timetable }: JourneyContext, ride: Ride): TripAtStop {
  return getTripAtStop(timetable, ride.trip, getRoutingStopIndex(timetable, getAlighting(ride)));
}

export function getTripAtBoarding({ timetable }: JourneyContext, ride: Ride): TripAtStop {
  return getTripAtStop(timetable, ride.trip, getRoutingStopIndex(timetable, getBoarding(ride)));
}

export function createTransfer(context: JourneyContext, fromRide: Ride, toRide: Ride): Transfer {
  const from = getTripAtAlighting(context, fromRide);
  const to = getTripAtBoarding(context, toRide);
  const minTransferSec = new ArrivalRules(context.timetable, from).findMinTransferSec(to);
  const length = getTransferLength(
    context,
    { from: from.stopIndex, to: to.stopIndex, minTransferSec },
    context.request.walkSpeedMps,
  );
  const slackSec =
    getBoarding(toRide).departureSec - (getAlighting(fromRide).arrivalSec + length.durationSec);
  const isForbidden = minTransferSec === FORBIDDEN_TRANSFER_SEC;
  return {
    fromRide,
    toRide,
    ...length,
    slackSec: isForbidden ? Math.min(slackSec, MAX_FORBIDDEN_SLACK_SEC) : slackSec,
    isForbidden,
  };
}

export function isTransferPossible({ isForbidden, slackSec }: Transfer, minSlackSec: number): boolean {
  return !isForbidden && slackSec >= minSlackSec;
}
