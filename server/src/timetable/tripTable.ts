import type { Headsigns } from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import { findIdIndex } from '../arrays/idTable';
import { NO_INDEX } from '../arrays/indexLists';
import { getString } from '../arrays/stringTable';
import type { PatternIndex, StopPosition, TripIndex } from './indexes';
import type { ServiceDay } from './serviceCalendar';
import {
  NO_DIRECTION_ID,
  WHEELCHAIR_ACCESS_BY_CODE,
  type TimetableData,
  type TripData,
} from './timetableData';

export interface TripInstance {
  tripIndex: TripIndex;
  serviceDay: ServiceDay;
}

export class TripTable {
  readonly count: number;
  private readonly data: TripData;
  private readonly headsignsByIndex = new Map<number, Headsigns>();

  constructor(private readonly timetable: TimetableData) {
    this.data = timetable.trips;
    this.count = this.data.patternIndexes.length;
  }

  findIndex(tripId: string): TripIndex | undefined {
    return findIdIndex(this.data.ids, tripId);
  }

  getId(tripIndex: TripIndex): string {
    return getString(this.data.ids, tripIndex);
  }

  getPatternIndex(tripIndex: TripIndex): PatternIndex {
    return this.data.patternIndexes[tripIndex];
  }

  isActive(tripIndex: TripIndex, { dayIndex }: ServiceDay): boolean {
    const { activeDays, dayCount } = this.timetable.calendar;
    return activeDays[this.data.serviceIndexes[tripIndex] * dayCount + dayIndex] === 1;
  }

  /** Returns seconds from the start of the service date. */
  getArrivalTimeSec(tripIndex: TripIndex, position: StopPosition): number {
    const { startTimesSec, offsetStarts, arrivalOffsetsSec } = this.data;
    return startTimesSec[tripIndex] + arrivalOffsetsSec[offsetStarts[tripIndex] + position];
  }

  /** Returns seconds from the start of the service date. */
  getDepartureTimeSec(tripIndex: TripIndex, position: StopPosition): number {
    const { startTimesSec, offsetStarts, departureOffsetsSec } = this.data;
    return startTimesSec[tripIndex] + departureOffsetsSec[offsetStarts[tripIndex] + position];
  }

  /** With `position`, that stop's `stop_headsign` takes precedence over the trip's headsign. */
  getHeadsigns(tripIndex: TripIndex, position?: StopPosition): Readonly<Headsigns> {
    const { stopStarts, stopHeadsignIndexes } = this.timetable.patterns;
    const stopStart = stopStarts[this.getPatternIndex(tripIndex)];
    const stopHeadsignIndex = position === undefined ? NO_INDEX : stopHeadsignIndexes[stopStart + position];
    const headsignIndex =
      stopHeadsignIndex === NO_INDEX ? this.data.headsignIndexes[tripIndex] : stopHeadsignIndex;
    return getOrInsert(
      this.headsignsByIndex,
      headsignIndex,
      () => JSON.parse(getString(this.timetable.headsigns, headsignIndex)) as Headsigns,
    );
  }

  getShortName(tripIndex: TripIndex): string | null {
    return getString(this.data.shortNames, tripIndex) || null;
  }

  /** Returns 0, 1 or `NO_DIRECTION_ID`. */
  getDirectionId(tripIndex: TripIndex): number {
    return this.data.directionIds[tripIndex];
  }

  /** A trip whose direction is unknown can run in either. */
  hasDirection(tripIndex: TripIndex, directionId: number | undefined): boolean {
    return [directionId, NO_DIRECTION_ID].includes(this.getDirectionId(tripIndex));
  }

  getWheelchairAccess(tripIndex: TripIndex): boolean | null {
    return WHEELCHAIR_ACCESS_BY_CODE[this.data.wheelchairCodes[tripIndex]];
  }
}
