import type { Itinerary, ItineraryQuery, ItineraryResponse, PlanQuery, PlanResponse } from '@transit/core';
import type { QueryContext } from '../realtime/queryContext';
import { UnknownIdError } from '../timetable/queryErrors';
import { decodeCursor } from './itineraries/cursor';
import { decodeItineraryId, type ItineraryReference } from './itineraries/itineraryId';
import type { PlanResult } from './itineraries/planItineraries';
import { resolveEndpoint } from './journeys/endpoint';
import type { JourneyRequest } from './journeys/journeyContext';
import { findOperatorWideAlerts } from './operatorWideAlerts';
import { createResponseParts } from './responseParts';
import type { PlanRequest } from './search/createPlan';

/** Runs the searches, on the calling thread or on others. */
export interface PlannerExecutor {
  planItineraries(context: QueryContext, request: PlanRequest): Promise<PlanResult>;
  findItinerary(context: QueryContext, reference: ItineraryReference): Promise<Itinerary | undefined>;
  prepareLayers?(context: QueryContext): void;
  close(): Promise<void>;
}

function assertStopsExist({ timetable }: QueryContext, { from, to }: JourneyRequest): void {
  for (const endpoint of [from, to]) resolveEndpoint(timetable, endpoint);
}

/** Answers `/plan` and `/itinerary` for one snapshot. Bad input is refused before it reaches the executor. */
export class Planner {
  constructor(private readonly executor: PlannerExecutor) {}

  async getPlan(context: QueryContext, query: PlanQuery): Promise<PlanResponse> {
    assertStopsExist(context, query);
    const cursor = query.cursor === undefined ? undefined : decodeCursor(query.cursor);
    const result = await this.executor.planItineraries(context, { ...query, cursor });
    const itineraries = result.itineraries.concat(result.firstMorningItinerary ?? []);
    const parts = createResponseParts(context, itineraries, query);
    const alerts = [...findOperatorWideAlerts(context, query), ...parts.alerts];
    return { ...result, ...parts, alerts: [...new Map(alerts.map((alert) => [alert.id, alert])).values()] };
  }

  async getItinerary(context: QueryContext, { id, lang }: ItineraryQuery): Promise<ItineraryResponse> {
    const reference = decodeItineraryId(id);
    assertStopsExist(context, reference);
    const itinerary = await this.executor.findItinerary(context, reference);
    if (!itinerary) throw new UnknownIdError('itinerary', id);
    // A new timetable can change what an id would encode, but the client knows the itinerary by this one.
    return {
      itinerary: { ...itinerary, id },
      ...createResponseParts(context, [itinerary], { ...reference, lang }),
    };
  }

  /** Builds the layers of `context` in the background, so that the next search need not. */
  prepareLayers(context: QueryContext): void {
    this.executor.prepareLayers?.(context);
  }

  /** Resolves once the requests in progress have been answered. */
  close(): Promise<void> {
    return this.executor.close();
  }
}
