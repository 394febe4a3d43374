import type { Route } from '@transit/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsOutline, RADIUS, useTheme } from '../../ui';

/** A stop in a line diagram. */
export function StopMarker({ route, isMuted = false }: { route: Route; isMuted?: boolean }): ReactElement {
  const { card, muted } = useTheme().colors;
  const borderColor = isMuted || needsOutline(route.color, card) ? muted : route.color;
  return <View style={[styles.marker, { borderColor, backgroundColor: card }]} />;
}

const styles = StyleSheet.create({
  marker: { width: 13, height: 13, borderWidth: 2.5, borderRadius: RADIUS.capsule },
});
