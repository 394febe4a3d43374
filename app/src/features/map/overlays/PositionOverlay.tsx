import { useMemo, type ReactElement } from 'react';
import { useLocation } from '../../../services/useLocation';
import { useTheme } from '../../../ui';
import { buildPositionLayers } from '../layers/positionLayers';
import { buildPointFeature } from './features';
import { FeatureSource } from './FeatureSource';

export function PositionOverlay(): ReactElement {
  const theme = useTheme();
  const { position, isApproximate } = useLocation();
  const accuracyMeters = position?.accuracyMeters ?? 0;
  const features = useMemo(() => (position ? [buildPointFeature(position, {})] : []), [position]);
  const layers = useMemo(
    () => buildPositionLayers(theme, isApproximate, accuracyMeters),
    [theme, isApproximate, accuracyMeters],
  );
  return <FeatureSource id="position" features={features} layers={layers} />;
}
