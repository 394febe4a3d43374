import { expect, it } from 'vitest';
import { DELIJN_PORTAL_TRIP_FEED } from '../../src/operators/delijn/tripFeeds';
import { NMBS_TRIP_FEED } from '../../src/operators/nmbs/tripFeed';
import { TEC_TRIP_FEED } from '../../src/operators/tec/tripFeeds';
import type { Responder } from '../polling/feedServer';
import { startTestPolling } from '../polling/startTestPolling';
import { describeFailedPoll } from './describeFailedPoll';

function createRateLimitResponder(retryAfter: string): Responder {
  return (response) => response.writeHead(429, { 'retry-after': retryAfter }).end();
}

describeFailedPoll('status 429', { responder: createRateLimitResponder('10'), expectedFault: 'rateLimited' });

it.each([
  ['seconds', '120'],
  ['an HTTP date', 'Tue, 24 Mar 2026 09:02:00 GMT'],
])('sends no request before a Retry-After in %s', async (_, retryAfter) => {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, createRateLimitResponder(retryAfter));

  await polling.pollFor(120);

  expect(polling.getRequests(TEC_TRIP_FEED)).toHaveLength(1);
});

it('keeps its interval when Retry-After is malformed', async () => {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, createRateLimitResponder('soon'));

  await polling.pollFor(120);

  expect(polling.getRequests(TEC_TRIP_FEED)).toHaveLength(polling.getRequests(NMBS_TRIP_FEED).length);
});

it("keeps polling other operators during one operator's pause", async () => {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, createRateLimitResponder('3600'));

  await polling.pollAllAt('10:00');
  await polling.pollAllAt('10:10');

  expect(polling.getDownOperatorIds()).toEqual(['tec']);
});

it('pauses every feed of the key when two operators are limited', async () => {
  const polling = await startTestPolling();
  polling.setResponder(TEC_TRIP_FEED, createRateLimitResponder('120'));
  polling.setResponder(NMBS_TRIP_FEED, createRateLimitResponder('120'));

  await polling.pollFor(120);

  expect(polling.getRequests(DELIJN_PORTAL_TRIP_FEED)).toHaveLength(1);
});
