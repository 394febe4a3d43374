import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { inspectTrip, getStopById } from '../../../test/timetable/inspectTimetable';

describe('buildTimetableData', () => {
  it("orders a pattern's trips by start time", () => {
    const { trips } = buildTimetable(`
      trip  A      B
      T1    11:00  11:05
      T2    10:00  10:09`);

    expect([trips.getId(0), trips.getId(1)]).toEqual(['delijn:T2', 'delijn:T1']);
  });

  it('stores equal running times once', () => {
    const { data } = buildTimetable(`
      trip  A      B
      T1    10:00  10:05
      T2    11:00  11:05`);

    expect(data.trips.arrivalOffsetsSec).toEqual(Int32Array.of(0, 300));
  });

  it("keeps the times of each operator's trips", () => {
    const timetable = buildTimetable(`
      trip  A      B
      T1    10:00  10:05  operator=delijn
      T1    11:00  11:09  operator=tec`);

    expect(inspectTrip(timetable, 'tec:T1').departureTimes).toEqual(['11:00:00', '11:09:00']);
  });

  it('gives a passing point no mode', () => {
    const timetable = buildTimetable(`
      trip  A      X        B
      T1    10:00  (10:02)  10:05`);

    expect(getStopById(timetable, 'delijn:X').modes).toEqual([]);
  });

  it('labels a stop with the stop that most trips serve next', () => {
    const timetable = buildTimetable(`
      trip  A      B        C
      T1    10:00  10:05    10:10
      T2    11:00  (11:05)  11:10
      T3    12:00  -        12:10`);

    expect(getStopById(timetable, 'delijn:A').nextStopName).toBe('C');
  });

  it.each([
    ['22 m', 51.0002],
    ['1.1 km', 51.01],
  ])('locates a stop %s from the shape at its nearest point', (_, lat) => {
    const timetable = buildTimetable(`
      stop   A  51,4
      stop   B  ${lat},4.01
      shape  S  A  A+2000m
      trip   A      B      shape=S
      T1     10:00  10:05`);

    expect(inspectTrip(timetable, 'delijn:T1').shapeDistancesMeters).toEqual([0, 702]);
  });

  it('locates the second call at a stop on the return part of the shape', () => {
    const timetable = buildTimetable(`
      stop   B  A+400m
      stop   C  A+1000m
      shape  S  A  C  A
      trip   A      B      C      B      A      shape=S
      T1     10:00  10:02  10:04  10:06  10:08`);

    expect(inspectTrip(timetable, 'delijn:T1').shapeDistancesMeters).toEqual([0, 400, 1000, 1600, 2000]);
  });

  it('locates a stop no earlier on the shape than the stop before it', () => {
    const timetable = buildTimetable(`
      stop   B  A+500m
      stop   C  A+480m
      shape  S  A  A+2000m
      trip   A      B      C      shape=S
      T1     10:00  10:02  10:03`);

    expect(inspectTrip(timetable, 'delijn:T1').shapeDistancesMeters).toEqual([0, 500, 500]);
  });
});
