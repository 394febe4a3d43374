import { getFixtureSec } from '../../../../dev/fixtures/fixtureTime';
import { buildItineraryToLeuven } from '../../../../dev/fixtures/plannerItineraries';
import { getLeaveBySec } from './leaveByTime';

describe('an itinerary that a delay moves from 00:12 to 00:15', () => {
  const itinerary = buildItineraryToLeuven(24, true);

  it('is to be left by 00:12', () => {
    expect(getLeaveBySec(itinerary, getFixtureSec('23:00'))).toBe(getFixtureSec('24:12'));
  });

  it('is to be left at once between the two times', () => {
    expect(getLeaveBySec(itinerary, getFixtureSec('24:14'))).toBe(getFixtureSec('24:14'));
  });
});
