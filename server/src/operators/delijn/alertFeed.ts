import { readGtfsAlert } from '../../realtime/alertDecoding/readGtfsAlert';
import { createPortalAlertFeed } from '../portalAlertFeed';

export const DELIJN_ALERT_FEED = createPortalAlertFeed({
  operatorId: 'delijn',
  defaultLanguage: 'nl',
  readAlerts: (entities, source) => entities.map((entity) => readGtfsAlert(entity, source)),
});
