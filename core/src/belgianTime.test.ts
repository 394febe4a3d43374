import { describe, expect, it } from 'vitest';
import {
  addDays,
  formatClockTime,
  formatIsoTime,
  getBelgianDate,
  getNightEndSec,
  getServiceDateStartSec,
  HOUR_SEC,
  parseBelgianTime,
  parseIsoTime,
} from './belgianTime';

describe('formatIsoTime', () => {
  it.each([
    ['2026-03-29T00:59:59Z', '2026-03-29T01:59:59+01:00'],
    ['2026-03-29T01:00:00Z', '2026-03-29T03:00:00+02:00'],
    ['2026-10-25T00:59:59Z', '2026-10-25T02:59:59+02:00'],
    ['2026-10-25T01:00:00Z', '2026-10-25T02:00:00+01:00'],
  ])('formats %s as %s', (utcTime, expected) => {
    expect(formatIsoTime(parseIsoTime(utcTime))).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it('uses the Belgian 24-hour clock', () => {
    expect(formatClockTime(parseIsoTime('2026-03-24T13:25:59Z'))).toBe('14:25');
  });
});

describe('getBelgianDate', () => {
  it('changes at Belgian midnight', () => {
    expect(getBelgianDate(parseIsoTime('2026-03-24T23:00:00Z'))).toBe('2026-03-25');
  });
});

describe('parseBelgianTime', () => {
  it('moves a skipped time one hour later', () => {
    expect(formatIsoTime(parseBelgianTime('2026-03-29', '02:30'))).toBe('2026-03-29T03:30:00+02:00');
  });

  it('takes the second occurrence of a repeated time', () => {
    expect(formatIsoTime(parseBelgianTime('2026-10-25', '02:30'))).toBe('2026-10-25T02:30:00+01:00');
  });
});

describe('getServiceDateStartSec', () => {
  it.each([
    ['2026-03-29', '2026-03-29T08:00:00+02:00'],
    ['2026-10-25', '2026-10-25T08:00:00+01:00'],
  ])('keeps GTFS time 08:00:00 at 08:00 when the clocks change on %s', (serviceDate, expected) => {
    expect(formatIsoTime(getServiceDateStartSec(serviceDate) + 8 * HOUR_SEC)).toBe(expected);
  });
});

describe('addDays', () => {
  it('crosses a clock change and the end of a month', () => {
    expect(addDays('2026-03-28', 4)).toBe('2026-04-01');
  });
});

describe('getNightEndSec', () => {
  it.each([
    ['03:59', '2026-03-24T04:00:00+01:00'],
    ['04:00', '2026-03-25T04:00:00+01:00'],
    ['23:00', '2026-03-25T04:00:00+01:00'],
  ])('at %s on 24 March gives %s', (clockTime, expected) => {
    expect(formatIsoTime(getNightEndSec(parseBelgianTime('2026-03-24', clockTime)))).toBe(expected);
  });
});
