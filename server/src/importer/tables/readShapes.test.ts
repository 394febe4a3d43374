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

describe('shape_dist_traveled', () => {
  /** The shape runs 14 km east from A, past B at 7 km, and returns over the same street. */
  async function importStopDistances(distances: { A: string; B: string }) {
    const timetable = await importGtfs({
      tec: {
        'trips.txt': 'trip_id,route_id,service_id,shape_id\nT1,R1,S1,W1',
        'shapes.txt': `
          shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence,shape_dist_traveled
          W1,51,4.0,1,0
          W1,51,4.05,2,3.5
          W1,51,4.2,3,14
          W1,51,4.0,4,28`,
        'stop_times.txt': `
          trip_id,stop_id,stop_sequence,arrival_time,shape_dist_traveled
          T1,A,1,10:00:00,${distances.A}
          T1,B,2,10:30:00,${distances.B}`,
      },
    });
    return inspectTrip(timetable, 'tec:T1').shapeDistancesMeters.map((meters) => Math.round(meters / 1000));
  }

  it.each([
    ['outward', '7', 7],
    ['return', '21', 21],
  ])('puts a stop on the %s pass of a street', async (_, distance, expectedKilometers) => {
    expect(await importStopDistances({ A: '0', B: distance })).toEqual([0, expectedKilometers]);
  });

  it('applies when only some stops have it', async () => {
    expect(await importStopDistances({ A: '', B: '21' })).toEqual([0, 21]);
  });

  it('is ignored when its unit differs from that of the shape', async () => {
    expect(await importStopDistances({ A: '100', B: '7000' })).toEqual([0, 7]);
  });

  it.each([
    ['is far from the stop', '1'],
    ['is not a number', 'far'],
  ])('is ignored when it %s', async (_, distance) => {
    expect(await importStopDistances({ A: '0', B: distance })).toEqual([0, 7]);
  });
});
