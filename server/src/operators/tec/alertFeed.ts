import { groupBy } from '../../arrays/groupBy';
import { readGtfsAlert } from '../../realtime/alertDecoding/readGtfsAlert';
import { createPortalAlertFeed } from '../portalAlertFeed';
import { findCancellationRouteId, mergeCancellations } from './cancellationAlerts';

export const TEC_ALERT_FEED = createPortalAlertFeed({
  operatorId: 'tec',
  defaultLanguage: 'fr',
  readAlerts: (entities, source) =>
    [...groupBy(entities, (entity) => findCancellationRouteId(entity, source))].flatMap(([routeId, group]) =>
      routeId === undefined
        ? group.map((entity) => readGtfsAlert(entity, source))
        : (mergeCancellations(routeId, group, source) ?? []),
    ),
});
