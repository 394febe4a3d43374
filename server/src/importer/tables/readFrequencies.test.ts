import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';

describe('frequencies.txt', () => {
  const frequencies = `
    trip_id,start_time,end_time,headway_secs
    T1,6:00:00,7:00:00,1800`;

  it('replaces a trip by its runs before end_time', async () => {
    const { trips } = await importGtfs({ tec: { 'frequencies.txt': frequencies } });

    expect(Array.from({ length: trips.count }, (_, index) => trips.getId(index))).toEqual([
      'tec:T1@06:00:00',
      'tec:T1@06:30:00',
    ]);
  });

  it("gives each run the trip's running times", async () => {
    const timetable = await importGtfs({ tec: { 'frequencies.txt': frequencies } });

    expect(inspectTrip(timetable, 'tec:T1@06:30:00').departureTimes).toEqual(['06:30:00', '06:35:00']);
  });
});
