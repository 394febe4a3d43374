import { expect, it } from 'vitest';
import { TEC_POSITION_FEED, TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { startTestPolling } from '../polling/startTestPolling';
import { encodeDelay, encodeFeedMessage } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';

const futureSec = parseTestTime('12:00');

async function pollFutureFeed() {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, (response) => response.end(encodeDelay(futureSec, 'Bus', 600)));
  await polling.pollAllAt('10:00');
  return polling;
}

it('uses a feed whose timestamp is in the future', async () => {
  const polling = await pollFutureFeed();

  expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +600');
});

it('ages a feed with a future timestamp from the time at which it was received', async () => {
  const polling = await pollFutureFeed();

  await polling.pollAllAt('10:06');

  expect(polling.getDownOperatorIds()).toEqual(['tec']);
});

it('accepts the next body with a correct timestamp', async () => {
  const polling = await pollFutureFeed();

  polling.respondWithBusDelay(60);
  await polling.pollAllAt('10:01');

  expect(polling.listDepartures('tec:B')).toBe('Bus 10:30 +60');
});

it('replaces the future timestamp of a position by the time of receipt', async () => {
  const polling = await startTestPolling();
  const vehicle = {
    trip: { tripId: 'Bus' },
    position: { latitude: 50.85, longitude: 4.01 },
    timestamp: futureSec,
  };
  polling.setResponder(TEC_POSITION_FEED, (response) =>
    response.end(encodeFeedMessage(futureSec, [{ vehicle }])),
  );

  await polling.pollAllAt('10:00');

  expect(polling.listBuses()).toMatchObject([
    { positionSource: 'reported', timestamp: parseTestTime('10:00') },
  ]);
});
