import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { getStopById, getStopGroup } from '../../../test/timetable/inspectTimetable';

describe('stops.txt', () => {
  const stops = `
    stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding
    A,North,51,4.000,0,P,
    B,South,51,4.001,0,P,2
    E,Entrance,51,4.000,2,P,
    P,Central,51,4.000,1,,1`;

  it('groups the platforms of a parent station', async () => {
    const timetable = await importGtfs({ tec: { 'stops.txt': stops } });

    expect(getStopGroup(timetable, 'tec:B').id).toBe(getStopGroup(timetable, 'tec:A').id);
  });

  it('names the group of a platform after its parent station', async () => {
    const timetable = await importGtfs({ tec: { 'stops.txt': stops } });

    expect(getStopGroup(timetable, 'tec:B').localName).toBe('Central');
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
