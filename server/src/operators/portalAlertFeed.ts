import { MINUTE_SEC, type Language } from '@transit/core';
import bindings from 'gtfs-realtime-bindings';
import { resolveDuplicateIds } from '../realtime/alertDecoding/alertIds';
import { isCommunicated, type AlertEntity, type AlertSource } from '../realtime/alertDecoding/readGtfsAlert';
import type { FeedAlert } from '../realtime/alerts/feedAlert';
import { decodeEntityPart, decodeFeedMessage } from '../realtime/gtfs/feedMessage';
import type { LiveFeed } from '../realtime/liveFeed';
import { createIdMapper, getPortalFeedPath, type OperatorId } from './portal';

export const ALERT_INTERVAL_SEC = 5 * MINUTE_SEC;

interface PortalAlertAdapter {
  operatorId: OperatorId;
  defaultLanguage: Language;
  readAlerts: (entities: AlertEntity[], source: AlertSource) => FeedAlert[];
}

export function createPortalAlertFeed({
  operatorId,
  defaultLanguage,
  readAlerts,
}: PortalAlertAdapter): LiveFeed {
  const id = `${operatorId}.alerts`;
  const getPublicId = createIdMapper(operatorId);
  const path = getPortalFeedPath(operatorId, 'rt/alert?format=protobuf');
  return {
    id,
    operatorId,
    endpoints: [{ id, path, kinds: ['alerts'], preferredIntervalSec: ALERT_INTERVAL_SEC }],
    decodeBodies: ({ bodies, timetable, nowSec }) => {
      const { timestampSec, entities } = decodeFeedMessage(bodies);
      const alertEntities = entities.flatMap((entity) => {
        const alert = decodeEntityPart(bindings.transit_realtime.Alert, entity.alert);
        return alert && isCommunicated(alert, nowSec) ? { id: entity.id ?? '', alert } : [];
      });
      const alerts = readAlerts(alertEntities, {
        timetable,
        operatorId,
        nowSec,
        defaultLanguage,
        getPublicId,
      });
      return {
        content: { timestampSec, tripUpdates: [], vehicleReports: [], alerts: resolveDuplicateIds(alerts) },
      };
    },
  };
}
