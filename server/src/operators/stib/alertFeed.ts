import type { LiveFeed } from '../../realtime/liveFeed';
import { ALERT_INTERVAL_SEC } from '../portalAlertFeed';
import { describeDataset } from './live/dataset';
import { parseNotices } from './live/notices';

export const STIB_ALERT_FEED: LiveFeed = {
  id: 'stib.alerts',
  operatorId: 'stib',
  endpoints: [
    {
      id: 'stib.alerts',
      kinds: ['alerts'],
      preferredIntervalSec: ALERT_INTERVAL_SEC,
      ...describeDataset({ name: 'TravellersInformation', expectedPageCount: 1 }),
    },
  ],
  decodeBodies: ({ bodies, timetable }) => {
    const [body] = bodies.values();
    return { content: { tripUpdates: [], vehicleReports: [], alerts: parseNotices(body.pages, timetable) } };
  },
};
