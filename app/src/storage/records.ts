/** What the rider stores on the phone. Each schema must accept all that a released version has written. */
import { coordinateSchema, LANGUAGES, stopSchema, transitModeSchema } from '@transit/core';
import { z } from 'zod';

const stopSummaryFieldsSchema = stopSchema.pick({
  id: true,
  localName: true,
  nameNl: true,
  nameFr: true,
  nameEn: true,
  municipality: true,
  lat: true,
  lon: true,
  modes: true,
  operatorIds: true,
});

/** Enough of a stop to show it offline and to find it again when its id changes. */
export type StopSummary = z.infer<typeof stopSummaryFieldsSchema>;

/** Callers store whole stops, whose other fields pass through unchecked. */
export const stopSummarySchema: z.ZodType<StopSummary> = stopSummaryFieldsSchema.loose();

export const placeEndpointSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('stop'), stop: stopSummarySchema }),
  z.object({
    type: z.literal('address'),
    name: z.string(),
    municipality: z.string().nullable(),
    ...coordinateSchema.shape,
  }),
]);
export type PlaceEndpoint = z.infer<typeof placeEndpointSchema>;

/** `currentLocation` has no coordinates, so that the position is never stored. */
export const journeyEndpointSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('currentLocation') }),
  placeEndpointSchema,
]);
export type JourneyEndpoint = z.infer<typeof journeyEndpointSchema>;

/** A line is an operator and a short name, because De Lijn and NMBS have several route ids per line. */
export const departureFilterSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('mode'), mode: transitModeSchema }),
  z.object({ type: z.literal('route'), operatorId: z.string(), shortName: z.string() }),
  z.object({ type: z.literal('memberStop'), stopId: z.string() }),
]);
export type DepartureFilter = z.infer<typeof departureFilterSchema>;

export interface LabelledRecord {
  id: string;
  label: string;
  /** Epoch milliseconds. */
  createdAt: number;
  sortIndex: number;
}

export interface FavouriteStop extends LabelledRecord {
  stop: StopSummary;
  filter: DepartureFilter | null;
}

export interface SavedRoute extends LabelledRecord {
  origin: JourneyEndpoint;
  destination: JourneyEndpoint;
}

export const rideStateSchema = z.enum([
  'idle',
  'following',
  'approaching',
  'alerted',
  'arrived',
  'lost',
  'ended',
]);

export interface RideFollow {
  id: string;
  tripId: string;
  alightStopId: string;
  state: z.infer<typeof rideStateSchema>;
  /** Epoch milliseconds, like `startedAt`. */
  notifiedAt: number | null;
  startedAt: number;
  /** JSON from which the ride's state machine resumes. */
  context: unknown;
}

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  dimEstimated: z.boolean(),
  walkSpeedMps: z.number(),
  isArrivalReminderEnabled: z.boolean(),
  /** Epoch milliseconds of the last complete check of the stop cache. */
  lastStaticRefresh: z.number().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;
