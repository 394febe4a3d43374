import { parseBelgianTime, parseIsoTime } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperators } from '../../../api/hooks/useOperators';
import { useFormatters } from '../../../i18n/useFormatters';
import { StateView } from '../../../ui';
import type { PlanProblem } from './useJourneyPlan';

type ActionName =
  | 'tryAgain'
  | 'chooseOrigin'
  | 'chooseDestination'
  | 'replaceCurrentLocation'
  | 'chooseTime'
  | 'chooseDate'
  | 'changeOptions';
export type PlannerActions = Record<ActionName, () => void>;

const PROBLEM_VIEWS: Record<PlanProblem, { icon: LucideIcon; actionName: ActionName }> = {
  offline: { icon: WifiOff, actionName: 'tryAgain' },
  unavailable: { icon: CloudOff, actionName: 'tryAgain' },
  notFound: { icon: MapPinOff, actionName: 'chooseDestination' },
  locationRefused: { icon: LocateOff, actionName: 'replaceCurrentLocation' },
  locationFailed: { icon: LocateOff, actionName: 'tryAgain' },
  same_origin_and_destination: { icon: MapPinCheck, actionName: 'chooseDestination' },
  outside_timetable: { icon: CalendarX, actionName: 'chooseDate' },
  no_stop_near_origin: { icon: MapPinOff, actionName: 'chooseOrigin' },
  no_stop_near_destination: { icon: MapPinOff, actionName: 'chooseDestination' },
  no_connection_tonight: { icon: MoonStar, actionName: 'chooseTime' },
  no_route: { icon: RouteOff, actionName: 'chooseTime' },
  noRouteForModes: { icon: RouteOff, actionName: 'changeOptions' },
};

function useProblemMessage(problem: PlanProblem): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data } = useOperators({ isEnabled: problem === 'outside_timetable' });
  if (problem !== 'outside_timetable' || !data) return t(`planner.states.${problem}.message`);

  const date = formatDate(parseBelgianTime(data.lastServiceDate, '12:00'), parseIsoTime(data.serverTime));
  return t('planner.states.outside_timetable.lastDate', { date });
}

/** The view has no button when `actions` lacks the one that solves `problem`. */
export function PlanProblemView({
  problem,
  actions,
}: {
  problem: PlanProblem;
  actions: Partial<PlannerActions>;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, actionName } = PROBLEM_VIEWS[problem];
  const label = actionName === 'tryAgain' ? t('general.tryAgain') : t(`planner.actions.${actionName}`);
  const message = useProblemMessage(problem);
  const onPress = actions[actionName];
  return (
    <StateView
      icon={icon}
      title={t(`planner.states.${problem}.title`)}
      message={message}
      action={onPress && { label, onPress }}
    />
  );
}
