import { formatClockTime, parseIsoTime, type PlanResponse } from '@transit/core';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../ui';
import type { JourneyForm } from '../form/journeyForm';
import { getDisplayedTimes } from '../itinerary/displayedTimes';
import { findMorningDepartureSec } from './nightGap';

function findFirstDepartureSec(plan: PlanResponse, time: JourneyForm['time']): number | undefined {
  const { itineraries, firstMorningItinerary, serverTime } = plan;
  if (itineraries.length === 0 && firstMorningItinerary)
    return getDisplayedTimes(firstMorningItinerary).departSec;
  if (time && time.type !== 'departAt') return undefined;
  return findMorningDepartureSec(itineraries, time?.timeSec ?? parseIsoTime(serverTime));
}

/** Says that the results of a search at night are those of the morning. */
export function NightGapCallout({
  plan,
  time,
}: { plan: PlanResponse } & Pick<JourneyForm, 'time'>): ReactElement | null {
  const { t } = useTranslation();
  const departSec = findFirstDepartureSec(plan, time);
  if (departSec === undefined) return null;
  return (
    <Callout
      tone="action"
      icon={MoonStar}
      title={t('planner.states.no_connection_tonight.title')}
      message={t('planner.results.firstLeavesAt', { time: formatClockTime(departSec) })}
    />
  );
}
