import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';

async function importTrip(stopTimes: string) {
  return inspectTrip(await importGtfs({ tec: { 'stop_times.txt': stopTimes } }), 'tec:T1');
}

describe('stop_times.txt', () => {
  it('is ordered by stop_sequence', async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,departure_time
      T1,C,10,10:20:00,10:20:00
      T1,A,0,9:58:00,9:58:00
      T1,B,9,10:05:00,10:05:00`);

    expect(trip.departureTimes).toEqual(['09:58:00', '10:05:00', '10:20:00']);
  });

  it('can mix the rows of several trips', async () => {
    const timetable = await importGtfs({
      tec: {
        'trips.txt': `
          trip_id,route_id,service_id
          T1,R1,S1
          T2,R1,S1`,
        'stop_times.txt': `
          trip_id,stop_id,stop_sequence,arrival_time,departure_time
          T1,A,1,10:00:00,10:00:00
          T2,A,1,11:00:00,11:00:00
          T1,B,2,10:05:00,10:05:00
          T2,B,2,11:09:00,11:09:00`,
      },
    });

    expect(inspectTrip(timetable, 'tec:T2').departureTimes).toEqual(['11:00:00', '11:09:00']);
  });

  it('keeps times past 24:00', async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,departure_time
      T1,A,1,23:50:00,23:50:00
      T1,B,2,33:56:00,33:56:00`);

    expect(trip.departureTimes).toEqual(['23:50:00', '33:56:00']);
  });

  it('has blank times interpolated by distance', async () => {
    // B lies at a quarter of the distance from A to C.
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,departure_time
      T1,A,1,10:00:00,10:00:00
      T1,B,2,,
      T1,C,3,10:20:00,10:20:00`);

    expect(trip.departureTimes[1]).toBe('10:05:00');
  });

  it.each([
    ['by shape_dist_traveled', '15', '10:15:00'],
    ['by straight lines when shape_dist_traveled is blank', '', '10:05:00'],
    ['by straight lines when shape_dist_traveled decreases', '30', '10:05:00'],
  ])('has blank times interpolated %s', async (_, distance, expectedTime) => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,shape_dist_traveled
      T1,A,1,10:00:00,0
      T1,B,2,,${distance}
      T1,C,3,10:20:00,20`);

    expect(trip.departureTimes[1]).toBe(expectedTime);
  });

  it('keeps an approximate time', async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,timepoint
      T1,A,1,10:00:00,1
      T1,B,2,10:12:00,0
      T1,C,3,10:20:00,1`);

    expect(trip.departureTimes[1]).toBe('10:12:00');
  });

  it('uses the arrival time where only the departure time is blank', async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,departure_time
      T1,A,1,10:00:00,10:00:00
      T1,B,2,10:05:00,`);

    expect(trip.departureTimes[1]).toBe('10:05:00');
  });

  it('needs no departure_time column', async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time
      T1,A,1,10:00:00
      T1,B,2,10:05:00`);

    expect(trip.departureTimes).toEqual(['10:00:00', '10:05:00']);
  });

  it.each([
    ['zone', ',Z1'],
    ['stop', 'B,'],
  ])('keeps the scheduled stops of a trip with an on-demand %s', async (_, location) => {
    const trip = await importTrip(`
      trip_id,stop_id,location_id,stop_sequence,arrival_time,departure_time,start_pickup_drop_off_window,end_pickup_drop_off_window
      T1,A,,1,10:00:00,10:00:00,,
      T1,${location},2,,,10:00:00,10:20:00
      T1,C,,3,10:20:00,10:20:00,,`);

    expect(trip.departureTimes).toEqual(['10:00:00', '10:20:00']);
  });

  it('overrides the headsign only at the stop with a stop_headsign', async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,departure_time,stop_headsign
      T1,A,1,10:00:00,10:00:00,Centre
      T1,B,2,10:05:00,10:05:00,
      T1,C,3,10:20:00,10:20:00,`);

    expect(trip.stopHeadsigns).toEqual(['Centre', 'C', 'C']);
  });
});

describe.each([
  ['', 'allows', true],
  ['0', 'allows', true],
  ['1', 'forbids', false],
  ['2', 'forbids', false],
  ['3', 'allows', true],
])('the value "%s"', (type, effect, isAvailable) => {
  it(`of pickup_type ${effect} boarding`, async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,pickup_type
      T1,A,1,10:00:00,${type}
      T1,B,2,10:05:00,0`);

    expect(trip.canBoard[0]).toBe(isAvailable);
  });

  it(`of drop_off_type ${effect} alighting`, async () => {
    const trip = await importTrip(`
      trip_id,stop_id,stop_sequence,arrival_time,drop_off_type
      T1,A,1,10:00:00,0
      T1,B,2,10:05:00,${type}`);

    expect(trip.canAlight[1]).toBe(isAvailable);
  });
});
