import {
  TRANSIT_MODES,
  type BoundingBox,
  type Coordinate,
  type Stop,
  type StopNames,
  type TransitMode,
} from '@transit/core';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import { findIdIndex } from '../arrays/idTable';
import { getIndexList, NO_INDEX } from '../arrays/indexLists';
import { getString } from '../arrays/stringTable';
import type { StopIndex } from './indexes';
import { getOperatorId } from './publicId';
import { UnknownIdError } from './queryErrors';
import { WHEELCHAIR_ACCESS_BY_CODE, type StopData } from './timetableData';

export type StopNameRecord = StopNames & Pick<Stop, 'aliases' | 'municipality'>;

export function getModeMask(modes: readonly TransitMode[]): number {
  return modes.reduce((mask, mode) => mask | (1 << TRANSIT_MODES.indexOf(mode)), 0);
}

const MAX_CACHED_STOP_COUNT = 15_000;

export class StopTable {
  readonly count: number;
  private readonly spatialIndex: Flatbush;
  private readonly stopCache = new LRUCache<StopIndex, Stop>({
    max: MAX_CACHED_STOP_COUNT,
    memoMethod: (stopIndex) => this.readStop(stopIndex),
  });

  constructor(private readonly data: StopData) {
    this.count = data.lats.length;
    this.spatialIndex = Flatbush.from(data.spatialIndex.buffer, data.spatialIndex.byteOffset);
  }

  findIndex(stopId: string): StopIndex | undefined {
    return findIdIndex(this.data.ids, stopId);
  }

  getIndex(stopId: string): StopIndex {
    const stopIndex = this.findIndex(stopId);
    if (stopIndex === undefined) throw new UnknownIdError('stop', stopId);
    return stopIndex;
  }

  /** Returns the stop with that id, or the platforms of the non-rail parent station with that id. */
  findStopOrPlatformIndexes(stopId: string): StopIndex[] {
    const stopIndex = this.findIndex(stopId);
    if (stopIndex !== undefined) return [stopIndex];
    const { ids, platformIndexes } = this.data.nonRailStations;
    const stationIndex = findIdIndex(ids, stopId);
    return stationIndex === undefined ? [] : [...getIndexList(platformIndexes, stationIndex)];
  }

  /** Returns stop groups and member stops, served or not. */
  findIndexesInBounds({ west, south, east, north }: BoundingBox): StopIndex[] {
    return this.spatialIndex.search(west, south, east, north);
  }

  getId(stopIndex: StopIndex): string {
    return getString(this.data.ids, stopIndex);
  }

  getOperatorId(stopIndex: StopIndex): string {
    return getOperatorId(this.getId(stopIndex));
  }

  getCoordinate(stopIndex: StopIndex): Coordinate {
    return { lat: this.data.lats[stopIndex], lon: this.data.lons[stopIndex] };
  }

  getGroupIndex(stopIndex: StopIndex): StopIndex {
    return this.data.groupIndexes[stopIndex];
  }

  isGroup(stopIndex: StopIndex): boolean {
    return this.getGroupIndex(stopIndex) === stopIndex;
  }

  /** Returns the members of a stop group, or the member stop itself. */
  getMemberIndexes(stopIndex: StopIndex): StopIndex[] {
    return this.isGroup(stopIndex) ? [...getIndexList(this.data.memberIndexes, stopIndex)] : [stopIndex];
  }

  isServed(stopIndex: StopIndex, modes?: readonly TransitMode[]): boolean {
    const modeMask = this.data.modeMasks[stopIndex];
    return (modes ? modeMask & getModeMask(modes) : modeMask) !== 0;
  }

  isServedMember(stopIndex: StopIndex, modes?: readonly TransitMode[]): boolean {
    return !this.isGroup(stopIndex) && this.isServed(stopIndex, modes);
  }

  getDailyStopTimeCount(stopIndex: StopIndex): number {
    return this.data.dailyStopTimeCounts[stopIndex];
  }

  getPlatformCode(stopIndex: StopIndex): string | null {
    return getString(this.data.platformCodes, stopIndex) || null;
  }

  getNames(stopIndex: StopIndex): StopNameRecord {
    return JSON.parse(getString(this.data.names, this.data.nameIndexes[stopIndex])) as StopNameRecord;
  }

  getStop(stopIndex: StopIndex): Readonly<Stop> {
    return this.stopCache.memo(stopIndex);
  }

  private readStop(stopIndex: StopIndex): Stop {
    const nextStopIndex = this.data.nextStopIndexes[stopIndex];
    return this.describeStop(
      stopIndex,
      WHEELCHAIR_ACCESS_BY_CODE[this.data.wheelchairCodes[stopIndex]],
      nextStopIndex === NO_INDEX ? undefined : this.getNames(nextStopIndex),
    );
  }

  protected describeStop(
    stopIndex: StopIndex,
    wheelchairBoarding: boolean | null,
    nextStopNames: StopNames | undefined,
  ): Stop {
    const id = this.getId(stopIndex);
    const operatorId = getOperatorId(id);
    const memberOperatorIds = this.getMemberIndexes(stopIndex)
      .filter((memberIndex) => this.isServed(memberIndex))
      .map((memberIndex) => this.getOperatorId(memberIndex));
    return {
      id,
      operatorId,
      operatorIds: [...new Set([operatorId, ...memberOperatorIds])],
      ...this.getNames(stopIndex),
      ...this.getCoordinate(stopIndex),
      parentStationId: this.isGroup(stopIndex) ? null : this.getId(this.getGroupIndex(stopIndex)),
      modes: TRANSIT_MODES.filter((mode) => this.isServed(stopIndex, [mode])),
      wheelchairBoarding,
      platformCode: this.getPlatformCode(stopIndex),
      nextStopName: nextStopNames?.localName ?? null,
      nextStopNameNl: nextStopNames?.nameNl ?? null,
      nextStopNameFr: nextStopNames?.nameFr ?? null,
    };
  }

  /** Returns each distinct stop once, for the `stops` array of a response. */
  getStops(stopIndexes: Iterable<StopIndex>): Stop[] {
    return [...new Set(stopIndexes)].map((stopIndex) => this.getStop(stopIndex));
  }
}
