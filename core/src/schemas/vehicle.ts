import { z } from 'zod';
import { coordinateSchema, epochSecSchema, serviceDateSchema } from './primitives';

const positionSourceSchema = z.enum(['reported', 'estimated']);
export type PositionSource = z.infer<typeof positionSourceSchema>;

export const vehiclePositionSchema = z.object({
  vehicleId: z.string().describe('Stable for one trip instance'),
  tripId: z.string(),
  serviceDate: serviceDateSchema,
  routeId: z.string(),
  ...coordinateSchema.shape,
  bearing: z.number().nullable().describe('Degrees clockwise from north'),
  timestamp: epochSecSchema,
  positionSource: positionSourceSchema,
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;
