import { getStopName } from '@transit/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../services/servicesContext';
import { Dialog } from '../../../ui';
import { useActiveRide, useRideController } from '../control/rideContext';
import { useTranslator } from '../display/useTranslator';
import { getAlightingStop } from '../model/legStops';
import { getLeg, type Ride, type RidePlan } from '../model/ride';

type Prompt = { type: 'replace'; plan: RidePlan; currentRide: Ride } | { type: 'permission'; plan: RidePlan };

interface RideStart {
  /** Asks first whether to replace the current ride, and on first use for the notification permission. */
  requestStart: (plan: RidePlan) => void;
  dialog: ReactElement | null;
}

export function useRideStart(onStarted: () => void): RideStart {
  const { t, language } = useTranslator();
  const { notifications } = useServices();
  const controller = useRideController();
  const activeRide = useActiveRide();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function startRide(plan: RidePlan): void {
    setPrompt(null);
    controller.followRide(plan);
    onStarted();
  }

  async function checkPermission(plan: RidePlan): Promise<void> {
    if ((await notifications.getPermission()) === 'undetermined') setPrompt({ type: 'permission', plan });
    else startRide(plan);
  }

  function requestStart(plan: RidePlan): void {
    if (activeRide) setPrompt({ type: 'replace', plan, currentRide: activeRide });
    else void checkPermission(plan);
  }

  function renderReplaceDialog(plan: RidePlan, currentRide: Ride): ReactElement {
    const { stop } = getAlightingStop(getLeg(currentRide, currentRide.legs.length - 1));
    return (
      <Dialog
        icon={ArrowLeftRight}
        title={t('ride.replace.title')}
        message={t('ride.replace.message', { stop: getStopName(stop, language) })}
        confirmAction={{ label: t('ride.replace.confirm'), onPress: () => void checkPermission(plan) }}
        cancelLabel={t('ride.replace.cancel')}
        onCancel={() => setPrompt(null)}
      />
    );
  }

  function renderPermissionDialog(plan: RidePlan): ReactElement {
    const requestPermission = (): void =>
      void notifications.requestPermission().finally(() => startRide(plan));
    return (
      <Dialog
        icon={BellRing}
        title={t('ride.permission.title')}
        message={t('ride.permission.message')}
        confirmAction={{ label: t('ride.permission.confirm'), onPress: requestPermission }}
        cancelLabel={t('ride.permission.skip')}
        onCancel={() => startRide(plan)}
      />
    );
  }

  if (prompt === null) return { requestStart, dialog: null };
  const dialog =
    prompt.type === 'replace'
      ? renderReplaceDialog(prompt.plan, prompt.currentRide)
      : renderPermissionDialog(prompt.plan);
  return { requestStart, dialog };
}
