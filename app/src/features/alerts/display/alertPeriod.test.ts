import { parseBelgianTime } from '@transit/core';
import { createI18n } from '../../../i18n/createI18n';
import { createFormatters } from '../../../i18n/formatters';
import { formatPeriod, type PeriodFormat } from './alertPeriod';

/** `dateTime` is `MM-DD HH:mm` in 2026. */
function parseTime(dateTime: string | null) {
  return dateTime === null ? null : parseBelgianTime(`2026-${dateTime.slice(0, 5)}`, dateTime.slice(6));
}

function buildFormat(language: 'en' | 'fr', precision: PeriodFormat['precision'] = 'date'): PeriodFormat {
  const { t } = createI18n(language);
  return { nowSec: parseTime('03-24 17:36'), precision, formatters: createFormatters(t, language), t };
}

it.each([
  [null, null, undefined],
  ['03-24 16:52', null, 'Since 16:52'],
  ['03-02 05:00', null, 'Since Mon 2 March'],
  ['03-02 05:00', '04-03 23:00', 'Until Fri 3 April'],
  [null, '03-25 02:00', 'Until tomorrow 02:00'],
  ['03-30 05:00', null, 'From Mon 30 March'],
  ['03-25 09:00', '03-25 16:00', 'Tomorrow, 09:00–16:00'],
  ['03-30 05:00', '04-03 23:00', 'Mon 30 March – Fri 3 April'],
])('formats %s to %s on 24 March as %s', (start, end, expected) => {
  expect(formatPeriod({ activeFrom: parseTime(start), activeTo: parseTime(end) }, buildFormat('en'))).toBe(
    expected,
  );
});

it('does not include the day that starts when the period ends', () => {
  const period = { activeFrom: null, activeTo: parseTime('04-04 00:00') };

  expect(formatPeriod(period, buildFormat('en'))).toBe('Until Fri 3 April');
});

it('gives both clock times at minute precision', () => {
  const period = { activeFrom: parseTime('03-02 05:00'), activeTo: parseTime('04-03 23:00') };

  expect(formatPeriod(period, buildFormat('en', 'minute'))).toBe('Mon 2 March 05:00 – Fri 3 April 23:00');
});

it.each([
  ['03-24 18:30', 'Jusqu’à 18:30'],
  ['04-03 23:00', 'Jusqu’au ven. 3 avril'],
])('chooses the French preposition for an end at %s', (end, expected) => {
  expect(formatPeriod({ activeFrom: null, activeTo: parseTime(end) }, buildFormat('fr'))).toBe(expected);
});
