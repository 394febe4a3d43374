import { DAY_SEC, formatIsoTime, getEpochSec } from '@transit/core';
import { z } from 'zod';
import type { ApiServer } from '../src/http/endpoints/endpoint';
import type { FeedPoller } from '../src/realtime/polling/feedPoller';
import type { DevClock } from './devClock';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-expose-headers': '*',
};

/** Lets the browser preview, which has another origin, call the API and move the dev clock. */
export function registerDevRoutes(server: ApiServer, clock: DevClock, poller: FeedPoller): void {
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(CORS_HEADERS);
  });
  server.options('/*', { schema: { hide: true } }, (_request, reply) => reply.code(204).send());

  const querystring = z.object({ seconds: z.coerce.number().int().min(0).max(DAY_SEC) });
  server.post('/dev/clock/advance', { schema: { hide: true, querystring } }, async ({ query }) => {
    clock.advanceTime(query.seconds);
    await poller.pollAllTargets();
    return { serverTime: formatIsoTime(getEpochSec(clock)) };
  });
}
