import { useMemo } from 'react';
import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

/** Returns a style that fades a view in while it rises by `distance` points; none under Reduce Motion. */
export function useEntryAnimation(distance: number): CSSAnimationProperties | undefined {
  const isMotionReduced = useReducedMotion();
  const animation = useMemo<CSSAnimationProperties>(
    () => ({
      animationName: {
        from: { opacity: 0, transform: [{ translateY: distance }] },
        to: { opacity: 1, transform: [{ translateY: 0 }] },
      },
      animationDuration: '180ms',
      animationTimingFunction: 'ease-out',
    }),
    [distance],
  );
  return isMotionReduced ? undefined : animation;
}
