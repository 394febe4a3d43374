import { expect, it } from 'vitest';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import { startTestPolling } from '../polling/startTestPolling';
import { describeFailedPoll } from './describeFailedPoll';

const limits = { timeoutMs: 1000 };

describeFailedPoll('a response that never starts', { limits, responder: () => {}, expectedFault: 'timeout' });

it('times out on a body that never ends', async () => {
  const polling = await startTestPolling({ limits });
  polling.setResponder(TEC_TRIP_FEED, (response) => response.write('first chunk'));

  await polling.pollAllAt('10:00');

  expect(polling.poller.getCounters().requests).toContainEqual({
    endpointId: 'tec.tripUpdates',
    outcome: 'timeout',
    count: 1,
  });
});
