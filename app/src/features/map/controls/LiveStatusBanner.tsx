import type { LiveResponse } from '@transit/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../api/queryState';
import { formatOperatorNames } from '../../../i18n/formatters';
import { MapBanner } from './MapBanner';

/** Says why vehicles are grey or missing. */
export function LiveStatusBanner({
  query: { data, status, refreshData },
}: {
  query: QueryState<LiveResponse>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'offline') return <MapBanner icon={WifiOff} message={t('map.offline')} />;
  if (status === 'reconnecting')
    return <MapBanner icon={RefreshCw} message={t('general.liveData.reconnecting')} />;
  if (status === 'unavailable') {
    const action = { label: t('general.retry'), onPress: refreshData };
    return <MapBanner icon={CloudOff} message={t('general.liveData.unavailable')} action={action} />;
  }
  const operators = formatOperatorNames(data?.unavailableOperatorIds ?? []);
  return operators ? <MapBanner icon={CloudOff} message={t('map.operatorDown', { operators })} /> : null;
}
