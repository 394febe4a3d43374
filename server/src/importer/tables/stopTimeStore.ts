import { NO_INDEX } from '../../arrays/indexLists';
import { Int32List } from '../../arrays/int32List';
import type { StopTimeRecord } from '../gtfs/patternCollector';
import type { TripRow } from './readTrips';

/** The value of a blank `arrival_time` or `departure_time`. */
export const BLANK_TIME_SEC = -1;

/** The flags share a field with the stop index, which saves 80 MB on De Lijn's archive. */
const FLAG_BIT_COUNT = 2;
const FLAGS_MASK = (1 << FLAG_BIT_COUNT) - 1;

export interface StopTimeRow extends StopTimeRecord {
  lineNumber: number;
}

/** Holds rows of `stop_times.txt` in 32 bytes each. They come in any order, so each trip's rows form a linked list. */
export class StopTimeStore {
  private readonly fields = new Int32List();

  add(tripRow: TripRow, stopTime: StopTimeRow): void {
    const { fields } = this;
    const index = fields.length;
    fields.push(tripRow.lastStopTimeIndex);
    fields.push((stopTime.stopIndex << FLAG_BIT_COUNT) | stopTime.flags);
    fields.push(stopTime.stopSequence);
    fields.push(stopTime.traveledDistance);
    fields.push(stopTime.headsignIndex);
    fields.push(stopTime.arrivalSec);
    fields.push(stopTime.departureSec);
    fields.push(stopTime.lineNumber);
    tripRow.lastStopTimeIndex = index;
  }

  /** Returns the trip's rows ordered by `stop_sequence`. */
  getStopTimes(tripRow: TripRow): StopTimeRow[] {
    const { fields } = this;
    const stopTimes: StopTimeRow[] = [];
    for (let index = tripRow.lastStopTimeIndex; index !== NO_INDEX; index = fields.get(index)) {
      stopTimes.push({
        stopIndex: fields.get(index + 1) >> FLAG_BIT_COUNT,
        flags: fields.get(index + 1) & FLAGS_MASK,
        stopSequence: fields.get(index + 2),
        traveledDistance: fields.get(index + 3),
        headsignIndex: fields.get(index + 4),
        arrivalSec: fields.get(index + 5),
        departureSec: fields.get(index + 6),
        lineNumber: fields.get(index + 7),
      });
    }
    return stopTimes.reverse().sort((first, second) => first.stopSequence - second.stopSequence);
  }
}
