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

  it('does not continue a run as another run of its block', async () => {
    const timetable = await importGtfs({
      nmbs: {
        'routes.txt': 'route_id,route_type\nR1,2',
        'trips.txt': 'trip_id,route_id,service_id,block_id\nT1,R1,S1,7',
        'stop_times.txt': `
          trip_id,stop_id,stop_sequence,arrival_time
          T1,A,1,10:00:00
          T1,B,2,10:10:00
          T1,A,3,10:20:00`,
        'frequencies.txt': frequencies,
      },
    });

    expect(inspectTrip(timetable, 'nmbs:T1@06:00:00').continuationIds).toEqual([]);
  });
});
