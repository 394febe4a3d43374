import { z } from 'zod';
import { coordinateSchema, transitModeSchema, wheelchairAccessSchema } from './primitives';

const stopAliasSchema = z.object({ language: z.string(), name: z.string() });
export type StopAlias = z.infer<typeof stopAliasSchema>;

export const stopSchema = z.object({
  id: z.string(),
  operatorId: z.string(),
  operatorIds: z.array(z.string()),
  localName: z.string(),
  nameNl: z.string().nullable(),
  nameFr: z.string().nullable(),
  nameEn: z.string().nullable(),
  aliases: z.array(stopAliasSchema),
  municipality: z.string().nullable(),
  ...coordinateSchema.shape,
  parentStationId: z.string().nullable().describe('null for a stop group'),
  modes: z.array(transitModeSchema),
  wheelchairBoarding: wheelchairAccessSchema,
  platformCode: z.string().nullable(),
  nextStopName: z.string().nullable().describe('Local name of the stop that most trips serve next'),
  nextStopNameNl: z.string().nullable(),
  nextStopNameFr: z.string().nullable(),
  importance: z
    .number()
    .optional()
    .describe('Only for a station in /stops. Search ranks a higher value first'),
});
export type Stop = z.infer<typeof stopSchema>;
