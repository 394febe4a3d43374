import { parseIsoTime, type LiveResponse } from '@transit/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryStatus } from '../../../api/queryState';
import { useNowSec } from '../../../api/useNowSec';
import { useFormatters } from '../../../i18n/useFormatters';
import { Banner, LiveDataBanner, type BannerProps } from '../../../ui';

interface PlanStatusBannerProps extends Pick<BannerProps, 'tone' | 'style'> {
  status: QueryStatus;
  /** The response that is on screen. */
  response: LiveResponse;
  onRetry: () => void;
}

const BANNER_STATUSES = {
  loading: 'live',
  live: 'live',
  reconnecting: 'reconnecting',
  unavailable: 'unavailable',
  notFound: 'unavailable',
} as const;

export function PlanStatusBanner({
  status,
  response,
  onRetry,
  ...bannerProps
}: PlanStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const asOf = useFormatters().formatDayAndTime(parseIsoTime(response.serverTime), useNowSec());
  if (status === 'offline')
    return (
      <Banner
        {...bannerProps}
        icon={WifiOff}
        message={t('planner.results.needsConnection', { time: asOf })}
      />
    );
  return (
    <LiveDataBanner
      {...bannerProps}
      status={BANNER_STATUSES[status]}
      unavailableOperatorIds={response.unavailableOperatorIds}
      asOf={asOf}
      onRetry={onRetry}
    />
  );
}
