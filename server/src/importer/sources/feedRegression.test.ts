import { describe, expect, it } from 'vitest';
import { createTextFeeds } from '../../../test/timetable/createTextFeeds';
import { parseTimetableText } from '../../../test/timetable/parseTimetableText';
import { findFeedRegression } from './feedRegression';

const TODAY = '2026-03-20';

/** `tripCountsByDay` has days of March 2026 as its keys. */
function createFeed(tripCountsByDay: Record<number, number>) {
  const rows = Object.entries(tripCountsByDay).flatMap(([day, tripCount]) =>
    Array.from({ length: tripCount }, (_, index) => `T${day}-${index} 10:00 10:05 dates=2026-03-${day}`),
  );
  return createTextFeeds(parseTimetableText(['trip A B', ...rows].join('\n')))[0];
}

describe('on 20 March, a new archive', () => {
  it.each([
    ['has expired', { 19: 4 }, { 19: 4, 20: 4 }, 'it expired on 2026-03-19'],
    ['has not started', { 21: 4 }, { 20: 4, 21: 4 }, 'its first service date is 2026-03-21'],
    ['has lost most trips', { 20: 1, 21: 1 }, { 20: 4, 21: 4 }, 'only 25% of the trips'],
    [
      'has lost most future trips but no past ones',
      { 19: 4, 20: 1 },
      { 19: 4, 20: 4 },
      'only 25% of the trips',
    ],
    ['has lost most trips of a past period', { 10: 1 }, { 10: 4 }, 'only 25% of the trips'],
    ['has few trips and no date in common', { 12: 1 }, { 10: 4 }, 'only 25% of the trips'],
  ])('is rejected when it %s', (_, tripCounts, lastGoodTripCounts, expectedCause) => {
    expect(findFeedRegression(createFeed(tripCounts), createFeed(lastGoodTripCounts), TODAY)).toContain(
      expectedCause,
    );
  });

  it.each([
    ['keeps half of the trips', { 20: 2 }, { 20: 4 }],
    ['has lost only past trips', { 17: 1, 20: 4 }, { 17: 4, 18: 4, 19: 4, 20: 4 }],
    ['covers fewer dates', { 20: 4 }, { 18: 4, 19: 4, 20: 4 }],
    ['has expired no earlier than the last good one', { 10: 4 }, { 10: 4 }],
    ['is small but replaces an expired one', { 20: 1 }, { 19: 4 }],
  ])('is accepted when it %s', (_, tripCounts, lastGoodTripCounts) => {
    expect(findFeedRegression(createFeed(tripCounts), createFeed(lastGoodTripCounts), TODAY)).toBeUndefined();
  });
});
