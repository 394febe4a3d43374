import { getReadableTextColor, mixColors, type PositionSource } from '@transit/core';
import { needsOutline, type Theme } from '../../../ui';
import { LAND_COLORS } from '../layers/layerTokens';

/** `outlined` is an estimated position with dimming switched off; `greyed` is any position that is not live. */
export type MarkerAppearance = 'bright' | 'dimmed' | 'outlined' | 'greyed';

export interface MarkerColors {
  lineColor: string;
  fillColor: string;
  /** The fill at low zoom, where a marker is a small circle and needs a stronger tint. */
  circleColor: string;
  outlineColor: string;
  outlineWidth: number;
  textColor: string;
}

const RIM_COLOR = '#FFFFFF';

export function getMarkerAppearance(
  source: PositionSource,
  { isLive, dimEstimated }: { isLive: boolean; dimEstimated: boolean },
): MarkerAppearance {
  if (!isLive) return 'greyed';
  if (source === 'reported') return 'bright';
  return dimEstimated ? 'dimmed' : 'outlined';
}

export function getMarkerColors(
  routeColor: string,
  appearance: MarkerAppearance,
  theme: Theme,
): MarkerColors {
  const { card, muted, secondary, text } = theme.colors;
  const isCloseToLand = needsOutline(routeColor, LAND_COLORS[theme.name]);
  // A thin outline needs more contrast than a fill, above all on the dark map.
  const visibleColor =
    isCloseToLand || theme.name === 'dark' ? mixColors(text, routeColor, 0.35) : routeColor;

  if (appearance === 'bright' || appearance === 'outlined') {
    const rimColor = isCloseToLand && theme.name === 'light' ? visibleColor : RIM_COLOR;
    const estimatedOutlineColor = theme.name === 'light' ? text : muted;
    return {
      lineColor: visibleColor,
      fillColor: routeColor,
      circleColor: routeColor,
      outlineColor: appearance === 'bright' ? rimColor : estimatedOutlineColor,
      outlineWidth: 2,
      textColor: getReadableTextColor(routeColor),
    };
  }

  const isGreyed = appearance === 'greyed';
  const tintColor = isGreyed ? muted : routeColor;
  const lineColor = isGreyed ? muted : visibleColor;
  return {
    lineColor,
    fillColor: mixColors(tintColor, card, 0.22),
    circleColor: mixColors(tintColor, card, 0.35),
    outlineColor: lineColor,
    outlineWidth: 1.2,
    textColor: isGreyed ? secondary : mixColors(text, card, 0.85),
  };
}
