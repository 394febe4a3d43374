import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../../ui';

interface DottedLineProps {
  direction: 'horizontal' | 'vertical';
  dotSize: number;
  /** Sets the length. */
  style: StyleProp<ViewStyle>;
}

/** Drawn in SVG because iOS does not draw a dotted border on a single side. */
export function DottedLine({ direction, dotSize, style }: DottedLineProps): ReactElement {
  const { colors } = useTheme();
  const isHorizontal = direction === 'horizontal';
  const radius = dotSize / 2;
  return (
    <View style={[isHorizontal ? { height: dotSize } : { width: dotSize }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={radius}
          y1={radius}
          x2={isHorizontal ? '100%' : radius}
          y2={isHorizontal ? radius : '100%'}
          stroke={colors.muted}
          strokeWidth={dotSize}
          strokeLinecap="round"
          strokeDasharray={[0.01, dotSize * 2.25]}
        />
      </Svg>
    </View>
  );
}
