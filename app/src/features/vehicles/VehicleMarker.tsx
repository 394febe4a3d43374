import { getReadableTextColor, type Route } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MODE_ICONS, needsOutline, RADIUS, useTheme } from '../../ui';

export const VEHICLE_MARKER_SIZE = 28;

interface VehicleMarkerProps {
  route: Route;
  isReported: boolean;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The vehicle in a line diagram. */
export function VehicleMarker({
  route,
  isReported,
  isMuted = false,
  style,
}: VehicleMarkerProps): ReactElement {
  const { card, muted, text } = useTheme().colors;
  const ModeIcon = MODE_ICONS[route.mode];
  const backgroundColor = isReported ? route.color : card;
  const borderColor = isMuted || needsOutline(route.color, card) ? muted : route.color;
  return (
    <View style={[styles.marker, { backgroundColor, borderColor }, style]}>
      <ModeIcon size={16} color={isReported ? getReadableTextColor(route.color) : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: VEHICLE_MARKER_SIZE,
    height: VEHICLE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.capsule,
  },
});
