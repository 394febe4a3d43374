import { BELGIUM_BOUNDS, isInBounds } from '@transit/core';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/servicesContext';
import { useLocation } from '../../../services/useLocation';
import type { Action } from '../../../ui';

export interface LocationNoticeHandlers {
  onLocate: () => void;
  onSearch: () => void;
}

interface LocationNotice {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

/** Says what the rider can do to see departures nearby. */
export function useLocationNotice({ onLocate, onSearch }: LocationNoticeHandlers): LocationNotice {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permission, position } = useLocation();
  const state = position && !isInBounds(position, BELGIUM_BOUNDS) ? 'outsideBelgium' : permission;
  const { icon, onPress } = {
    undetermined: { icon: Navigation, onPress: onLocate },
    granted: { icon: Navigation, onPress: onLocate },
    denied: { icon: NavigationOff, onPress: onLocate },
    blocked: { icon: NavigationOff, onPress: () => void openSystemSettings() },
    outsideBelgium: { icon: Globe, onPress: onSearch },
  }[state];
  return {
    icon,
    title: t(`map.location.${state}.title`),
    message: t(`map.location.${state}.message`),
    action: { label: t(`map.location.${state}.action`), onPress },
  };
}
