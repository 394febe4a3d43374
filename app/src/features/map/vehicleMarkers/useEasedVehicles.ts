import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { countEasingSteps, easeVehicles } from './easeVehicles';
import type { VehicleFeature } from './vehicleFeatures';

const EASING_DURATION_MS = 800;

/** Returns the features to draw while vehicles move from where they are drawn to `features`. */
export function useEasedVehicles(features: VehicleFeature[]): VehicleFeature[] {
  const isReducedMotion = useReducedMotion();
  const [drawnFeatures, setDrawnFeatures] = useState(features);
  const getDrawnFeatures = useEffectEvent(() => drawnFeatures);

  useEffect(() => {
    const starts = getDrawnFeatures();
    const stepCount = isReducedMotion ? 0 : countEasingSteps(starts, features);
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function drawStep(step: number): void {
      if (step >= stepCount) return setDrawnFeatures(features);
      setDrawnFeatures(easeVehicles(starts, features, step / stepCount));
      timeoutId = setTimeout(() => drawStep(step + 1), EASING_DURATION_MS / stepCount);
    }

    drawStep(1);
    return () => clearTimeout(timeoutId);
  }, [features, isReducedMotion]);

  return drawnFeatures;
}
