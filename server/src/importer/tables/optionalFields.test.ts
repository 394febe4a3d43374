import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { importGtfs, parseGtfs } from '../../../test/import/importInMemory';
import { inspectTrip, getStopGroup, getStopById } from '../../../test/import/inspectTimetable';

describe('stops.txt', () => {
  const stops = `
    stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding
    A,North,51,4.000,0,P,
    B,South,51,4.001,0,P,2
    E,Entrance,51,4.000,2,P,
    P,Central,51,4.000,1,,1`;

  it('groups the platforms of a parent station under its name', async () => {
    const timetable = await importGtfs({ tec: { 'stops.txt': stops } });

    expect(getStopGroup(timetable, 'tec:B')).toMatchObject({
      id: getStopGroup(timetable, 'tec:A').id,
      localName: 'Central',
    });
  });

  it('has no stop for an entrance', async () => {
    const timetable = await importGtfs({ tec: { 'stops.txt': stops } });

    expect(timetable.stops.findIndex('tec:E')).toBeUndefined();
  });

  it.each([
    ['inherits that of its station', 'tec:A', true],
    ['overrides that of its station', 'tec:B', false],
    ['is unknown for a group whose members differ', 'tec:A~group', null],
  ])('gives a wheelchair access that %s', async (_, stopId, expectedAccess) => {
    const timetable = await importGtfs({ tec: { 'stops.txt': stops } });

    expect(getStopById(timetable, stopId).wheelchairBoarding).toBe(expectedAccess);
  });
});

describe('routes.txt', () => {
  it.each([
    [0, 'tram'],
    [1, 'metro'],
    [2, 'rail'],
    [3, 'bus'],
    [109, 'rail'],
    [401, 'metro'],
    [714, 'bus'],
    [900, 'tram'],
  ])('reads route_type %i as %s', async (routeType, expectedMode) => {
    const { feed } = await parseGtfs({ 'routes.txt': `route_id,route_type\nR1,${routeType}` });

    expect(feed.routes[0].mode).toBe(expectedMode);
  });
});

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

describe('translations.txt', () => {
  it.each([
    ['record_id', 'A,'],
    ['field_value', ',Gare'],
  ])('gives a stop an alias by %s', async (_, key) => {
    const timetable = await importGtfs({
      tec: {
        'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nA,Gare,51,4\nB,B,51,4.1',
        'translations.txt': `
          table_name,field_name,language,translation,record_id,field_value
          stops,stop_name,de-BE,Bahnhof,${key}`,
      },
    });

    expect(getStopById(timetable, 'tec:A').aliases).toEqual([{ language: 'de', name: 'Bahnhof' }]);
  });
});

describe('feed_info.txt', () => {
  it.each([
    ['2026-03-20', '2026-03-20'],
    ['2_8', '2025-12-14'],
  ])('with feed_version %s dates the data set %s', async (version, expectedDate) => {
    const timetable = await importGtfs({
      nmbs: { 'feed_info.txt': `feed_start_date,feed_version\n20251214,${version}` },
    });

    expect(timetable.datasets[0].datasetDate).toBe(expectedDate);
  });
});
