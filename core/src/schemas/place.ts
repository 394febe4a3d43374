import { z } from 'zod';
import { coordinateSchema } from './primitives';

export const placeSchema = z.object({
  type: z.enum(['stop', 'street', 'address']),
  name: z.string(),
  municipality: z.string().nullable(),
  postcode: z.string().nullable(),
  ...coordinateSchema.shape,
  stopId: z.string().nullable(),
  routeIds: z
    .array(z.string())
    .default([])
    .describe('One route for each line that serves the stop, busiest first'),
  unknownHouseNumber: z
    .string()
    .nullable()
    .default(null)
    .describe('The house number of the query, if the address data of this street lacks it'),
  matchedAlias: z
    .string()
    .nullable()
    .describe('The other name that the query matched, such as Gand-Dampoort'),
  isMunicipality: z.boolean().describe('An address that stands for the centre of a municipality or postcode'),
});
export type Place = z.infer<typeof placeSchema>;
