import { formatIsoTime, parseIsoTime } from '@transit/core';
import { getInitialPickedTime, getPickedTimeSec } from './pickedTime';

it.each([
  { now: '2026-03-24T23:50:00+01:00', hour: '00', expected: '2026-03-25T00:30:00+01:00' },
  { now: '2026-03-24T23:50:00+01:00', hour: '08', expected: '2026-03-24T08:30:00+01:00' },
  { now: '2026-03-25T00:10:00+01:00', hour: '00', expected: '2026-03-25T00:30:00+01:00' },
  { now: '2026-03-28T23:50:00+01:00', hour: '03', expected: '2026-03-29T03:30:00+02:00' },
])('reads $hour:30 without a date at $now as $expected', ({ now, hour, expected }) => {
  const timeSec = getPickedTimeSec({ date: undefined, hour, minute: '30' }, parseIsoTime(now));

  expect(formatIsoTime(timeSec)).toBe(expected);
});

it('keeps a date that the rider chose', () => {
  const nowSec = parseIsoTime('2026-03-24T23:50:00+01:00');

  const timeSec = getPickedTimeSec({ date: '2026-03-24', hour: '00', minute: '30' }, nowSec);

  expect(formatIsoTime(timeSec)).toBe('2026-03-24T00:30:00+01:00');
});

it.each([
  { now: '2026-03-24T23:58:00+01:00', expected: '2026-03-25T00:00:00+01:00' },
  { now: '2026-03-24T17:36:00+01:00', expected: '2026-03-24T17:40:00+01:00' },
])('starts at $expected when it is $now', ({ now, expected }) => {
  const pickedTime = getInitialPickedTime(undefined, parseIsoTime(now));

  expect(formatIsoTime(getPickedTimeSec(pickedTime, parseIsoTime(now)))).toBe(expected);
});
