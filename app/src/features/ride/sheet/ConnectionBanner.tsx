import { useStore } from '@nanostores/react';
import { formatClockTime } from '@transit/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../services/useIsOnline';
import { Banner, LiveDataBanner } from '../../../ui';
import { useRideController } from '../control/rideContext';
import type { RideDisplay } from '../display/rideDisplay';
import { getLastUpdateSec } from '../model/rideRules';

export function ConnectionBanner({ display: { leg, isLost } }: { display: RideDisplay }): ReactElement {
  const { t } = useTranslation();
  const { poller } = useRideController();
  const status = useStore(poller.status);
  const isOnline = useIsOnline();
  const time = formatClockTime(getLastUpdateSec(leg));

  if (isLost)
    return <Banner tone="warning" icon={TriangleAlert} message={t('ride.lost.message', { time })} />;
  return (
    <LiveDataBanner
      status={isOnline ? status : 'offline'}
      unavailableOperatorIds={leg.response.unavailableOperatorIds}
      asOf={time}
      onRetry={() => poller.restartPolling()}
    />
  );
}
