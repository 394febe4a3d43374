import { z } from 'zod';
import {
  headsignsSchema,
  isoTimeSchema,
  serviceDateSchema,
  stopSequenceSchema,
  stopTimeStatusSchema,
  wheelchairAccessSchema,
} from './primitives';

export const tripSchema = z.object({
  id: z.string(),
  serviceDate: serviceDateSchema,
  routeId: z.string(),
  tripShortName: z.string().nullable(),
  ...headsignsSchema.shape,
  status: stopTimeStatusSchema.exclude(['skipped']),
  wheelchairAccessible: wheelchairAccessSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const stopTimeSchema = z.object({
  stopId: z.string().describe('The member stop'),
  stopSequence: stopSequenceSchema,
  scheduledArrival: isoTimeSchema,
  scheduledDeparture: isoTimeSchema,
  arrivalDelaySec: z.int().nullable(),
  departureDelaySec: z.int().nullable(),
  status: stopTimeStatusSchema,
  platformCode: z.string().nullable(),
  scheduledPlatformCode: z.string().nullable(),
  canBoard: z.boolean(),
  canAlight: z.boolean(),
});
export type StopTime = z.infer<typeof stopTimeSchema>;

export const progressSourceSchema = z.enum(['reported', 'live', 'scheduled']);
export type ProgressSource = z.infer<typeof progressSourceSchema>;
