import { BELGIUM_BOUNDS, decodePolyline, encodePolyline, type LonLat } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { applyFeedEntities } from '../../../test/realtime/buildQueryContext';
import { applyEntities, buildModificationsEntity, DETOUR } from '../../../test/realtime/detourFixture';
import { StopRelationship } from '../../../test/realtime/encodeFeedMessage';
import { TEC_TRIP_FEED } from '../../operators/tec/tripFeeds';
import { getTrip } from '../../trips/getTrip';
import { getVehicles } from '../../vehicles/getVehicles';

describe('a Shape entity', () => {
  const shape = {
    shapeId: 'Detour',
    encodedPolyline: encodePolyline([
      [4, 50.85],
      [4.05, 50.9],
      [4.1, 50.85],
      [4.15, 50.85],
    ]),
  };
  const trip = { tripId: 'T1' };

  it.each([
    ['TripModifications', buildModificationsEntity([DETOUR])],
    [
      'the trip properties',
      {
        tripUpdate: {
          trip,
          tripProperties: { shapeId: 'Detour' },
          stopTimeUpdate: [{ stopId: 'B', scheduleRelationship: StopRelationship.SKIPPED }],
        },
      },
    ],
  ])('is the shape of a trip that names it in %s', (_, entity) => {
    const response = getTrip(applyEntities([{ shape }, entity]), 'tec:T1');

    expect(decodePolyline(response.shape ?? '')).toContainEqual([4.05, 50.9]);
  });

  it("has the estimated vehicle, also outside the bounds of the timetable's shape", () => {
    const context = applyEntities(
      [{ shape }, buildModificationsEntity([DETOUR]), { tripUpdate: { trip, delay: 0 } }],
      '10:12',
    );

    const { vehicles } = getVehicles(context, { bbox: { ...BELGIUM_BOUNDS, south: 50.89 } });

    expect(vehicles).toMatchObject([{ lat: 50.9, lon: 4.05 }]);
  });

  it('gives no estimated vehicle when it is far from a stop of the trip', () => {
    const tripUpdate = { trip, delay: 0, tripProperties: { shapeId: 'Detour' } };

    const context = applyEntities([{ shape }, { tripUpdate }], '10:12');

    expect(getTrip(context, 'tec:T1').vehicle).toBeNull();
  });

  it.each<[string, LonLat[]]>([
    ['one point', [[4, 50.9]]],
    [
      'a latitude of 500',
      [
        [4, 50.9],
        [4, 500],
      ],
    ],
    [
      'latitude and longitude swapped',
      [
        [50.85, 4],
        [50.85, 4.15],
      ],
    ],
    ['50,000 points', Array<LonLat>(50_000).fill([4, 50.9])],
  ])("with %s does not replace the timetable's shape", (_, positions) => {
    const context = applyEntities([
      { shape: { shapeId: 'Detour', encodedPolyline: encodePolyline(positions) } },
      { tripUpdate: { trip, tripProperties: { shapeId: 'Detour' } } },
    ]);

    expect(decodePolyline(getTrip(context, 'tec:T1').shape ?? '')).toContainEqual([4.05, 50.85]);
  });
});

it('estimates a vehicle along the shape of shapes.txt that its update names', async () => {
  const timetable = await importGtfs({
    tec: {
      'trips.txt': `
        trip_id,route_id,service_id,shape_id
        T1,R1,S1,gw:tec:Direct`,
      'shapes.txt': `
        shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon
        gw:tec:Direct,1,51,4
        gw:tec:Direct,2,51,4.1
        gw:tec:North,1,51,4
        gw:tec:North,2,51.02,4.05
        gw:tec:North,3,51,4.1`,
    },
  });
  const tripUpdate = { trip: { tripId: 'T1' }, delay: 0, tripProperties: { shapeId: 'gw:tec:North' } };

  const context = applyFeedEntities(TEC_TRIP_FEED, timetable, [{ tripUpdate }], '10:02:30');

  expect(getTrip(context, 'tec:T1').vehicle?.lat).toBeCloseTo(51.02, 3);
});
