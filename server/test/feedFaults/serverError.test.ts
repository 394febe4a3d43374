import { expect, it } from 'vitest';
import { TEC_ALERT_FEED } from '../../src/operators/tec/alertFeed';
import { startTestPolling } from '../polling/startTestPolling';
import { describeFailedPoll } from './describeFailedPoll';

describeFailedPoll('status 500', {
  responder: (response) => response.writeHead(500).end(),
  expectedFault: 'httpError',
});

it('retries a slowly polled feed once before its next regular poll', async () => {
  const polling = await startTestPolling({ dailyQuota: 1000 });
  polling.respond(TEC_ALERT_FEED, (response) => response.writeHead(500).end());

  await polling.pollFor(180);

  expect(polling.getRequests(TEC_ALERT_FEED)).toHaveLength(2);
});
