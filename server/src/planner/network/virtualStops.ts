/**
 * The router knows only transfers between stops. A trip or route that has its own rule at a stop therefore calls at a
 * virtual copy of that stop, whose transfers follow the rule.
 */
import { groupBy } from '../../arrays/groupBy';
import type { LiveStopTime, TripSummary } from '../../realtime/liveTrips/liveTrip';
import type { StopIndex, TripIndex } from '../../timetable/indexes';
import { stripRunSuffix } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import type { TripAtStop } from '../../timetable/tripTransferRuleTable';
import { getRoutingStopIndex, getTripAtStop } from './routingStop';

/** A StopIndex, or the count of those plus an index into `VirtualStopData.stops`. */
export type RouterStopIndex = number;

export interface VirtualStopData {
  /** One without a `tripId` serves the trips of its route that have none of their own. */
  stops: TripAtStop[];
  /** TripIndex → 1 when the trip calls at a virtual stop. */
  tripFlags: Uint8Array;
}

/** Returns the scheduled trips that a rule selects at `stopIndex`, each with its virtual stop. */
function findSelectedTrips(timetable: Timetable, stopIndex: StopIndex): [TripIndex, TripAtStop][] {
  const { patterns, trips, tripTransferRules } = timetable;
  const ends = tripTransferRules.getEndsAt(stopIndex);
  const tripIds = new Set(ends.map(({ tripId }) => tripId));
  const routeIds = new Set(ends.filter(({ tripId }) => tripId === undefined).map(({ routeId }) => routeId));

  const selectedTrips: [TripIndex, TripAtStop][] = [];
  for (const patternIndex of patterns.getIndexesAtStop(stopIndex)) {
    const routeId = patterns.getRoute(patternIndex).id;
    const { start, end } = patterns.getTripRange(patternIndex);
    for (let tripIndex = start; tripIndex < end; tripIndex++) {
      const tripId = stripRunSuffix(trips.getId(tripIndex));
      if (tripIds.has(tripId)) selectedTrips.push([tripIndex, { stopIndex, tripId, routeId }]);
      else if (routeIds.has(routeId)) selectedTrips.push([tripIndex, { stopIndex, routeId }]);
    }
  }
  return selectedTrips;
}

export function buildVirtualStopData(timetable: Timetable): VirtualStopData {
  const stopsByKey = new Map<string, TripAtStop>();
  const tripFlags = new Uint8Array(timetable.trips.count);
  for (const stopIndex of timetable.tripTransferRules.getStopIndexes()) {
    for (const [tripIndex, virtualStop] of findSelectedTrips(timetable, stopIndex)) {
      stopsByKey.set(JSON.stringify(virtualStop), virtualStop);
      tripFlags[tripIndex] = 1;
    }
  }
  return { stops: [...stopsByKey.values()], tripFlags };
}

/** The stops as the router sees them: those of the timetable, then the virtual ones. */
export class RouterStops {
  readonly count: number;
  private readonly virtualIndexesByStop: Map<StopIndex, RouterStopIndex[]>;

  constructor(
    private readonly timetable: Timetable,
    private readonly data: VirtualStopData,
  ) {
    this.count = timetable.stops.indexCount + data.stops.length;
    const virtualIndexes = data.stops.map((_, offset) => timetable.stops.indexCount + offset);
    this.virtualIndexesByStop = groupBy(virtualIndexes, (index) => this.getTripAtStop(index).stopIndex);
  }

  callsAtVirtualStop(tripIndex: TripIndex): boolean {
    return this.data.tripFlags[tripIndex] === 1;
  }

  getTripAtStop(index: RouterStopIndex): TripAtStop {
    const stopIndexCount = this.timetable.stops.indexCount;
    return index < stopIndexCount ? { stopIndex: index } : this.data.stops[index - stopIndexCount];
  }

  /** Returns a stop and its virtual copies. */
  getIndexesAt(stopIndex: StopIndex): RouterStopIndex[] {
    return [stopIndex, ...(this.virtualIndexesByStop.get(stopIndex) ?? [])];
  }

  /** Virtual stops exist for scheduled calls, so a trip that changes platform can keep that of its scheduled one. */
  getIndex(trip: TripSummary, stopTime: LiveStopTime): RouterStopIndex {
    const stopIndex = getRoutingStopIndex(this.timetable, stopTime);
    if (!this.timetable.tripTransferRules.hasRulesAt(stopIndex)) return stopIndex;

    const { tripId, routeId } = getTripAtStop(this.timetable, trip, stopIndex);
    const routeVirtualIndexes = [...new Set([stopIndex, stopTime.scheduledStopIndex])]
      .flatMap((platformIndex) => this.virtualIndexesByStop.get(platformIndex) ?? [])
      .filter((index) => this.getTripAtStop(index).routeId === routeId);
    return (
      routeVirtualIndexes.find((index) => this.getTripAtStop(index).tripId === tripId) ??
      routeVirtualIndexes.find((index) => this.getTripAtStop(index).tripId === undefined) ??
      stopIndex
    );
  }
}
