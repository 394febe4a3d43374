import { DAY_SEC } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { importGtfs } from '../../../test/import/importInMemory';
import { createTestPoller } from '../../../test/polling/createTestPoller';
import type { TestLiveData } from '../../../test/realtime/buildFeedContent';
import { buildRealtimeState } from '../../../test/realtime/buildQueryContext';
import { encodeFeedMessage, type TestEntity } from '../../../test/realtime/encodeFeedMessage';
import { summarizeDepartures } from '../../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../../test/testTime';
import { getDepartures } from '../../departures/getDepartures';
import { TEC_POSITION_FEED, TEC_TRIP_FEED } from '../../operators/tec/tripFeeds';
import { getTrip } from '../../trips/getTrip';
import type { LiveFeed } from '../liveFeed';
import { processFeed } from '../service/feedProcessor';
import type { RunAssignments } from './headwayRuns';

/** Trip T1 has runs at 10:00 and 10:10, which take 5 minutes from A to B. */
function importTimetable(exactTimes = 0) {
  const frequencies = `
    trip_id,start_time,end_time,headway_secs,exact_times
    T1,10:00:00,10:20:00,600,${exactTimes}`;
  return importGtfs({ tec: { 'frequencies.txt': frequencies } });
}

async function buildContext(liveData: TestLiveData, exactTimes?: number) {
  const timetable = await importTimetable(exactTimes);
  const nowSec = parseTestTime('09:55');
  return { timetable, nowSec, realtime: buildRealtimeState(timetable, liveData, nowSec) };
}

async function describeDepartures(tripUpdates: TestLiveData['tripUpdates'], exactTimes?: number) {
  return summarizeDepartures(getDepartures(await buildContext({ tripUpdates }, exactTimes), 'tec:A'));
}

function buildUpdate(startTime: string): TestEntity {
  return { tripUpdate: { trip: { tripId: 'T1', startTime }, delay: 0 } };
}

describe('a vehicle on a trip without exact_times', () => {
  it('takes over the nearest run', async () => {
    const departures = await describeDepartures([
      { tripId: 'T1', startTime: '10:08:00', stops: { A: { time: '10:09' } } },
    ]);

    expect(departures).toBe('T1@10:00:00 10:00 scheduled, T1@10:10:00 10:10 -60');
  });

  it('leaves at its start time until a stop time update says otherwise', async () => {
    const departures = await describeDepartures([{ tripId: 'T1', startTime: '10:02:00' }]);

    expect(departures).toBe('T1@10:00:00 10:00 +120, T1@10:10:00 10:10 scheduled');
  });

  it('has delays that count from its start time', async () => {
    const departures = await describeDepartures([
      { tripId: 'T1', startTime: '10:02:00', stops: { A: { delaySec: 60 } } },
    ]);

    expect(departures).toBe('T1@10:00:00 10:00 +180, T1@10:10:00 10:10 scheduled');
  });

  it('cancels the nearest run', async () => {
    const departures = await describeDepartures([
      { tripId: 'T1', startTime: '10:02:00', relationship: 'cancelled' },
    ]);

    expect(departures).toBe('T1@10:00:00 10:00 cancelled, T1@10:10:00 10:10 scheduled');
  });

  it('is an extra trip when another vehicle is nearer to the run', async () => {
    const departures = await describeDepartures([
      { tripId: 'T1', startTime: '10:04:00', stops: { A: { time: '10:04' } } },
      { tripId: 'T1', startTime: '10:01:00', stops: { A: { time: '10:01' } } },
    ]);

    expect(departures).toBe('T1@10:00:00 10:00 +60, T1@10:04:00 10:04 +0, T1@10:10:00 10:10 scheduled');
  });

  it('is an extra trip more than a headway from every run', async () => {
    const departures = await describeDepartures([
      { tripId: 'T1', startTime: '10:45:00', stops: { A: { time: '10:45' } } },
    ]);

    expect(departures).toBe('T1@10:00:00 10:00 scheduled, T1@10:10:00 10:10 scheduled, T1@10:45:00 10:45 +0');
  });

  it.each([
    ['T1@10:00:00', 4.01],
    ['T1@10:04:00', 4.04],
  ])('has its own position as %s', async (tripId, expectedLon) => {
    const context = await buildContext({
      tripUpdates: [
        { tripId: 'T1', startTime: '10:01:00', delaySec: 0 },
        { tripId: 'T1', startTime: '10:04:00', delaySec: 0 },
      ],
      vehicles: [
        { tripId: 'T1', startTime: '10:04:00', lat: 51, lon: 4.04 },
        { tripId: 'T1', startTime: '10:01:00', lat: 51, lon: 4.01 },
      ],
    });

    expect(getTrip(context, `tec:${tripId}`).vehicle).toMatchObject({ lon: expectedLon });
  });
});

describe('a run that a vehicle took over in an earlier poll', () => {
  /** The vehicle of 10:04 takes over the run of 10:00. Then `feed` lists `entities`. */
  async function applySecondPoll(feed: LiveFeed, entities: TestEntity[]) {
    const { clock, attachTimetable } = createTestPoller('http://127.0.0.1', parseTestTime('09:55'));
    const service = await attachTimetable(await importTimetable());
    await service.applyBody(TEC_TRIP_FEED, TEC_TRIP_FEED.endpoints[0], [
      encodeFeedMessage(clock.nowSec, [buildUpdate('10:04:00')]),
    ]);
    await service.applyBody(feed, feed.endpoints[0], [encodeFeedMessage(clock.nowSec, entities)]);
    return service.getContext();
  }

  it('keeps that vehicle when a nearer one enters the feed', async () => {
    const context = await applySecondPoll(TEC_TRIP_FEED, [buildUpdate('10:01:00'), buildUpdate('10:04:00')]);

    expect(summarizeDepartures(getDepartures(context, 'tec:A'))).toBe(
      'T1@10:01:00 10:01 +0, T1@10:00:00 10:00 +240, T1@10:10:00 10:10 scheduled',
    );
  });

  it('keeps its id when another vehicle has exactly its start time', async () => {
    const context = await applySecondPoll(TEC_TRIP_FEED, [buildUpdate('10:00:00'), buildUpdate('10:04:00')]);

    expect(getTrip(context, 'tec:T1@10:00:00').stopTimes[0].departureDelaySec).toBe(240);
  });

  it('does not get the position of another vehicle from the position feed', async () => {
    const vehicle = {
      trip: { tripId: 'T1', startTime: '10:01:00' },
      position: { latitude: 51, longitude: 4 },
    };

    const context = await applySecondPoll(TEC_POSITION_FEED, [{ vehicle }]);

    expect(getTrip(context, 'tec:T1@10:00:00').vehicle).toBeNull();
  });
});

it('removes the assignment of a run on the next day', async () => {
  const timetable = await importTimetable();
  const processEntities = (timeSec: number, entities: TestEntity[], runAssignments?: RunAssignments) => {
    const bodies = new Map([
      ['feed', { pages: [encodeFeedMessage(timeSec, entities)], changedAtSec: timeSec }],
    ]);
    return processFeed(timetable, TEC_TRIP_FEED, { bodies, previousState: undefined, runAssignments });
  };
  const { runAssignments } = processEntities(parseTestTime('09:55'), [buildUpdate('10:04:00')]);

  const nextDay = processEntities(parseTestTime('09:55') + DAY_SEC, [], runAssignments);

  expect([runAssignments.size, nextDay.runAssignments.size]).toEqual([1, 0]);
});

it('ignores a start time between the runs of a trip with exact_times', async () => {
  const departures = await describeDepartures([{ tripId: 'T1', startTime: '10:02:00', delaySec: 60 }], 1);

  expect(departures).toBe('T1@10:00:00 10:00 scheduled, T1@10:10:00 10:10 scheduled');
});
