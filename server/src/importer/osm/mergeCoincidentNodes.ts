import type { SegmentList } from '../../streets/wayGraph';

/** Connects ways that meet at one position but through different nodes, a common mapping error. */
export function mergeCoincidentNodes(segments: SegmentList): SegmentList {
  const nodeIndexesByPosition = new Map<string, number>();
  const segmentNodeIndexes = segments.segmentNodeIndexes.map((nodeIndex) => {
    const position = `${segments.xs[nodeIndex]},${segments.ys[nodeIndex]}`;
    const mergedIndex = nodeIndexesByPosition.get(position) ?? nodeIndex;
    nodeIndexesByPosition.set(position, mergedIndex);
    return mergedIndex;
  });
  return { ...segments, segmentNodeIndexes };
}
