import { cp } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { loadCurrentSnapshot } from '../../src/snapshot/loadSnapshot';
import { Timetable } from '../../src/timetable/timetable';
import { createTestImporter } from '../import/createTestImporter';
import { inspectTrip } from '../timetable/inspectTimetable';
import { getReferencePath } from './referenceData';

async function createExampleImporter(archiveName: string) {
  const importer = await createTestImporter({});
  await cp(getReferencePath(`gtfs-examples/${archiveName}`), importer.getSourcePath('gtfs/tec.zip'));
  return importer;
}

describe("Google's sample feed", () => {
  it('imports without losing a trip, with a warning about its time zone', async () => {
    const importer = await createExampleImporter('sample-feed-1.zip');

    const { operators } = await importer.runImport();

    // 8 plain trips, 32 runs of STBA, and 52 runs each of CITY1 and CITY2.
    expect(operators).toMatchObject([
      { tripCount: 144, examples: [expect.stringContaining('America/Los_Angeles')] },
    ]);
  });

  it('has the runs of its frequency-based trips', async () => {
    const importer = await createExampleImporter('sample-feed-1.zip');
    await importer.runImport();

    const timetable = new Timetable((await loadCurrentSnapshot(importer.snapshotDirectory)).timetable);

    expect(inspectTrip(timetable, 'tec:STBA@21:30:00').departureTimes).toEqual(['21:30:00', '21:50:00']);
  });
});

it.each([
  ['ggl_gtfs.zip', /stop_times.txt line 2: stop_id "S1" refers to no valid row/],
  ['nested_gtfs.zip', /stop_times.txt line 2: stop_id "S1" refers to no valid row/],
  ['blank_lines.zip', /stop_times.txt line \d: stop_id "S1" refers to no valid row/],
  ['locations_feed.zip', /trips.txt line \d+: the trip has fewer than 2 scheduled rows/],
])('refuses %s with its cause', async (archiveName, expectedCause) => {
  const importer = await createExampleImporter(archiveName);

  await expect(importer.runImport()).rejects.toThrow(expectedCause);
});
