import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import Star from 'lucide-react-native/icons/star';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOperatorNames } from '../../../i18n/formatters';
import { useServices } from '../../../services/servicesContext';
import { useLocation } from '../../../services/useLocation';
import { StateView } from '../../../ui';
import { AlertSkeleton } from './AlertSkeleton';
import { getEmptyState } from './emptyState';
import type { AlertFilter, FilteredAlerts } from './useFilteredAlerts';

interface EmptyAlertsProps {
  query: FilteredAlerts;
  filter: AlertFilter;
  onClearFilter: () => void;
  onAddFavourite: () => void;
}

type StateProps = Omit<ComponentProps<typeof StateView>, 'title' | 'message'>;

export function EmptyAlerts({
  query,
  filter,
  onClearFilter,
  onAddFavourite,
}: EmptyAlertsProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permission } = useLocation();
  const state = getEmptyState(query, filter);
  if (state === 'loading') return <AlertSkeleton />;

  const tryAgain = { label: t('general.tryAgain'), onPress: query.refreshData };
  const showAll = { label: t('alerts.actions.showAll'), onPress: onClearFilter };
  const allowLocation =
    permission === 'blocked'
      ? { label: t('general.openSettings'), onPress: () => void openSystemSettings() }
      : { label: t('alerts.actions.allowLocation'), onPress: query.refreshData };
  const propsByState: Record<typeof state, StateProps> = {
    none: {
      icon: Check,
      tone: 'positive',
      action: { label: t('alerts.actions.refresh'), onPress: query.refreshData },
    },
    noneForFilter: { icon: Check, tone: 'positive', action: showAll },
    noFavourites: { icon: Star, action: { label: t('favourites.empty.action'), onPress: onAddFavourite } },
    locationRefused: { icon: NavigationOff, action: allowLocation },
    locationFailed: { icon: NavigationOff, action: tryAgain },
    outsideBelgium: { icon: Globe, action: showAll },
    offline: { icon: WifiOff, tone: 'warning', action: tryAgain },
    unavailable: { icon: CloudOff, tone: 'warning', action: tryAgain },
    operatorDown: { icon: CloudOff, tone: 'warning', action: tryAgain },
  };
  const operators = formatOperatorNames(query.data?.unavailableOperatorIds ?? []);

  return (
    <StateView
      {...propsByState[state]}
      title={t(`alerts.states.${state}.title`)}
      message={t(`alerts.states.${state}.message`, { operators })}
    />
  );
}
