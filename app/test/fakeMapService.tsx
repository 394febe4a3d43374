import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { MapCamera, MapService, MapSourceProps, MapViewProps } from '../src/services/map';

export interface FakeMapService extends MapService {
  getViewProps(): MapViewProps;
  getCamera(): MapCamera;
  getSource(sourceId: string): MapSourceProps;
  /** Returns every source and its layers as one style. */
  getOverlayStyle(): StyleSpecification;
  /** Counts renders, because the phone's binding serializes a source's data on each one. */
  getSourceRenderCount(sourceId: string): number;
  getClearCacheCount(): number;
  /** Pans and zooms as a rider's gesture does. */
  moveCamera(camera: MapCamera): Promise<void>;
  /** Presses the point feature whose `id` property is `featureId`. */
  pressFeature(sourceId: string, featureId: string): Promise<void>;
  failStyle(): Promise<void>;
}

/** Records what the app gives the map that was rendered last, and sends that map's events. */
export function createFakeMapService(): FakeMapService {
  const sources = new Map<string, MapSourceProps>();
  const sourceRenderCounts = new Map<string, number>();
  let viewProps: MapViewProps;
  let camera: MapCamera;
  let clearCacheCount = 0;

  function MapView(props: MapViewProps) {
    const { center, zoom } = props.cameraTransition;
    const finishTransition = useEffectEvent(() => {
      camera = { center, zoom };
      props.onCameraChange(camera);
    });
    useEffect(() => {
      viewProps = props;
    });
    useEffect(() => finishTransition(), [props.cameraTransition]);
    return <View accessibilityLabel={props.accessibilityLabel}>{props.children}</View>;
  }

  function MapSource(props: MapSourceProps) {
    useEffect(() => {
      sources.set(props.id, props);
      sourceRenderCounts.set(props.id, (sourceRenderCounts.get(props.id) ?? 0) + 1);
    });
    return null;
  }

  function getSource(sourceId: string) {
    const source = sources.get(sourceId);
    if (!source) throw new Error(`The map has no source "${sourceId}"`);
    return source;
  }

  return {
    MapView,
    MapSource,
    clearCache: async () => {
      clearCacheCount += 1;
    },
    getViewProps: () => viewProps,
    getCamera: () => camera,
    getSource,
    getOverlayStyle: () => ({
      version: 8,
      glyphs: 'https://backend.invalid/{fontstack}/{range}.pbf',
      sources: Object.fromEntries([...sources].map(([id, { data }]) => [id, { type: 'geojson', data }])),
      layers: [...sources].flatMap(([id, { layers }]) => layers.map((layer) => ({ ...layer, source: id }))),
    }),
    getSourceRenderCount: (sourceId) => sourceRenderCounts.get(sourceId) ?? 0,
    getClearCacheCount: () => clearCacheCount,
    moveCamera: async (nextCamera) => {
      camera = nextCamera;
      await act(() => viewProps.onGestureStart());
      await act(() => viewProps.onCameraChange(camera));
    },
    pressFeature: async (sourceId, featureId) => {
      const feature = getSource(sourceId).data.features.find(
        ({ properties }) => properties?.id === featureId,
      );
      if (feature?.geometry.type !== 'Point')
        throw new Error(`Source "${sourceId}" has no point feature "${featureId}"`);
      const [lon, lat] = feature.geometry.coordinates;
      await act(() => viewProps.onPress({ coordinate: { lat, lon }, features: [feature] }));
    },
    failStyle: () => act(() => viewProps.onStyleError()),
  };
}
