import { MINUTE_SEC } from '@transit/core';
import { findCountdownMin } from '../../../ui';
import type { DepartureItem } from '../row/departureItems';

export const NEARBY_ROW_COUNT = 2;
/** A rider who runs needs about this share of the walking time. */
const RUNNING_TIME_SHARE = 0.5;

/** Returns the next departures that the rider can still reach, one per line and headsign. */
export function selectNearbyItems(
  items: readonly DepartureItem[],
  nowSec: number,
  walkSec: number = 0,
): DepartureItem[] {
  const runningMin = Math.round((walkSec * RUNNING_TIME_SHARE) / MINUTE_SEC);
  const itemsByDirection = new Map<string, DepartureItem>();
  for (const item of items) {
    const { display, route, headsign } = item;
    const remainingMin = findCountdownMin(display.time.liveSec, nowSec) ?? Infinity;
    const isTooSoon = display.state !== 'cancelled' && remainingMin < runningMin;
    // A cancelled departure must not hide the next one that runs.
    const direction = `${route.shortName} ${headsign} ${display.state === 'cancelled'}`;
    if (!isTooSoon && !itemsByDirection.has(direction)) itemsByDirection.set(direction, item);
  }
  return [...itemsByDirection.values()].slice(0, NEARBY_ROW_COUNT);
}
