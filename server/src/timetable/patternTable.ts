import type { Route } from '@transit/core';
import { getIndexList, NO_INDEX } from '../arrays/indexLists';
import { listIndexes } from '../arrays/listIndexes';
import type { PatternIndex, RouteIndex, StopIndex, StopPosition, TripIndex } from './indexes';
import type { RouteTable } from './routeTable';
import { getShape, type Shape } from './shape';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG, type PatternData, type ShapeData } from './timetableData';

export class PatternTable {
  readonly count: number;

  constructor(
    private readonly data: PatternData,
    private readonly shapes: ShapeData,
    private readonly routes: RouteTable,
  ) {
    this.count = data.routeIndexes.length;
  }

  getIndexesOfOperator(operatorId: string): PatternIndex[] {
    return listIndexes(this.count).filter(
      (patternIndex) => this.getRoute(patternIndex).operatorId === operatorId,
    );
  }

  /** Returns the patterns that allow boarding or alighting at a member stop. */
  getIndexesAtStop(stopIndex: StopIndex): Iterable<PatternIndex> {
    return getIndexList(this.data.patternIndexesByStop, stopIndex);
  }

  /** Returns the routes that allow boarding or alighting at any of the member stops. */
  getRouteIndexesAtStops(stopIndexes: Iterable<StopIndex>): Set<RouteIndex> {
    const routeIndexes = new Set<RouteIndex>();
    for (const stopIndex of stopIndexes) {
      for (const patternIndex of this.getIndexesAtStop(stopIndex))
        routeIndexes.add(this.getRouteIndex(patternIndex));
    }
    return routeIndexes;
  }

  getRouteIndex(patternIndex: PatternIndex): RouteIndex {
    return this.data.routeIndexes[patternIndex];
  }

  getRoute(patternIndex: PatternIndex): Route {
    return this.routes.getRoute(this.getRouteIndex(patternIndex));
  }

  /** Returns the pattern's trips, ordered by start time. `end` is exclusive. */
  getTripRange(patternIndex: PatternIndex): { start: TripIndex; end: TripIndex } {
    return { start: this.data.tripStarts[patternIndex], end: this.data.tripStarts[patternIndex + 1] };
  }

  getTripCount(patternIndex: PatternIndex): number {
    return this.data.tripStarts[patternIndex + 1] - this.data.tripStarts[patternIndex];
  }

  /** Returns the member stops in the order of travel, without passing points. */
  getServedStopIndexes(patternIndex: PatternIndex): StopIndex[] {
    return listIndexes(this.getStopCount(patternIndex))
      .filter((position) => this.canBoard(patternIndex, position) || this.canAlight(patternIndex, position))
      .map((position) => this.getStopIndex(patternIndex, position));
  }

  /** Includes passing points. */
  getStopCount(patternIndex: PatternIndex): number {
    return this.data.stopStarts[patternIndex + 1] - this.data.stopStarts[patternIndex];
  }

  getStopIndex(patternIndex: PatternIndex, position: StopPosition): StopIndex {
    return this.data.stopIndexes[this.data.stopStarts[patternIndex] + position];
  }

  getStopSequence(patternIndex: PatternIndex, position: StopPosition): number {
    return this.data.stopSequences[this.data.stopStarts[patternIndex] + position];
  }

  canBoard(patternIndex: PatternIndex, position: StopPosition): boolean {
    return (this.data.stopFlags[this.data.stopStarts[patternIndex] + position] & CAN_BOARD_FLAG) !== 0;
  }

  canAlight(patternIndex: PatternIndex, position: StopPosition): boolean {
    return (this.data.stopFlags[this.data.stopStarts[patternIndex] + position] & CAN_ALIGHT_FLAG) !== 0;
  }

  /** For a bus, tram or metro, whose shape reaches every stop. */
  getShapeDistanceMeters(patternIndex: PatternIndex, position: StopPosition): number {
    return this.data.shapeDistancesMeters[this.data.stopStarts[patternIndex] + position];
  }

  /** Returns nothing for a stop beyond the tracks over which a train's shape was routed. */
  findShapeDistanceMeters(patternIndex: PatternIndex, position: StopPosition): number | undefined {
    const distanceMeters = this.getShapeDistanceMeters(patternIndex, position);
    return Number.isNaN(distanceMeters) ? undefined : distanceMeters;
  }

  findShape(patternIndex: PatternIndex): Shape | undefined {
    const shapeIndex = this.data.shapeIndexes[patternIndex];
    return shapeIndex === NO_INDEX ? undefined : getShape(this.shapes, shapeIndex);
  }
}
