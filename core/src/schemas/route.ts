import { z } from 'zod';
import { transitModeSchema } from './primitives';

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const routeSchema = z.object({
  id: z.string(),
  operatorId: z.string(),
  shortName: z.string(),
  longName: z.string(),
  mode: transitModeSchema,
  color: colorSchema,
  textColor: colorSchema,
});
export type Route = z.infer<typeof routeSchema>;
