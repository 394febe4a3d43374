import { z } from 'zod';
import { DEFAULT_WALK_SPEED_MPS } from '../transfer';
import {
  boundsParameterSchema,
  idListParameterSchema,
  idParameterSchema,
  modesParameterSchema,
  planEndpointParameterSchema,
  timeParameterSchema,
} from './parameters';
import { languageSchema, serviceDateSchema } from './primitives';

export const MAX_SEARCH_TEXT_LENGTH = 200;

const cursorSchema = z.string().min(1).max(500);

export const idPathSchema = z.object({ id: idParameterSchema });

export const areaQuerySchema = z.object({
  bbox: boundsParameterSchema,
  modes: modesParameterSchema.optional(),
});
export type AreaQuery = z.infer<typeof areaQuerySchema>;

export const routeStopsQuerySchema = z.object({ routeIds: idListParameterSchema });
export type RouteStopsQuery = z.infer<typeof routeStopsQuerySchema>;

export const departuresQuerySchema = z.object({
  time: timeParameterSchema.optional(),
  limit: z.coerce.number().int().min(1).max(2000).optional(),
  lang: languageSchema.optional(),
});
export type DeparturesQuery = z.infer<typeof departuresQuerySchema>;

export const tripQuerySchema = z.object({
  serviceDate: serviceDateSchema.optional().describe('Default: the trip instance nearest to now'),
  lang: languageSchema.optional(),
});
export type TripQuery = z.infer<typeof tripQuerySchema>;

export const alertsQuerySchema = z.object({
  lang: languageSchema.optional(),
  operatorId: idParameterSchema.optional(),
  bbox: boundsParameterSchema.optional(),
  stopIds: idListParameterSchema.optional(),
  cursor: cursorSchema.optional(),
});
export type AlertsQuery = z.infer<typeof alertsQuerySchema>;

export const planQuerySchema = z.object({
  from: planEndpointParameterSchema,
  to: planEndpointParameterSchema,
  time: timeParameterSchema.optional(),
  arriveBy: z.stringbool().default(false),
  lastConnections: z.stringbool().default(false),
  modes: modesParameterSchema.optional(),
  walkSpeedMps: z.coerce.number().min(0.5).max(2.5).default(DEFAULT_WALK_SPEED_MPS),
  cursor: cursorSchema.optional(),
  lang: languageSchema.optional(),
});
export type PlanQuery = z.infer<typeof planQuerySchema>;

export const itineraryQuerySchema = z.object({
  id: z.string().min(1).max(4000),
  lang: languageSchema.optional(),
});
export type ItineraryQuery = z.infer<typeof itineraryQuerySchema>;

export const placesQuerySchema = z.object({
  q: z.string().max(MAX_SEARCH_TEXT_LENGTH),
  lang: z.enum([...languageSchema.options, 'de']).optional(),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

export const mapStyleQuerySchema = z.object({
  theme: z.enum(['light', 'dark']).default('light'),
  lang: languageSchema.optional(),
});
export type MapStyleQuery = z.infer<typeof mapStyleQuerySchema>;
