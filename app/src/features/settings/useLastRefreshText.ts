import { formatClockTime } from '@transit/core';
import { useTranslation } from 'react-i18next';
import { useNowSec } from '../../api/useNowSec';
import { useFormatters } from '../../i18n/useFormatters';
import { useSettings } from '../../storage/storageHooks';

export function useLastRefreshText(): string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { lastStaticRefresh } = useSettings();
  const nowSec = useNowSec();
  if (lastStaticRefresh === null) return t('settings.dataSources.neverRefreshed');

  const refreshSec = Math.floor(lastStaticRefresh / 1000);
  return t('settings.dataSources.lastRefresh', {
    day: formatDay(refreshSec, nowSec),
    time: formatClockTime(refreshSec),
  });
}
