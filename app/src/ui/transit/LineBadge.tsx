import { getBadgeColor, getReadableTextColor, type Route } from '@transit/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { useFontScale } from '../theme/fontScale';
import { useSurfaceColor } from '../theme/surfaceContext';
import { useTheme } from '../theme/themeContext';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { needsOutline } from './lineColors';
import { MODE_ICONS } from './modeIcons';

interface LineBadgeProps {
  route: Pick<Route, 'shortName' | 'mode' | 'color'>;
  /** Default: only trains show their mode icon. */
  hasIcon?: boolean;
  isCancelled?: boolean;
  hasAlert?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_SIZE = 14;

export function LineBadge({
  route,
  hasIcon = route.mode === 'rail',
  isCancelled,
  hasAlert,
  style,
}: LineBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { formatLineName } = useFormatters();
  const fontScale = useFontScale();
  const backgroundColor = isCancelled ? colors.dangerTint : getBadgeColor(route.color);
  const textColor = isCancelled ? colors.danger : getReadableTextColor(backgroundColor);
  const outlineColor = isCancelled ? colors.danger : colors.muted;
  const borderColor = needsOutline(backgroundColor, useSurfaceColor()) ? outlineColor : backgroundColor;
  const minWidth = (route.mode === 'metro' ? SIZE.lineBadgeHeight : SIZE.lineBadgeColumn) * fontScale;
  const ModeIcon = MODE_ICONS[route.mode];
  return (
    <Row
      accessible
      role="img"
      aria-label={formatLineName(route)}
      gap={3}
      style={[styles.badge, styles[route.mode], { minWidth, backgroundColor, borderColor }, style]}
    >
      {(hasIcon || route.shortName === '') && (
        <View>
          <ModeIcon size={ICON_SIZE * fontScale} color={textColor} />
        </View>
      )}
      <Text
        weight="bold"
        isStruck={isCancelled}
        numberOfLines={1}
        style={[styles.label, { color: textColor }]}
      >
        {route.shortName}
      </Text>
      {hasAlert && <TriangleAlert size={ICON_SIZE * fontScale} color={textColor} />}
    </Row>
  );
}

/** Centres a badge in the column that aligns the rows of a list. */
export function LineBadgeColumn({ route }: Pick<LineBadgeProps, 'route'>): ReactElement {
  const minWidth = SIZE.lineBadgeColumn * useFontScale();
  return (
    <View style={[styles.column, { minWidth }]}>
      <LineBadge route={route} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: SIZE.lineBadgeHeight,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  rail: { paddingHorizontal: 2 },
  metro: { paddingHorizontal: SPACING.xs },
  tram: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.capsule },
  bus: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, letterSpacing: -0.3 },
  column: { alignItems: 'center' },
});
