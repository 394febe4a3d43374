import { idParameterSchema, planQuerySchema, transitModeSchema } from '@transit/core';
import { z } from 'zod';
import { MAX_RIDE_COUNT } from '../journeys/plannerResources';
import { rideReferenceSchema } from '../journeys/rideReference';
import { decodeToken, encodeToken, tokenTimeSchema } from './token';

/** Allows for in-seat transfers, which the router does not count. */
const MAX_RIDE_REFERENCE_COUNT = 2 * MAX_RIDE_COUNT;

const endpointSchema = z.union([
  z.object({ stopId: idParameterSchema }),
  z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
]);

const requestSchema = z.object({
  from: endpointSchema,
  to: endpointSchema,
  modes: z.array(transitModeSchema).optional(),
  walkSpeedMps: planQuerySchema.shape.walkSpeedMps,
});

const itineraryReferenceSchema = z.union([
  requestSchema.extend({
    rides: z.array(rideReferenceSchema).min(1).max(MAX_RIDE_REFERENCE_COUNT),
    isLastConnection: z.boolean(),
  }),
  requestSchema.extend({ walkDepartureSec: tokenTimeSchema }),
]);

/** Everything that rebuilds an itinerary, in public ids only. */
export type ItineraryReference = z.infer<typeof itineraryReferenceSchema>;

export function encodeItineraryId(reference: ItineraryReference): string {
  return encodeToken(reference);
}

export function decodeItineraryId(id: string): ItineraryReference {
  return decodeToken('id', id, itineraryReferenceSchema);
}
