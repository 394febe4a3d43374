import { formatIsoTime } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { formatLocalId } from '../../dev/mockPortal/formats/feedIds';
import { groupBy } from '../../src/arrays/groupBy';
import { DELIJN_PORTAL_TRIP_FEED } from '../../src/operators/delijn/tripFeeds';
import { TEC_POSITION_FEED, TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { applyFeedContent } from '../../src/realtime/apply/applyFeedContent';
import type { FeedContent, TripDescriptor } from '../../src/realtime/feedContent';
import { getOperatorId } from '../../src/timetable/publicId';
import { getTrip } from '../../src/trips/getTrip';
import { buildFeedContext } from '../realtime/buildQueryContext';
import { decodeFeedPage } from '../realtime/decodeFeedPage';
import { summarizeStopTimes } from '../realtime/summarizeLiveData';
import { buildTimetable } from '../timetable/buildTimetable';
import { readCapture } from './readCapture';
import { loadReferenceTimetable } from './referenceData';

const timetable = await loadReferenceTimetable();

function countStopTimeUpdates({ tripUpdates }: FeedContent): Record<string, number> {
  const updates = [...tripUpdates].flatMap(({ stopTimeUpdates }) => stopTimeUpdates);
  const updatesByRelationship = groupBy(updates, ({ relationship }) => relationship);
  return Object.fromEntries(
    [...updatesByRelationship].map(([relationship, group]) => [relationship, group.length]),
  );
}

function getKnownStopShare({ tripUpdates }: FeedContent): number {
  const stopIds = [...tripUpdates].flatMap(({ stopTimeUpdates }) =>
    stopTimeUpdates.map(({ stopId = '' }) => stopId),
  );
  return stopIds.filter((stopId) => timetable.stops.findIndex(stopId) !== undefined).length / stopIds.length;
}

/** The captures' trips are in no timetable at hand, so this gives one of them stops A to E at `times`. */
function getCapturedTrip(content: FeedContent, { tripId, serviceDate }: TripDescriptor, times: string) {
  const operatorId = getOperatorId(tripId);
  const tripTimetable = buildTimetable(`
    trip A B C D E operator=${operatorId} dates=${serviceDate}
    ${formatLocalId(tripId)} ${times}`);
  return getTrip(buildFeedContext(tripTimetable, operatorId, content, content.timestampSec ?? 0), tripId);
}

describe("De Lijn's trip updates from the portal", () => {
  const content = decodeFeedPage(
    DELIJN_PORTAL_TRIP_FEED,
    timetable,
    readCapture('delijn/trip-updates-2026-11-23.pb'),
    0,
  );

  it('have a timestamp', () => {
    expect(formatIsoTime(content.timestampSec ?? 0)).toBe('2026-11-23T20:03:55+01:00');
  });

  it('name five trips by public id and service date', () => {
    const expectedTrip = { tripId: expect.stringMatching(/^delijn:\d{4}_/), serviceDate: '2026-11-23' };

    expect(content.tripUpdates.map(({ trip }) => trip)).toEqual(Array(5).fill(expectedTrip));
  });

  it('are mostly without data', () => {
    expect(countStopTimeUpdates(content)).toEqual({ scheduled: 8, noData: 155 });
  });

  it('name stops of the timetable', () => {
    expect(getKnownStopShare(content)).toBeGreaterThan(0.95);
  });

  it('show a punctual first departure as live and the stops without data as scheduled', () => {
    const trip = getCapturedTrip(content, content.tripUpdates[0].trip, '20:05 20:07 20:09 20:11 20:13');

    expect(summarizeStopTimes(trip)).toBe('A +0, B scheduled, C scheduled, D scheduled, E scheduled');
  });
});

describe("TEC's trip updates", () => {
  const content = decodeFeedPage(
    TEC_TRIP_FEED,
    timetable,
    readCapture('tec/trip-updates-2026-12-16.pb.gz'),
    0,
  );

  it('hold delays, skipped stops and stops without data', () => {
    expect(countStopTimeUpdates(content)).toEqual({ scheduled: 3819, skipped: 102, noData: 646 });
  });

  it('name stops of the timetable', () => {
    expect(getKnownStopShare(content)).toBeGreaterThan(0.95);
  });

  it('give each stop its own delay after the stops without data', () => {
    const trip = getCapturedTrip(
      content,
      content.tripUpdates[0].trip,
      '11:04 11:15 11:24:02 11:37:02 11:41:01 sequences=2,3,4,5,6',
    );

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, C +120, D +120, E +60');
  });

  it("are all counted as unmatched on another month's timetable", () => {
    expect(applyFeedContent(timetable, content, content.timestampSec ?? 0)).toMatchObject({
      matchCounts: { matchedCount: 0, unmatchedCount: 120 },
    });
  });
});

describe("TEC's vehicle positions", () => {
  const content = decodeFeedPage(
    TEC_POSITION_FEED,
    timetable,
    readCapture('tec/vehicle-positions-2023-12-13.pb'),
    0,
  );
  const reports = content.vehicleReports;

  it('all have a coordinate, a timestamp and progress', () => {
    const completeReports = reports.filter(
      ({ coordinate, timestampSec, currentStopSequence }) =>
        coordinate && timestampSec && currentStopSequence,
    );

    expect(completeReports).toHaveLength(1384);
  });

  it('distinguish an absent bearing from north', () => {
    expect(reports.filter(({ bearing }) => bearing === undefined)).toHaveLength(1);
  });

  it('tell which vehicles stand at a stop', () => {
    expect(reports.filter(({ isAtStop }) => isAtStop)).toHaveLength(138);
  });

  it('give a trip its reported position and progress', () => {
    const trip = getCapturedTrip(
      content,
      reports[0].trip,
      '12:10 12:38 12:40 12:42 13:00 sequences=1,27,28,29,40',
    );

    expect(trip).toMatchObject({
      vehicle: { lat: 50.4446, lon: 3.8681, bearing: 169, positionSource: 'reported' },
      lastDepartedStopSequence: 27,
      progressSource: 'reported',
    });
  });
});
