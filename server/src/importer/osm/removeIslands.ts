import type { SegmentList } from '../../streets/wayGraph';

/** Larger than the footways of a station or the roads of a gated site, and smaller than a village. */
const MIN_COMPONENT_NODE_COUNT = 1000;

/** Returns node index → one node index that identifies its connected component (union-find). */
function labelComponents({ xs, segmentNodeIndexes }: SegmentList): Int32Array {
  const parents = new Int32Array(xs.length).map((_, nodeIndex) => nodeIndex);

  function findRoot(nodeIndex: number): number {
    let root = nodeIndex;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  for (let offset = 0; offset < segmentNodeIndexes.length; offset += 2) {
    parents[findRoot(segmentNodeIndexes[offset + 1])] = findRoot(segmentNodeIndexes[offset]);
  }
  return parents.map(findRoot);
}

/** Removes small connected components other than the largest: a stop that snaps to one has no transfers. */
export function removeIslands(segments: SegmentList): SegmentList {
  const labels = labelComponents(segments);
  const nodeCounts = new Int32Array(labels.length);
  for (const label of labels) nodeCounts[label]++;
  const largestNodeCount = nodeCounts.reduce((largest, nodeCount) => Math.max(largest, nodeCount), 0);
  const minNodeCount = Math.min(MIN_COMPONENT_NODE_COUNT, largestNodeCount);
  return {
    ...segments,
    segmentNodeIndexes: segments.segmentNodeIndexes.filter(
      (nodeIndex) => nodeCounts[labels[nodeIndex]] >= minNodeCount,
    ),
  };
}
