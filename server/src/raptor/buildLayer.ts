import type { Layer, TripSet, Visits } from './network';

interface Partition {
  pattern: number;
  tripIndexes: number[];
}

function getStopCount({ stopStarts }: TripSet, pattern: number): number {
  return stopStarts[pattern + 1] - stopStarts[pattern];
}

function isOvertaken(trips: TripSet, pattern: number, earlierTrip: number, laterTrip: number): boolean {
  const { startTimesSec, offsetStarts, arrivalOffsetsSec, departureOffsetsSec } = trips;
  if (offsetStarts[earlierTrip] === offsetStarts[laterTrip]) return false;

  const headwaySec = startTimesSec[laterTrip] - startTimesSec[earlierTrip];
  for (let position = 0; position < getStopCount(trips, pattern); position++) {
    const earlier = offsetStarts[earlierTrip] + position;
    const later = offsetStarts[laterTrip] + position;
    if (arrivalOffsetsSec[earlier] > arrivalOffsetsSec[later] + headwaySec) return true;
    if (departureOffsetsSec[earlier] > departureOffsetsSec[later] + headwaySec) return true;
  }
  return false;
}

function partitionTrips(trips: TripSet, pattern: number, tripIndexes: readonly number[]): Partition[] {
  const { startTimesSec } = trips;
  const tripLists: number[][] = [];
  for (const trip of tripIndexes.toSorted((first, second) => startTimesSec[first] - startTimesSec[second])) {
    const tripList = tripLists.find((list) => !isOvertaken(trips, pattern, list[list.length - 1], trip));
    if (tripList) tripList.push(trip);
    else tripLists.push([trip]);
  }
  return tripLists.map((tripList) => ({ pattern, tripIndexes: tripList }));
}

function getFirstDepartureSec(trips: TripSet, { tripIndexes: [trip] }: Partition): number {
  return trips.startTimesSec[trip] + trips.departureOffsetsSec[trips.offsetStarts[trip]];
}

function getLastArrivalSec(trips: TripSet, { pattern, tripIndexes }: Partition): number {
  const trip = tripIndexes[tripIndexes.length - 1];
  const lastPosition = getStopCount(trips, pattern) - 1;
  return trips.startTimesSec[trip] + trips.arrivalOffsetsSec[trips.offsetStarts[trip] + lastPosition];
}

function forEachVisit(
  { stopStarts, stopIndexes, boardingFlags, alightingFlags }: TripSet,
  partitions: readonly Partition[],
  onVisit: (stopIndex: number, partition: number, position: number) => void,
): void {
  partitions.forEach(({ pattern }, partition) => {
    for (let patternStop = stopStarts[pattern]; patternStop < stopStarts[pattern + 1]; patternStop++) {
      if (boardingFlags[patternStop] === 0 && alightingFlags[patternStop] === 0) continue;
      onVisit(stopIndexes[patternStop], partition, patternStop - stopStarts[pattern]);
    }
  });
}

/** A counting sort of the visits by stop index. */
function buildVisits(trips: TripSet, partitions: readonly Partition[], stopCount: number): Visits {
  const starts = new Int32Array(stopCount + 1);
  forEachVisit(trips, partitions, (stopIndex) => starts[stopIndex + 1]++);
  for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) starts[stopIndex + 1] += starts[stopIndex];

  const visitCount = starts[stopCount];
  const visits = { starts, partitions: new Int32Array(visitCount), positions: new Int32Array(visitCount) };
  const nextVisits = starts.slice();
  forEachVisit(trips, partitions, (stopIndex, partition, position) => {
    const visit = nextVisits[stopIndex]++;
    visits.partitions[visit] = partition;
    visits.positions[visit] = position;
  });
  return visits;
}

/** `tripsByPattern` lists the trips of `trips` that the layer contains, in any order. */
export function buildLayer(trips: TripSet, tripsByPattern: readonly number[][], stopCount: number): Layer {
  const partitions = tripsByPattern.flatMap((tripIndexes, pattern) =>
    partitionTrips(trips, pattern, tripIndexes),
  );
  const slotStarts = new Int32Array(partitions.length + 1);
  partitions.forEach(({ tripIndexes }, partition) => {
    slotStarts[partition + 1] = slotStarts[partition] + tripIndexes.length;
  });
  const slotTrips = new Int32Array(slotStarts[partitions.length]);
  partitions.forEach(({ tripIndexes }, partition) => slotTrips.set(tripIndexes, slotStarts[partition]));
  const firstDeparturesSec = Int32Array.from(partitions, (partition) =>
    getFirstDepartureSec(trips, partition),
  );
  const lastArrivalsSec = Int32Array.from(partitions, (partition) => getLastArrivalSec(trips, partition));

  return {
    trips,
    partitionPatterns: Int32Array.from(partitions, ({ pattern }) => pattern),
    slotStarts,
    slotTrips,
    firstDeparturesSec,
    lastArrivalsSec,
    startSec: trips.baseSec + firstDeparturesSec.reduce((minSec, sec) => Math.min(minSec, sec), Infinity),
    endSec: trips.baseSec + lastArrivalsSec.reduce((maxSec, sec) => Math.max(maxSec, sec), -Infinity),
    visits: buildVisits(trips, partitions, stopCount),
    excludedTripFlags: new Uint8Array(trips.startTimesSec.length),
  };
}
