import Flatbush from 'flatbush';
import type { IndexLists } from '../arrays/indexLists';
import { groupIndexesByKey } from '../arrays/groupIndexesByKey';
import { getVectorLength, type PlanarPoint } from './planarPoint';

/** One spatial index entry per segment would be as large as the graph itself. */
export const NODES_PER_BLOCK = 16;

/** Nodes and the straight, two-way segments between them, in any order. */
export interface SegmentList {
  /** Node index → `PlanarPoint`. */
  xs: Float32Array;
  ys: Float32Array;
  /** Two node indexes per segment. */
  segmentNodeIndexes: Int32Array;
}

/** A network of streets or tracks. Nodes that are close in space have close indexes. */
export interface WayGraph {
  /** Node index → `PlanarPoint`. */
  xs: Float32Array;
  ys: Float32Array;
  /** Node index → the nodes that share a segment with it. */
  neighborIndexes: IndexLists;
  /** A Flatbush index. Item `n` bounds the segments at the `n`th block of `NODES_PER_BLOCK` nodes. */
  spatialIndex: Uint8Array;
}

export function getNodePoint({ xs, ys }: WayGraph, nodeIndex: number): PlanarPoint {
  return { x: xs[nodeIndex], y: ys[nodeIndex] };
}

export function getSegmentMeters({ xs, ys }: WayGraph, fromNodeIndex: number, toNodeIndex: number): number {
  return getVectorLength(xs[toNodeIndex] - xs[fromNodeIndex], ys[toNodeIndex] - ys[fromNodeIndex]);
}

export function getMetersToNode({ xs, ys }: WayGraph, point: PlanarPoint, nodeIndex: number): number {
  return getVectorLength(xs[nodeIndex] - point.x, ys[nodeIndex] - point.y);
}

/** Omits nodes without a segment. Flatbush returns items in tree order, which follows a Hilbert curve. */
function sortNodesSpatially({ xs, ys, segmentNodeIndexes }: SegmentList): number[] {
  const hasSegment = new Uint8Array(xs.length);
  for (const nodeIndex of segmentNodeIndexes) hasSegment[nodeIndex] = 1;
  const tree = new Flatbush(xs.length, NODES_PER_BLOCK, Float32Array);
  xs.forEach((x, nodeIndex) => tree.add(x, ys[nodeIndex]));
  tree.finish();
  return tree.search(-Infinity, -Infinity, Infinity, Infinity, (nodeIndex) => hasSegment[nodeIndex]);
}

function createNeighborIndexes(nodeCount: number, segmentNodeIndexes: Int32Array): IndexLists {
  const { starts, values: offsets } = groupIndexesByKey(segmentNodeIndexes, nodeCount);
  const getOtherEnd = (offset: number): number =>
    segmentNodeIndexes[offset % 2 === 0 ? offset + 1 : offset - 1];
  return { starts, values: offsets.map(getOtherEnd) };
}

function createSpatialIndex(xs: Float32Array, ys: Float32Array, { starts, values }: IndexLists): Uint8Array {
  const tree = new Flatbush(Math.ceil(xs.length / NODES_PER_BLOCK), undefined, Float32Array);
  for (let blockStart = 0; blockStart < xs.length; blockStart += NODES_PER_BLOCK) {
    const blockEnd = Math.min(blockStart + NODES_PER_BLOCK, xs.length);
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let nodeIndex = blockStart; nodeIndex < blockEnd; nodeIndex++) {
      for (let offset = starts[nodeIndex]; offset < starts[nodeIndex + 1]; offset++) {
        minX = Math.min(minX, xs[nodeIndex], xs[values[offset]]);
        minY = Math.min(minY, ys[nodeIndex], ys[values[offset]]);
        maxX = Math.max(maxX, xs[nodeIndex], xs[values[offset]]);
        maxY = Math.max(maxY, ys[nodeIndex], ys[values[offset]]);
      }
    }
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

/** Returns null when `segments` is empty. */
export function createWayGraph(segments: SegmentList): WayGraph | null {
  if (segments.segmentNodeIndexes.length === 0) return null;
  const sourceIndexes = sortNodesSpatially(segments);
  const xs = new Float32Array(sourceIndexes.length);
  const ys = new Float32Array(sourceIndexes.length);
  const nodeIndexesBySource = new Int32Array(segments.xs.length);
  sourceIndexes.forEach((sourceIndex, nodeIndex) => {
    xs[nodeIndex] = segments.xs[sourceIndex];
    ys[nodeIndex] = segments.ys[sourceIndex];
    nodeIndexesBySource[sourceIndex] = nodeIndex;
  });
  const segmentNodeIndexes = segments.segmentNodeIndexes.map(
    (sourceIndex) => nodeIndexesBySource[sourceIndex],
  );
  const neighborIndexes = createNeighborIndexes(xs.length, segmentNodeIndexes);
  return { xs, ys, neighborIndexes, spatialIndex: createSpatialIndex(xs, ys, neighborIndexes) };
}
