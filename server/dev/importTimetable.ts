import { systemClock } from '@transit/core';
import { importSources } from '../src/importer/importSources';
import type { ImportReport } from '../src/importer/importReport';
import { TIMETABLE_ADAPTERS } from '../src/operators/timetableAdapters';
import { loadSnapshot } from '../src/snapshot/loadSnapshot';
import { Timetable } from '../src/timetable/timetable';
import type { DataDirectories } from './devDirectories';

/** Runs the real importer, and loads the resulting timetable for the mock portal to simulate. */
export async function importTimetable(
  directories: DataDirectories,
  onProgress?: (message: string) => void,
): Promise<{ report: ImportReport; timetable: Timetable }> {
  const report = await importSources({
    ...directories,
    adapters: TIMETABLE_ADAPTERS,
    clock: systemClock,
    onProgress,
  });
  const snapshot = await loadSnapshot(report.snapshotPath);
  return { report, timetable: new Timetable(snapshot.timetable) };
}
