import { hash } from 'node:crypto';
import { groupBy } from '../../arrays/groupBy';
import type { FeedAlert } from '../alerts/feedAlert';

const CONTENT_HASH_LENGTH = 16;

/** The local id of an alert whose feed gives none that is stable. */
export function hashAlertContent({
  header,
  description,
  activePeriods,
}: Pick<FeedAlert, 'header' | 'description' | 'activePeriods'>): string {
  return hash('sha1', JSON.stringify([header, description, activePeriods])).slice(0, CONTENT_HASH_LENGTH);
}

/** Makes ids unique. Repetitions of one alert are merged, and different alerts with one id get a suffix. */
export function resolveDuplicateIds(alerts: readonly FeedAlert[]): FeedAlert[] {
  return [...groupBy(alerts, ({ id }) => id)].flatMap(([id, alertsWithId]) => {
    const alertsByContent = groupBy(alertsWithId, hashAlertContent);
    return [...alertsByContent].map(([contentHash, repetitions]) => ({
      ...repetitions[0],
      id: alertsByContent.size === 1 ? id : `${id}-${contentHash}`,
      informedEntities: repetitions.flatMap(({ informedEntities }) => informedEntities),
    }));
  });
}
