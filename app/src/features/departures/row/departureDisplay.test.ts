import { getFixtureSec, getFixtureTime } from '../../../../dev/fixtures/fixtureTime';
import { buildDeparture } from '../../../../dev/fixtures/tripBuilders';
import { getDepartureDisplay } from './departureDisplay';

const NOW_SEC = getFixtureSec('10:00');

it.each([
  { clockTime: '10:05', delaySec: null, expected: { state: 'countdown', remainingMin: 5 } },
  { clockTime: '10:05', delaySec: 185, expected: { state: 'countdown', remainingMin: 8 } },
  { clockTime: '09:53', delaySec: 420, expected: { state: 'countdown', remainingMin: 0 } },
  { clockTime: '10:59', delaySec: 0, expected: { state: 'countdown', remainingMin: 59 } },
  { clockTime: '11:00', delaySec: 0, expected: { state: 'clockTime' } },
  { clockTime: '09:59', delaySec: 0, expected: { state: 'departed' } },
])('at 10:00, $clockTime with a delay of $delaySec s is $expected', ({ clockTime, delaySec, expected }) => {
  const departure = buildDeparture({ scheduledTime: getFixtureTime(clockTime), delaySec });

  expect(getDepartureDisplay(departure, NOW_SEC, false)).toMatchObject(expected);
});

it.each(['cancelled', 'skipped'] as const)('shows a %s departure as cancelled', (status) => {
  expect(getDepartureDisplay(buildDeparture({ status }), NOW_SEC, false).state).toBe('cancelled');
});

it('keeps a departure that cannot have passed yet, without a countdown', () => {
  const departure = buildDeparture({
    scheduledTime: getFixtureTime('09:53'),
    delaySec: null,
    assumedDelaySec: 540,
  });

  expect(getDepartureDisplay(departure, NOW_SEC, false).state).toBe('clockTime');
});

it('does not count down on outdated data', () => {
  const departure = buildDeparture({ scheduledTime: getFixtureTime('10:05'), delaySec: 60 });

  expect(getDepartureDisplay(departure, NOW_SEC, true).state).toBe('outdated');
});

it('keeps a cancellation on outdated data', () => {
  expect(getDepartureDisplay(buildDeparture({ status: 'cancelled' }), NOW_SEC, true).state).toBe('cancelled');
});
