import { MAP_ATTRIBUTION } from '@transit/core';
import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles, RADIUS, SPACING, Text } from '../../../ui';
import { LAND_COLORS } from '../layers/layerTokens';

interface MapFooterProps {
  /** The distance from the top of the map to the top of the sheet, on every frame. */
  sheetPosition: SharedValue<number> | undefined;
  /** That distance at rest, used without `sheetPosition`. */
  restingPosition: number;
  /** The sheet covers the footer rather than push it above this position. */
  minPosition: number;
  children: ReactNode;
}

/** Keeps the controls and the attribution on top of the sheet. */
export function MapFooter({
  sheetPosition,
  restingPosition,
  minPosition,
  children,
}: MapFooterProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetPosition?.get() ?? restingPosition, minPosition) }],
  }));
  return (
    <Animated.View style={[styles.footer, positionStyle]}>
      {children}
      <Text
        variant="tab"
        weight="regular"
        color="secondary"
        allowFontScaling={false}
        style={styles.attribution}
      >
        {MAP_ATTRIBUTION}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ name }) => ({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  attribution: {
    alignSelf: 'flex-start',
    marginLeft: SPACING.md,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: `${LAND_COLORS[name]}CC`,
    fontSize: 10,
    pointerEvents: 'none',
  },
}));
