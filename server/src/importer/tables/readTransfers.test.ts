import { describe, expect, it } from 'vitest';
import { importGtfs, parseGtfs } from '../../../test/import/importInMemory';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';
import { ArrivalRules } from '../../timetable/arrivalRules';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';

describe('transfers.txt', () => {
  it.each([
    ['a minimum time', 'A,B,2,240', 240],
    ['the minimum time of a recommended transfer', 'A,B,0,240', 240],
    ['a prohibition', 'A,B,3,', FORBIDDEN_TRANSFER_SEC],
    ['no rule for the opposite direction', 'B,A,2,240', undefined],
    ["a station's rule to its platforms", 'P,P,2,300', 300],
    ["a platform's rule in preference to its station's", 'A,B,2,60\nP,P,2,300', 60],
    ["a timed transfer in preference to its station's prohibition", 'A,B,1,\nP,P,3,', 0],
    ['no rule that is limited to one trip', 'A,B,3,,T1', undefined],
    ["a station's time although one trip has a timed transfer", 'P,P,2,300\nA,B,1,,T1', 300],
  ])('applies %s', async (_, rows, expectedSec) => {
    const timetable = await importGtfs({
      tec: {
        'stops.txt': `
          stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
          P,P,51,4,1,
          A,A,51,4,0,P
          B,B,51,4,0,P`,
        'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id\n${rows}`,
      },
    });

    const minTransferSec = timetable.findMinTransferSec(
      timetable.stops.getIndex('tec:A'),
      timetable.stops.getIndex('tec:B'),
    );

    expect(minTransferSec).toBe(expectedSec);
  });

  it.each([
    ['a trip before two routes', 'A,B,2,60,,,R1,R2\nA,B,2,600,T1,,,', 600],
    ['two routes before one', 'A,B,2,60,,,R1,\nA,B,3,,,,R1,R2', FORBIDDEN_TRANSFER_SEC],
    ['two trips before a trip and a route', 'A,B,3,,T1,,,R2\nA,B,1,,T1,T2,,', 0],
    ['no rule for another trip of the route', 'A,B,3,,T9,,R1,', undefined],
    ['no rule at other stops', 'A,C,3,,T1,T2,,', undefined],
  ])('chooses %s', async (_, rows, expectedSec) => {
    const timetable = await importGtfs({
      tec: {
        'transfers.txt': `
          from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id,from_route_id,to_route_id
          ${rows}`,
      },
    });

    const from = { stopIndex: timetable.stops.getIndex('tec:A'), tripId: 'tec:T1', routeId: 'tec:R1' };
    const to = { stopIndex: timetable.stops.getIndex('tec:B'), tripId: 'tec:T2', routeId: 'tec:R2' };

    const minTransferSec = new ArrivalRules(timetable, from).findMinTransferSec(to);

    expect(minTransferSec).toBe(expectedSec);
  });

  it.each([
    ['a prohibition for one trip', 'A,B,3,,T1', 0],
    ['a recommendation without stops', ',,0,,T1', 0],
    ['an unknown transfer_type', 'A,B,9,,', 1],
  ])('counts the bad rows of %s', async (_, row, expectedCount) => {
    const { problems } = await parseGtfs({
      'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id\n${row}`,
    });

    expect(problems.badRowCount).toBe(expectedCount);
  });

  it('is refused when its rules name too many trips at one stop', async () => {
    const rows = Array.from({ length: 2300 }, (_, index) => `B,B,3,T${index}`);

    const parsing = parseGtfs({
      'transfers.txt': ['from_stop_id,to_stop_id,transfer_type,from_trip_id', ...rows].join('\n'),
    });

    await expect(parsing).rejects.toThrow('transfers.txt exceeds the limit of 5000000 pairs');
  });

  it('replaces the continuation of a block by a linked trip', async () => {
    const timetable = await importGtfs({
      nmbs: {
        'routes.txt': 'route_id,route_type\nR1,2',
        'trips.txt': 'trip_id,route_id,service_id,block_id\nT1,R1,S1,7\nT2,R1,S1,7\nT3,R1,S1,',
        'stop_times.txt': `
          trip_id,stop_id,stop_sequence,arrival_time
          T1,A,1,10:00:00
          T1,B,2,10:05:00
          T2,B,1,10:10:00
          T2,C,2,10:30:00
          T3,B,1,10:15:00
          T3,C,2,10:35:00`,
        'transfers.txt': 'from_trip_id,to_trip_id,transfer_type\nT1,T3,4',
      },
    });

    expect(inspectTrip(timetable, 'nmbs:T1').continuationIds).toEqual(['nmbs:T3']);
  });

  it.each([
    { transferType: 4, blockId: '', expectedIds: ['nmbs:T2'] },
    { transferType: 5, blockId: '7', expectedIds: [] },
  ])(
    'overrides block_id with transfer_type $transferType',
    async ({ transferType, blockId, expectedIds }) => {
      const timetable = await importGtfs({
        nmbs: {
          'routes.txt': 'route_id,route_type\nR1,2',
          'trips.txt': `
          trip_id,route_id,service_id,block_id
          T1,R1,S1,${blockId}
          T2,R1,S1,${blockId}`,
          'stop_times.txt': `
          trip_id,stop_id,stop_sequence,arrival_time,departure_time
          T1,A,1,10:00:00,10:00:00
          T1,B,2,10:05:00,10:05:00
          T2,B,1,10:10:00,10:10:00
          T2,C,2,10:30:00,10:30:00`,
          'transfers.txt': `from_trip_id,to_trip_id,transfer_type\nT1,T2,${transferType}`,
        },
      });

      expect(inspectTrip(timetable, 'nmbs:T1').continuationIds).toEqual(expectedIds);
    },
  );
});
