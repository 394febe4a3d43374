import { Map, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import pointedMarker from '../../../assets/map/pointedMarker.png';
import roundMarker from '../../../assets/map/roundMarker.png';
import type { MapImageName, MapViewProps } from '../../../src/services/map';
import { LoadedMapContext } from './loadedMapContext';
import { mountedMaps } from './mountedMaps';

const DOUBLE_CLICK_INTERVAL_MS = 250;
const IMAGE_URLS: Record<MapImageName, string> = { roundMarker, pointedMarker };
const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

async function addImages(map: Map): Promise<void> {
  for (const [name, url] of Object.entries(IMAGE_URLS)) {
    const { data } = await map.loadImage(url);
    if (mountedMaps.has(map)) map.addImage(name, data, { sdf: true });
  }
}

/** As on a phone, a double click zooms and presses nothing. */
function addSingleClickListener(map: Map, listener: (event: MapMouseEvent) => void): void {
  let timeoutId: number | undefined;
  map.on('click', (event) => {
    window.clearTimeout(timeoutId);
    if (event.originalEvent.detail > 1) return;
    timeoutId = window.setTimeout(() => listener(event), DOUBLE_CLICK_INTERVAL_MS);
  });
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { cameraTransition, pressRadiusPoints } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map>(null);
  const [loadedMap, setLoadedMap] = useState<Map | null>(null);

  const handlePress = useEffectEvent(({ target: map, point: { x, y }, lngLat }: MapMouseEvent) => {
    const features = map.queryRenderedFeatures(
      [
        [x - pressRadiusPoints, y - pressRadiusPoints],
        [x + pressRadiusPoints, y + pressRadiusPoints],
      ],
      { layers: props.pressableLayerIds.filter((layerId) => map.getLayer(layerId)) },
    );
    props.onPress({ coordinate: { lat: lngLat.lat, lon: lngLat.lng }, features });
  });

  const handleMoveStart = useEffectEvent((isGesture: boolean) => {
    if (isGesture) props.onGestureStart();
  });

  const handleMoveEnd = useEffectEvent((map: Map) => {
    const { lat, lng } = map.getCenter();
    props.onCameraChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });

  // Only an error before the style has loaded is a style error; later ones concern a tile or a layer.
  const handleError = useEffectEvent((map: Map, error: { message: string }) => {
    if (map.getStyle() === undefined) props.onStyleError();
    else console.warn(error.message);
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    return new Map({
      container,
      style: props.mapStyle,
      center: cameraTransition.center,
      zoom: cameraTransition.zoom,
      minZoom: props.minZoom,
      maxZoom: props.maxZoom,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
      locale: { 'Map.Title': props.accessibilityLabel },
    });
  });

  useEffect(() => {
    if (containerRef.current === null) return undefined;
    const map = createMap(containerRef.current);
    map.touchZoomRotate.disableRotation();
    addSingleClickListener(map, (event) => handlePress(event));
    map.on('movestart', (event) => handleMoveStart(event.originalEvent !== undefined));
    map.on('moveend', () => handleMoveEnd(map));
    map.on('error', (event) => handleError(map, event.error));
    map.on('style.load', () => void addImages(map).then(() => setLoadedMap(map)));
    mapRef.current = map;
    mountedMaps.add(map);
    return () => {
      mountedMaps.delete(map);
      map.remove();
    };
  }, []);

  useEffect(() => {
    const { center, zoom, durationMs } = cameraTransition;
    mapRef.current?.easeTo({ center, zoom, duration: durationMs });
  }, [cameraTransition]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {loadedMap && <LoadedMapContext value={loadedMap}>{props.children}</LoadedMapContext>}
    </div>
  );
}
