import type { Feature, FeatureCollection } from 'geojson';
import { createContext, memo, use, useMemo, type ReactElement } from 'react';
import type { MapLayer, MapSourceProps } from '../../../services/map';
import { useServices } from '../../../services/servicesContext';

export const HasGlyphsContext = createContext(true);

function isTextLayer(layer: MapLayer): boolean {
  return layer.type === 'symbol' && layer.layout?.['text-field'] !== undefined;
}

/** Renders only for new `features` or `layers`, because each render sends the data to the native map. */
export const FeatureSource = memo(function FeatureSource({
  features,
  layers,
  ...sourceProps
}: Omit<MapSourceProps, 'data'> & { features: Feature[] }): ReactElement {
  const { MapSource } = useServices().map;
  const hasGlyphs = use(HasGlyphsContext);
  const data = useMemo((): FeatureCollection => ({ type: 'FeatureCollection', features }), [features]);
  // A text layer without glyphs would also hide the other layers of its source.
  const drawnLayers = useMemo(
    () => layers.filter((layer) => hasGlyphs || !isTextLayer(layer)),
    [hasGlyphs, layers],
  );
  return <MapSource {...sourceProps} data={data} layers={drawnLayers} />;
});
