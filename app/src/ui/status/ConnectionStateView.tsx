import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from './StateView';

interface ConnectionStateViewProps {
  status: 'offline' | 'unavailable';
  offlineMessage: string;
  onRetry: () => void;
}

/** A failed request with no older data to show. */
export function ConnectionStateView({
  status,
  offlineMessage,
  onRetry,
}: ConnectionStateViewProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = status === 'offline';
  return (
    <StateView
      icon={isOffline ? WifiOff : CloudOff}
      tone={isOffline ? undefined : 'warning'}
      title={t(`general.liveData.${status}`)}
      message={isOffline ? offlineMessage : t('general.liveData.unavailableMessage')}
      action={{ label: t('general.tryAgain'), onPress: onRetry }}
    />
  );
}
