import { getContrastRatio } from '@transit/core';

const MIN_SURFACE_CONTRAST_RATIO = 1.5;

/** True when a badge or a line in `lineColor` would disappear into `surfaceColor` without an outline. */
export function needsOutline(lineColor: string, surfaceColor: string): boolean {
  return getContrastRatio(lineColor, surfaceColor) < MIN_SURFACE_CONTRAST_RATIO;
}
