import { isDeepStrictEqual } from 'node:util';
import { isInBounds, type BoundingBox, type Coordinate, type Stop, type TransitMode } from '@transit/core';
import type { StopIndex } from './indexes';
import { getOperatorId } from './publicId';
import { StopTable, type StopNameRecord } from './stopTable';

/** The StopIndexes that follow those of the timetable. Arrays that a live trip's stop can index include them. */
export const LIVE_STOP_INDEX_COUNT = 1000;
/** A quarter of the indexes, so that one faulty feed cannot take those of the other operators. */
export const MAX_LIVE_STOP_COUNT_PER_OPERATOR = LIVE_STOP_INDEX_COUNT / 4;

/** A stop that only a live feed defines, such as the temporary stop of a detour. */
export interface LiveStop extends Coordinate, Pick<Stop, 'id' | 'platformCode' | 'wheelchairBoarding'> {
  name: string;
  parentStationId: string | undefined;
}

/**
 * The timetable's stops and the live ones. Live stops are only appended, so an index means the same stop in every
 * realtime state of a snapshot. One without a known parent station is a stop group whose only member is itself.
 */
export class LiveStopTable extends StopTable {
  readonly indexCount: number = this.count + LIVE_STOP_INDEX_COUNT;
  /** Each thread has its own list, and receives that of the main thread with a task. */
  liveStops: readonly LiveStop[] = [];

  /** `stops` are of one operator. */
  addLiveStops(stops: readonly LiveStop[]): void {
    for (const stop of stops.slice(0, MAX_LIVE_STOP_COUNT_PER_OPERATOR)) {
      if (this.isNewStop(stop) && this.hasFreeIndex(getOperatorId(stop.id)))
        this.liveStops = [...this.liveStops, stop];
    }
  }

  override findIndex(stopId: string): StopIndex | undefined {
    return super.findIndex(stopId) ?? this.findLiveIndex(stopId);
  }

  override findIndexesInBounds(bounds: BoundingBox): StopIndex[] {
    const liveIndexes = this.liveStops.flatMap((stop, offset) =>
      isInBounds(stop, bounds) ? this.count + offset : [],
    );
    return super.findIndexesInBounds(bounds).concat(liveIndexes);
  }

  override getId(stopIndex: StopIndex): string {
    return this.findLiveStop(stopIndex)?.id ?? super.getId(stopIndex);
  }

  override getCoordinate(stopIndex: StopIndex): Coordinate {
    const stop = this.findLiveStop(stopIndex);
    return stop ? { lat: stop.lat, lon: stop.lon } : super.getCoordinate(stopIndex);
  }

  override getGroupIndex(stopIndex: StopIndex): StopIndex {
    const stop = this.findLiveStop(stopIndex);
    if (!stop) return super.getGroupIndex(stopIndex);
    const siblingIndex = this.findStopOrPlatformIndexes(stop.parentStationId ?? '').find(
      (index) => index < this.count,
    );
    return siblingIndex === undefined ? stopIndex : super.getGroupIndex(siblingIndex);
  }

  override getMemberIndexes(stopIndex: StopIndex): StopIndex[] {
    return stopIndex < this.count ? super.getMemberIndexes(stopIndex) : [stopIndex];
  }

  /** Only the timetable's trips count. */
  override isServed(stopIndex: StopIndex, modes?: readonly TransitMode[]): boolean {
    return stopIndex < this.count && super.isServed(stopIndex, modes);
  }

  override getPlatformCode(stopIndex: StopIndex): string | null {
    const stop = this.findLiveStop(stopIndex);
    return stop ? stop.platformCode : super.getPlatformCode(stopIndex);
  }

  override getNames(stopIndex: StopIndex): StopNameRecord {
    const stop = this.findLiveStop(stopIndex);
    if (!stop) return super.getNames(stopIndex);
    return {
      localName: stop.name,
      nameNl: null,
      nameFr: null,
      nameEn: null,
      aliases: [],
      municipality: null,
    };
  }

  override getStop(stopIndex: StopIndex): Readonly<Stop> {
    const stop = this.findLiveStop(stopIndex);
    if (!stop) return super.getStop(stopIndex);
    return this.describeStop(stopIndex, stop.wheelchairBoarding, undefined);
  }

  private findLiveStop(stopIndex: StopIndex): LiveStop | undefined {
    return stopIndex < this.count ? undefined : this.liveStops[stopIndex - this.count];
  }

  private findLiveIndex(stopId: string): StopIndex | undefined {
    const offset = this.liveStops.findLastIndex(({ id }) => id === stopId);
    return offset === -1 ? undefined : this.count + offset;
  }

  /** A live stop that has changed is a new one. One with the id of a timetable stop is not. */
  private isNewStop(stop: LiveStop): boolean {
    const stopIndex = this.findIndex(stop.id);
    if (stopIndex === undefined) return true;
    return stopIndex >= this.count && !isDeepStrictEqual(this.findLiveStop(stopIndex), stop);
  }

  private hasFreeIndex(operatorId: string): boolean {
    const operatorStops = this.liveStops.filter(({ id }) => getOperatorId(id) === operatorId);
    return operatorStops.length < MAX_LIVE_STOP_COUNT_PER_OPERATOR;
  }
}
