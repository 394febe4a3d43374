import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';

describe('shapes.txt', () => {
  it('is ordered by shape_pt_sequence', async () => {
    const timetable = await importGtfs({
      tec: {
        'trips.txt': 'trip_id,route_id,service_id,shape_id\nT1,R1,S1,W1',
        'shapes.txt': `
          shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
          W1,51,4.5,10
          W2,50,3,1
          W1,51,4,1
          W1,51,4.25,2`,
      },
    });

    expect(inspectTrip(timetable, 'tec:T1').shape?.lons).toEqual(Float32Array.of(4, 4.25, 4.5));
  });
});
