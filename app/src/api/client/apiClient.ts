import {
  alertsResponseSchema,
  departuresResponseSchema,
  formatIsoTime,
  itineraryResponseSchema,
  operatorsResponseSchema,
  planResponseSchema,
  stopResponseSchema,
  stopsResponseSchema,
  tripResponseSchema,
  vehiclesResponseSchema,
} from '@transit/core';
import type {
  AlertsResponse,
  BoundingBox,
  DeparturesResponse,
  ItineraryResponse,
  Language,
  OperatorsResponse,
  PlanEndpoint,
  PlanResponse,
  StopResponse,
  StopsResponse,
  TransitMode,
  TripResponse,
  VehiclesResponse,
} from '@transit/core';
import type { ZodType } from 'zod';
import type { BackendConnection } from '../../services/appServices';
import { formatBoundsParameter, formatEndpointParameter } from './positionParameters';
import { requestJson, type JsonRequest, type QueryParameters } from './requestJson';
import type { ServerClock } from './serverClock';

export interface AreaRequest {
  bounds: BoundingBox;
  modes?: readonly TransitMode[];
}

export interface DeparturesRequest {
  stopId: string;
  timeSec?: number;
}

export interface TripRequest {
  tripId: string;
  serviceDate: string;
}

export interface AlertsRequest {
  operatorId?: string;
  bounds?: BoundingBox;
  stopIds?: readonly string[];
  cursor?: string;
}

export interface PlanRequest {
  from: PlanEndpoint;
  to: PlanEndpoint;
  /** Default: now. */
  timeSec?: number;
  arriveBy?: boolean;
  lastConnections?: boolean;
  modes?: readonly TransitMode[];
  walkSpeedMps?: number;
  cursor?: string;
}

function formatTimeParameter(timeSec: number | undefined): string | undefined {
  return timeSec === undefined ? undefined : formatIsoTime(timeSec);
}

export function getAreaParameters({ bounds, modes }: AreaRequest): QueryParameters {
  return { bbox: formatBoundsParameter(bounds), modes };
}

export function getAlertsParameters({ operatorId, bounds, stopIds, cursor }: AlertsRequest): QueryParameters {
  return { operatorId, bbox: bounds && formatBoundsParameter(bounds), stopIds, cursor };
}

export function getPlanParameters(request: PlanRequest): QueryParameters {
  const { arriveBy, lastConnections, modes, walkSpeedMps, cursor } = request;
  const from = formatEndpointParameter(request.from);
  const to = formatEndpointParameter(request.to);
  const time = formatTimeParameter(request.timeSec);
  return { from, to, time, arriveBy, lastConnections, modes, walkSpeedMps, cursor };
}

/** One validated request per method. Retries and polling belong to the query client. */
export class ApiClient {
  constructor(
    private readonly connection: BackendConnection,
    private readonly clock: ServerClock,
  ) {}

  getStops(request: AreaRequest, signal?: AbortSignal): Promise<StopsResponse> {
    return this.getJson(stopsResponseSchema, {
      path: '/stops',
      parameters: getAreaParameters(request),
      signal,
    });
  }

  getStop(stopId: string, signal?: AbortSignal): Promise<StopResponse> {
    return this.getJson(stopResponseSchema, { path: `/stops/${encodeURIComponent(stopId)}`, signal });
  }

  getRouteStops(routeIds: readonly string[], signal?: AbortSignal): Promise<StopsResponse> {
    return this.getJson(stopsResponseSchema, { path: '/routes/stops', parameters: { routeIds }, signal });
  }

  getDepartures(
    request: DeparturesRequest,
    lang: Language,
    signal?: AbortSignal,
  ): Promise<DeparturesResponse> {
    const path = `/stops/${encodeURIComponent(request.stopId)}/departures`;
    const parameters = { time: formatTimeParameter(request.timeSec), lang };
    return this.getLiveJson(departuresResponseSchema, { path, parameters, signal });
  }

  getTrip({ tripId, serviceDate }: TripRequest, lang: Language, signal?: AbortSignal): Promise<TripResponse> {
    const path = `/trips/${encodeURIComponent(tripId)}`;
    return this.getLiveJson(tripResponseSchema, { path, parameters: { serviceDate, lang }, signal });
  }

  getVehicles(request: AreaRequest, signal?: AbortSignal): Promise<VehiclesResponse> {
    const parameters = getAreaParameters(request);
    return this.getLiveJson(vehiclesResponseSchema, { path: '/vehicles', parameters, signal });
  }

  getAlerts(request: AlertsRequest, lang: Language, signal?: AbortSignal): Promise<AlertsResponse> {
    const parameters = { ...getAlertsParameters(request), lang };
    return this.getLiveJson(alertsResponseSchema, { path: '/alerts', parameters, signal });
  }

  getPlan(request: PlanRequest, lang: Language, signal?: AbortSignal): Promise<PlanResponse> {
    const parameters = { ...getPlanParameters(request), lang };
    return this.getLiveJson(planResponseSchema, { path: '/plan', parameters, signal });
  }

  getItinerary(id: string, lang: Language, signal?: AbortSignal): Promise<ItineraryResponse> {
    return this.getLiveJson(itineraryResponseSchema, {
      path: '/itinerary',
      parameters: { id, lang },
      signal,
    });
  }

  getOperators(signal?: AbortSignal): Promise<OperatorsResponse> {
    return this.getLiveJson(operatorsResponseSchema, { path: '/operators', signal });
  }

  private async getJson<Body>(schema: ZodType<Body>, request: JsonRequest): Promise<Body> {
    const { body } = await requestJson(this.connection, request);
    return schema.parse(body);
  }

  private getLiveJson<Body extends { serverTime: string }>(
    schema: ZodType<Body>,
    request: JsonRequest,
  ): Promise<Body> {
    return this.clock.correctOffset(this.getJson(schema, request));
  }
}
