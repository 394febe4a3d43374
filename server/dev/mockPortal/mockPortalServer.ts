import type { Clock } from '@transit/core';
import Fastify, { type FastifyRequest } from 'fastify';
import { DELIJN_KEY_HEADER } from '../../src/operators/delijn/tripFeeds';
import { PORTAL_KEY_HEADER } from '../../src/operators/portal';
import { registerArchiveRoutes } from './archiveRoutes';
import { DELIJN_API_PATH, registerGtfsRealtimeRoutes } from './gtfsRealtimeRoutes';
import type { Simulation } from './simulation/simulation';
import { registerStibRoutes } from './stibRoutes';

export const MOCK_PORTAL_API_KEY = 'mock-portal-key';
export const MOCK_DELIJN_API_KEY = 'mock-delijn-key';

const RETRY_AFTER_SEC = 60;

export interface MockPortalOptions extends Simulation {
  clock: Clock;
  /** Its `gtfs/` directory holds the static archives. */
  sourceDirectory: string;
}

/** The joint portal and De Lijn's own API, on one loopback origin. */
export interface MockPortalServer {
  baseUrl: string;
  /** Counts the requests whose path starts with `pathPrefix`, refused ones included. The portal's is `/api/`. */
  countRequests(pathPrefix: string): number;
  /** Answers every later request with `status`. */
  setErrorStatus(status: number): void;
  close(): Promise<void>;
}

/** Only the static archives are available without a key. */
function isAuthorized(requestPath: string, { headers }: FastifyRequest): boolean {
  if (requestPath === DELIJN_API_PATH)
    return headers[DELIJN_KEY_HEADER.toLowerCase()] === MOCK_DELIJN_API_KEY;
  const key = headers[PORTAL_KEY_HEADER];
  return key === MOCK_PORTAL_API_KEY || (key === undefined && requestPath.endsWith('/static'));
}

export async function startMockPortalServer(options: MockPortalOptions): Promise<MockPortalServer> {
  const requestCountByPath = new Map<string, number>();
  let errorStatus: number | undefined;

  // The portal answers HEAD with 404.
  const server = Fastify({ exposeHeadRoutes: false, forceCloseConnections: true });
  server.addHook('onRequest', (request, reply, done) => {
    const [requestPath] = request.url.split('?');
    requestCountByPath.set(requestPath, (requestCountByPath.get(requestPath) ?? 0) + 1);
    const statusCode = errorStatus ?? (isAuthorized(requestPath, request) ? undefined : 401);
    if (statusCode === undefined) return done();
    if (statusCode === 429) reply.header('retry-after', RETRY_AFTER_SEC);
    reply.code(statusCode).send({ statusCode });
  });
  registerArchiveRoutes(server, options.sourceDirectory);
  registerGtfsRealtimeRoutes(server, options, options.clock);
  registerStibRoutes(server, options, options.clock);

  return {
    baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    countRequests: (pathPrefix) =>
      [...requestCountByPath]
        .filter(([requestPath]) => requestPath.startsWith(pathPrefix))
        .reduce((total, [, requestCount]) => total + requestCount, 0),
    setErrorStatus: (status) => {
      errorStatus = status;
    },
    close: () => server.close(),
  };
}
