import type { transit_realtime } from 'gtfs-realtime-bindings';
import { restrictUnlocatedAlert } from '../../realtime/alertDecoding/alertScope';
import { readGtfsAlert, type AlertEntity } from '../../realtime/alertDecoding/readGtfsAlert';
import { createPortalAlertFeed } from '../portalAlertFeed';
import { buildStationNameIndex, findNamedStationIds } from './alertStations';

/** The entity id changes on each fetch, so it is never used. */
function getMessageId({ alert }: AlertEntity): string {
  return alert.url?.translation?.at(0)?.text.match(/messageID=(\w+)/)?.[1] ?? '';
}

/** NMBS selects its agency in every alert, so that selector does not make an alert operator-wide. */
function omitAgencySelectors(alert: transit_realtime.IAlert): transit_realtime.IAlert {
  const informedEntity = alert.informedEntity?.filter((selector) =>
    Object.keys(selector).some((field) => field !== 'agencyId'),
  );
  return { ...alert, informedEntity };
}

export const NMBS_ALERT_FEED = createPortalAlertFeed({
  operatorId: 'nmbs',
  defaultLanguage: 'fr',
  readAlerts: (entities, source) => {
    const stationNameIndex = buildStationNameIndex(source.timetable.stops);
    return entities.map((entity) => {
      const alert = readGtfsAlert(
        { id: getMessageId(entity), alert: omitAgencySelectors(entity.alert) },
        source,
      );
      const stations = findNamedStationIds(stationNameIndex, alert.header).map((stopId) => ({ stopId }));
      const stationAlert = { ...alert, informedEntities: [...alert.informedEntities, ...stations] };
      return restrictUnlocatedAlert(stationAlert, entity.alert.cause);
    });
  },
});
