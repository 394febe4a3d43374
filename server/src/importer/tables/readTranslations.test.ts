import { describe, expect, it } from 'vitest';
import { importGtfs, parseGtfs } from '../../../test/import/importInMemory';
import { getStopById, inspectTrip } from '../../../test/timetable/inspectTimetable';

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

  it.each([
    ['tec:A', 'Bahnhof'],
    ['tec:B', 'Haltestelle'],
  ])('applies record_id before field_value, so that %s is %s', async (stopId, expectedName) => {
    const timetable = await importGtfs({
      tec: {
        'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nA,Gare,51,4\nB,Gare,51,4.1',
        'translations.txt': `
          table_name,field_name,language,translation,record_id,field_value
          stops,stop_name,de,Bahnhof,A,
          stops,stop_name,de,Haltestelle,,Gare`,
      },
    });

    expect(getStopById(timetable, stopId).aliases).toEqual([{ language: 'de', name: expectedName }]);
  });

  it('applies record_id to no other stop of the same name', async () => {
    const timetable = await importGtfs({
      tec: {
        'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nA,Gare,51,4\nB,Gare,51,4.1',
        'translations.txt': `
          table_name,field_name,language,translation,record_id
          stops,stop_name,de,Bahnhof,A`,
      },
    });

    expect(getStopById(timetable, 'tec:B').aliases).toEqual([]);
  });

  it('is reported when it has the columns that preceded the standard', async () => {
    const { problems } = await parseGtfs({ 'translations.txt': 'trans_id,lang,translation\nA,de,Bahnhof' });

    expect(problems.examples).toEqual(['translations.txt line 2: field_name "" is empty']);
  });

  it('applies field_value to no other field', async () => {
    const timetable = await importGtfs({
      tec: {
        'translations.txt': `
          table_name,field_name,language,translation,field_value
          trips,trip_headsign,de,Nach A,A`,
      },
    });

    expect(getStopById(timetable, 'tec:A').aliases).toEqual([]);
  });
});

describe('a headsign in translations.txt', () => {
  /** T1 and T2 run from A to B with the `trip_headsign` Centre. T1 has the `stop_headsign` Gare at both stops. */
  function importTranslations(rows: string) {
    return importGtfs({
      stib: {
        'trips.txt': `
          trip_id,route_id,service_id,trip_headsign
          T1,R1,S1,Centre
          T2,R1,S1,Centre`,
        'stop_times.txt': `
          trip_id,stop_id,stop_sequence,arrival_time,stop_headsign
          T1,A,1,10:00:00,Gare
          T1,B,2,10:05:00,Gare
          T2,A,1,11:00:00,
          T2,B,2,11:05:00,`,
        'translations.txt': `table_name,field_name,language,translation,record_id,record_sub_id,field_value${rows}`,
      },
    });
  }

  it.each([
    ['record_id', 'stib:T1', 'Binnenstad'],
    ['field_value', 'stib:T2', 'Centrum'],
  ])('of a trip is translated by %s', async (_, tripId, expectedHeadsign) => {
    const timetable = await importTranslations(`
      trips,trip_headsign,nl,Binnenstad,T1,,
      trips,trip_headsign,nl,Centrum,,,Centre`);

    expect(inspectTrip(timetable, tripId).headsignNl).toBe(expectedHeadsign);
  });

  it.each([
    ['record_id and record_sub_id', 1, 'Gare / Zuidstation'],
    ['field_value', 0, 'Gare / Station'],
  ])('of a stop time is translated by %s', async (_, position, expectedHeadsign) => {
    const timetable = await importTranslations(`
      stop_times,stop_headsign,nl,Zuidstation,T1,2,
      stop_times,stop_headsign,nl,Station,,,Gare`);

    expect(inspectTrip(timetable, 'stib:T1').stopHeadsigns[position]).toBe(expectedHeadsign);
  });
});
