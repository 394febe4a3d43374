import { useMemo, type ReactElement } from 'react';
import { useLanguage } from '../../../storage/storageHooks';
import { useTheme } from '../../../ui';
import { buildHighlightedStopLayers } from '../layers/selectionLayers';
import { buildStopFeatures, type MapStop } from './features';
import { FeatureSource } from './FeatureSource';

export function HighlightedStopsOverlay({ stops }: { stops: readonly MapStop[] | undefined }): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const features = useMemo(() => buildStopFeatures(stops ?? [], language), [stops, language]);
  const layers = useMemo(() => buildHighlightedStopLayers(theme), [theme]);
  return <FeatureSource id="highlighted-stops" features={features} layers={layers} />;
}
