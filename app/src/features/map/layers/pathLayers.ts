import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapLayer } from '../../../services/map';
import type { Theme } from '../../../ui';
import { buildLabelObstacle, buildNameLabel, MAP_FONTS, type TextAnchors } from './layerTokens';

export type PathPart = 'transit' | 'walk' | 'stop';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** A name extends towards the centre of the view if it can, so that the edge of the screen does not clip it. */
// prettier-ignore
const NAME_ANCHORS = {
  western: ['left', 'bottom-left', 'top-left', 'bottom', 'top', 'right', 'bottom-right', 'top-right'],
  eastern: ['right', 'bottom-right', 'top-right', 'bottom', 'top', 'left', 'bottom-left', 'top-left'],
} satisfies Record<string, TextAnchors>;

function matchPart(part: PathPart): ExpressionSpecification {
  return ['==', ['get', 'part'], part];
}

/** The lines and stops of a trip or an itinerary. */
export function buildPathLayers(theme: Theme, idPrefix: string): MapLayer[] {
  return [
    {
      id: `${idPrefix}-casings`,
      type: 'line',
      filter: matchPart('transit'),
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'casingColor'], 'line-width': 7.5 },
    },
    {
      id: `${idPrefix}-lines`,
      type: 'line',
      filter: matchPart('transit'),
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'color'], 'line-width': 5 },
    },
    {
      id: `${idPrefix}-walks`,
      type: 'line',
      filter: matchPart('walk'),
      layout: ROUND_LINE,
      paint: { 'line-color': theme.colors.secondary, 'line-width': 4, 'line-dasharray': [0, 1.8] },
    },
    {
      id: `${idPrefix}-stops`,
      type: 'circle',
      filter: matchPart('stop'),
      paint: {
        'circle-radius': ['case', ['==', ['get', 'isEmphasized'], true], 5, 3.2],
        'circle-color': theme.colors.card,
        'circle-stroke-width': ['case', ['==', ['get', 'isEmphasized'], true], 3.5, 2.2],
        'circle-stroke-color': ['get', 'color'],
      },
    },
    {
      id: `${idPrefix}-western-stop-names`,
      filter: ['==', ['get', 'isEastOfCenter'], false],
      ...buildNameLabel(theme, MAP_FONTS.semibold, 1.1, NAME_ANCHORS.western),
    },
    {
      id: `${idPrefix}-eastern-stop-names`,
      filter: ['==', ['get', 'isEastOfCenter'], true],
      ...buildNameLabel(theme, MAP_FONTS.semibold, 1.1, NAME_ANCHORS.eastern),
    },
    { id: `${idPrefix}-label-obstacles`, filter: matchPart('transit'), ...buildLabelObstacle('line', 4) },
  ];
}
