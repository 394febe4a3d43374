import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOperatorNames } from '../../i18n/formatters';
import { Banner, type BannerProps } from './Banner';

const STATUS_ICONS = { reconnecting: RefreshCw, unavailable: CloudOff, offline: WifiOff };

interface LiveDataBannerProps extends Pick<BannerProps, 'style' | 'tone'> {
  status: 'loading' | 'live' | 'reconnecting' | 'unavailable' | 'offline' | 'notFound';
  unavailableOperatorIds?: readonly string[];
  /** When the data on screen was fetched, from `formatDayAndTime`. */
  asOf?: string;
  onRetry?: () => void;
}

/** Says why the data on screen is not live. Renders nothing while it is. */
export function LiveDataBanner({
  status,
  unavailableOperatorIds = [],
  asOf,
  onRetry,
  ...bannerProps
}: LiveDataBannerProps): ReactElement | null {
  const { t } = useTranslation();

  if (status === 'loading' || status === 'live') {
    if (unavailableOperatorIds.length === 0) return null;
    const operators = formatOperatorNames(unavailableOperatorIds);
    return (
      <Banner icon={CloudOff} message={t('general.liveData.operatorDown', { operators })} {...bannerProps} />
    );
  }

  const cause = status === 'notFound' ? 'unavailable' : status;
  const hasFailed = cause !== 'reconnecting';
  const statusText = t(`general.liveData.${cause}`);
  const message =
    hasFailed && asOf ? `${statusText} · ${t('general.liveData.asOf', { time: asOf })}` : statusText;
  const action = hasFailed && onRetry ? { label: t('general.retry'), onPress: onRetry } : undefined;
  return <Banner icon={STATUS_ICONS[cause]} message={message} action={action} {...bannerProps} />;
}
