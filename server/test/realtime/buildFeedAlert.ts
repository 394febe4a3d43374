import type { FeedAlert } from '../../src/realtime/alerts/feedAlert';

/** Without `informedEntities` the alert is operator-wide. */
export function buildFeedAlert(fields: Partial<FeedAlert> & Pick<FeedAlert, 'id'>): FeedAlert {
  return {
    informedEntities: [],
    header: { en: 'Works' },
    description: {},
    effect: 'UNKNOWN_EFFECT',
    activePeriods: [],
    ...fields,
  };
}
