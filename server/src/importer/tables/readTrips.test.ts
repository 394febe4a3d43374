import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';

describe('trips.txt', () => {
  it.each([
    ['1', true],
    ['2', false],
    ['', null],
  ])('reads wheelchair_accessible "%s" as %s', async (code, expectedAccess) => {
    const timetable = await importGtfs({
      tec: { 'trips.txt': `trip_id,route_id,service_id,wheelchair_accessible\nT1,R1,S1,${code}` },
    });

    expect(inspectTrip(timetable, 'tec:T1').wheelchairAccess).toBe(expectedAccess);
  });

  it.each([
    [2, '1507'],
    [3, null],
  ])('gives route_type %i the train number %s', async (routeType, expectedShortName) => {
    const timetable = await importGtfs({
      nmbs: {
        'routes.txt': `route_id,route_type\nR1,${routeType}`,
        'trips.txt': 'trip_id,route_id,service_id,trip_short_name\nT1,R1,S1,1507',
      },
    });

    expect(inspectTrip(timetable, 'nmbs:T1').shortName).toBe(expectedShortName);
  });

  it('keeps every character of an id after the portal prefix', async () => {
    await fc.assert(
      fc.asyncProperty(fc.stringMatching(/^[ -~é]{0,120}[!-~é]$/), async (localId) => {
        const field = stringify([[`gt:tec:${localId}`]]).trim();

        const { trips } = await importGtfs({
          tec: {
            'trips.txt': `trip_id,route_id,service_id\n${field},R1,S1`,
            'stop_times.txt': `
              trip_id,stop_id,stop_sequence,arrival_time,departure_time
              ${field},A,1,10:00:00,10:00:00
              ${field},B,2,10:05:00,10:05:00`,
          },
        });

        expect(trips.findIndex(`tec:${localId}`)).toBe(0);
      }),
    );
  });
});
