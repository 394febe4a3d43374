import { ABSENT_TRANSIT_FIELDS, encodePolyline, type WalkLeg } from '@transit/core';
import { getEndpointCoordinate, StraightLineNetwork, type WalkEndpoint } from '../../streets/walkNetwork';
import type { JourneyContext } from '../journeys/journeyContext';
import type { WalkLength } from '../network/walkLength';
import { addSeconds, formatLegTimes, type LegTime } from './legTimes';

/** After a platform change, the drawn walk can be longer than the measured one. */
const GEOMETRY_TOLERANCE_METERS = 200;

export interface ItineraryContext extends JourneyContext {
  /** Whether legs include their geometry and intermediate stops. */
  hasDetails: boolean;
}

interface Walk {
  from: WalkEndpoint;
  to: WalkEndpoint;
  length: WalkLength;
  departure: LegTime;
}

function getGeometry({ timetable, walkRouter }: JourneyContext, { from, to, length }: Walk): string {
  const { geometry } =
    walkRouter.findWalk(from, to, length.distanceMeters + GEOMETRY_TOLERANCE_METERS) ??
    new StraightLineNetwork(timetable.stops).getWalk(from, to);
  return encodePolyline(geometry);
}

export function createWalkLeg(context: ItineraryContext, walk: Walk): WalkLeg {
  const { stops } = context.timetable;
  const { from, to, length, departure } = walk;
  return {
    mode: 'walk',
    fromStopId: typeof from === 'number' ? stops.getId(from) : null,
    toStopId: typeof to === 'number' ? stops.getId(to) : null,
    from: getEndpointCoordinate(stops, from),
    to: getEndpointCoordinate(stops, to),
    geometry: context.hasDetails ? getGeometry(context, walk) : null,
    walkMeters: length.distanceMeters,
    walkSec: length.durationSec,
    transferStatus: null,
    slackSec: null,
    fallbackDeparture: null,
    ...ABSENT_TRANSIT_FIELDS,
    ...formatLegTimes(departure, addSeconds(departure, length.durationSec)),
  };
}
