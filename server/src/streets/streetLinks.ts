import type { TransitMode } from '@transit/core';
import { createIndexLists, getIndexList, type IndexLists } from '../arrays/indexLists';
import type { StopTable } from '../timetable/stopTable';
import { projectCoordinate } from './planarPoint';
import { getNodeIndexes, SegmentSnapper, snapToSegment, type SnapPoint } from './segmentSnapper';
import type { StreetData, StreetLocation } from './streetGraph';
import { getEndpointCoordinate, type WalkEndpoint } from './walkNetwork';

export const STATION_MODES: readonly TransitMode[] = ['rail', 'metro'];

/** A location farther from every street is outside the street data, such as a stop abroad. */
const MAX_STREET_OFFSET_METERS = 900;
/** Narrower than a canal, so that a roadside stop does not join the opposite bank. */
const ROADSIDE_TOLERANCE_METERS = 12;
/** A rider's coordinate is rounded, so its nearest street is not necessarily the rider's. */
const COORDINATE_TOLERANCE_METERS = 25;
/** A platform is one point in the feed, but has exits to the streets around or above it. */
const PLATFORM_TOLERANCE_METERS = 70;

/** StopIndex of a served member stop → two node indexes for each segment that it snaps to. */
export type StreetLinks = IndexLists;

function getToleranceMeters(stops: StopTable, endpoint: WalkEndpoint): number {
  if (typeof endpoint !== 'number') return COORDINATE_TOLERANCE_METERS;
  return stops.isServed(endpoint, STATION_MODES) ? PLATFORM_TOLERANCE_METERS : ROADSIDE_TOLERANCE_METERS;
}

export function buildStreetLinks(stops: StopTable, streets: StreetData | null): StreetLinks {
  const snapper = streets && new SegmentSnapper(streets, MAX_STREET_OFFSET_METERS);
  const nodeIndexLists = Array.from({ length: stops.count }, (_, stopIndex) => {
    if (!snapper || stops.isGroup(stopIndex) || !stops.isServed(stopIndex)) return [];
    const point = projectCoordinate(stops.getCoordinate(stopIndex));
    return snapper.findSnapPoints(point, getToleranceMeters(stops, stopIndex)).flatMap(getNodeIndexes);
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
    this.snapper = new SegmentSnapper(streets, MAX_STREET_OFFSET_METERS);
  }

  /** The location has no snap points when `endpoint` is outside the street data. */
  getLocation(endpoint: WalkEndpoint): StreetLocation {
    const point = projectCoordinate(getEndpointCoordinate(this.stops, endpoint));
    const nodeIndexes = typeof endpoint === 'number' ? getIndexList(this.streetLinks, endpoint) : [];
    if (nodeIndexes.length === 0) {
      return {
        point,
        snapPoints: this.snapper.findSnapPoints(point, getToleranceMeters(this.stops, endpoint)),
      };
    }
    const snapPoints: SnapPoint[] = [];
    for (let offset = 0; offset < nodeIndexes.length; offset += 2) {
      snapPoints.push(snapToSegment(this.streets, point, nodeIndexes[offset], nodeIndexes[offset + 1]));
    }
    return { point, snapPoints };
  }
}
