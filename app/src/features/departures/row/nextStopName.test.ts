import { STOPS } from '../../../../dev/fixtures/stops';
import { findShortNextStopName } from './nextStopName';

it('keeps the first word of a bilingual name', () => {
  const stop = {
    ...STOPS.louise,
    localName: 'Porte de Namur / Naamsepoort',
    nextStopName: 'Porte de Hal / Hallepoort',
    nextStopNameNl: 'Hallepoort',
    nextStopNameFr: 'Porte de Hal',
  };

  expect(findShortNextStopName(stop, 'fr')).toBe('Porte de Hal');
});

it.each([
  { localName: 'Gent Zuid', nextStopName: 'Gent Lippensplein', expected: 'Lippensplein' },
  { localName: 'Gent Zuid', nextStopName: 'Ledeberg Plein', expected: 'Ledeberg Plein' },
  { localName: 'De Panne Kerk', nextStopName: 'De Panne Centrum', expected: 'De Panne Centrum' },
])('writes $nextStopName as "$expected" at $localName', ({ expected, ...names }) => {
  expect(findShortNextStopName({ ...STOPS.gentZuid, ...names }, 'nl')).toBe(expected);
});
