import { getDistanceMeters, STREET_DETOUR_FACTOR, type Coordinate, type LonLat } from '@transit/core';
import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';

export type WalkEndpoint = StopIndex | Coordinate;

export interface Walk {
  /** Whole metres. */
  distanceMeters: number;
  geometry: LonLat[];
}

/** Measures walks in whole metres. A result above `maxDistanceMeters` only means that the walk is too long. */
export interface WalkNetwork {
  getDistancesMeters(from: WalkEndpoint, toStopIndexes: StopIndex[], maxDistanceMeters: number): number[];
  getWalk(from: WalkEndpoint, to: WalkEndpoint, maxDistanceMeters: number): Walk;
}

export function getEndpointCoordinate(stops: StopTable, endpoint: WalkEndpoint): Coordinate {
  return typeof endpoint === 'number' ? stops.getCoordinate(endpoint) : endpoint;
}

/** The estimate for walks that no street data describes. */
export class StraightLineNetwork implements WalkNetwork {
  constructor(private readonly stops: StopTable) {}

  getDistanceMeters(from: WalkEndpoint, to: WalkEndpoint): number {
    const fromCoordinate = getEndpointCoordinate(this.stops, from);
    const toCoordinate = getEndpointCoordinate(this.stops, to);
    return Math.round(getDistanceMeters(fromCoordinate, toCoordinate) * STREET_DETOUR_FACTOR);
  }

  getDistancesMeters(from: WalkEndpoint, toStopIndexes: StopIndex[]): number[] {
    return toStopIndexes.map((to) => this.getDistanceMeters(from, to));
  }

  getWalk(from: WalkEndpoint, to: WalkEndpoint): Walk {
    const geometry = [from, to].map((endpoint): LonLat => {
      const { lon, lat } = getEndpointCoordinate(this.stops, endpoint);
      return [lon, lat];
    });
    return { distanceMeters: this.getDistanceMeters(from, to), geometry };
  }
}
