import type { PositionSource, Route } from '@transit/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, SPACING, Text, Touchable, useTheme } from '../../ui';
import { TripRowLayout } from './TripRowLayout';
import { VehicleMarker } from './VehicleMarker';

interface VehicleRowProps {
  route: Route;
  positionSource: PositionSource | null;
  label: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** Stands between the departed and the upcoming stops, and expands or collapses the earlier ones. */
export function VehicleRow({
  route,
  positionSource,
  label,
  isExpanded,
  onPress,
}: VehicleRowProps): ReactElement {
  const { muted } = useTheme().colors;
  const marker = positionSource !== null && (
    <VehicleMarker route={route} isReported={positionSource === 'reported'} />
  );

  return (
    <Touchable feedback="highlight" aria-expanded={isExpanded} onPress={onPress}>
      <TripRowLayout marker={marker} upperColor={muted} lowerColor={route.color}>
        <Row gap={SPACING.xs}>
          <Text variant="detail" color="secondary" style={styles.label}>
            {label}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="secondary" />
        </Row>
      </TripRowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
