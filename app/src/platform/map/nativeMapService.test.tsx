import '../../../test/support/stubNativeModules';
import '../../../test/support/mockLayout';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { MapSourceProps, MapViewProps } from '../../services/map';
import { nativeMapService } from './nativeMapService';

const { MapView, MapSource } = nativeMapService;

const setStop = jest.fn();
const queryRenderedFeaturesWithBounds = jest.fn();
const clearAmbientCache = jest.fn();
Object.assign(NativeModules.MLRNCameraModule, { setStop });
Object.assign(NativeModules.MLRNMapViewModule, { queryRenderedFeaturesWithBounds });
Object.assign(NativeModules.MLRNOfflineModule, {
  clearAmbientCache,
  initialize: jest.fn(),
  getPacks: async () => [],
});

const viewProps = {
  mapStyle: 'https://backend.invalid/map/style.json',
  cameraTransition: { center: { lat: 50.5, lon: 4.4 }, zoom: 6, durationMs: 0 },
  minZoom: 5,
  maxZoom: 19,
  pressableLayerIds: ['stop-discs'],
  pressRadiusPoints: 10,
  accessibilityLabel: 'Map',
  onPress: jest.fn(),
  onGestureStart: jest.fn(),
  onCameraChange: jest.fn(),
  onStyleError: jest.fn(),
  children: null,
} satisfies MapViewProps;

const sourceProps: MapSourceProps = {
  id: 'stops',
  data: { type: 'FeatureCollection', features: [] },
  layers: [{ id: 'stop-discs', type: 'circle', minzoom: 13, paint: { 'circle-radius': 4 } }],
};

/** The library mounts its native view after the first layout. */
async function renderLoadingMap(props: Partial<MapViewProps> = {}) {
  await render(<MapView {...viewProps} {...props} />);
  await fireEvent(screen.getByTestId('map-view'), 'layout');
}

function emitMapEvent(eventName: string, nativeEvent: object | null) {
  return fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  await renderLoadingMap(props);
  await emitMapEvent('didFinishLoadingStyle', null);
  setStop.mockClear();
}

function getNativeProps(componentName: string) {
  return screen.container.queryAll(({ type }) => type === componentName)[0].props;
}

it('starts at the given camera, longitude first', async () => {
  await renderMap();

  expect(getNativeProps('MLRNCamera').initialViewState).toEqual({ center: [4.4, 50.5], zoom: 6 });
});

it('eases to a new camera', async () => {
  await renderMap();

  const cameraTransition = { center: { lat: 50.85, lon: 4.35 }, zoom: 15, durationMs: 600 };
  await screen.rerender(<MapView {...viewProps} cameraTransition={cameraTransition} />);

  expect(setStop.mock.lastCall[1]).toEqual({
    center: [4.35, 50.85],
    zoom: 15,
    duration: 600,
    easing: 'ease',
  });
});

describe('a camera transition while the style loads', () => {
  const cameraTransition = { center: { lat: 50.85, lon: 4.35 }, zoom: 15, durationMs: 600 };

  it('is not sent to the map yet', async () => {
    await renderLoadingMap();

    await screen.rerender(<MapView {...viewProps} cameraTransition={cameraTransition} />);

    expect(setStop).not.toHaveBeenCalled();
  });

  it('is applied once the style has loaded', async () => {
    await renderLoadingMap();
    await screen.rerender(<MapView {...viewProps} cameraTransition={cameraTransition} />);

    await emitMapEvent('didFinishLoadingStyle', null);

    expect(setStop.mock.lastCall[1]).toMatchObject({ center: [4.35, 50.85], zoom: 15 });
  });
});

it('does not report the camera while the style loads', async () => {
  await renderLoadingMap();

  await emitMapEvent('regionDidChange', { center: [0, 0], zoom: 0 });

  expect(viewProps.onCameraChange).not.toHaveBeenCalled();
});

it('does not move the camera when it renders with the same transition', async () => {
  await renderMap();

  await screen.rerender(<MapView {...viewProps} />);

  expect(setStop).not.toHaveBeenCalled();
});

it('reports the camera when a movement ends', async () => {
  await renderMap();

  await emitMapEvent('regionDidChange', { center: [3.72, 51.05], zoom: 12 });

  expect(viewProps.onCameraChange).toHaveBeenCalledWith({ center: { lat: 51.05, lon: 3.72 }, zoom: 12 });
});

it.each([
  { userInteraction: true, expectedCallCount: 1 },
  { userInteraction: false, expectedCallCount: 0 },
])(
  'reports a gesture only when the rider moves the map: $userInteraction',
  async ({ userInteraction, expectedCallCount }) => {
    await renderMap();

    await emitMapEvent('regionWillChange', { userInteraction });

    expect(viewProps.onGestureStart).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('queries the pressable layers in a box around a press', async () => {
  await renderMap();

  await emitMapEvent('press', { point: [100, 200], lngLat: [4.35, 50.85] });

  const [, box, layerIds] = queryRenderedFeaturesWithBounds.mock.lastCall;
  expect({ box: box.flat(), layerIds }).toEqual({ box: [90, 190, 110, 210], layerIds: ['stop-discs'] });
});

it('reports a press with the features under it', async () => {
  const features = [{ type: 'Feature', properties: { id: 'stib:louise' } }];
  queryRenderedFeaturesWithBounds.mockResolvedValueOnce(features);
  await renderMap();

  await emitMapEvent('press', { point: [100, 200], lngLat: [4.35, 50.85] });

  expect(viewProps.onPress).toHaveBeenCalledWith({ coordinate: { lat: 50.85, lon: 4.35 }, features });
});

it('reports a style that fails to load', async () => {
  await renderMap();

  await emitMapEvent('didFailLoadingMap', null);

  expect(viewProps.onStyleError).toHaveBeenCalledTimes(1);
});

it('registers the marker images as signed distance fields', async () => {
  await renderMap();

  expect(getNativeProps('MLRNImages').images).toMatchObject({
    roundMarker: { sdf: true },
    pointedMarker: { sdf: true },
  });
});

it('sends a source as GeoJSON text with its clustering', async () => {
  await renderMap({
    children: <MapSource {...sourceProps} clustering={{ maxZoom: 12, radiusPoints: 14 }} />,
  });

  expect(getNativeProps('MLRNGeoJSONSource')).toMatchObject({
    data: '{"type":"FeatureCollection","features":[]}',
    cluster: true,
    clusterMaxZoom: 12,
    clusterRadius: 14,
  });
});

it('attaches each layer to its source', async () => {
  await renderMap({ children: <MapSource {...sourceProps} /> });

  expect(getNativeProps('MLRNLayer')).toMatchObject({
    id: 'stop-discs',
    source: 'stops',
    minzoom: 13,
    reactStyle: { circleRadius: { stylevalue: { value: 4 } } },
  });
});

it('inserts a layer under a layer of the base map', async () => {
  const layers = [{ ...sourceProps.layers[0], beforeId: 'town-label' }];

  await renderMap({ children: <MapSource {...sourceProps} layers={layers} /> });

  expect(getNativeProps('MLRNLayer').beforeId).toBe('town-label');
});

it('clears the cached tiles', async () => {
  await nativeMapService.clearCache();

  expect(clearAmbientCache).toHaveBeenCalledTimes(1);
});
