import { getDistanceMeters, type Coordinate, type LonLat } from '@transit/core';
import { projectCoordinate, unprojectPoint } from '../../streets/planarPoint';
import { SegmentSnapper, type SnapLimits } from '../../streets/segmentSnapper';
import type { WayGraph } from '../../streets/wayGraph';
import { TrackGraph } from './trackGraph';

/** The tolerance covers every platform track of the widest stations. */
const SNAP_LIMITS: SnapLimits = { maxOffsetMeters: 900, toleranceMeters: 200 };
/** A longer path means that the data lacks the track that the train uses. */
const MAX_DETOUR_FACTOR = 2;
const MAX_EXTRA_DETOUR_METERS = 10_000;

interface RailShape {
  positions: LonLat[];
  /** Stop position → index into `positions`. */
  stopPointIndexes: number[];
}

/** Creates the shapes that a rail feed lacks. */
export class RailRouter {
  private readonly graph: TrackGraph;
  private readonly snapper: SegmentSnapper;
  private readonly pathsByStopPair = new Map<string, LonLat[] | undefined>();

  constructor(tracks: WayGraph) {
    this.graph = new TrackGraph(tracks);
    this.snapper = new SegmentSnapper(tracks);
  }

  /** Returns undefined when tracks do not connect two consecutive stops; a gap is never drawn as a straight line. */
  findShape(stopCoordinates: readonly Coordinate[]): RailShape | undefined {
    const positions: LonLat[] = [];
    const stopPointIndexes = [0];
    for (let position = 1; position < stopCoordinates.length; position++) {
      const path = this.findCachedPath(stopCoordinates[position - 1], stopCoordinates[position]);
      if (!path) return undefined;
      positions.push(...path);
      stopPointIndexes.push(positions.length - 1);
    }
    return { positions, stopPointIndexes };
  }

  private findCachedPath(from: Coordinate, to: Coordinate): LonLat[] | undefined {
    const key = [from.lat, from.lon, to.lat, to.lon].join();
    if (!this.pathsByStopPair.has(key)) this.pathsByStopPair.set(key, this.findPath(from, to));
    return this.pathsByStopPair.get(key);
  }

  private findPath(from: Coordinate, to: Coordinate): LonLat[] | undefined {
    const destination = projectCoordinate(to);
    const starts = this.snapper.findSnapPoints(projectCoordinate(from), SNAP_LIMITS);
    const ends = this.snapper.findSnapPoints(destination, SNAP_LIMITS);
    const maxCostMeters = getDistanceMeters(from, to) * MAX_DETOUR_FACTOR + MAX_EXTRA_DETOUR_METERS;
    return this.graph.findPath(starts, ends, destination, maxCostMeters)?.map(unprojectPoint);
  }
}
