import { getDistanceMeters } from '@transit/core';
import { getEndpointCoordinate } from '../../streets/walkNetwork';
import { getDurationSec, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { getWalkSec, type WalkLength } from '../network/walkLength';

const MAX_DIRECT_WALK_METERS = 15_000;

/** The walk from origin to destination. The streets are searched at most once, and only if it can matter. */
export class DirectWalk {
  private readonly straightLineMeters: number;
  private distanceMeters: number | undefined;

  constructor(private readonly context: JourneyContext) {
    const { timetable, origin, destination } = context;
    this.straightLineMeters = getDistanceMeters(
      getEndpointCoordinate(timetable.stops, origin.location),
      getEndpointCoordinate(timetable.stops, destination.location),
    );
  }

  findWithin(maxDurationSec: number): WalkLength | undefined {
    const { walkRouter, origin, destination, request } = this.context;
    const maxMeters = Math.min(maxDurationSec * request.walkSpeedMps, MAX_DIRECT_WALK_METERS);
    if (this.straightLineMeters > maxMeters) return undefined;

    this.distanceMeters ??=
      walkRouter.findWalk(origin.location, destination.location, MAX_DIRECT_WALK_METERS)?.distanceMeters ??
      Infinity;
    const { distanceMeters } = this;
    if (distanceMeters > maxMeters) return undefined;
    return { distanceMeters, durationSec: getWalkSec(distanceMeters, request.walkSpeedMps) };
  }

  /** Returns the walk if it takes no longer than at least one of `journeys`. */
  findFasterThan(journeys: readonly Journey[]): WalkLength | undefined {
    return this.findWithin(Math.max(...journeys.map(getDurationSec)));
  }

  isSlowerThan(journey: Journey): boolean {
    return this.findFasterThan([journey]) === undefined;
  }
}
