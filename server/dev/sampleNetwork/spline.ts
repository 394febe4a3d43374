import type { LonLat } from '@transit/core';

const STEP_COUNT = 12;

function getLength([fromLon, fromLat]: LonLat, [toLon, toLat]: LonLat): number {
  return Math.hypot(toLon - fromLon, toLat - fromLat);
}

/** Returns the Bézier control point at `position`, on the tangent from `previous` to `next`. */
function getControlPoint(previous: LonLat, position: LonLat, next: LonLat): LonLat {
  const scale = getLength(position, next) / (getLength(previous, position) + getLength(position, next)) / 4;
  return [position[0] + (next[0] - previous[0]) * scale, position[1] + (next[1] - previous[1]) * scale];
}

/** Returns a smooth curve from `positions[index]` to the next position. */
export function createSplineSegment(positions: LonLat[], index: number): LonLat[] {
  const start = positions[index];
  const end = positions[index + 1];
  const startControl = getControlPoint(positions[index - 1] ?? start, start, end);
  const endControl = getControlPoint(positions[index + 2] ?? end, end, start);

  function interpolateAxis(axis: 0 | 1, fraction: number): number {
    const complement = 1 - fraction;
    return (
      complement ** 3 * start[axis] +
      3 * complement ** 2 * fraction * startControl[axis] +
      3 * complement * fraction ** 2 * endControl[axis] +
      fraction ** 3 * end[axis]
    );
  }

  return Array.from({ length: STEP_COUNT + 1 }, (_, step) => [
    interpolateAxis(0, step / STEP_COUNT),
    interpolateAxis(1, step / STEP_COUNT),
  ]);
}
