import { groupIndexesByKey } from '../../arrays/groupIndexesByKey';
import { createStarts, NO_INDEX } from '../../arrays/indexLists';
import type { Timetable } from '../../timetable/timetable';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG } from '../../timetable/timetableData';
import type { LiveStopTime, LiveTrip, TripSummary } from './liveTrip';
import {
  HAS_ARRIVAL_DELAY_FLAG,
  HAS_DEPARTURE_DELAY_FLAG,
  STOP_TIME_STATUSES,
  TRIP_STATUSES,
  type LiveTripTable,
  type StopTimeColumns,
  type TripColumns,
} from './liveTripTable';
import { getTripKey, type TripKey } from './tripKey';

function buildTripColumns(trips: readonly TripSummary[], stopTimeCounts: readonly number[]): TripColumns {
  return {
    tripIndexes: Int32Array.from(trips, ({ tripIndex }) => tripIndex ?? NO_INDEX),
    dayIndexes: Int32Array.from(trips, ({ serviceDay }) => serviceDay.dayIndex),
    routeIndexes: Int32Array.from(trips, ({ routeIndex }) => routeIndex),
    statusCodes: Uint8Array.from(trips, ({ status }) => TRIP_STATUSES.indexOf(status)),
    deletedFlags: Uint8Array.from(trips, ({ isDeleted }) => Number(isDeleted)),
    overrides: new Map(trips.flatMap(({ overrides }, row) => (overrides ? [[row, overrides]] : []))),
    stopTimeStarts: createStarts(stopTimeCounts),
  };
}

function allocateStopTimeColumns(rowCount: number): StopTimeColumns {
  return {
    stopIndexes: new Int32Array(rowCount),
    scheduledStopIndexes: new Int32Array(rowCount),
    positions: new Int16Array(rowCount),
    stopSequences: new Float64Array(rowCount),
    flags: new Uint8Array(rowCount),
    statusCodes: new Uint8Array(rowCount),
    scheduledArrivalsSec: new Uint32Array(rowCount),
    scheduledDeparturesSec: new Uint32Array(rowCount),
    arrivalsSec: new Uint32Array(rowCount),
    departuresSec: new Uint32Array(rowCount),
    unlistedPlatformCodes: new Map(),
    liveHeadsigns: new Map(),
  };
}

function resizeStopTimeColumns(
  { unlistedPlatformCodes, liveHeadsigns, ...arrays }: StopTimeColumns,
  rowCount: number,
): StopTimeColumns {
  const resized = allocateStopTimeColumns(rowCount);
  resized.unlistedPlatformCodes = unlistedPlatformCodes;
  resized.liveHeadsigns = liveHeadsigns;
  for (const name of Object.keys(arrays) as (keyof typeof arrays)[]) {
    resized[name].set(arrays[name].subarray(0, rowCount));
  }
  return resized;
}

function writeStopTime(columns: StopTimeColumns, row: number, stopTime: LiveStopTime): void {
  columns.stopIndexes[row] = stopTime.stopIndex;
  columns.scheduledStopIndexes[row] = stopTime.scheduledStopIndex;
  columns.positions[row] = stopTime.position ?? NO_INDEX;
  columns.stopSequences[row] = stopTime.stopSequence;
  columns.flags[row] =
    (stopTime.canBoard ? CAN_BOARD_FLAG : 0) |
    (stopTime.canAlight ? CAN_ALIGHT_FLAG : 0) |
    (stopTime.arrivalDelaySec === null ? 0 : HAS_ARRIVAL_DELAY_FLAG) |
    (stopTime.departureDelaySec === null ? 0 : HAS_DEPARTURE_DELAY_FLAG);
  columns.statusCodes[row] = STOP_TIME_STATUSES.indexOf(stopTime.status);
  columns.scheduledArrivalsSec[row] = stopTime.scheduledArrivalSec;
  columns.scheduledDeparturesSec[row] = stopTime.scheduledDepartureSec;
  columns.arrivalsSec[row] = stopTime.arrivalSec;
  columns.departuresSec[row] = stopTime.departureSec;
  if (stopTime.unlistedPlatformCode !== null)
    columns.unlistedPlatformCodes.set(row, stopTime.unlistedPlatformCode);
  if (stopTime.liveHeadsign !== null) columns.liveHeadsigns.set(row, stopTime.liveHeadsign);
}

/** Stores each trip's stop times as it is added, so that their objects are short-lived. */
export class LiveTripTableBuilder {
  private readonly tripRowsByKey = new Map<TripKey, number>();
  private readonly trips: TripSummary[] = [];
  private readonly stopTimeCounts: number[] = [];
  private stopTimes = allocateStopTimeColumns(0);
  private stopTimeRowCount = 0;

  constructor(private readonly timetable: Timetable) {}

  hasTrip(trip: TripSummary): boolean {
    return this.tripRowsByKey.has(getTripKey(this.timetable, trip));
  }

  addTrip({ stopTimes, ...trip }: LiveTrip): void {
    this.tripRowsByKey.set(getTripKey(this.timetable, trip), this.trips.length);
    this.trips.push(trip);
    this.stopTimeCounts.push(stopTimes.length);

    const requiredRowCount = this.stopTimeRowCount + stopTimes.length;
    if (requiredRowCount > this.stopTimes.flags.length) {
      this.stopTimes = resizeStopTimeColumns(this.stopTimes, 2 * requiredRowCount);
    }
    for (const stopTime of stopTimes) writeStopTime(this.stopTimes, this.stopTimeRowCount++, stopTime);
  }

  /** Returns nothing when no trip was added. */
  buildTable(feedTimestampSec: number | null): LiveTripTable | undefined {
    if (this.trips.length === 0) return undefined;
    const { stops } = this.timetable;
    const stopTimes = resizeStopTimeColumns(this.stopTimes, this.stopTimeRowCount);
    const groupIndexes = stopTimes.scheduledStopIndexes.map((stopIndex) => stops.getGroupIndex(stopIndex));
    return {
      feedTimestampSec,
      tripRowsByKey: this.tripRowsByKey,
      trips: buildTripColumns(this.trips, this.stopTimeCounts),
      stopTimes,
      stopTimeRowsByGroup: groupIndexesByKey(groupIndexes, stops.indexCount),
    };
  }
}
