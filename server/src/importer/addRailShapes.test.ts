import { describe, expect, it } from 'vitest';
import { buildWayGraph, formatMapPoint } from '../../test/geography/buildWayGraph';
import { importGtfs } from '../../test/import/importInMemory';
import { inspectTrip } from '../../test/timetable/inspectTimetable';

/** The trip's two stops are 4 km apart. */
async function importTrip(routeType: number, track: string) {
  const nmbs = {
    'stops.txt': `
      stop_id,stop_name,stop_lat,stop_lon
      A,A,${formatMapPoint(0, 0)}
      B,B,${formatMapPoint(4000, 0)}`,
    'routes.txt': `route_id,route_type\nR1,${routeType}`,
  };
  const timetable = await importGtfs({ nmbs }, { osm: { streets: null, tracks: buildWayGraph(track) } });
  return inspectTrip(timetable, 'nmbs:T1');
}

describe('addRailShapes', () => {
  it("measures a train's stops along the track", async () => {
    const trip = await importTrip(2, '0,0 2000,500 4000,0');

    expect(trip.shapeDistancesMeters).toEqual([0, expect.closeTo(4123, -1)]);
  });

  it('gives a train no shape when the track does not reach a stop', async () => {
    expect((await importTrip(2, '0,0 1000,0')).shape).toBeUndefined();
  });

  it('gives a replacement bus no shape', async () => {
    expect((await importTrip(3, '0,0 4000,0')).shape).toBeUndefined();
  });
});
