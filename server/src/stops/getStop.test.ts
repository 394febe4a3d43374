import { describe, expect, it } from 'vitest';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getStop } from './getStop';

const timetable = buildTimetable(`
  trip  A1     B      operator=nmbs line=S10
  T1    10:00  10:10
  trip  A2     B      operator=nmbs line=S2
  T2    10:00  10:10
  stop  A1     station=A platform=1
  stop  A2     station=A platform=2`);

describe('getStop', () => {
  it('lists the members of a stop group', () => {
    expect(getStop(timetable, 'nmbs:A').members).toMatchObject([
      { id: 'nmbs:A1', parentStationId: 'nmbs:A', platformCode: '1' },
      { id: 'nmbs:A2', parentStationId: 'nmbs:A', platformCode: '2' },
    ]);
  });

  it('orders routes by line number', () => {
    expect(getStop(timetable, 'nmbs:A').routes).toMatchObject([{ shortName: 'S2' }, { shortName: 'S10' }]);
  });

  it('returns a member stop rather than its group', () => {
    expect(getStop(timetable, 'nmbs:A2').stop.id).toBe('nmbs:A2');
  });

  it("lists only a member stop's own routes", () => {
    expect(getStop(timetable, 'nmbs:A2').routes).toMatchObject([{ shortName: 'S2' }]);
  });
});
