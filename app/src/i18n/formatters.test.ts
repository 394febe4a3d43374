import { parseIsoTime, type Language } from '@transit/core';
import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

function getFormatters(language: Language) {
  return createFormatters(createI18n(language).t, language);
}

it.each([
  ['en', 2340, '39 min'],
  ['en', 3590, '1 h'],
  ['nl', 3900, '1 u 05'],
])('formats a duration in %s of %i s as "%s"', (language, durationSec, expected) => {
  expect(getFormatters(language).formatDuration(durationSec)).toBe(expected);
});

it.each([
  ['en', 434, '430\u00A0m'],
  ['en', 996, '1.0\u00A0km'],
  ['fr', 1240, '1,2\u00A0km'],
])('formats a distance in %s of %i m as "%s"', (language, distanceMeters, expected) => {
  expect(getFormatters(language).formatDistance(distanceMeters)).toBe(expected);
});

it.each([
  ['en', '2026-03-24T13:25:00Z', '14:25'],
  ['en', '2026-03-24T23:30:00Z', 'tomorrow 00:30'],
  ['nl', '2026-04-03T06:00:00Z', 'vr. 3 april 08:00'],
  ['fr', '2027-02-01T07:00:00Z', '1 février 2027 08:00'],
])('formats in %s the instant %s as the Belgian "%s"', (language, time, expected) => {
  const nowSec = parseIsoTime('2026-03-24T17:36:00+01:00');

  expect(getFormatters(language).formatDayAndTime(parseIsoTime(time), nowSec)).toBe(expected);
});
