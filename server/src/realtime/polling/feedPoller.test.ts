import { setImmediate } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestPolling } from '../../../test/polling/startTestPolling';
import { encodeFeedMessage } from '../../../test/realtime/encodeFeedMessage';
import { summarizeDepartures } from '../../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../../test/testTime';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getDepartures } from '../../departures/getDepartures';
import { DELIJN_OWN_TRIP_FEED, DELIJN_PORTAL_TRIP_FEED } from '../../operators/delijn/tripFeeds';
import { TEC_TRIP_FEED } from '../../operators/tec/tripFeeds';

describe('keys', () => {
  it('sends the portal key in its header', async () => {
    const polling = await startTestPolling({ keys: { portal: 'portal-key' } });

    await polling.pollAllAt('10:00');

    expect(polling.getRequests(DELIJN_PORTAL_TRIP_FEED)[0].headers['bmc-partner-key']).toBe('portal-key');
  });

  it('polls nothing without a key', async () => {
    const polling = await startTestPolling({ keys: {} });

    await polling.pollAllAt('10:00');

    expect(polling.getRequests()).toEqual([]);
  });

  it('reports feeds without a key as disabled', async () => {
    const polling = await startTestPolling({ keys: {} });

    const { feedStatuses } = polling.service.getContext().realtime;

    expect(new Set(feedStatuses.map(({ status }) => status))).toEqual(new Set(['disabled']));
  });
});

describe("with De Lijn's key", () => {
  async function pollOwnApi() {
    const polling = await startTestPolling({ keys: { portal: 'portal-key', delijn: 'delijn-key' } });
    const body = encodeFeedMessage(0, [
      {
        tripUpdate: {
          trip: { tripId: 'Tram' },
          stopTimeUpdate: [{ stopSequence: 1, departure: { delay: 45 } }],
        },
      },
      { vehicle: { trip: { tripId: 'Tram' }, position: { latitude: 50.85, longitude: 4.31 } } },
    ]);
    polling.setResponder(DELIJN_OWN_TRIP_FEED, (response) => response.end(gzipSync(body)));
    await polling.pollAllAt('10:00');
    return polling;
  }

  it('reads a gzip body that has no Content-Encoding and a zero timestamp', async () => {
    const polling = await pollOwnApi();

    expect(polling.listDepartures('delijn:H')).toBe('Tram 10:30 +45');
  });

  it('sends that key to its API', async () => {
    const polling = await pollOwnApi();

    expect(polling.getRequests(DELIJN_OWN_TRIP_FEED)[0].headers['ocp-apim-subscription-key']).toBe(
      'delijn-key',
    );
  });

  it('does not send the portal key to its API', async () => {
    const polling = await pollOwnApi();

    expect(polling.getRequests(DELIJN_OWN_TRIP_FEED)[0].headers).not.toHaveProperty('bmc-partner-key');
  });

  it('spends no portal quota on its trip updates', async () => {
    const polling = await pollOwnApi();

    expect(polling.getRequests(DELIJN_PORTAL_TRIP_FEED)).toEqual([]);
  });

  it('reports live positions only for the operator whose feed has coordinates', async () => {
    const polling = await pollOwnApi();

    expect(polling.service.getContext().realtime.operatorIdsWithCoordinates).toEqual(['delijn']);
  });
});

describe('starting and stopping', () => {
  it('polls every feed on starting', async () => {
    const { poller, service } = await startTestPolling();
    onTestFinished(() => poller.stop());

    poller.start();

    await expect
      .poll(() => new Set(service.getContext().realtime.feedStatuses.map(({ status }) => status)), {
        timeout: 30_000,
      })
      .toEqual(new Set(['up']));
  });

  it('aborts a pending request on stopping', async () => {
    const polling = await startTestPolling();
    polling.setResponder(TEC_TRIP_FEED, () => {});
    polling.poller.start();

    await polling.poller.stop();

    expect(polling.poller.getCounters().requests).toContainEqual({
      endpointId: 'tec.tripUpdates',
      outcome: 'aborted',
      count: 1,
    });
  });
});

describe('the poll slot header', () => {
  async function listPollSlots(start: string, durationSec: number) {
    const polling = await startTestPolling({ keys: { delijn: 'delijn-key' } });
    polling.clock.nowSec = parseTestTime(start);
    await polling.pollFor(durationSec);
    return polling.getRequests(DELIJN_OWN_TRIP_FEED).map(({ headers }) => Number(headers['x-poll-slot']));
  }

  it.each(['10:00:03', '10:00:17'])('names the same slots on a replica that starts at %s', async (start) => {
    expect(await listPollSlots(start, 20)).toEqual([parseTestTime('10:00:00'), parseTestTime('10:00:20')]);
  });

  it('differs for a retry, which must not be answered with the cached failure', async () => {
    const polling = await startTestPolling({ dailyQuota: 1000 });
    polling.setResponder(TEC_TRIP_FEED, (response) => response.writeHead(500).end());

    await polling.pollFor(41);

    expect(polling.getRequests(TEC_TRIP_FEED)[1].headers['x-poll-slot']).toBe(
      String(parseTestTime('10:00:40')),
    );
  });
});

describe('status and counters', () => {
  it('ages a feed between polls', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');

    polling.clock.nowSec = parseTestTime('10:06');

    expect(polling.service.getContext().realtime.feedStatuses).toContainEqual({
      operatorId: 'tec',
      kind: 'tripUpdates',
      status: 'down',
      ageSec: 360,
    });
  });

  it('counts the requests of an endpoint by outcome', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');
    polling.setResponder(TEC_TRIP_FEED, (response) => response.writeHead(500).end());
    await polling.pollAllAt('10:01');
    await polling.pollAllAt('10:02');

    const { requests } = polling.poller.getCounters();

    expect(requests.filter(({ endpointId }) => endpointId === 'tec.tripUpdates')).toMatchObject([
      { outcome: 'applied', count: 1 },
      { outcome: 'httpError', count: 2 },
    ]);
  });

  it('counts every request against the quota', async () => {
    const polling = await startTestPolling();

    await polling.pollAllAt('10:00');

    expect(polling.poller.getCounters().quotas).toMatchObject([
      { apiId: 'portal', usedCount: polling.getRequests().length },
    ]);
  });

  it('stops at the quota, less the 48 requests for timetables, also in pollAllTargets', async () => {
    const polling = await startTestPolling({ dailyQuota: 58 });

    await polling.pollAllAt('10:00');
    await polling.pollAllAt('10:01');

    expect(polling.getRequests()).toHaveLength(10);
  });
});

describe('a snapshot switch', () => {
  const nextTimetable = buildTimetable(`
    trip   Z      B      C      operator=tec
    Early  09:40  10:20  10:50
    Bus    09:55  10:35  11:05`);

  it('applies the last bodies to the new timetable', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');

    const service = await polling.attachTimetable(nextTimetable);

    expect(summarizeDepartures(getDepartures(service.getContext(), 'tec:B'))).toBe(
      'Early 10:20 scheduled, Bus 10:35 +60',
    );
  });

  it('decodes one feed at a time, so that none times out in the queue', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');
    const processFeed = vi.fn(() => new Promise<never>(() => {}));

    void polling.attachTimetable(nextTimetable, { processFeed, close: vi.fn() });
    await setImmediate();

    expect(processFeed).toHaveBeenCalledOnce();
  });

  it('logs a feed that fails on the new timetable', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');

    await polling.attachTimetable(nextTimetable, {
      processFeed: () => Promise.reject(new RangeError()),
      close: vi.fn(),
    });

    expect(polling.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ feedId: TEC_TRIP_FEED.id, reason: 'RangeError' }),
    );
  });

  it('sends no request', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');

    await polling.attachTimetable(nextTimetable);
    await polling.poller.pollDueTargets();

    expect(polling.getRequests(TEC_TRIP_FEED)).toHaveLength(1);
  });

  it('counts the updates that the new timetable does not match', async () => {
    const polling = await startTestPolling();
    await polling.pollAllAt('10:00');

    const service = await polling.attachTimetable(
      buildTimetable(`
        trip     B      C      operator=tec
        Renamed  10:30  11:00`),
    );

    expect(service.getTripUpdateCounts()).toEqual([
      { operatorId: 'tec', matchedCount: 0, unmatchedCount: 1 },
    ]);
  });
});
