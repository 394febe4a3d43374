import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { MapSourceProps } from '../../services/map';

export function NativeMapSource({ id, data, layers, clustering }: MapSourceProps): ReactElement {
  return (
    <GeoJSONSource
      id={id}
      data={data}
      cluster={clustering !== undefined}
      clusterMaxZoom={clustering?.maxZoom}
      clusterRadius={clustering?.radiusPoints}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}
