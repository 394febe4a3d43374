import { expect, it } from 'vitest';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { startFeedServer } from '../polling/feedServer';
import { startTestPolling } from '../polling/startTestPolling';

it('does not send the key to the target of a redirect', async () => {
  const polling = await startTestPolling();
  const otherServer = await startFeedServer((response) => response.end());
  polling.setResponder(TEC_TRIP_FEED, (response) =>
    response.writeHead(302, { location: otherServer.baseUrl }).end(),
  );

  await polling.pollAllAt('10:00');

  expect(otherServer.getRequests()).toEqual([]);
});
