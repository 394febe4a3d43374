import { TRANSIT_MODES } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from '../../../services/useLocation';
import { useScreenReturn } from '../../../services/useScreenReturn';
import { ResultsSkeleton, useJourneyPlan, type Journey, type JourneyPlan } from '../../planner';
import { EmptyCardRow } from '../card/EmptyCardRow';
import { useReportCardStatus } from '../status/cardStatusContext';
import { NextItinerary } from './NextItinerary';

const PROBLEM_ICONS: Partial<Record<JourneyPlan['outcome'], LucideIcon>> = {
  offline: WifiOff,
  unavailable: CloudOff,
  locationFailed: NavigationOff,
  no_connection_tonight: Moon,
};

interface NextJourneyProps {
  journey: Journey;
  isVisible: boolean;
  onPress: () => void;
  onOpenItinerary: (itineraryId: string) => void;
}

/** Plans `journey` when its card becomes visible. It leaves the location prompt to the planner. */
export function NextJourney({
  journey,
  isVisible,
  onPress,
  onOpenItinerary,
}: NextJourneyProps): ReactElement {
  const { t } = useTranslation();
  const { permission } = useLocation();
  const usesLocation = [journey.origin, journey.destination].some(({ type }) => type === 'currentLocation');
  const canPlan = !usesLocation || permission === 'granted';
  const plan = useJourneyPlan(canPlan ? journey : {}, TRANSIT_MODES, { isEnabled: isVisible });
  useScreenReturn(plan.locateAgain);

  const { data, outcome, status } = plan;
  useReportCardStatus({ status, response: undefined }, isVisible && outcome !== 'results');

  if (data && outcome === 'results')
    return (
      <NextItinerary
        plan={data}
        isVisible={isVisible}
        onOpen={onOpenItinerary}
        onPlanAgain={plan.refreshData}
      />
    );
  if (status === 'reconnecting')
    return <EmptyCardRow icon={RefreshCw} text={t('general.liveData.reconnecting')} onPress={onPress} />;
  if (outcome === 'loading' || outcome === 'results') return <ResultsSkeleton cardCount={1} />;
  if (outcome === 'incompleteForm')
    return <EmptyCardRow icon={NavigationOff} text={t('favourites.route.needsLocation')} onPress={onPress} />;
  return (
    <EmptyCardRow
      icon={PROBLEM_ICONS[outcome] ?? RouteOff}
      text={t(`planner.states.${outcome}.title`)}
      onPress={onPress}
    />
  );
}
