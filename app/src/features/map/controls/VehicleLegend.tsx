import type { PositionSource } from '@transit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../storage/storageHooks';
import { MAX_MAP_TEXT_SCALE, RADIUS, Row, SPACING, Text, useTheme } from '../../../ui';
import { getMarkerAppearance, getMarkerColors } from '../vehicleMarkers/markerAppearance';
import { MapCaption } from './MapCaption';

function LegendEntry({ source }: { source: PositionSource }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { dimEstimated } = useSettings();
  const appearance = getMarkerAppearance(source, { isLive: true, dimEstimated });
  const { circleColor, outlineColor } = getMarkerColors(theme.colors.action, appearance, theme);
  return (
    <Row gap={6}>
      <View style={[styles.marker, { backgroundColor: circleColor, borderColor: outlineColor }]} />
      <Text variant="detail" color="secondary" maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
        {t(`map.legend.${source}`)}
      </Text>
    </Row>
  );
}

export function VehicleLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <MapCaption accessible role="img" aria-label={t('map.legend.description')} gap={SPACING.md} isWrapping>
      <LegendEntry source="reported" />
      <LegendEntry source="estimated" />
    </MapCaption>
  );
}

const styles = StyleSheet.create({
  marker: { width: 12, height: 12, borderWidth: 1.2, borderRadius: RADIUS.capsule },
});
