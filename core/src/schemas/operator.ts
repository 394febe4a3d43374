import { z } from 'zod';

const feedKindSchema = z.enum(['tripUpdates', 'vehiclePositions', 'alerts']);
export type FeedKind = z.infer<typeof feedKindSchema>;

export const feedStatusSchema = z.object({
  operatorId: z.string(),
  kind: feedKindSchema,
  status: z.enum(['up', 'down', 'disabled']).describe('disabled: the server has no key for this feed'),
  ageSec: z.number().nullable(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

export const operatorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  licence: z.string(),
  licenceUrl: z.string(),
  attribution: z.string(),
  hasLivePositions: z.boolean(),
  feeds: z.array(feedStatusSchema),
});
export type Operator = z.infer<typeof operatorSchema>;

export const attributionSchema = z.object({
  id: z.string(),
  text: z.string(),
  licence: z.string(),
  url: z.string(),
});
export type Attribution = z.infer<typeof attributionSchema>;
