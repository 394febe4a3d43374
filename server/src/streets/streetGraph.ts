import { STREET_DETOUR_FACTOR } from '@transit/core';
import { NO_INDEX } from '../arrays/indexLists';
import { getVectorLength, type PlanarPoint } from './planarPoint';
import { getNodeIndexes, isSameSegment, type SnapPoint } from './segmentSnapper';
import { ShortestPathTree } from './shortestPathTree';
import { getMetersToNode, getNodePoint, getSegmentMeters, type WayGraph } from './wayGraph';

/** The ways that pedestrians may use. */
export type StreetData = WayGraph;

/** One end of a walk, with the points at which it can join the streets. */
export interface StreetLocation {
  point: PlanarPoint;
  snapPoints: SnapPoint[];
}

/** The end of the shortest path to a location. */
interface Arrival {
  distanceMeters: number;
  /** `NO_INDEX` when the path stays on one segment. */
  lastNodeIndex: number;
  snapPoint: SnapPoint;
}

/** Searches from one origin at a time; distances and paths refer to the latest `searchFrom`. */
export class StreetGraph {
  private readonly tree: ShortestPathTree;
  private originSnapPoints: SnapPoint[] = [];

  constructor(private readonly streets: StreetData) {
    this.tree = new ShortestPathTree(streets.xs.length);
  }

  /** Finds all paths of up to `maxDistanceMeters`, or with a `destination` only the path to it. */
  searchFrom(origin: StreetLocation, maxDistanceMeters: number, destination?: StreetLocation): void {
    const { streets, tree } = this;
    const { starts, values } = streets.neighborIndexes;
    const destinationNodeIndexes = new Set(destination?.snapPoints.flatMap(getNodeIndexes));
    let boundMeters = maxDistanceMeters;
    this.setOrigin(origin);
    let nodeIndex: number | undefined;
    while ((nodeIndex = tree.popVertex(boundMeters)) !== undefined) {
      if (destination && destinationNodeIndexes.has(nodeIndex)) {
        boundMeters = Math.min(boundMeters, this.getDistanceMeters(destination));
      }
      for (let offset = starts[nodeIndex]; offset < starts[nodeIndex + 1]; offset++) {
        const neighborIndex = values[offset];
        const distanceMeters = tree.getCost(nodeIndex) + getSegmentMeters(streets, nodeIndex, neighborIndex);
        const minRemainingMeters = destination
          ? getMetersToNode(streets, destination.point, neighborIndex)
          : 0;
        tree.relaxVertex(neighborIndex, nodeIndex, distanceMeters, minRemainingMeters);
      }
    }
  }

  /** A result above the `maxDistanceMeters` of the search is only an upper bound, and can be Infinity. */
  getDistanceMeters(destination: StreetLocation): number {
    return this.getArrival(destination).distanceMeters;
  }

  /** Returns the points from a snap point of the origin to one of a reached `destination`. */
  getPath(destination: StreetLocation): PlanarPoint[] {
    const { lastNodeIndex, snapPoint } = this.getArrival(destination);
    if (lastNodeIndex === NO_INDEX) {
      return [...this.originSnapPoints.filter((start) => isSameSegment(start, snapPoint)), snapPoint];
    }
    const nodeIndexes = this.tree.getPath(lastNodeIndex);
    const [firstNodeIndex] = nodeIndexes;
    const [start] = this.originSnapPoints
      .filter((candidate) => getNodeIndexes(candidate).includes(firstNodeIndex))
      .sort(
        (first, second) =>
          this.getLinkMeters(first, firstNodeIndex) - this.getLinkMeters(second, firstNodeIndex),
      );
    return [start, ...nodeIndexes.map((nodeIndex) => getNodePoint(this.streets, nodeIndex)), snapPoint];
  }

  private setOrigin({ snapPoints }: StreetLocation): void {
    this.originSnapPoints = snapPoints;
    this.tree.clear();
    for (const snapPoint of snapPoints) {
      for (const nodeIndex of getNodeIndexes(snapPoint)) {
        this.tree.relaxVertex(nodeIndex, NO_INDEX, this.getLinkMeters(snapPoint, nodeIndex), 0);
      }
    }
  }

  private getArrival({ snapPoints }: StreetLocation): Arrival {
    let best: Arrival = { distanceMeters: Infinity, lastNodeIndex: NO_INDEX, snapPoint: snapPoints[0] };
    for (const snapPoint of snapPoints) {
      for (const lastNodeIndex of [NO_INDEX, snapPoint.fromNodeIndex, snapPoint.toNodeIndex]) {
        const distanceMeters =
          lastNodeIndex === NO_INDEX
            ? this.getSingleSegmentMeters(snapPoint)
            : this.tree.getCost(lastNodeIndex) + this.getLinkMeters(snapPoint, lastNodeIndex);
        if (distanceMeters < best.distanceMeters) best = { distanceMeters, lastNodeIndex, snapPoint };
      }
    }
    return best;
  }

  /** Returns the distance from a location, through its `snapPoint`, to one node of that segment. */
  private getLinkMeters(snapPoint: SnapPoint, nodeIndex: number): number {
    return (
      snapPoint.offsetMeters * STREET_DETOUR_FACTOR + getMetersToNode(this.streets, snapPoint, nodeIndex)
    );
  }

  /** Returns Infinity unless the origin snaps to the segment of `end`. */
  private getSingleSegmentMeters(end: SnapPoint): number {
    const start = this.originSnapPoints.find((candidate) => isSameSegment(candidate, end));
    if (!start) return Infinity;
    const offsetMeters = (start.offsetMeters + end.offsetMeters) * STREET_DETOUR_FACTOR;
    return offsetMeters + getVectorLength(end.x - start.x, end.y - start.y);
  }
}
