import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapLayer } from '../../../services/map';
import type { Theme, ThemeName } from '../../../ui';

type SymbolLayerStyle = Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'>;
export type TextAnchors = NonNullable<SymbolLayerSpecification['layout']>['text-variable-anchor'];

const IMAGE_DISC_DIAMETER_PIXELS = 48;

/** The base map's land colour. */
export const LAND_COLORS: Record<ThemeName, string> = { light: '#F4F3EE', dark: '#191C21' };

/** The glyph stacks that the backend serves. */
export const MAP_FONTS = { regular: ['Inter Regular'], semibold: ['Inter SemiBold'], bold: ['Inter Bold'] };

/** The opacity of stops and vehicles behind a selected route. */
export const FADED_OPACITY = 0.25;

/** Returns the `icon-size` at which the disc of a marker image measures `diameterPoints`. */
export function getIconSize(diameterPoints: number): number {
  return diameterPoints / IMAGE_DISC_DIAMETER_PIXELS;
}

/** A hidden layer stays mounted, and so keeps its position in the stack. */
export function setVisibility<Layer extends MapLayer>(layer: Layer, isVisible: boolean): Layer {
  return { ...layer, layout: { ...layer.layout, visibility: isVisible ? 'visible' : 'none' } };
}

/** Writes a point's `name` property at the first of `anchors` that has room. */
export function buildNameLabel(
  { name, colors }: Theme,
  font: string[],
  offsetEms: number = 0.9,
  anchors: TextAnchors = ['left', 'right'],
): SymbolLayerStyle {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': font,
      'text-size': 12,
      'text-line-height': 1.15,
      'text-max-width': 11,
      'text-variable-anchor': anchors,
      'text-radial-offset': offsetEms,
      'text-justify': 'auto',
    },
    paint: { 'text-color': colors.text, 'text-halo-color': LAND_COLORS[name], 'text-halo-width': 1.5 },
  };
}

/** Labels avoid only other symbols, so transparent glyphs keep those of lower layers off a line or a circle. */
export function buildLabelObstacle(placement: 'point' | 'line', sizePoints: number): SymbolLayerStyle {
  return {
    type: 'symbol',
    layout: {
      'symbol-placement': placement,
      'symbol-spacing': sizePoints,
      'text-field': '.',
      'text-font': MAP_FONTS.regular,
      'text-size': sizePoints,
      'text-padding': 0,
      'text-max-angle': 180,
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  };
}
