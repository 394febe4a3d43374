import type { LiveResponse } from '@transit/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryStatus } from '../../../api/queryState';
import { useResponseTime } from '../../../api/useResponseTime';
import { Banner, BOTTOM_BANNER_PROPS, LiveDataBanner } from '../../../ui';

interface PlanStatusBannerProps {
  status: QueryStatus;
  /** The response that is on screen. */
  response: LiveResponse;
  onRetry: () => void;
}

export function PlanStatusBanner({ status, response, onRetry }: PlanStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const asOf = useResponseTime(response);
  if (status === 'offline')
    return (
      <Banner
        {...BOTTOM_BANNER_PROPS}
        icon={WifiOff}
        message={t('planner.results.needsConnection', { time: asOf })}
      />
    );
  return (
    <LiveDataBanner
      {...BOTTOM_BANNER_PROPS}
      status={status}
      unavailableOperatorIds={response.unavailableOperatorIds}
      asOf={asOf}
      onRetry={onRetry}
    />
  );
}
