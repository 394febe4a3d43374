import { NO_INDEX } from '../../arrays/indexLists';
import type { PlanarPoint } from '../../streets/planarPoint';
import type { SnapPoint } from '../../streets/segmentSnapper';
import { ShortestPathTree } from '../../streets/shortestPathTree';
import { getMetersToNode, getNodePoint, getSegmentMeters, type WayGraph } from '../../streets/wayGraph';

/** A track 10 m farther from the stop is chosen when it shortens the path by more than 50 m. */
const OFFSET_COST_FACTOR = 5;
/** A train reverses at a switch only where running on is this much longer. */
const REVERSAL_COST_METERS = 3000;

/**
 * Finds paths that a train can run. The search is over edges, not nodes, so that it sees a reversal.
 * An edge is one direction of a segment, identified by its offset in `neighborIndexes.values`.
 */
export class TrackGraph {
  private readonly tree: ShortestPathTree;
  private readonly edgeStartNodes: Int32Array;
  private readonly edgeEndNodes: Int32Array;

  constructor(private readonly tracks: WayGraph) {
    const { starts, values } = tracks.neighborIndexes;
    this.tree = new ShortestPathTree(values.length);
    this.edgeEndNodes = values;
    this.edgeStartNodes = new Int32Array(values.length);
    for (let nodeIndex = 0; nodeIndex < tracks.xs.length; nodeIndex++) {
      this.edgeStartNodes.fill(nodeIndex, starts[nodeIndex], starts[nodeIndex + 1]);
    }
  }

  /** Returns the cheapest path from any of `starts` to any of `ends`, the snap points of `destination`. */
  findPath(
    starts: SnapPoint[],
    ends: SnapPoint[],
    destination: PlanarPoint,
    maxCostMeters: number,
  ): PlanarPoint[] | undefined {
    const startsByEdge = this.indexByEdge(starts);
    const endsByEdge = this.indexByEdge(ends);
    const lastEdge = this.searchEdges(startsByEdge, endsByEdge, destination, maxCostMeters);
    const edges = this.tree.getPath(lastEdge);
    const start = startsByEdge.get(edges[0]);
    const end = endsByEdge.get(lastEdge);
    const nodePoints = edges.slice(1).map((edge) => getNodePoint(this.tracks, this.edgeStartNodes[edge]));
    return start && end && [start, ...nodePoints, end];
  }

  /** Runs A* and returns the last edge of the cheapest path, or `NO_INDEX`. An edge's cost is that at its end. */
  private searchEdges(
    startsByEdge: Map<number, SnapPoint>,
    endsByEdge: Map<number, SnapPoint>,
    destination: PlanarPoint,
    maxCostMeters: number,
  ): number {
    const { tracks, tree, edgeEndNodes } = this;
    const edgeStarts = tracks.neighborIndexes.starts;
    let best = { edge: NO_INDEX, cost: maxCostMeters };

    /** The train runs the last `runMeters` of `edge`, which is less than its length only on the first edge. */
    function relaxEdge(edge: number, previousEdge: number, entryCost: number, runMeters: number): void {
      const minRemainingCost = getMetersToNode(tracks, destination, edgeEndNodes[edge]);
      tree.relaxVertex(edge, previousEdge, entryCost + runMeters, minRemainingCost);
      const end = endsByEdge.get(edge);
      if (!end) return;
      const metersToEnd = Math.abs(runMeters - getMetersToNode(tracks, end, edgeEndNodes[edge]));
      const cost = entryCost + metersToEnd + end.offsetMeters * OFFSET_COST_FACTOR;
      if (cost < best.cost) best = { edge, cost };
    }

    tree.clear();
    for (const [edge, start] of startsByEdge) {
      const runMeters = getMetersToNode(tracks, start, edgeEndNodes[edge]);
      relaxEdge(edge, NO_INDEX, start.offsetMeters * OFFSET_COST_FACTOR, runMeters);
    }
    let edge: number | undefined;
    while ((edge = tree.popVertex(best.cost)) !== undefined) {
      const nodeIndex = edgeEndNodes[edge];
      for (let nextEdge = edgeStarts[nodeIndex]; nextEdge < edgeStarts[nodeIndex + 1]; nextEdge++) {
        const entryCost = tree.getCost(edge) + this.getTurnCost(edge, nextEdge);
        relaxEdge(nextEdge, edge, entryCost, getSegmentMeters(tracks, nodeIndex, edgeEndNodes[nextEdge]));
      }
    }
    return best.edge;
  }

  private getTurnCost(edge: number, nextEdge: number): number {
    const { xs, ys } = this.tracks;
    const from = this.edgeStartNodes[edge];
    const via = this.edgeEndNodes[edge];
    const to = this.edgeEndNodes[nextEdge];
    const dotProduct = (xs[via] - xs[from]) * (xs[to] - xs[via]) + (ys[via] - ys[from]) * (ys[to] - ys[via]);
    return dotProduct < 0 ? REVERSAL_COST_METERS : 0;
  }

  private indexByEdge(snapPoints: SnapPoint[]): Map<number, SnapPoint> {
    const { starts, values } = this.tracks.neighborIndexes;
    return new Map(
      snapPoints.flatMap((snapPoint) => [
        [values.indexOf(snapPoint.toNodeIndex, starts[snapPoint.fromNodeIndex]), snapPoint],
        [values.indexOf(snapPoint.fromNodeIndex, starts[snapPoint.toNodeIndex]), snapPoint],
      ]),
    );
  }
}
