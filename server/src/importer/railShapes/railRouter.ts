import { getDistanceMeters, type Coordinate, type LonLat } from '@transit/core';
import { NO_INDEX } from '../../arrays/indexLists';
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
  /** Stop position → index into `positions`, or `NO_INDEX` for a stop that the shape does not reach. */
  stopPointIndexes: number[];
}

/** Returns the longest range of `paths` without a gap. `end` is exclusive. */
function findLongestRun(paths: readonly (LonLat[] | undefined)[]): { start: number; end: number } {
  let longestRun = { start: 0, end: 0 };
  let start = 0;
  paths.forEach((path, index) => {
    if (!path) start = index + 1;
    else if (index + 1 - start > longestRun.end - longestRun.start) longestRun = { start, end: index + 1 };
  });
  return longestRun;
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

  /**
   * Returns the shape of the longest run of stops that tracks connect, such as the Belgian part of an international
   * train. A gap is never drawn as a straight line.
   */
  findShape(stopCoordinates: readonly Coordinate[]): RailShape | undefined {
    const paths = stopCoordinates
      .slice(1)
      .map((to, position) => this.findCachedPath(stopCoordinates[position], to));
    const { start, end } = findLongestRun(paths);
    if (start === end) return undefined;

    const positions: LonLat[] = [];
    const stopPointIndexes = stopCoordinates.map(() => NO_INDEX);
    stopPointIndexes[start] = 0;
    for (let position = start; position < end; position++) {
      positions.push(...(paths[position] ?? []));
      stopPointIndexes[position + 1] = positions.length - 1;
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
