import { getReadableTextColor, type PositionSource, type Route } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, MODE_ICONS, needsOutline, RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../ui';
import { TripRowLayout } from './TripRowLayout';

interface VehicleRowProps {
  route: Route;
  positionSource: PositionSource | null;
  departedStopCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** Stands between the departed and the upcoming stops, and shows or hides the departed ones. */
export function VehicleRow({
  route,
  positionSource,
  departedStopCount,
  isExpanded,
  onPress,
}: VehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const { card, muted, text } = useTheme().colors;
  const ModeIcon = MODE_ICONS[route.mode];
  const isReported = positionSource === 'reported';
  const markerColors = {
    backgroundColor: isReported ? route.color : card,
    borderColor: needsOutline(route.color, card) ? muted : route.color,
  };
  const marker = positionSource !== null && (
    <View style={[styles.marker, markerColors]}>
      <ModeIcon size={16} color={isReported ? getReadableTextColor(route.color) : text} />
    </View>
  );

  return (
    <Touchable feedback="highlight" aria-expanded={isExpanded} onPress={onPress}>
      <TripRowLayout marker={marker} upperColor={muted} lowerColor={route.color}>
        <Row gap={SPACING.xs}>
          <Text variant="detail" color="secondary" style={styles.label}>
            {isExpanded
              ? t('vehicles.hideEarlierStops')
              : t('vehicles.earlierStops', { count: departedStopCount })}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="secondary" />
        </Row>
      </TripRowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.capsule,
  },
  label: { flexShrink: 1 },
});
