/** TEC writes `direction_id` 0 in a selector that has no direction, even beside a trip of direction 1. */
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { restrictUnlocatedAlert } from '../../realtime/alertDecoding/alertScope';
import {
  readGtfsAlert,
  type AlertEntity,
  type AlertSource,
} from '../../realtime/alertDecoding/readGtfsAlert';
import type { FeedAlert } from '../../realtime/alerts/feedAlert';
import { findNumber } from '../../realtime/gtfs/feedMessage';

type Selector = transit_realtime.IEntitySelector;

/** A direction needs a route, so this selector has lost its location and does not mean "all buses". */
function isUnlocated(selector: Selector): boolean {
  const { routeId, trip, stopId } = selector;
  return findNumber(selector, 'directionId') !== undefined && !routeId && !trip && !stopId;
}

function omitDefaultDirection({ directionId, ...fields }: Selector): Selector {
  return directionId ? { ...fields, directionId } : fields;
}

export function readTecAlert({ id, alert }: AlertEntity, source: AlertSource): FeedAlert {
  const selectors = alert.informedEntity ?? [];
  const informedEntity = selectors.filter((selector) => !isUnlocated(selector)).map(omitDefaultDirection);
  const feedAlert = readGtfsAlert({ id, alert: { ...alert, informedEntity } }, source);
  return selectors.some(isUnlocated) ? restrictUnlocatedAlert(feedAlert, alert.cause) : feedAlert;
}
