import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import { buildFeedContext } from '../../test/realtime/buildQueryContext';
import { decodeFeedPage } from '../../test/realtime/decodeFeedPage';
import { encodeFeedMessage, TripRelationship } from '../../test/realtime/encodeFeedMessage';
import { summarizeDepartures } from '../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../test/testTime';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getDepartures } from '../departures/getDepartures';
import { TEC_TRIP_FEED } from './tec/tripFeeds';

const { ScheduleRelationship, StopTimeProperties } = bindings.transit_realtime.TripUpdate.StopTimeUpdate;
const { NONE, REGULAR } = StopTimeProperties.DropOffPickupType;

const nowSec = parseTestTime('09:55');
const timetable = buildTimetable(`
  trip  A      B        C      D      operator=tec
  T1    10:00  (10:05)  10:10  10:15`);

function listDepartures(stopId: string, tripUpdate: transit_realtime.ITripUpdate): string {
  const page = encodeFeedMessage(nowSec, [{ tripUpdate }]);
  const content = decodeFeedPage(TEC_TRIP_FEED, timetable, page, nowSec);
  return summarizeDepartures(getDepartures(buildFeedContext(timetable, 'tec', content, nowSec), stopId));
}

describe('a live pickup or drop-off type', () => {
  const trip = { tripId: 'T1' };

  it('makes a passing point a stop', () => {
    const stopTimeUpdate = [{ stopId: 'B', stopTimeProperties: { pickupType: REGULAR } }];

    expect(listDepartures('tec:B', { trip, stopTimeUpdate })).toBe('T1 10:05 scheduled');
  });

  it('removes a departure that allows no boarding', () => {
    const stopTimeUpdate = [{ stopId: 'C', stopTimeProperties: { pickupType: NONE } }];

    expect(listDepartures('tec:C', { trip, stopTimeUpdate })).toBe('');
  });

  it('removes a departure after which no stop allows alighting', () => {
    const stopTimeUpdate = [{ stopId: 'D', stopTimeProperties: { dropOffType: NONE } }];

    expect(listDepartures('tec:C', { trip, stopTimeUpdate })).toBe('');
  });

  it("is the timetable's when the stop time properties omit it", () => {
    const stopTimeUpdate = [{ stopId: 'B', stopTimeProperties: { assignedStopId: 'B' } }];

    expect(listDepartures('tec:B', { trip, stopTimeUpdate })).toBe('');
  });
});

describe('a NEW trip', () => {
  const trip = { tripId: 'Extra', scheduleRelationship: TripRelationship.NEW };
  const scheduledTime = parseTestTime('10:30');
  const lastStop = { stopId: 'D', arrival: { time: parseTestTime('10:40') } };

  it.each([
    [
      'no prediction',
      { scheduleRelationship: ScheduleRelationship.NO_DATA, departure: { scheduledTime } },
      'Extra 10:30 scheduled',
    ],
    ['a delay on its scheduled time', { departure: { scheduledTime, delay: 60 } }, 'Extra 10:30 +60'],
    [
      'a time beside its scheduled time',
      { departure: { scheduledTime, time: scheduledTime + 60 } },
      'Extra 10:30 +60',
    ],
    ['no pickup', { departure: { time: scheduledTime }, stopTimeProperties: { pickupType: NONE } }, ''],
  ])('can have a stop with %s', (_, firstStop, expected) => {
    const stopTimeUpdate = [{ stopId: 'B', ...firstStop }, lastStop];

    expect(listDepartures('tec:B', { trip, stopTimeUpdate })).toBe(expected);
  });
});
