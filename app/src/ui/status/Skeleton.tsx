import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useTheme } from '../theme/themeContext';
import { RADIUS } from '../theme/tokens';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses the `SkeletonBlock`s inside it, and reads as one "Loading" to a screen reader. */
export function Skeleton({ children, style }: { children: ReactNode; style?: ViewStyle }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('general.loading')}
      style={!isMotionReduced && PULSE_ANIMATION}
    >
      <View style={style}>{children}</View>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = RADIUS.badge }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}
