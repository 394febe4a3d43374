import { expect, it } from 'vitest';
import { NMBS_TRIP_FEED } from '../../src/operators/nmbs/tripFeed';
import { TEC_ALERT_FEED } from '../../src/operators/tec/alertFeed';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import type { Responder } from '../polling/feedServer';
import { startTestPolling } from '../polling/startTestPolling';
import { parseTestTime } from '../testTime';
import { describeFailedPoll } from './describeFailedPoll';

describeFailedPoll('status 500', {
  responder: (response) => response.writeHead(500).end(),
  expectedFault: 'httpError',
});

it('retries a slowly polled feed at growing intervals', async () => {
  const polling = await startTestPolling({ dailyQuota: 1000 });
  polling.setResponder(TEC_ALERT_FEED, (response) => response.writeHead(500).end());

  await polling.pollFor(300);

  const slotsSec = polling.getRequests(TEC_ALERT_FEED).map(({ headers }) => Number(headers['x-poll-slot']));
  expect(slotsSec.slice(1)).toEqual(['10:00:40', '10:01:40', '10:03:20'].map((time) => parseTestTime(time)));
});

it('keeps polling the others while two operators answer 503 with Retry-After', async () => {
  const polling = await startTestPolling();
  const responder: Responder = (response) => response.writeHead(503, { 'retry-after': '3600' }).end();
  polling.setResponder(TEC_TRIP_FEED, responder);
  polling.setResponder(NMBS_TRIP_FEED, responder);

  await polling.pollAllAt('10:00');
  await polling.pollAllAt('10:10');

  expect(polling.getDownOperatorIds()).toEqual(['nmbs', 'tec']);
});
