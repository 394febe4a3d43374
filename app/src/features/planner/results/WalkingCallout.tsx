import type { PlanResponse } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { Callout, MODE_ICONS } from '../../../ui';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import { getWalkMeters, isWalkOnly } from '../itinerary/itineraryData';

/** Shown when no itinerary of `plan` arrives before the walk. */
export function WalkingCallout({ plan }: { plan: PlanResponse }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const walk = plan.itineraries.find(isWalkOnly);
  if (!walk) return null;
  const { departSec, arriveSec } = getDisplayedTimes(walk);
  if (plan.itineraries.some((other) => getDisplayedTimes(other).arriveSec < arriveSec)) return null;

  const message = t('planner.results.walkingDetail', {
    distance: formatDistance(getWalkMeters(walk)),
    duration: formatDuration(arriveSec - departSec),
  });
  return (
    <Callout
      tone="positive"
      icon={MODE_ICONS.walk}
      title={t('planner.results.walkingIsQuicker')}
      message={message}
    />
  );
}
