import { MINUTE_SEC } from '@transit/core';
import type { StopWalk } from '../../raptor/query';
import { ArrivalRules } from '../../timetable/arrivalRules';
import type { StopIndex } from '../../timetable/indexes';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import type { TripAtStop } from '../../timetable/tripTransferRuleTable';
import { getTripAtAlighting, getTripAtBoarding } from '../journeys/createTransfer';
import type { Endpoint } from '../journeys/endpoint';
import { getAlighting, getBoarding, type EndpointWalk, type Ride, type Transfer } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { canBoardAt, getRoutingStopIndex } from '../network/routingStop';
import { getMinDurationSec, getTransferLength, listStopsInReach } from '../network/transferLength';
import { getStopWalks } from './routerInput';

/** Starts at the boarding stop at `startSec`. Walks are lengthened so that none reaches the missed trip in time. */
function createMissedStopOrigin(context: JourneyContext, missedRide: Ride, startSec: number): Endpoint {
  const { timetable, request } = context;
  const from = getRoutingStopIndex(timetable, getBoarding(missedRide));
  const walksByStop = new Map<StopIndex, EndpointWalk>();
  for (const to of listStopsInReach(context, from)) {
    const rule = { from, to, minTransferSec: from === to ? 0 : timetable.findMinTransferSec(from, to) };
    walksByStop.set(to, { endpoint: from, ...getTransferLength(context, rule, request.walkSpeedMps) });
  }
  for (const stopTime of missedRide.trip.stopTimes) {
    const walk = walksByStop.get(getRoutingStopIndex(timetable, stopTime));
    if (walk) walk.durationSec = Math.max(walk.durationSec, stopTime.departureSec + 1 - startSec);
  }
  return { location: from, walksByStop };
}

/** A rider at the stop of a missed departure, to whom the transfer rules of the previous ride still apply. */
export class MissedTransfer {
  /** The first second at which the rider can leave. */
  readonly startSec: number;
  /** Has the missed stop as its origin. */
  readonly context: JourneyContext;
  private readonly arrivalSec: number;
  private readonly arrivalStopIndex: StopIndex;
  private readonly rules: ArrivalRules;

  constructor(context: JourneyContext, { fromRide, toRide, slackSec }: Transfer) {
    const missedSec = getBoarding(toRide).departureSec;
    // A departure within the minute of the missed one would be shown with the same time.
    const nextMinuteSec = (Math.floor(missedSec / MINUTE_SEC) + 1) * MINUTE_SEC;
    this.startSec = Math.max(nextMinuteSec, missedSec - slackSec);
    this.context = { ...context, origin: createMissedStopOrigin(context, toRide, this.startSec) };
    this.arrivalSec = getAlighting(fromRide).arrivalSec;
    const arrival = getTripAtAlighting(context, fromRide);
    this.arrivalStopIndex = arrival.stopIndex;
    this.rules = new ArrivalRules(context.timetable, arrival);
  }

  getAccessWalks(): StopWalk[] {
    return getStopWalks(this.context, this.context.origin).flatMap((walk) => {
      const readySec = this.findReadySec(this.context.routerStops.getTripAtStop(walk.stopIndex));
      return readySec === undefined ? [] : { ...walk, durationSec: readySec - this.startSec };
    });
  }

  /** The router boards at the first stop along a trip that it can reach, which need not be the nearest. */
  boardAtNearestStop(ride: Ride): Ride {
    let nearestRide = ride;
    let nearestMeters = Infinity;
    for (let boardIndex = ride.boardIndex; boardIndex < ride.alightIndex; boardIndex++) {
      const candidate = { ...ride, boardIndex };
      const distanceMeters = this.findWalkMeters(candidate);
      if (distanceMeters === undefined || distanceMeters >= nearestMeters) continue;
      nearestRide = candidate;
      nearestMeters = distanceMeters;
    }
    return nearestRide;
  }

  /** Returns the distance to the boarding stop of `ride`, or undefined when the rider cannot board there in time. */
  private findWalkMeters(ride: Ride): number | undefined {
    const boarding = getBoarding(ride);
    const to = getTripAtBoarding(this.context, ride);
    const isInTime = (this.findReadySec(to) ?? Infinity) <= boarding.departureSec;
    if (!canBoardAt(boarding) || !isInTime) return undefined;
    return this.context.origin.walksByStop.get(to.stopIndex)?.distanceMeters;
  }

  /** Returns the epoch second from which the rider can board, or undefined when that is not possible. */
  private findReadySec(to: TripAtStop): number | undefined {
    const walk = this.context.origin.walksByStop.get(to.stopIndex);
    if (!walk) return undefined;
    const minTransferSec = this.rules.findMinTransferSec(to);
    if (minTransferSec === FORBIDDEN_TRANSFER_SEC) return undefined;

    const rule = { from: this.arrivalStopIndex, to: to.stopIndex, minTransferSec };
    const minDurationSec = getMinDurationSec(this.context.timetable, rule);
    return Math.max(this.startSec + walk.durationSec, this.arrivalSec + minDurationSec);
  }
}
