import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertsState } from '../../../api/hooks/useAlerts';
import { useResponseTime } from '../../../api/useResponseTime';
import { formatOperatorNames } from '../../../i18n/formatters';
import { Banner, BOTTOM_BANNER_PROPS, LiveDataBanner } from '../../../ui';

/** Says why the list can be outdated or incomplete. For an empty list, a state view does so instead. */
export function AlertsStatusBanner({
  query: { data, status, refreshData },
}: {
  query: AlertsState;
}): ReactElement | null {
  const { t } = useTranslation();
  const asOf = useResponseTime(data);
  if (status !== 'reconnecting' && !data?.alerts.length) return null;

  const operators = formatOperatorNames(data?.unavailableOperatorIds ?? []);
  if (status === 'live' && operators !== '')
    return (
      <Banner {...BOTTOM_BANNER_PROPS} icon={CloudOff} message={t('alerts.incomplete', { operators })} />
    );

  return <LiveDataBanner {...BOTTOM_BANNER_PROPS} status={status} asOf={asOf} onRetry={refreshData} />;
}
