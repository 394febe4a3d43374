import type { Coordinate, LonLat } from '@transit/core';
import { DistinctStrings } from '../../src/arrays/distinctStrings';
import { projectCoordinate, unprojectPoint } from '../../src/streets/planarPoint';
import { createWayGraph, type WayGraph } from '../../src/streets/wayGraph';

/** Returns the coordinate of a point of a test map, in metres east and north of its origin. */
export function getMapCoordinate(x: number, y: number): Coordinate {
  const [lon, lat] = unprojectPoint({ x, y });
  return { lat, lon };
}

/** Formats a point of a test map for a `stop` line of a text timetable. */
export function formatMapPoint(x: number, y: number): string {
  const { lat, lon } = getMapCoordinate(x, y);
  return `${lat},${lon}`;
}

/** Formats `positions` as a way of `buildWayGraph`, in whole metres and without repeated points. */
export function formatMapPath(positions: readonly LonLat[] = []): string {
  return positions
    .map(([lon, lat]) => projectCoordinate({ lat, lon }))
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .filter((point, index, points) => point !== points[index - 1])
    .join(' ');
}

/** Each way lists points of a test map, such as `0,0 300,0 300,200`. Ways connect at equal points. */
export function buildWayGraph(...ways: string[]): WayGraph {
  const nodes = new DistinctStrings();
  const segmentNodeIndexes = ways.flatMap((way) => {
    const nodeIndexes = way.split(' ').map((point) => nodes.add(point));
    return nodeIndexes.slice(1).flatMap((nodeIndex, position) => [nodeIndexes[position], nodeIndex]);
  });
  const graph = createWayGraph({
    xs: Float32Array.from(nodes.values, (point) => Number(point.split(',')[0])),
    ys: Float32Array.from(nodes.values, (point) => Number(point.split(',')[1])),
    segmentNodeIndexes: Int32Array.from(segmentNodeIndexes),
  });
  if (!graph) throw new Error('ways has no segment');
  return graph;
}
