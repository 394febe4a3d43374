import { getBoundsAround, type Alert, type PlanQuery } from '@transit/core';
import { findAlerts } from '../alerts/findAlerts';
import type { QueryContext } from '../realtime/queryContext';
import { getEndpointCoordinate } from '../streets/walkNetwork';
import { resolveEndpoint } from './journeys/endpoint';

const ENDPOINT_RADIUS_METERS = 1000;

/** Covers the operators at either end of a query, because one that is on strike appears in no itinerary. */
export function findOperatorWideAlerts(
  context: QueryContext,
  { from, to, time, modes, lang }: PlanQuery,
): Alert[] {
  const { timetable } = context;
  const { stops } = timetable;
  const stopIndexes = [from, to]
    .map((endpoint) => getEndpointCoordinate(stops, resolveEndpoint(timetable, endpoint)))
    .flatMap((coordinate) => stops.findIndexesInBounds(getBoundsAround(coordinate, ENDPOINT_RADIUS_METERS)))
    .filter((stopIndex) => stops.isServedMember(stopIndex, modes));
  const timeSec = time ?? context.nowSec;
  return findAlerts(context, { stopIndexes, fromSec: timeSec, toSec: timeSec }, lang).filter(
    ({ isOperatorWide }) => isOperatorWide,
  );
}
