import { STOPS } from '../../../../dev/fixtures/stops';
import { findNextStopName } from './nextStopName';

it.each([
  { language: 'fr', expected: 'Stéphanie' },
  { language: 'nl', expected: 'Stefania' },
  { language: 'en', expected: 'Stéphanie / Stefania' },
] as const)('gives "$expected" in Brussels in $language', ({ language, expected }) => {
  expect(findNextStopName({ ...STOPS.louise, nextStopName: 'Stéphanie / Stefania' }, language)).toBe(
    expected,
  );
});

it('keeps a name with a slash whole outside Brussels', () => {
  expect(findNextStopName({ ...STOPS.gentZuid, nextStopName: 'Kerk / Markt' }, 'nl')).toBe('Kerk / Markt');
});

it.each([
  { localName: 'Gent Zuid', nextStopName: 'Gent Lippensplein', expected: 'Lippensplein' },
  { localName: 'Gent Zuid', nextStopName: 'Ledeberg Plein', expected: 'Ledeberg Plein' },
  { localName: 'De Panne Kerk', nextStopName: 'De Panne Centrum', expected: 'De Panne Centrum' },
])('writes $nextStopName as "$expected" at $localName', ({ expected, ...names }) => {
  expect(findNextStopName({ ...STOPS.gentZuid, ...names }, 'nl')).toBe(expected);
});
