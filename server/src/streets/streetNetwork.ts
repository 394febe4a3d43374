import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';
import { unprojectPoint } from './planarPoint';
import { StreetGraph, type StreetData, type StreetLocation } from './streetGraph';
import { STATION_MODES, StreetLocator, type StreetLinks } from './streetLinks';
import { StraightLineNetwork, type Walk, type WalkEndpoint, type WalkNetwork } from './walkNetwork';

/** A walk this short crosses a road or a square, whether or not the street data has a crossing there. */
const MAX_ROAD_CROSSING_METERS = 50;
/** The same for the members of a stop group. A station has no such limit: its own passages connect it. */
const MAX_ROADSIDE_GROUP_METERS = 180;

function areBothSnapped(origin: StreetLocation, destination: StreetLocation): boolean {
  return origin.snapPoints.length > 0 && destination.snapPoints.length > 0;
}

/** Follows the streets, and uses the straight-line estimate where they do not describe the walk. */
class StreetNetwork implements WalkNetwork {
  private readonly graph: StreetGraph;
  private readonly locator: StreetLocator;
  private readonly straightLines: StraightLineNetwork;

  constructor(
    private readonly stops: StopTable,
    streets: StreetData,
    streetLinks: StreetLinks,
  ) {
    this.graph = new StreetGraph(streets);
    this.locator = new StreetLocator(stops, streets, streetLinks);
    this.straightLines = new StraightLineNetwork(stops);
  }

  getDistancesMeters(from: WalkEndpoint, toStopIndexes: StopIndex[], maxDistanceMeters: number): number[] {
    if (toStopIndexes.length === 0) return [];
    const origin = this.locator.getLocation(from);
    this.graph.searchFrom(origin, maxDistanceMeters);
    return toStopIndexes.map((to) => {
      const destination = this.locator.getLocation(to);
      if (!areBothSnapped(origin, destination)) return this.straightLines.getDistanceMeters(from, to);
      return Math.min(
        this.getOffStreetMeters(from, to),
        Math.round(this.graph.getDistanceMeters(destination)),
      );
    });
  }

  getWalk(from: WalkEndpoint, to: WalkEndpoint, maxDistanceMeters: number): Walk {
    const straightWalk = this.straightLines.getWalk(from, to);
    const origin = this.locator.getLocation(from);
    const destination = this.locator.getLocation(to);
    if (!areBothSnapped(origin, destination)) return straightWalk;
    this.graph.searchFrom(origin, maxDistanceMeters, destination);
    const distanceMeters = Math.round(this.graph.getDistanceMeters(destination));
    if (this.getOffStreetMeters(from, to) < distanceMeters) return straightWalk;
    const path = distanceMeters > maxDistanceMeters ? [] : this.graph.getPath(destination);
    const [start, end] = straightWalk.geometry;
    return { distanceMeters, geometry: [start, ...path.map(unprojectPoint), end] };
  }

  /** Returns Infinity unless the walk only crosses a road or stays within one stop group. */
  private getOffStreetMeters(from: WalkEndpoint, to: WalkEndpoint): number {
    const distanceMeters = this.straightLines.getDistanceMeters(from, to);
    return distanceMeters <= this.getMaxOffStreetMeters(from, to) ? distanceMeters : Infinity;
  }

  private getMaxOffStreetMeters(from: WalkEndpoint, to: WalkEndpoint): number {
    if (typeof from !== 'number' || typeof to !== 'number') return MAX_ROAD_CROSSING_METERS;
    const groupIndex = this.stops.getGroupIndex(from);
    if (groupIndex !== this.stops.getGroupIndex(to)) return MAX_ROAD_CROSSING_METERS;
    return this.stops.isServed(groupIndex, STATION_MODES) ? Infinity : MAX_ROADSIDE_GROUP_METERS;
  }
}

export function createWalkNetwork(
  stops: StopTable,
  streets: StreetData | null,
  streetLinks: StreetLinks,
): WalkNetwork {
  return streets ? new StreetNetwork(stops, streets, streetLinks) : new StraightLineNetwork(stops);
}
