import { DistinctLists } from '../../arrays/distinctLists';
import { Int32List } from '../../arrays/int32List';
import { buildLayer } from '../../raptor/buildLayer';
import type { TripSet } from '../../raptor/network';
import { isServed, type LiveStopTime, type LiveTrip } from '../../realtime/liveTrips/liveTrip';
import { getModeMask } from '../../timetable/stopTable';
import type { Timetable } from '../../timetable/timetable';
import { canAlightAt, canBoardAt, getRoutingStopIndex } from './routingStop';
import type { TripLayer } from './tripLayer';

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
function getPatternStopKey(timetable: Timetable, stopTime: LiveStopTime): number {
  const stopIndex = getRoutingStopIndex(timetable, stopTime);
  return (stopIndex << 2) | (Number(canBoardAt(stopTime)) << 1) | Number(canAlightAt(stopTime));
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

  constructor(
    private readonly timetable: Timetable,
    private readonly baseSec: number,
  ) {}

  addTrip(modeMask: number, stopTimes: readonly LiveStopTime[]): void {
    const patternKey = [modeMask];
    for (const stopTime of stopTimes) patternKey.push(getPatternStopKey(this.timetable, stopTime));
    const pattern = this.patternKeys.add(patternKey);
    if (pattern === this.modeMasks.length) this.addPattern(modeMask, stopTimes);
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

  private addPattern(modeMask: number, stopTimes: readonly LiveStopTime[]): void {
    for (const stopTime of stopTimes) {
      this.stopIndexes.push(getRoutingStopIndex(this.timetable, stopTime));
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
export function buildLiveLayer(timetable: Timetable, tripReaders: readonly (() => LiveTrip[])[]): TripLayer {
  const builder = new TripSetBuilder(timetable, timetable.calendar.days[0].startSec);
  for (const readTrips of tripReaders) {
    const trips = readTrips();
    builder.addTrip(getModeMask([timetable.routes.getRoute(trips[0].routeIndex).mode]), joinStopTimes(trips));
  }
  const layer = buildLayer(builder.toTripSet(), builder.tripsByPattern, timetable.stops.count);
  return { layer, readTrips: (routerTripIndex) => tripReaders[routerTripIndex]() };
}
