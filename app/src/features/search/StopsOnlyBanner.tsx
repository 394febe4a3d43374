import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QueryStatus } from '../../api/queryState';
import { Banner, SPACING } from '../../ui';

/** Says that the results come from the stop cache, and why. */
export function StopsOnlyBanner({
  status,
  onRetry,
}: {
  status: QueryStatus;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status !== 'offline' && status !== 'reconnecting' && status !== 'unavailable') return null;
  return (
    <Banner
      icon={status === 'offline' ? WifiOff : CloudOff}
      message={t(`search.stopsOnly.${status}`)}
      action={status === 'unavailable' ? { label: t('general.retry'), onPress: onRetry } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.gutter, marginTop: SPACING.sm } });
