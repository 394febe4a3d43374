import { useMemo, type ReactElement } from 'react';
import { useLanguage } from '../../../storage/storageHooks';
import { useTheme } from '../../../ui';
import { buildPathLayers } from '../layers/pathLayers';
import { FeatureSource } from '../overlays/FeatureSource';
import { buildItineraryFeatures, type MappedItinerary } from './itineraryFeatures';

export function ItineraryOverlay({ itinerary, routes, stops }: MappedItinerary): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const features = useMemo(
    () => buildItineraryFeatures({ itinerary, routes, stops }, theme, language),
    [itinerary, routes, stops, theme, language],
  );
  const layers = useMemo(() => buildPathLayers(theme, 'itinerary'), [theme]);
  return <FeatureSource id="itinerary" features={features} layers={layers} />;
}
