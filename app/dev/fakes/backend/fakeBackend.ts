import {
  alertsQuerySchema,
  areaQuerySchema,
  departuresQuerySchema,
  getEpochSec,
  itineraryQuerySchema,
  languageSchema,
  placesQuerySchema,
  planQuerySchema,
  routeStopsQuerySchema,
  tripQuerySchema,
  type Clock,
} from '@transit/core';
import type { ReadableAtom } from 'nanostores';
import type { BackendConnection } from '../../../src/services/appServices';
import type { BackendData } from '../../fixtures/backendData';
import { createFakePlaceSearch } from './fakePlaceSearch';
import { FixtureResponses } from './fixtureResponses';

export const FAKE_API_BASE_URL = 'https://backend.invalid';

const PATH_PATTERNS = [
  ['stops', /^\/stops$/],
  ['stop', /^\/stops\/[^/]+$/],
  ['departures', /^\/stops\/[^/]+\/departures$/],
  ['routeStops', /^\/routes\/stops$/],
  ['trip', /^\/trips\/[^/]+$/],
  ['vehicles', /^\/vehicles$/],
  ['alerts', /^\/alerts$/],
  ['plan', /^\/plan$/],
  ['itinerary', /^\/itinerary$/],
  ['places', /^\/places$/],
  ['operators', /^\/operators$/],
] as const;
type Endpoint = (typeof PATH_PATTERNS)[number][0];
const ENDPOINTS = PATH_PATTERNS.map(([endpoint]) => endpoint);

type Failure = 'noResponse' | 'serverError' | 'notFound' | 'captivePortal' | 'malformedBody';

function findEndpoint({ pathname }: URL): Endpoint | undefined {
  return PATH_PATTERNS.find(([, pattern]) => pattern.test(pathname))?.[0];
}

function createErrorResponse(status: number, code: string): Response {
  return Response.json({ error: { code, message: code } }, { status });
}

function createFailureResponse(failure: Failure, signal: AbortSignal): Response | Promise<Response> {
  switch (failure) {
    case 'noResponse':
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    case 'serverError':
      return createErrorResponse(500, 'internal_error');
    case 'notFound':
      return createErrorResponse(404, 'not_found');
    case 'captivePortal':
      return new Response('<html><body>Sign in to this network</body></html>');
    case 'malformedBody':
      return Response.json({ serverTime: 0 });
  }
}

/** Serves `data` behind `fetch`, so that the app's real client, validation and retries run. */
export class FakeBackend {
  readonly requests: URL[] = [];
  private readonly failuresByEndpoint = new Map<Endpoint, Failure | null>();

  constructor(
    readonly data: BackendData,
    private readonly clock: Clock,
    private readonly isOnline: ReadableAtom<boolean>,
  ) {}

  readonly fetch: BackendConnection['fetch'] = async (urlText, { signal }) => {
    const url = new URL(urlText);
    this.requests.push(url);
    const endpoint = findEndpoint(url);
    if (!endpoint || !this.isOnline.get()) throw new TypeError('Network request failed');

    const failure = this.failuresByEndpoint.get(endpoint);
    if (failure) return createFailureResponse(failure, signal);
    const body = await this.findBody(endpoint, url, signal);
    return body ? Response.json(body) : createFailureResponse('notFound', signal);
  };

  /** Without `endpoints` it applies to all. null ends the failure. */
  setFailure(failure: Failure | null, ...endpoints: Endpoint[]): void {
    for (const endpoint of endpoints.length > 0 ? endpoints : ENDPOINTS)
      this.failuresByEndpoint.set(endpoint, failure);
  }

  getRequests(endpoint: Endpoint): URL[] {
    return this.requests.filter((url) => findEndpoint(url) === endpoint);
  }

  private async findBody(endpoint: Endpoint, url: URL, signal: AbortSignal): Promise<object | undefined> {
    const responses = new FixtureResponses(this.data, getEpochSec(this.clock));
    const query = Object.fromEntries(url.searchParams);
    const id = decodeURIComponent(url.pathname.split('/')[2] ?? '');

    switch (endpoint) {
      case 'stops':
        return responses.getStops(areaQuerySchema.parse(query));
      case 'stop':
        return responses.findStop(id);
      case 'departures':
        return responses.findDepartures(id, departuresQuerySchema.parse(query));
      case 'routeStops':
        return responses.getRouteStops(routeStopsQuerySchema.parse(query));
      case 'trip':
        return responses.findTrip(id, tripQuerySchema.parse(query));
      case 'vehicles':
        return responses.getVehicles(areaQuerySchema.parse(query));
      case 'alerts':
        return responses.getAlerts(alertsQuerySchema.parse(query));
      case 'plan':
        return responses.findPlan(planQuerySchema.parse(query));
      case 'itinerary':
        return responses.findItinerary(itineraryQuerySchema.parse(query));
      case 'places':
        return createFakePlaceSearch(this.data).searchPlaces(
          placesQuerySchema.parse(query).q,
          languageSchema.parse(query.lang),
          signal,
        );
      case 'operators':
        return responses.getOperators();
    }
  }
}
