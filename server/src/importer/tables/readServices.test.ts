import { describe, expect, it } from 'vitest';
import { importGtfs, MAX_SERVICE_DATE } from '../../../test/import/importInMemory';
import { inspectTrip } from '../../../test/timetable/inspectTimetable';

const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

async function importServiceDates(calendarRow: string, exceptionRow = '') {
  const timetable = await importGtfs({
    tec: {
      'calendar.txt': `${CALENDAR_HEADER}\n${calendarRow}`,
      'calendar_dates.txt': `service_id,date,exception_type\n${exceptionRow}`,
    },
  });
  return inspectTrip(timetable, 'tec:T1').serviceDates;
}

describe('service dates', () => {
  it('are the flagged weekdays from start_date to end_date inclusive', async () => {
    expect(await importServiceDates('S1,1,0,0,0,0,0,1,20260323,20260330')).toEqual([
      '2026-03-23',
      '2026-03-29',
      '2026-03-30',
    ]);
  });

  it('exclude a removed date', async () => {
    expect(await importServiceDates('S1,1,0,0,0,0,0,0,20260330,20260406', 'S1,20260406,2')).toEqual([
      '2026-03-30',
    ]);
  });

  it('include an added date when no weekday is flagged', async () => {
    expect(await importServiceDates('S1,0,0,0,0,0,0,0,20260301,20260331', 'S1,20260406,1')).toEqual([
      '2026-04-06',
    ]);
  });

  it('end at the limit for a calendar without an end', async () => {
    const serviceDates = await importServiceDates('S1,1,1,1,1,1,1,1,20280301,99991231');

    expect(serviceDates.at(-1)).toBe(MAX_SERVICE_DATE);
  });

  it('stay separate for operators with equal service ids', async () => {
    const timetable = await importGtfs({
      delijn: { 'calendar_dates.txt': 'service_id,date,exception_type\nS1,20260324,1' },
      tec: { 'calendar_dates.txt': 'service_id,date,exception_type\nS1,20260401,1' },
    });

    expect(inspectTrip(timetable, 'tec:T1').serviceDates).toEqual(['2026-04-01']);
  });
});
