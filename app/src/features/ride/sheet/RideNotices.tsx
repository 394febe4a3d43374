import { getHeadsign, getStopName } from '@transit/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Armchair from 'lucide-react-native/icons/armchair';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';
import { AlertsBanner } from '../../alerts';
import type { RideDisplay } from '../display/rideDisplay';
import { useTranslator } from '../display/useTranslator';
import { getAlightingStop } from '../model/legStops';
import { endsWithInSeatTransfer, getLeg } from '../model/ride';
import type { NotificationProblem } from './useNotificationProblem';

function NotificationBanner({ problem }: { problem: NotificationProblem }): ReactElement {
  const { t } = useTranslation();
  const message = t(`ride.notices.${problem.type}`);
  if (problem.type === 'failed') return <Banner tone="warning" icon={BellOff} message={message} />;

  const action = { label: t(`ride.notices.${problem.type}Action`), onPress: problem.resolveProblem };
  if (problem.type === 'inexact') return <Banner icon={AlarmClock} message={message} action={action} />;
  return <Banner tone="warning" icon={BellOff} message={message} action={action} />;
}

function InSeatTransferBanner({ display: { ride, leg } }: { display: RideDisplay }): ReactElement | null {
  const { t, language } = useTranslator();
  if (!endsWithInSeatTransfer(ride, ride.legIndex)) return null;
  const message = t('ride.transfer.inSeat', {
    stop: getStopName(getAlightingStop(leg).stop, language),
    headsign: getHeadsign(getLeg(ride, ride.legIndex + 1).response.trip, language),
  });
  return <Banner tone="action" icon={Armchair} message={message} />;
}

interface RideNoticesProps {
  display: RideDisplay;
  notificationProblem: NotificationProblem | null;
}

export function RideNotices({ display, notificationProblem }: RideNoticesProps): ReactElement {
  return (
    <>
      {notificationProblem && <NotificationBanner problem={notificationProblem} />}
      <InSeatTransferBanner display={display} />
      <AlertsBanner alerts={display.leg.response.alerts} />
    </>
  );
}
