import { formatClockTime, type Itinerary, type PlanResponse } from '@transit/core';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { Callout, MODE_ICONS } from '../../../ui';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import { findCancelledLeg, getWalkMeters, isWalkOnly } from '../itinerary/itineraryData';
import { useLiveItinerary } from '../itinerary/useLiveItinerary';

function formatDepartureTime(itinerary: Itinerary): string {
  return formatClockTime(getDisplayedTimes(itinerary).departSec);
}

function LastConnectionCallout({
  plan,
  lastConnection,
}: {
  plan: PlanResponse;
  lastConnection: Itinerary;
}): ReactElement | null {
  const { t } = useTranslation();
  const { itinerary } = useLiveItinerary(plan, lastConnection, true);
  if (findCancelledLeg(itinerary)) return null;

  function getMessage(): string {
    const { departSec } = getDisplayedTimes(lastConnection);
    if (plan.itineraries.some((other) => getDisplayedTimes(other).departSec > departSec))
      return t('planner.results.onlyAtRiskAfter');
    if (plan.firstMorningItinerary === null) return t('planner.results.nothingAfter');
    return t('planner.results.nothingUntil', { time: formatDepartureTime(plan.firstMorningItinerary) });
  }

  const title = t('planner.results.leaveBy', { time: formatDepartureTime(itinerary) });
  return <Callout tone="action" icon={MoonStar} title={title} message={getMessage()} />;
}

/** The one thing to know about a plan, if there is one: when the last connection leaves, or to walk. */
export function PlanCallout({ plan }: { plan: PlanResponse }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  const lastConnection = plan.itineraries.find(({ isLastConnection }) => isLastConnection);
  if (lastConnection) return <LastConnectionCallout plan={plan} lastConnection={lastConnection} />;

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
