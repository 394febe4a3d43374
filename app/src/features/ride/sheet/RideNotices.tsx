import { useStore } from '@nanostores/react';
import { formatClockTime, getHeadsign, getStopName } from '@transit/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Armchair from 'lucide-react-native/icons/armchair';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../services/useIsOnline';
import { Banner, LiveDataBanner } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import { useRideController } from '../control/rideContext';
import type { RideDisplay } from '../display/rideDisplay';
import { useTranslator } from '../display/useTranslator';
import { getAlightingStop } from '../model/legStops';
import { canStayAboard } from '../model/ride';
import { getLastUpdateSec } from '../model/rideRules';
import type { NotificationProblem } from './useNotificationProblem';

function ConnectionBanner({ display: { leg, isLost } }: { display: RideDisplay }): ReactElement {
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
      onRetry={() => poller.restart()}
    />
  );
}

function NotificationBanner({ problem }: { problem: NotificationProblem }): ReactElement {
  const { t } = useTranslation();
  const message = t(`ride.notices.${problem.type}`);
  if (problem.type === 'failed') return <Banner tone="warning" icon={BellOff} message={message} />;

  const action = { label: t(`ride.notices.${problem.type}Action`), onPress: problem.resolve };
  if (problem.type === 'inexact') return <Banner icon={AlarmClock} message={message} action={action} />;
  return <Banner tone="warning" icon={BellOff} message={message} action={action} />;
}

function InSeatTransferBanner({ display: { ride, leg } }: { display: RideDisplay }): ReactElement | null {
  const { t, language } = useTranslator();
  const nextLeg = ride.legs.at(ride.legIndex + 1);
  if (!nextLeg?.isInSeatTransfer) return null;
  const names = {
    stop: getStopName(getAlightingStop(leg).stop, language),
    headsign: getHeadsign(nextLeg.response.trip, language),
  };
  return canStayAboard(leg, nextLeg) ? (
    <Banner tone="action" icon={Armchair} message={t('ride.transfer.inSeat', names)} />
  ) : (
    <Banner tone="danger" icon={CircleX} message={t('ride.transfer.inSeatCancelled', names)} />
  );
}

interface RideNoticesProps {
  display: RideDisplay;
  notificationProblem: NotificationProblem | null;
}

export function RideNotices({ display, notificationProblem }: RideNoticesProps): ReactElement {
  return (
    <>
      <ConnectionBanner display={display} />
      {notificationProblem && <NotificationBanner problem={notificationProblem} />}
      <InSeatTransferBanner display={display} />
      <AlertsBanner alerts={display.leg.response.alerts} />
    </>
  );
}
