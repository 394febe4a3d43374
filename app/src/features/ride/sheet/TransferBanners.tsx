import { getHeadsign } from '@transit/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import RouteIcon from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { Banner, type Action } from '../../../ui';
import type { JourneyForm } from '../../planner';
import { getTransferReplanForm } from '../display/replanForms';
import { getLegRoute, type RideDisplay } from '../display/rideDisplay';
import { useTranslator } from '../display/useTranslator';
import { getLeg } from '../model/ride';
import { findCancelledContinuation, type TransferLocation } from '../model/rideTransfers';

interface TransferBannersProps {
  display: RideDisplay;
  onPlan: (form: JourneyForm) => void;
}

/** Offers a new plan from the stop of a transfer that may have failed or is expected to. */
export function TransferBanners({ display, onPlan }: TransferBannersProps): ReactElement {
  const { t, language } = useTranslator();
  const { formatLineName } = useFormatters();
  const { ride, nowSec, missedTransfer, failingTransfer } = display;
  const cancelledContinuation = failingTransfer ? undefined : findCancelledContinuation(ride);

  function createPlanAction(transfer: TransferLocation): Action {
    return {
      label: t('ride.transfer.planAgain'),
      onPress: () => onPlan(getTransferReplanForm(ride, transfer, nowSec)),
    };
  }

  return (
    <>
      {missedTransfer && (
        <Banner
          icon={RouteIcon}
          message={t('ride.transfer.missed')}
          action={createPlanAction(missedTransfer)}
        />
      )}
      {failingTransfer && (
        <Banner
          tone="danger"
          icon={failingTransfer.status === 'cancelled' ? CircleX : TriangleAlert}
          message={t('ride.transfer.problemWithLine', {
            problem: t(`ride.transfer.${failingTransfer.status}`),
            line: formatLineName(getLegRoute(getLeg(ride, failingTransfer.legIndex))),
          })}
          action={createPlanAction(failingTransfer)}
        />
      )}
      {cancelledContinuation && (
        <Banner
          tone="danger"
          icon={CircleX}
          message={t('ride.transfer.inSeatCancelled', {
            headsign: getHeadsign(getLeg(ride, cancelledContinuation.legIndex).response.trip, language),
          })}
          action={createPlanAction(cancelledContinuation)}
        />
      )}
    </>
  );
}
