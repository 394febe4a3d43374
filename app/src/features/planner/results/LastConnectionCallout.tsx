import { formatClockTime, type Itinerary, type PlanResponse } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowSec } from '../../../api/useNowSec';
import { Callout } from '../../../ui';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import { findCancelledLeg } from '../itinerary/itineraryData';
import { useLiveItinerary } from '../itinerary/useLiveItinerary';
import { getLeaveBySec } from './leaveByTime';

interface LastConnectionCalloutProps {
  plan: PlanResponse;
  lastConnection: Itinerary;
  onOpen: (itineraryId: string) => void;
  onPlanAgain: () => void;
}

function formatDepartureTime(itinerary: Itinerary): string {
  return formatClockTime(getDisplayedTimes(itinerary).departSec);
}

/** Opens the last connection, whose card is usually below the visible part of the list. */
export function LastConnectionCallout({
  plan,
  lastConnection,
  onOpen,
  onPlanAgain,
}: LastConnectionCalloutProps): ReactElement {
  const { t } = useTranslation();
  const nowSec = useNowSec();
  const { itinerary } = useLiveItinerary(plan, lastConnection, true);

  if (findCancelledLeg(itinerary)) {
    return (
      <Callout
        tone="danger"
        icon={CircleX}
        title={t('planner.results.lastCancelled')}
        message={t('planner.summary.planAgain')}
        onPress={onPlanAgain}
      />
    );
  }

  function getMessage(): string {
    const { departSec } = getDisplayedTimes(lastConnection);
    if (plan.itineraries.some((other) => getDisplayedTimes(other).departSec > departSec))
      return t('planner.results.onlyAtRiskAfter');
    if (plan.firstMorningItinerary === null) return t('planner.results.nothingAfter');
    return t('planner.results.nothingUntil', { time: formatDepartureTime(plan.firstMorningItinerary) });
  }

  return (
    <Callout
      tone="action"
      icon={MoonStar}
      title={t('planner.results.leaveBy', { time: formatClockTime(getLeaveBySec(itinerary, nowSec)) })}
      message={getMessage()}
      onPress={() => onOpen(lastConnection.id)}
    />
  );
}
