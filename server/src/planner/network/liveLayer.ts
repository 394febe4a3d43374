import { DistinctLists } from '../../arrays/distinctLists';
import { Int32List } from '../../arrays/int32List';
import { buildLayer } from '../../raptor/buildLayer';
import type { TripSet } from '../../raptor/network';
import { isServed, type LiveStopTime, type LiveTrip } from '../../realtime/liveTrips/liveTrip';
import { getModeMask } from '../../timetable/stopTable';
import type { Timetable } from '../../timetable/timetable';
import { canAlightAt, canBoardAt } from './routingStop';
import type { TripLayer } from './tripLayer';
import type { RouterStopIndex, RouterStops } from './virtualStops';

/** A through trip is boarded on its first trip and left on its last: shorter rides have their own entries. */
function joinStopTimes(trips: readonly LiveTrip[]): LiveStopTime[] {
  if (trips.length === 1) return trips[0].stopTimes;
  return trips.flatMap(({ stopTimes }, index) =>
    stopTimes.map((stopTime, position) => ({
      ...stopTime,
      canBoard: stopTime.canBoard && index === 0 && position < stopTimes.length - 1,
      canAlight: stopTime.canAlight && index === trips.length - 1 && position > 0,
    })),
  );
}

/** Packs a stop and its two flags into one integer, so that trips of one pattern give equal lists. */
function getPatternStopKey(stopIndex: RouterStopIndex, stopTime: LiveStopTime): number {
  return (stopIndex << 2) | (Number(canBoardAt(stopTime)) << 1) | Number(canAlightAt(stopTime));
}

function getStopIndexes(routerStops: RouterStops, trips: readonly LiveTrip[]): RouterStopIndex[] {
  const stopIndexes: RouterStopIndex[] = [];
  for (const trip of trips) {
    for (const stopTime of trip.stopTimes) stopIndexes.push(routerStops.getIndex(trip, stopTime));
  }
  return stopIndexes;
}

class TripSetBuilder {
  readonly tripsByPattern: number[][] = [];
  private readonly patternKeys = new DistinctLists();
  private readonly modeMasks: number[] = [];
  private readonly stopStarts = [0];
  private readonly stopIndexes = new Int32List();
  private readonly boardingFlags = new Int32List();
  private readonly alightingFlags = new Int32List();
  private readonly startTimesSec = new Int32List();
  private readonly offsetStarts = new Int32List();
  private readonly arrivalOffsetsSec = new Int32List();
  private readonly departureOffsetsSec = new Int32List();

  constructor(private readonly baseSec: number) {}

  /** `stopIndexes` is parallel to `stopTimes`. */
  addTrip(
    modeMask: number,
    stopIndexes: readonly RouterStopIndex[],
    stopTimes: readonly LiveStopTime[],
  ): void {
    const patternKey = stopTimes.map((stopTime, index) => getPatternStopKey(stopIndexes[index], stopTime));
    patternKey.push(modeMask);
    const pattern = this.patternKeys.add(patternKey);
    if (pattern === this.modeMasks.length) this.addPattern(modeMask, stopIndexes, stopTimes);
    this.tripsByPattern[pattern].push(this.startTimesSec.length);
    this.addTimes(stopTimes);
  }

  toTripSet(): TripSet {
    return {
      baseSec: this.baseSec,
      modeMasks: new Uint8Array(this.modeMasks),
      stopStarts: new Int32Array(this.stopStarts),
      stopIndexes: this.stopIndexes.toArray(),
      boardingFlags: new Uint8Array(this.boardingFlags.toArray()),
      alightingFlags: new Uint8Array(this.alightingFlags.toArray()),
      startTimesSec: this.startTimesSec.toArray(),
      offsetStarts: this.offsetStarts.toArray(),
      arrivalOffsetsSec: this.arrivalOffsetsSec.toArray(),
      departureOffsetsSec: this.departureOffsetsSec.toArray(),
    };
  }

  private addPattern(
    modeMask: number,
    stopIndexes: readonly RouterStopIndex[],
    stopTimes: readonly LiveStopTime[],
  ): void {
    for (const stopIndex of stopIndexes) this.stopIndexes.push(stopIndex);
    for (const stopTime of stopTimes) {
      this.boardingFlags.push(Number(canBoardAt(stopTime)));
      this.alightingFlags.push(Number(canAlightAt(stopTime)));
    }
    this.modeMasks.push(modeMask);
    this.stopStarts.push(this.stopIndexes.length);
    this.tripsByPattern.push([]);
  }

  /** A skipped stop keeps its scheduled time, so it takes the previous live time here to keep times ordered. */
  private addTimes(stopTimes: readonly LiveStopTime[]): void {
    const startSec = stopTimes.find(isServed)?.arrivalSec ?? this.baseSec;
    this.startTimesSec.push(startSec - this.baseSec);
    this.offsetStarts.push(this.arrivalOffsetsSec.length);
    let departureSec = startSec;
    for (const stopTime of stopTimes) {
      const arrivalSec = isServed(stopTime) ? stopTime.arrivalSec : departureSec;
      if (isServed(stopTime)) departureSec = stopTime.departureSec;
      this.arrivalOffsetsSec.push(arrivalSec - startSec);
      this.departureOffsetsSec.push(departureSec - startSec);
    }
  }
}

/**
 * Builds a layer of trips that the timetable's arrays do not describe. Each reader returns one trip or the
 * parts of one through trip. The layer keeps the readers, because their results would take far more memory.
 */
export function buildLiveLayer(
  timetable: Timetable,
  routerStops: RouterStops,
  tripReaders: readonly (() => LiveTrip[])[],
): TripLayer {
  const builder = new TripSetBuilder(timetable.calendar.days[0].startSec);
  for (const readTrips of tripReaders) {
    const trips = readTrips();
    const modeMask = getModeMask([timetable.routes.getRoute(trips[0].routeIndex).mode]);
    builder.addTrip(modeMask, getStopIndexes(routerStops, trips), joinStopTimes(trips));
  }
  const layer = buildLayer(builder.toTripSet(), builder.tripsByPattern, routerStops.count);
  return { layer, readTrips: (routerTripIndex) => tripReaders[routerTripIndex]() };
}
