import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon } from '../primitives/Icon';
import { useSurfaceColor } from '../theme/surfaceContext';
import { useTheme } from '../theme/themeContext';
import { TONE_COLORS } from '../theme/themes';

export interface StateDrawingProps {
  icon: LucideIcon;
  tone?: 'action' | 'positive' | 'warning' | 'danger';
}

/** A line with three stops, whose middle stop has a sign that shows `icon`. */
export function StateDrawing({
  icon,
  tone = 'action',
  scale,
}: StateDrawingProps & { scale: number }): ReactElement {
  const { colors } = useTheme();
  const surfaceColor = useSurfaceColor();
  const color = colors[TONE_COLORS[tone].foreground];
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={124 * scale} viewBox="0 0 200 124">
        <Circle cx={100} cy={62} r={62} fill={colors[TONE_COLORS[tone].background]} />
        <Path
          d="M6 104h44c14 0 14-14 28-14h116"
          fill="none"
          stroke={color}
          strokeOpacity={0.32}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Rect x={74} y={14} width={52} height={52} rx={14} fill={color} />
        <G fill={surfaceColor} stroke={color} strokeWidth={3.5}>
          <Path d="M100 64v20" />
          <Circle cx={30} cy={104} r={6} />
          <Circle cx={100} cy={90} r={7} />
          <Circle cx={172} cy={90} r={6} />
        </G>
      </Svg>
      <View style={{ position: 'absolute', top: 26 * scale, left: 86 * scale }}>
        <Icon icon={icon} size={28 * scale} color="onAction" />
      </View>
    </View>
  );
}
