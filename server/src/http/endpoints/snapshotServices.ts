import type { TileArchive } from '../../basemap/tileArchive';
import type { Planner } from '../../planner/planner';
import type { QueryContext } from '../../realtime/queryContext';
import type { Snapshot } from '../../snapshot/snapshot';
import type { Timetable } from '../../timetable/timetable';

/** Everything that depends on one snapshot's indexes, and is therefore replaced together. */
export interface SnapshotServices {
  snapshot: Snapshot;
  timetable: Timetable;
  tileArchive: TileArchive | null;
  planner: Planner;
  /** Returns the current realtime state and time. A request calls it once. */
  getContext: () => QueryContext;
}
