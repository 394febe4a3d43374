import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { LAND_COLORS } from '../layers/layerTokens';

/** Fades the map under the status bar, so that its labels do not mix with the time and the icons. */
export function StatusBarScrim({ height }: { height: number }): ReactElement {
  const color = LAND_COLORS[useTheme().name];
  const gradientId = useId();
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.85} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.65} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
