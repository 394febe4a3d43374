import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/servicesContext';
import { StateView } from '../../../ui';

interface NoNearbyStopsProps {
  /** False before the first download of the stops. */
  hasStopCache: boolean;
  onSearch: () => void;
}

export function NoNearbyStops({ hasStopCache, onSearch }: NoNearbyStopsProps): ReactElement {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  return hasStopCache ? (
    <StateView
      isCompact
      icon={MapPinOff}
      title={t('departures.nearby.noStops.title')}
      message={t('departures.nearby.noStops.message')}
      action={{ label: t('departures.notFound.action'), onPress: onSearch }}
    />
  ) : (
    <StateView
      isCompact
      icon={WifiOff}
      title={t('departures.nearby.notDownloaded.title')}
      message={t('departures.nearby.notDownloaded.message')}
      action={{ label: t('general.tryAgain'), onPress: () => void connectivity.refreshStatus() }}
    />
  );
}
