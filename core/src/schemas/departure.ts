import { z } from 'zod';
import {
  headsignsSchema,
  isoTimeSchema,
  serviceDateSchema,
  stopSequenceSchema,
  stopTimeStatusSchema,
} from './primitives';

export const departureSchema = z.object({
  tripId: z.string(),
  serviceDate: serviceDateSchema,
  stopId: z.string().describe('The member stop'),
  stopSequence: stopSequenceSchema,
  routeId: z.string(),
  tripShortName: z.string().nullable(),
  ...headsignsSchema.shape,
  scheduledTime: isoTimeSchema,
  delaySec: z.int().nullable(),
  assumedDelaySec: z
    .int()
    .nullable()
    .describe("For a stop without live data, the delay that the trip's other stops imply"),
  status: stopTimeStatusSchema,
  platformCode: z.string().nullable(),
  scheduledPlatformCode: z.string().nullable(),
});
export type Departure = z.infer<typeof departureSchema>;
