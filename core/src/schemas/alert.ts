import { z } from 'zod';
import { epochSecSchema } from './primitives';

const translatedTextSchema = z.record(z.string(), z.string()).describe('Plain text by language code');
export type TranslatedText = z.infer<typeof translatedTextSchema>;

/** The values of GTFS Realtime's `Alert.Effect`. */
export const alertEffectSchema = z.enum([
  'NO_SERVICE',
  'REDUCED_SERVICE',
  'SIGNIFICANT_DELAYS',
  'DETOUR',
  'ADDITIONAL_SERVICE',
  'MODIFIED_SERVICE',
  'OTHER_EFFECT',
  'UNKNOWN_EFFECT',
  'STOP_MOVED',
  'NO_EFFECT',
  'ACCESSIBILITY_ISSUE',
]);
export type AlertEffect = z.infer<typeof alertEffectSchema>;

const activePeriodSchema = z.object({
  activeFrom: epochSecSchema.nullable(),
  activeTo: epochSecSchema.nullable(),
});
export type ActivePeriod = z.infer<typeof activePeriodSchema>;

export const alertSchema = z.object({
  id: z.string(),
  operatorIds: z.array(z.string()),
  routeIds: z.array(z.string()),
  stopIds: z.array(z.string()),
  isOperatorWide: z.boolean().describe("On all of an operator's routes, or all those of one route type"),
  header: translatedTextSchema,
  description: translatedTextSchema,
  effect: alertEffectSchema,
  ...activePeriodSchema.shape,
  activePeriods: z
    .array(activePeriodSchema)
    .describe('activeFrom and activeTo repeat the current period, else the next'),
});
export type Alert = z.infer<typeof alertSchema>;
