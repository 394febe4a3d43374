import { MINUTE_SEC, type Leg, type Route } from '@transit/core';
import { getRoute } from '../../../api/references';
import { getArrivalDisplay, getDepartureDisplay, getDisplayedWalkSec } from '../itinerary/displayedTimes';
import { getTransitLegs, isTransferLeg, type ItineraryData } from '../itinerary/itineraryData';
import { getTransferArithmetic } from '../itinerary/transferArithmetic';

/** With more vehicles than this, the walks between them do not fit on one line of a small phone. */
const MAX_DETAILED_VEHICLE_COUNT = 2;

export type LegSegment = { durationSec: number } & (
  | { type: 'walk' }
  | { type: 'wait' }
  | { type: 'transit'; route: Route; hasAlert: boolean; isCancelled: boolean }
);

function buildSegmentsOfLeg(data: ItineraryData, leg: Leg): LegSegment[] {
  if (leg.mode !== 'walk') {
    const departure = getDepartureDisplay(leg);
    return [
      {
        type: 'transit',
        durationSec: Math.max(MINUTE_SEC, getArrivalDisplay(leg).liveSec - departure.liveSec),
        route: getRoute(data, leg.routeId),
        hasAlert: leg.alertIds.length > 0,
        isCancelled: departure.state === 'cancelled',
      },
    ];
  }
  if (!isTransferLeg(leg)) return [{ type: 'walk', durationSec: getDisplayedWalkSec(leg) }];

  const { availableSec, walkSec, slackSec } = getTransferArithmetic(data.itinerary, leg);
  if (getTransitLegs(data.itinerary).length > MAX_DETAILED_VEHICLE_COUNT)
    return [{ type: 'wait', durationSec: availableSec }];
  return [
    { type: 'walk', durationSec: walkSec },
    { type: 'wait', durationSec: slackSec },
  ];
}

export function buildLegSegments(data: ItineraryData): LegSegment[] {
  return data.itinerary.legs
    .flatMap((leg) => buildSegmentsOfLeg(data, leg))
    .filter(({ durationSec }) => durationSec > 0);
}
