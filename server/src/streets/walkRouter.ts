import { TRANSIT_MODES, type Coordinate, type TransitMode } from '@transit/core';
import type { PatternIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';
import type { FootpathData } from './footpaths';
import { findNearbyStops } from './nearbyStops';
import type { StreetData } from './streetGraph';
import { createWalkNetwork } from './streetNetwork';
import type { Walk, WalkEndpoint, WalkNetwork } from './walkNetwork';

interface ReachableStop {
  stopIndex: StopIndex;
  /** Whole metres. */
  distanceMeters: number;
}

interface WalkRange {
  maxStraightLineMeters: number;
  maxWalkMeters: number;
}

interface AccessRange extends WalkRange {
  /** With fewer daily stop times at the stops in this range, the next range applies. */
  minDailyStopTimeCount: number;
}

const DEFAULT_MAX_WALK_METERS = 5000;
export const SHORT_ACCESS_METERS = 1000;

const ACCESS_RANGES: readonly AccessRange[] = [
  {
    maxStraightLineMeters: SHORT_ACCESS_METERS,
    maxWalkMeters: SHORT_ACCESS_METERS,
    minDailyStopTimeCount: 2000,
  },
  { maxStraightLineMeters: 2000, maxWalkMeters: 2000, minDailyStopTimeCount: 30 },
  { maxStraightLineMeters: 2500, maxWalkMeters: 4000, minDailyStopTimeCount: 0 },
];

/** Riders walk to a station from farther than to a bus stop, however many buses run. */
const STATION_RANGE: WalkRange = { maxStraightLineMeters: 1600, maxWalkMeters: 1600 };

/** Access, egress and walk geometry. Each thread creates its own, because it holds search state. */
export class WalkRouter {
  private readonly network: WalkNetwork;

  constructor(
    private readonly timetable: Timetable,
    streets: StreetData | null,
    footpaths: FootpathData,
  ) {
    this.network = createWalkNetwork(timetable.stops, streets, footpaths.streetLinks);
  }

  /** Returns member stops that one of `modes` serves, nearest first. The range widens where service is sparse. */
  findReachableStops(coordinate: Coordinate, modes: readonly TransitMode[] = TRANSIT_MODES): ReachableStop[] {
    let reachableStops: ReachableStop[] = [];
    for (const range of ACCESS_RANGES) {
      reachableStops = this.findStopsInRange(coordinate, range, modes);
      if (this.countDailyStopTimes(reachableStops) >= range.minDailyStopTimeCount) break;
    }
    const stopIndexes = new Set(reachableStops.map(({ stopIndex }) => stopIndex));
    const platforms = modes.includes('rail')
      ? this.findStopsInRange(coordinate, STATION_RANGE, ['rail'])
      : [];
    return this.removeRedundantStops([
      ...reachableStops,
      ...platforms.filter(({ stopIndex }) => !stopIndexes.has(stopIndex)),
    ]);
  }

  findWalk(
    from: WalkEndpoint,
    to: WalkEndpoint,
    maxDistanceMeters: number = DEFAULT_MAX_WALK_METERS,
  ): Walk | undefined {
    const walk = this.network.getWalk(from, to, maxDistanceMeters);
    return walk.distanceMeters <= maxDistanceMeters ? walk : undefined;
  }

  private findStopsInRange(
    coordinate: Coordinate,
    range: WalkRange,
    modes: readonly TransitMode[],
  ): ReachableStop[] {
    const stopIndexes = findNearbyStops(this.timetable.stops, coordinate, range.maxStraightLineMeters, modes);
    return this.network
      .getDistancesMeters(coordinate, stopIndexes, range.maxWalkMeters)
      .map((distanceMeters, offset) => ({ stopIndex: stopIndexes[offset], distanceMeters }))
      .filter(({ distanceMeters }) => distanceMeters <= range.maxWalkMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
  }

  private countDailyStopTimes(reachableStops: ReachableStop[]): number {
    const { stops } = this.timetable;
    return reachableStops.reduce((count, { stopIndex }) => count + stops.getDailyStopTimeCount(stopIndex), 0);
  }

  /** A stop beyond `SHORT_ACCESS_METERS` is kept only for a trip pattern that no nearer stop has. */
  private removeRedundantStops(reachableStops: ReachableStop[]): ReachableStop[] {
    const patternIndexes = new Set<PatternIndex>();
    return reachableStops.filter(({ stopIndex, distanceMeters }) => {
      const previousPatternCount = patternIndexes.size;
      for (const patternIndex of this.timetable.patterns.getIndexesAtStop(stopIndex)) {
        patternIndexes.add(patternIndex);
      }
      return distanceMeters <= SHORT_ACCESS_METERS || patternIndexes.size > previousPatternCount;
    });
  }
}
