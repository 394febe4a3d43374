import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/servicesContext';
import { useLocation } from '../../../services/useLocation';
import { Banner, SPACING } from '../../../ui';

export function ApproximateLocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  if (!useLocation().isApproximate) return null;
  return (
    <Banner
      icon={CircleDashed}
      message={t('map.location.approximate')}
      action={{ label: t('map.location.blocked.action'), onPress: () => void openSystemSettings() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.gutter } });
