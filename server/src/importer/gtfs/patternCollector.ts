import { DistinctLists } from '../../arrays/distinctLists';
import type { FeedPattern, FeedTrip, GtfsFeed } from './gtfsFeed';

/** A row of `trips.txt`. */
export type TripRecord = Omit<FeedTrip, 'startTimeSec' | 'endTimeSec' | 'timeOffsetsIndex'> &
  Pick<FeedPattern, 'routeIndex' | 'shapeIndex'>;

/** A row of `stop_times.txt`. */
export interface StopTimeRecord {
  stopIndex: number;
  stopSequence: number;
  flags: number;
  headsignIndex: number;
  arrivalSec: number;
  departureSec: number;
  traveledDistance: number;
}

/** Reduces trips to shared patterns and shared time offsets. */
export class PatternCollector {
  private readonly patterns: FeedPattern[] = [];
  private readonly patternKeys = new DistinctLists();
  private readonly timeOffsetsSec = new DistinctLists();

  /** `startTimeSec` moves all of `stopTimes`, as a row of `frequencies.txt` does. */
  addTrip(
    trip: TripRecord,
    stopTimes: readonly StopTimeRecord[],
    startTimeSec: number = stopTimes[0].departureSec,
  ): void {
    const firstDepartureSec = stopTimes[0].departureSec;
    const offsetsSec: number[] = [];
    for (const { arrivalSec, departureSec } of stopTimes) {
      offsetsSec.push(arrivalSec - firstDepartureSec, departureSec - firstDepartureSec);
    }
    this.getPattern(trip, stopTimes).trips.push({
      id: trip.id,
      serviceIndex: trip.serviceIndex,
      headsignIndex: trip.headsignIndex,
      trainNumber: trip.trainNumber,
      blockId: trip.blockId,
      directionId: trip.directionId,
      wheelchairCode: trip.wheelchairCode,
      startTimeSec,
      endTimeSec: startTimeSec + stopTimes[stopTimes.length - 1].arrivalSec - firstDepartureSec,
      timeOffsetsIndex: this.timeOffsetsSec.add(offsetsSec),
    });
  }

  /** Each pattern's trips are ordered by start time. */
  getResult(): Pick<GtfsFeed, 'patterns' | 'timeOffsetsSec'> {
    for (const { trips } of this.patterns)
      trips.sort((first, second) => first.startTimeSec - second.startTimeSec);
    return { patterns: this.patterns, timeOffsetsSec: this.timeOffsetsSec.toIndexLists() };
  }

  private getPattern(
    { routeIndex, shapeIndex }: TripRecord,
    stopTimes: readonly StopTimeRecord[],
  ): FeedPattern {
    const key = [routeIndex, shapeIndex];
    for (const { stopIndex, stopSequence, flags, headsignIndex, traveledDistance } of stopTimes) {
      key.push(stopIndex, stopSequence, flags, headsignIndex, traveledDistance);
    }
    return (this.patterns[this.patternKeys.add(key)] ??= {
      routeIndex,
      shapeIndex,
      stopIndexes: stopTimes.map(({ stopIndex }) => stopIndex),
      stopSequences: stopTimes.map(({ stopSequence }) => stopSequence),
      stopFlags: stopTimes.map(({ flags }) => flags),
      stopHeadsignIndexes: stopTimes.map(({ headsignIndex }) => headsignIndex),
      traveledDistances: stopTimes.map(({ traveledDistance }) => traveledDistance),
      trips: [],
    });
  }
}
