import Flatbush from 'flatbush';
import { getVectorLength, type PlanarPoint } from './planarPoint';
import { NODES_PER_BLOCK, type WayGraph } from './wayGraph';

/** Most stops are closer than this to a street, so that one index search suffices. */
const INITIAL_RADIUS_METERS = 15;

/** The point of one segment that is closest to a query point. */
export interface SnapPoint extends PlanarPoint {
  /** Always below `toNodeIndex`, so that a segment has one representation. */
  fromNodeIndex: number;
  toNodeIndex: number;
  /** Straight-line distance from the query point. */
  offsetMeters: number;
}

export interface SnapLimits {
  /** A point that is farther from every segment has no snap points. */
  maxOffsetMeters: number;
  /** How much farther than the nearest segment another one may be. */
  toleranceMeters: number;
}

export function getNodeIndexes({ fromNodeIndex, toNodeIndex }: SnapPoint): number[] {
  return [fromNodeIndex, toNodeIndex];
}

export function isSameSegment(first: SnapPoint, second: SnapPoint): boolean {
  return first.fromNodeIndex === second.fromNodeIndex && first.toNodeIndex === second.toNodeIndex;
}

export function snapToSegment(
  { xs, ys }: WayGraph,
  point: PlanarPoint,
  fromNodeIndex: number,
  toNodeIndex: number,
): SnapPoint {
  const deltaX = xs[toNodeIndex] - xs[fromNodeIndex];
  const deltaY = ys[toNodeIndex] - ys[fromNodeIndex];
  const dotProduct = (point.x - xs[fromNodeIndex]) * deltaX + (point.y - ys[fromNodeIndex]) * deltaY;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY));
  const x = xs[fromNodeIndex] + fraction * deltaX;
  const y = ys[fromNodeIndex] + fraction * deltaY;
  return { x, y, fromNodeIndex, toNodeIndex, offsetMeters: getVectorLength(point.x - x, point.y - y) };
}

export class SegmentSnapper {
  private readonly spatialIndex: Flatbush;

  constructor(private readonly graph: WayGraph) {
    this.spatialIndex = Flatbush.from(graph.spatialIndex.buffer, graph.spatialIndex.byteOffset);
  }

  /** Snaps to several segments, because the nearest can be a tunnel, a siding or a dead end. */
  findSnapPoints(point: PlanarPoint, { maxOffsetMeters, toleranceMeters }: SnapLimits): SnapPoint[] {
    for (let radiusMeters = INITIAL_RADIUS_METERS; radiusMeters < 2 * maxOffsetMeters; radiusMeters *= 2) {
      const candidates = this.findCandidates(point, radiusMeters + toleranceMeters);
      const nearestMeters = Math.min(...candidates.map(({ offsetMeters }) => offsetMeters));
      if (nearestMeters <= Math.min(radiusMeters, maxOffsetMeters)) {
        return candidates.filter(({ offsetMeters }) => offsetMeters <= nearestMeters + toleranceMeters);
      }
    }
    return [];
  }

  private findCandidates(point: PlanarPoint, radiusMeters: number): SnapPoint[] {
    const { x, y } = point;
    const { starts, values } = this.graph.neighborIndexes;
    const candidates: SnapPoint[] = [];
    const blockIndexes = this.spatialIndex.search(
      x - radiusMeters,
      y - radiusMeters,
      x + radiusMeters,
      y + radiusMeters,
    );
    for (const blockIndex of blockIndexes) {
      const blockEnd = Math.min((blockIndex + 1) * NODES_PER_BLOCK, this.graph.xs.length);
      for (let nodeIndex = blockIndex * NODES_PER_BLOCK; nodeIndex < blockEnd; nodeIndex++) {
        for (let offset = starts[nodeIndex]; offset < starts[nodeIndex + 1]; offset++) {
          if (values[offset] < nodeIndex) continue;
          const candidate = snapToSegment(this.graph, point, nodeIndex, values[offset]);
          if (candidate.offsetMeters <= radiusMeters) candidates.push(candidate);
        }
      }
    }
    return candidates;
  }
}
