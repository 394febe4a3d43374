import type { transit_realtime } from 'gtfs-realtime-bindings';
import { expect, it } from 'vitest';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { startTestPolling } from '../polling/startTestPolling';
import { encodeFeedMessage } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';

async function pollStopTimeUpdates(stopTimeUpdate: transit_realtime.TripUpdate.IStopTimeUpdate[]) {
  const polling = await startTestPolling();
  const body = encodeFeedMessage(parseTestTime('10:00'), [
    { tripUpdate: { trip: { tripId: 'Bus' }, stopTimeUpdate } },
  ]);
  polling.setResponder(TEC_TRIP_FEED, (response) => response.end(body));
  await polling.pollAllAt('10:00');
  return polling;
}

it.each([
  ['a day late', { delay: 86_400 }],
  ['12 hours late', { time: parseTestTime('22:30') }],
  ['an hour early', { delay: -3600 }],
  ['the largest 32-bit delay', { delay: 2 ** 31 - 1 }],
  ['a time in milliseconds', { time: parseTestTime('10:31') * 1000 }],
])('shows the scheduled time instead of %s', async (_, departure) => {
  const polling = await pollStopTimeUpdates([{ stopId: 'B', departure }]);

  expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 scheduled');
});

it('applies a plausible delay that follows an implausible one', async () => {
  const polling = await pollStopTimeUpdates([
    { stopId: 'A', departure: { delay: 86_400 } },
    { stopId: 'B', departure: { delay: 60 } },
  ]);

  expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +60');
});
