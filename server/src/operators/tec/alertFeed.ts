import { groupBy } from '../../arrays/groupBy';
import { createPortalAlertFeed } from '../portalAlertFeed';
import { findCancellationRouteId, mergeCancellations } from './cancellationAlerts';
import { readTecAlert } from './readTecAlert';

export const TEC_ALERT_FEED = createPortalAlertFeed({
  operatorId: 'tec',
  defaultLanguage: 'fr',
  readAlerts: (entities, source) =>
    [...groupBy(entities, (entity) => findCancellationRouteId(entity, source))].flatMap(([routeId, group]) =>
      routeId === undefined
        ? group.map((entity) => readTecAlert(entity, source))
        : (mergeCancellations(routeId, group, source) ?? []),
    ),
});
