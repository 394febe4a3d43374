import type { TransitMode } from '@transit/core';
import { createIndexLists, getIndexList, type IndexLists } from '../arrays/indexLists';
import type { LiveStopTable } from '../timetable/liveStopTable';
import type { StopTable } from '../timetable/stopTable';
import { projectCoordinate } from './planarPoint';
import {
  getNodeIndexes,
  SegmentSnapper,
  snapToSegment,
  type SnapLimits,
  type SnapPoint,
} from './segmentSnapper';
import type { StreetData, StreetLocation } from './streetGraph';
import { getEndpointCoordinate, type WalkEndpoint } from './walkNetwork';

export const STATION_MODES: readonly TransitMode[] = ['rail', 'metro'];

/** The tolerance is narrower than a canal. A stop beyond the offset is outside the street data, as abroad. */
const ROADSIDE_LIMITS: SnapLimits = { maxOffsetMeters: 100, toleranceMeters: 12 };
/** A platform is one point in the feed, but has exits to the streets around or above it. */
const PLATFORM_LIMITS: SnapLimits = { maxOffsetMeters: 200, toleranceMeters: 70 };
/** A rider's coordinate is rounded, and can lie in a field or a forest. */
const COORDINATE_LIMITS: SnapLimits = { maxOffsetMeters: 900, toleranceMeters: 25 };

/** StopIndex of a served member stop → two node indexes for each segment that it snaps to. */
export type StreetLinks = IndexLists;

function getSnapLimits(stops: StopTable, endpoint: WalkEndpoint): SnapLimits {
  if (typeof endpoint !== 'number') return COORDINATE_LIMITS;
  return stops.isServed(endpoint, STATION_MODES) ? PLATFORM_LIMITS : ROADSIDE_LIMITS;
}

export function buildStreetLinks(stops: LiveStopTable, streets: StreetData | null): StreetLinks {
  const snapper = streets && new SegmentSnapper(streets);
  const nodeIndexLists = Array.from({ length: stops.indexCount }, (_, stopIndex) => {
    if (!snapper || !stops.isServedMember(stopIndex)) return [];
    const point = projectCoordinate(stops.getCoordinate(stopIndex));
    return snapper.findSnapPoints(point, getSnapLimits(stops, stopIndex)).flatMap(getNodeIndexes);
  });
  return createIndexLists(nodeIndexLists);
}

export class StreetLocator {
  private readonly snapper: SegmentSnapper;

  constructor(
    private readonly stops: StopTable,
    private readonly streets: StreetData,
    private readonly streetLinks: StreetLinks,
  ) {
    this.snapper = new SegmentSnapper(streets);
  }

  /** The location has no snap points when `endpoint` is outside the street data. */
  getLocation(endpoint: WalkEndpoint): StreetLocation {
    const point = projectCoordinate(getEndpointCoordinate(this.stops, endpoint));
    const nodeIndexes = typeof endpoint === 'number' ? getIndexList(this.streetLinks, endpoint) : [];
    if (nodeIndexes.length === 0) {
      return {
        point,
        snapPoints: this.snapper.findSnapPoints(point, getSnapLimits(this.stops, endpoint)),
      };
    }
    const snapPoints: SnapPoint[] = [];
    for (let offset = 0; offset < nodeIndexes.length; offset += 2) {
      snapPoints.push(snapToSegment(this.streets, point, nodeIndexes[offset], nodeIndexes[offset + 1]));
    }
    return { point, snapPoints };
  }
}
