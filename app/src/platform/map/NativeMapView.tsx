import {
  Camera,
  Images,
  Map,
  type CameraRef,
  type ImageSourceWithSdf,
  type MapRef,
  type PressEvent,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import pointedMarker from '../../../assets/map/pointedMarker.png';
import roundMarker from '../../../assets/map/roundMarker.png';
import type { MapImageName, MapViewProps } from '../../services/map';

const IMAGES: Record<MapImageName, ImageSourceWithSdf> = {
  roundMarker: { source: roundMarker, sdf: true },
  pointedMarker: { source: pointedMarker, sdf: true },
};

export function NativeMapView(props: MapViewProps): ReactElement {
  const { cameraTransition, pressRadiusPoints } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  // Until the style has loaded, Android's camera rests at 0,0 and ignores easeTo.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    if (!isStyleLoaded) return;
    const { center, zoom, durationMs } = cameraTransition;
    cameraRef.current?.easeTo({ center: [center.lon, center.lat], zoom, duration: durationMs });
  }, [cameraTransition, isStyleLoaded]);

  async function handlePress({ point: [x, y], lngLat: [lon, lat] }: PressEvent): Promise<void> {
    const features = await mapRef.current?.queryRenderedFeatures(
      [
        [x - pressRadiusPoints, y - pressRadiusPoints],
        [x + pressRadiusPoints, y + pressRadiusPoints],
      ],
      { layers: props.pressableLayerIds },
    );
    props.onPress({ coordinate: { lat, lon }, features: features ?? [] });
  }

  function handleMoveStart({ userInteraction }: ViewStateChangeEvent): void {
    if (isStyleLoaded && userInteraction) props.onGestureStart();
  }

  function handleMoveEnd({ center: [lon, lat], zoom }: ViewStateChangeEvent): void {
    if (isStyleLoaded) props.onCameraChange({ center: { lat, lon }, zoom });
  }

  const { center, zoom } = cameraTransition;
  return (
    <Map
      ref={mapRef}
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      mapStyle={props.mapStyle}
      // A SurfaceView stays blank during navigation transitions.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={false}
      onPress={(event) => void handlePress(event.nativeEvent)}
      onRegionWillChange={(event) => handleMoveStart(event.nativeEvent)}
      onRegionDidChange={(event) => handleMoveEnd(event.nativeEvent)}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFailLoadingMap={() => props.onStyleError()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: [center.lon, center.lat], zoom }}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
      />
      <Images images={IMAGES} />
      {props.children}
    </Map>
  );
}
