import { describe, expect, it } from 'vitest';
import { buildWayGraph, formatMapPoint, getMapCoordinate } from '../../test/geography/buildWayGraph';
import { importGtfs } from '../../test/import/importInMemory';
import { buildRealtimeState } from '../../test/realtime/buildQueryContext';
import { parseTestTime } from '../../test/testTime';
import { inspectTrip } from '../../test/timetable/inspectTimetable';
import { buildRailways } from '../basemap/railways';
import { getTrip } from '../trips/getTrip';

const RAIL_ROUTE_TYPE = 2;
const BUS_ROUTE_TYPE = 3;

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
    const trip = await importTrip(RAIL_ROUTE_TYPE, '0,0 2000,500 4000,0');

    expect(trip.shapeDistancesMeters).toEqual([0, expect.closeTo(4123, -1)]);
  });

  it('gives a train no shape when the track does not reach a stop', async () => {
    expect((await importTrip(RAIL_ROUTE_TYPE, '0,0 1000,0')).shape).toBeUndefined();
  });

  it('gives a replacement bus no shape', async () => {
    expect((await importTrip(BUS_ROUTE_TYPE, '0,0 4000,0')).shape).toBeUndefined();
  });
});

describe('a train that starts beyond the known tracks', () => {
  function importInternationalTrain() {
    const nmbs = {
      'stops.txt': `
        stop_id,stop_name,stop_lat,stop_lon
        Abroad,Abroad,${formatMapPoint(20_000, 0)}
        A,A,${formatMapPoint(4000, 0)}
        B,B,${formatMapPoint(0, 0)}`,
      'routes.txt': `route_id,route_type\nR1,${RAIL_ROUTE_TYPE}`,
      'stop_times.txt': `
        trip_id,stop_id,stop_sequence,arrival_time,departure_time
        T1,Abroad,1,10:00:00,10:00:00
        T1,A,2,10:20:00,10:20:00
        T1,B,3,10:30:00,10:30:00`,
    };
    return importGtfs({ nmbs }, { osm: { streets: null, tracks: buildWayGraph('0,0 2000,500 4000,0') } });
  }

  async function getVehicleAt(clockTime: string) {
    const timetable = await importInternationalTrain();
    const nowSec = parseTestTime(clockTime);
    const realtime = buildRealtimeState(timetable, {}, nowSec);
    return getTrip({ timetable, realtime, nowSec }, 'nmbs:T1').vehicle;
  }

  it('has no position before it reaches the tracks', async () => {
    expect(await getVehicleAt('10:10')).toBeNull();
  });

  it('has a position along the tracks', async () => {
    const { lat, lon } = getMapCoordinate(2000, 500);

    expect(await getVehicleAt('10:25')).toMatchObject({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });

  it('adds only its routed part to the railways of the map', async () => {
    expect(buildRailways(await importInternationalTrain()).coordinates).toHaveLength(1);
  });
});
