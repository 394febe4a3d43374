import type { Feature, FeatureCollection } from 'geojson';
import { createContext, memo, use, useMemo, type ReactElement } from 'react';
import type { MapLayer, MapSourceProps } from '../../../services/map';
import { useServices } from '../../../services/servicesContext';

export const IsFallbackStyleContext = createContext(false);

function isTextLayer(layer: MapLayer): boolean {
  return layer.type === 'symbol' && layer.layout?.['text-field'] !== undefined;
}

/** That style has no label layers, and no glyphs, without which a text layer hides its whole source. */
function adaptToFallbackStyle(layers: readonly MapLayer[]): MapLayer[] {
  return layers.filter((layer) => !isTextLayer(layer)).map((layer) => ({ ...layer, beforeId: undefined }));
}

/** Renders only for new `features` or `layers`, because each render sends the data to the native map. */
export const FeatureSource = memo(function FeatureSource({
  features,
  layers,
  ...sourceProps
}: Omit<MapSourceProps, 'data'> & { features: Feature[] }): ReactElement {
  const { MapSource } = useServices().map;
  const isFallbackStyle = use(IsFallbackStyleContext);
  const data = useMemo((): FeatureCollection => ({ type: 'FeatureCollection', features }), [features]);
  const drawnLayers = useMemo(
    () => (isFallbackStyle ? adaptToFallbackStyle(layers) : layers),
    [isFallbackStyle, layers],
  );
  return <MapSource {...sourceProps} data={data} layers={drawnLayers} />;
});
