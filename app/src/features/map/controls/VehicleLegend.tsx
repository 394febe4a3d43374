import type { PositionSource } from '@transit/core';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../../storage/storageHooks';
import { createThemedStyles, Icon, RADIUS, Row, SPACING, Text, useTheme } from '../../../ui';
import { getMarkerAppearance, getMarkerColors } from '../vehicleMarkers/markerAppearance';

function LegendEntry({ source }: { source: PositionSource }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { dimEstimated } = useSettings();
  const appearance = getMarkerAppearance(source, { isLive: true, dimEstimated });
  const { dotColor, outlineColor } = getMarkerColors(theme.colors.action, appearance, theme);
  return (
    <Row gap={6}>
      <View style={[useStyles().dot, { backgroundColor: dotColor, borderColor: outlineColor }]} />
      <Text variant="detail" color="secondary">
        {t(`map.legend.${source}`)}
      </Text>
    </Row>
  );
}

export function VehicleLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('map.legend.description')}
      gap={SPACING.md}
      isWrapping
      style={useStyles().capsule}
    >
      <LegendEntry source="reported" />
      <LegendEntry source="estimated" />
    </Row>
  );
}

export function NoVehiclesNote({ isCountryView }: { isCountryView: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={6} style={styles.capsule}>
      <Icon icon={Moon} size={14} color="secondary" />
      <Text variant="detail" color="secondary" style={styles.note}>
        {isCountryView ? t('map.noTrains') : t('map.noVehicles')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  capsule: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  dot: { width: 12, height: 12, borderWidth: 1.2, borderRadius: RADIUS.capsule },
  note: { flexShrink: 1 },
}));
