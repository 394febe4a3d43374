import { useStore } from '@nanostores/react';
import { useQuery } from '@tanstack/react-query';
import { LOCAL_QUERY_OPTIONS } from '../../../api/queryClient';
import { useServices } from '../../../services/servicesContext';
import { useRideController } from '../control/rideContext';

export type NotificationProblem =
  { type: 'failed' } | { type: 'refused' | 'inexact'; resolveProblem: () => void };

/** Returns why the rider may not get the notification. The settings are read on each return to the app. */
export function useNotificationProblem(): NotificationProblem | null {
  const { notifications, openSystemSettings } = useServices();
  const { notifier, poller } = useRideController();
  const hasFailed = useStore(notifier.hasFailed);
  const { data: access, refetch } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    refetchOnWindowFocus: 'always',
    queryKey: ['notificationAccess'],
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      canScheduleExactly: await notifications.canScheduleExactly(),
    }),
  });

  async function requestPermission(): Promise<void> {
    if (access?.permission === 'blocked') return openSystemSettings();
    await notifications.requestPermission();
    // iOS drops what was scheduled without the permission, and each poll schedules it again.
    poller.restartPolling();
    await refetch();
  }

  if (!access) return null;
  if (access.permission !== 'granted')
    return { type: 'refused', resolveProblem: () => void requestPermission() };
  if (hasFailed) return { type: 'failed' };
  if (access.canScheduleExactly) return null;
  return { type: 'inexact', resolveProblem: () => void notifications.openExactAlarmSettings() };
}
