import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import { registerAlertsEndpoint } from './endpoints/alerts';
import { registerDeparturesEndpoint } from './endpoints/departures';
import type { ApiServer, GetServices } from './endpoints/endpoint';
import { registerHealthEndpoint } from './endpoints/health';
import { registerItineraryEndpoint } from './endpoints/itinerary';
import { registerMapFontsEndpoint } from './endpoints/mapFonts';
import { registerMapRailwaysEndpoint } from './endpoints/mapRailways';
import { registerMapStyleEndpoint } from './endpoints/mapStyle';
import { registerMapTilesEndpoint } from './endpoints/mapTiles';
import { registerMetricsEndpoint } from './endpoints/metrics';
import { registerOpenApiEndpoint } from './endpoints/openApi';
import { registerOperatorsEndpoint } from './endpoints/operators';
import { registerPlacesEndpoint } from './endpoints/places';
import { registerPlanEndpoint } from './endpoints/plan';
import { registerRouteStopsEndpoint } from './endpoints/routeStops';
import { registerStopEndpoint } from './endpoints/stop';
import { registerStopsEndpoint } from './endpoints/stops';
import { registerTripEndpoint } from './endpoints/trip';
import { registerVehiclesEndpoint } from './endpoints/vehicles';
import { findExpectedFailure, INTERNAL_FAILURE, sendFailure } from './errorResponse';

export interface HttpServerOptions {
  getServices: GetServices;
  logger: Logger;
  metricsRegistry: Registry;
  rateLimitPerMinute: number;
  /** The proxies whose `X-Forwarded-*` headers count, in the syntax of Fastify's `trustProxy`. */
  trustedProxies: string;
}

const MAX_HEADER_BYTES = 16_384;
/** About 5 ms of work. Below this size a zlib stream and its garbage cost more than the compression itself. */
const MAX_SYNC_COMPRESSION_BYTES = 400_000;

const LIVE_ENDPOINTS = [
  registerDeparturesEndpoint,
  registerTripEndpoint,
  registerVehiclesEndpoint,
  registerAlertsEndpoint,
  registerPlanEndpoint,
  registerItineraryEndpoint,
  registerOperatorsEndpoint,
  registerHealthEndpoint,
];

/** Their responses change only with the snapshot, so they have an ETag. */
const STATIC_ENDPOINTS = [
  registerStopsEndpoint,
  registerStopEndpoint,
  registerRouteStopsEndpoint,
  registerPlacesEndpoint,
  registerMapStyleEndpoint,
  registerMapTilesEndpoint,
  registerMapFontsEndpoint,
  registerMapRailwaysEndpoint,
];

/** Omits the URL and the error's message, since either can contain a rider's stop or search text. */
function logDefect(logger: Logger, error: Error, request: FastifyRequest): void {
  const stack = error.stack?.replace(error.message, '');
  logger.error({ route: request.routeOptions.url, errorName: error.name, stack }, 'Request failed');
}

export async function createHttpServer(options: HttpServerOptions): Promise<ApiServer> {
  function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const failure = findExpectedFailure(error);
    if (!failure) logDefect(options.logger, error, request);
    sendFailure(reply, failure ?? INTERNAL_FAILURE);
  }

  const server: ApiServer = Fastify({
    // Fastify's own log lines contain URLs and client addresses.
    logger: false,
    trustProxy: options.trustedProxies,
    return503OnClosing: false,
    http: { maxHeaderSize: MAX_HEADER_BYTES },
    routerOptions: { maxParamLength: MAX_HEADER_BYTES, ignoreTrailingSlash: true },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) =>
    sendFailure(reply, {
      statusCode: 404,
      code: 'unknown_endpoint',
      message: 'Unknown endpoint; /openapi.json lists them',
    }),
  );
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  });

  await server.register(rateLimit, {
    max: options.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { statusCode, max }) =>
      Object.assign(new Error(`The limit of ${max} requests per minute is exceeded`), { statusCode }),
  });
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await registerOpenApiEndpoint(server);
  registerMetricsEndpoint(server, options.metricsRegistry);
  for (const registerEndpoint of LIVE_ENDPOINTS) registerEndpoint(server, options.getServices);
  await server.register(async (scope) => {
    await scope.register(etag, { weak: true });
    for (const registerEndpoint of STATIC_ENDPOINTS) registerEndpoint(scope, options.getServices);
  });
  return server;
}
