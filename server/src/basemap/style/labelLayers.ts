import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_ANCHOR_LAYER, type Language } from '@transit/core';
import type { Polygon } from 'geojson';
import { interpolateByZoom, matchClass, selectSourceLayer, type ZoomStops } from './expressions';
import type { MapPalette } from './palette';

interface SettlementCategory {
  id: string;
  classNames: string[];
  minZoom: number;
  maxZoom: number;
  textSizes: ZoomStops;
  isProminent: boolean;
}

const SETTLEMENT_CATEGORIES: SettlementCategory[] = [
  {
    id: 'neighbourhood',
    classNames: ['quarter', 'neighbourhood', 'hamlet'],
    minZoom: 13,
    maxZoom: 16,
    textSizes: [
      [13, 11],
      [16, 13],
    ],
    isProminent: false,
  },
  {
    id: 'village',
    classNames: ['village', 'suburb'],
    minZoom: 10.5,
    maxZoom: 15,
    textSizes: [
      [10, 10.5],
      [15, 14],
    ],
    isProminent: false,
  },
  {
    id: 'town',
    classNames: ['town'],
    minZoom: 8,
    maxZoom: 14,
    textSizes: [
      [8, 11],
      [14, 15],
    ],
    isProminent: false,
  },
  {
    id: 'city',
    classNames: ['city'],
    minZoom: 5,
    maxZoom: 13,
    textSizes: [
      [6, 11],
      [12, 17],
    ],
    isProminent: true,
  },
];

/**
 * A name with two official forms, such as "Brussel - Bruxelles", shows the form in `language`.
 * Any other name stays local: Antwerpen is never Anvers.
 */
function createNameExpression(language: Language | undefined): ExpressionSpecification {
  const localName: ExpressionSpecification = ['coalesce', ['get', 'name'], ''];
  if (language !== 'nl' && language !== 'fr') return localName;
  return ['case', ['in', ' - ', localName], ['coalesce', ['get', `name:${language}`], localName], localName];
}

function createLabelPaint(
  color: string | ExpressionSpecification,
  palette: MapPalette,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': palette.land, 'text-halo-width': 1.3 };
}

export function createLabelLayers(
  palette: MapPalette,
  language: Language | undefined,
  belgiumOutline: Polygon,
): LayerSpecification[] {
  const name = createNameExpression(language);
  const lineLabelLayout: SymbolLayerSpecification['layout'] = {
    'symbol-placement': 'line',
    'symbol-spacing': 400,
    'text-field': name,
    'text-font': ['Inter Regular'],
    'text-size': interpolateByZoom([
      [13, 10],
      [18, 13],
    ]),
    'text-padding': 8,
  };

  function createStreetLabelLayer(id: string, minZoom: number, classNames: string[]): LayerSpecification {
    return {
      id,
      type: 'symbol',
      ...selectSourceLayer('transportation_name'),
      minzoom: minZoom,
      filter: matchClass(...classNames),
      layout: lineLabelLayout,
      paint: createLabelPaint(palette.secondaryLabel, palette),
    };
  }

  function createSettlementLayer(category: SettlementCategory): LayerSpecification {
    const color = category.isProminent ? palette.primaryLabel : palette.secondaryLabel;
    return {
      id: `${category.id}-label`,
      type: 'symbol',
      ...selectSourceLayer('place'),
      minzoom: category.minZoom,
      maxzoom: category.maxZoom,
      filter: matchClass(...category.classNames),
      layout: {
        'text-field': name,
        'text-font': [category.isProminent ? 'Inter SemiBold' : 'Inter Regular'],
        'text-size': interpolateByZoom(category.textSizes),
        'text-max-width': 7,
        'text-padding': 6,
        'symbol-sort-key': ['coalesce', ['get', 'rank'], 99],
      },
      paint: createLabelPaint(['case', ['within', belgiumOutline], color, palette.foreignLabel], palette),
    };
  }

  return [
    {
      id: 'waterway-label',
      type: 'symbol',
      ...selectSourceLayer('waterway'),
      minzoom: 13,
      filter: matchClass('river', 'canal'),
      layout: lineLabelLayout,
      paint: createLabelPaint(palette.waterLabel, palette),
    },
    createStreetLabelLayer('minor-road-label', 15, ['minor', 'path', 'tertiary']),
    createStreetLabelLayer('main-road-label', 13.5, ['primary', 'secondary', 'trunk']),
    MAP_ANCHOR_LAYER,
    ...SETTLEMENT_CATEGORIES.map(createSettlementLayer),
  ];
}
