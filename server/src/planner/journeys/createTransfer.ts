import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import { getMinDurationSec } from '../network/routingData';
import { getRoutingStopIndex } from '../network/routingStop';
import { getAlighting, getBoarding, type Ride, type Transfer } from './journey';
import type { JourneyContext } from './journeyContext';
import { findTripMinTransferSec } from './transferRule';

/** A new timetable or a platform change can forbid a planned transfer, which must then be at risk. */
const MAX_FORBIDDEN_SLACK_SEC = -1;

export function createTransfer(context: JourneyContext, fromRide: Ride, toRide: Ride): Transfer {
  const { timetable, transferTable, request } = context;
  const alighting = getAlighting(fromRide);
  const boarding = getBoarding(toRide);
  const from = getRoutingStopIndex(timetable, alighting);
  const to = getRoutingStopIndex(timetable, boarding);
  const walk = transferTable.getWalkLength(from, to, request.walkSpeedMps);
  const minTransferSec =
    findTripMinTransferSec(timetable, fromRide, toRide) ?? timetable.findMinTransferSec(from, to) ?? 0;
  const durationSec = Math.max(walk.durationSec, getMinDurationSec(minTransferSec));
  const slackSec = boarding.departureSec - (alighting.arrivalSec + durationSec);
  const transfer = { fromRide, toRide, distanceMeters: walk.distanceMeters, durationSec, slackSec };
  if (minTransferSec === FORBIDDEN_TRANSFER_SEC) {
    return { ...transfer, slackSec: Math.min(slackSec, MAX_FORBIDDEN_SLACK_SEC), restriction: 'forbidden' };
  }
  return durationSec > walk.durationSec ? { ...transfer, restriction: 'minTransferTime' } : transfer;
}

export function isTransferPossible({ restriction, slackSec }: Transfer, minSlackSec: number): boolean {
  return restriction !== 'forbidden' && slackSec >= minSlackSec;
}
