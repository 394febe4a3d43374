/** A binding only draws what it is given. Layers, camera arithmetic and hit testing are in features/map. */
import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Coordinate } from '@transit/core';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

type OverlayLayer<Layer> = Omit<Layer, 'source' | 'filter'> & {
  /** A boolean is valid in a style, but fails on iOS. */
  filter?: ExpressionSpecification;
  /** The layer of the base map under which this one is drawn. Default: above the base map. */
  beforeId?: string;
};

export type MapLayer =
  | OverlayLayer<CircleLayerSpecification>
  | OverlayLayer<LineLayerSpecification>
  | OverlayLayer<SymbolLayerSpecification>;

/** The map is always north up and flat. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface CameraTransition extends MapCamera {
  durationMs: number;
}

export interface MapPress {
  coordinate: Coordinate;
  /** The features of `pressableLayerIds` that are drawn within `pressRadiusPoints` of `coordinate`. */
  features: Feature[];
}

/** The signed distance field images, in app/assets/map, that a binding registers for `icon-image`. */
export type MapImageName = 'roundMarker' | 'pointedMarker';

export interface MapViewProps {
  /** A style URL or a style. It is read once: mount a new MapView to change it. */
  mapStyle: string | StyleSpecification;
  /** The map starts here, and moves each time this is a new object. */
  cameraTransition: CameraTransition;
  minZoom: number;
  maxZoom: number;
  pressableLayerIds: string[];
  pressRadiusPoints: number;
  accessibilityLabel: string;
  onPress: (press: MapPress) => void;
  /** Called when the rider starts to pan or zoom. */
  onGestureStart: () => void;
  /** Called when the camera comes to rest. */
  onCameraChange: (camera: MapCamera) => void;
  onStyleError: () => void;
  /** MapSource elements. Layers are stacked in mounting order, so keep every source mounted. */
  children: ReactNode;
}

export interface MapSourceProps {
  id: string;
  /** Sent to the renderer each time it is a new object. */
  data: FeatureCollection;
  layers: readonly MapLayer[];
  clustering?: { maxZoom: number; radiusPoints: number };
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  MapSource: ComponentType<MapSourceProps>;
  /** Deletes the cached styles, tiles and glyphs. */
  clearCache(): Promise<void>;
}
