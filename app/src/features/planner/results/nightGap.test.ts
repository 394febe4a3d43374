import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { buildItineraryToLeuven, PLANNER_ITINERARIES } from '../../../../dev/fixtures/plannerItineraries';
import { findMorningDepartureSec } from './nightGap';

it.each([
  { start: '25:00', departureHour: 29, expectedSec: getFixtureSec('29:12') },
  { start: '23:00', departureHour: 26, expectedSec: undefined },
  { start: '27:50', departureHour: 28, expectedSec: undefined },
])(
  'gives $expectedSec from $start when the first itinerary leaves at $departureHour:12',
  ({ start, departureHour, expectedSec }) => {
    const itineraries = [buildItineraryToLeuven(departureHour)];

    expect(findMorningDepartureSec(itineraries, getFixtureSec(start))).toBe(expectedSec);
  },
);

it('ignores a walk that leaves before the first vehicle', () => {
  const itineraries = [PLANNER_ITINERARIES.walkOnly, buildItineraryToLeuven(29)];

  expect(findMorningDepartureSec(itineraries, getFixtureSec('25:00'))).toBe(getFixtureSec('29:12'));
});
