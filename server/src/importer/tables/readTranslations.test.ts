import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { getStopById } from '../../../test/timetable/inspectTimetable';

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
  ])('applies record_id before field_value, so that %s is %s', async (stopId, name) => {
    const timetable = await importGtfs({
      tec: {
        'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nA,Gare,51,4\nB,Gare,51,4.1',
        'translations.txt': `
          table_name,field_name,language,translation,record_id,field_value
          stops,stop_name,de,Bahnhof,A,
          stops,stop_name,de,Haltestelle,,Gare`,
      },
    });

    expect(getStopById(timetable, stopId).aliases).toEqual([{ language: 'de', name }]);
  });
});
