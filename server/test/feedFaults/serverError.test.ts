import { expect, it } from 'vitest';
import { TEC_ALERT_FEED } from '../../src/operators/tec/alertFeed';
import { NMBS_TRIP_FEED } from '../../src/operators/nmbs/tripFeed';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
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
  polling.setResponder(TEC_TRIP_FEED, (response) => response.writeHead(503, { 'retry-after': '3600' }).end());
  polling.setResponder(NMBS_TRIP_FEED, (response) =>
    response.writeHead(503, { 'retry-after': '3600' }).end(),
  );

  await polling.pollAllAt('10:00');
  await polling.pollAllAt('10:10');

  expect(polling.getDownOperatorIds()).toEqual(['nmbs', 'tec']);
});
