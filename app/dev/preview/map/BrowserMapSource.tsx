import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect } from 'react';
import type { MapSourceProps } from '../../../src/services/map';
import { useLoadedMap } from './loadedMapContext';
import { mountedMaps } from './mountedMaps';

export function BrowserMapSource({ id, data, layers, clustering }: MapSourceProps): null {
  const map = useLoadedMap();
  // An invisible layer holds the source's position in the stack while its layers are replaced.
  const anchorLayerId = `${id}-anchor`;

  useEffect(() => {
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      ...(clustering && {
        cluster: true,
        clusterMaxZoom: clustering.maxZoom,
        clusterRadius: clustering.radiusPoints,
      }),
    });
    map.addLayer({ id: anchorLayerId, type: 'background', layout: { visibility: 'none' } });
  }, [map, id, anchorLayerId, clustering]);

  useEffect(() => {
    for (const { beforeId = anchorLayerId, ...layer } of layers) {
      map.addLayer({ ...layer, source: id }, beforeId);
    }
    return () => {
      if (mountedMaps.has(map)) layers.forEach((layer) => map.removeLayer(layer.id));
    };
  }, [map, id, anchorLayerId, layers]);

  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);

  return null;
}
