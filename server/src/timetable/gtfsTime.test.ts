import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatGtfsTime, parseGtfsDate, parseGtfsTime } from './gtfsTime';

describe('parseGtfsTime', () => {
  it('reads an hour of one digit', () => {
    expect(parseGtfsTime('8:05:09')).toBe(29_109);
  });

  it('is the inverse of formatGtfsTime', () => {
    fc.assert(
      fc.property(fc.nat(200 * 3600), (timeSec) => {
        expect(parseGtfsTime(formatGtfsTime(timeSec))).toBe(timeSec);
      }),
    );
  });

  it('accepts an edited time only while it has the form H:MM:SS', () => {
    fc.assert(
      fc.property(
        fc.nat(48 * 3600),
        fc.nat(8),
        fc.stringMatching(/^[0-9:+. h-]{0,2}$/),
        (timeSec, index, replacement) => {
          const text = [...formatGtfsTime(timeSec)].toSpliced(index, 1, replacement).join('');

          expect(parseGtfsTime(text) !== undefined).toBe(/^\d{1,3}:[0-5]\d:[0-5]\d$/.test(text));
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe('parseGtfsDate', () => {
  it('reads a leap day', () => {
    expect(parseGtfsDate('20280229')).toBe('2028-02-29');
  });

  it.each(['20260229', '20261301', '24032026', '24/03/2026', ''])('refuses "%s"', (text) => {
    expect(parseGtfsDate(text)).toBeUndefined();
  });
});
