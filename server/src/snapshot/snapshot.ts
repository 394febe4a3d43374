import type { PlaceData } from '../places/placeData';
import type { RoutingData } from '../planner/network/routingData';
import type { FootpathData } from '../streets/footpaths';
import type { StreetData } from '../streets/streetGraph';
import type { TimetableData } from '../timetable/timetableData';

/**
 * Increase this when a section's layout, a parsed source's layout or a rule of the importer changes.
 * The next import then processes every source again.
 */
export const SNAPSHOT_FORMAT_VERSION = 3;

/** Each section consists of plain objects, arrays, typed arrays and JSON values. */
export interface SnapshotSections {
  timetable: TimetableData;
  streets: StreetData | null;
  footpaths: FootpathData;
  places: PlaceData;
  routing: RoutingData;
}

export interface Snapshot extends SnapshotSections {
  /** A hash of the sources and the format version, so replicas that import the same files agree on it. */
  version: string;
  importedAtSec: number;
  basemapPath: string | null;
}
