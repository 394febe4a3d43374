import type { AddressData } from '../places/addressData';
import { buildPlaceData } from '../places/buildPlaceData';
import { buildRoutingData } from '../planner/network/routingData';
import type { SnapshotSections } from '../snapshot/snapshot';
import { buildFootpaths } from '../streets/footpaths';
import type { StreetData } from '../streets/streetGraph';
import type { Timetable } from '../timetable/timetable';

export function buildSections(
  timetable: Timetable,
  streets: StreetData | null = null,
  addresses: AddressData | null = null,
): SnapshotSections {
  const footpaths = buildFootpaths(timetable, streets);
  return {
    timetable: timetable.data,
    streets,
    footpaths,
    places: buildPlaceData(timetable, addresses),
    routing: buildRoutingData(timetable, footpaths),
  };
}
