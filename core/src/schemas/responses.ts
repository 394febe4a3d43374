import { z } from 'zod';
import { alertSchema } from './alert';
import { departureSchema } from './departure';
import { emptyReasonSchema, itinerarySchema } from './itinerary';
import { attributionSchema, feedStatusSchema, operatorSchema } from './operator';
import { placeSchema } from './place';
import {
  encodedPolylineSchema,
  epochSecSchema,
  isoTimeSchema,
  serviceDateSchema,
  stopSequenceSchema,
} from './primitives';
import { routeSchema } from './route';
import { stopSchema } from './stop';
import { progressSourceSchema, stopTimeSchema, tripSchema } from './trip';
import { vehiclePositionSchema } from './vehicle';

const stops = z.array(stopSchema);
const routes = z.array(routeSchema);
const alerts = z.array(alertSchema);

const liveResponseSchema = z.object({
  serverTime: isoTimeSchema,
  unavailableOperatorIds: z
    .array(z.string())
    .describe('Operators relevant to this response whose live feed is down'),
});
export type LiveResponse = z.infer<typeof liveResponseSchema>;

export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const stopsResponseSchema = z.object({ stops });
export type StopsResponse = z.infer<typeof stopsResponseSchema>;

export const stopResponseSchema = z.object({ stop: stopSchema, members: stops, routes });
export type StopResponse = z.infer<typeof stopResponseSchema>;

export const departuresResponseSchema = liveResponseSchema.extend({
  departures: z.array(departureSchema),
  nextDeparture: departureSchema.nullable(),
  alerts,
  routes,
  stops: stops.describe('The requested stop and the member stops of the departures'),
});
export type DeparturesResponse = z.infer<typeof departuresResponseSchema>;

const tripDetailsSchema = z.object({
  trip: tripSchema,
  stopTimes: z.array(stopTimeSchema),
  shape: encodedPolylineSchema.nullable(),
  vehicle: vehiclePositionSchema.nullable(),
  realtimeTimestamp: epochSecSchema.nullable(),
  lastDepartedStopSequence: stopSequenceSchema.nullable(),
  progressSource: progressSourceSchema,
});
export type TripDetails = z.infer<typeof tripDetailsSchema>;

export const tripResponseSchema = liveResponseSchema.extend({
  ...tripDetailsSchema.shape,
  continuations: z
    .array(tripDetailsSchema)
    .default([])
    .describe('The trips that the vehicle runs next with riders aboard, in order'),
  alerts,
  routes,
  stops,
});
export type TripResponse = z.infer<typeof tripResponseSchema>;

export const vehiclesResponseSchema = liveResponseSchema.extend({
  vehicles: z.array(vehiclePositionSchema),
  routes,
});
export type VehiclesResponse = z.infer<typeof vehiclesResponseSchema>;

export const alertsResponseSchema = liveResponseSchema.extend({
  alerts,
  nextCursor: z.string().nullable(),
  routes,
  stops,
});
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;

export const planResponseSchema = liveResponseSchema.extend({
  itineraries: z.array(itinerarySchema),
  earlierCursor: z.string().nullable(),
  laterCursor: z.string().nullable(),
  emptyReason: emptyReasonSchema.nullable(),
  firstMorningItinerary: itinerarySchema.nullable(),
  alerts,
  routes,
  stops,
});
export type PlanResponse = z.infer<typeof planResponseSchema>;

export const itineraryResponseSchema = liveResponseSchema.extend({
  itinerary: itinerarySchema,
  alerts,
  routes,
  stops,
});
export type ItineraryResponse = z.infer<typeof itineraryResponseSchema>;

export const placesResponseSchema = z.object({
  places: z.array(placeSchema),
  routes: routes.default([]),
  stops,
});
export type PlacesResponse = z.infer<typeof placesResponseSchema>;

export const operatorsResponseSchema = z.object({
  serverTime: isoTimeSchema,
  operators: z.array(operatorSchema),
  attributions: z.array(attributionSchema),
  snapshotVersion: z.string(),
  importedAt: isoTimeSchema,
  firstServiceDate: serviceDateSchema,
  lastServiceDate: serviceDateSchema,
});
export type OperatorsResponse = z.infer<typeof operatorsResponseSchema>;

export const healthResponseSchema = z.object({
  status: z.literal('ok'),
  serverTime: isoTimeSchema,
  snapshotVersion: z.string(),
  feeds: z.array(feedStatusSchema),
});
export type HealthResponse = z.infer<typeof healthResponseSchema>;
