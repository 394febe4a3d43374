import { z } from 'zod';
import {
  coordinateSchema,
  encodedPolylineSchema,
  headsignsSchema,
  isoTimeSchema,
  serviceDateSchema,
  stopSequenceSchema,
  stopTimeStatusSchema,
  transitModeSchema,
} from './primitives';
import { stopTimeSchema } from './trip';

const transferStatusSchema = z.enum(['feasible', 'tight', 'at_risk']);
export type TransferStatus = z.infer<typeof transferStatusSchema>;

const fallbackDepartureSchema = z.object({
  tripId: z.string(),
  routeId: z.string(),
  stopId: z.string(),
  depart: isoTimeSchema,
  arriveAt: isoTimeSchema.describe('Arrival at the destination of the itinerary'),
});
export type FallbackDeparture = z.infer<typeof fallbackDepartureSchema>;

const baseLegSchema = z.object({
  from: coordinateSchema,
  to: coordinateSchema,
  depart: isoTimeSchema.describe('Live time'),
  arrive: isoTimeSchema.describe('Live time'),
  scheduledDepart: isoTimeSchema,
  scheduledArrive: isoTimeSchema,
  geometry: encodedPolylineSchema.nullable().describe('Encoded polyline; only /itinerary fills it'),
});

const transitLegSchema = baseLegSchema.extend({
  mode: transitModeSchema,
  fromStopId: z.string(),
  toStopId: z.string(),
  tripId: z.string(),
  routeId: z.string(),
  serviceDate: serviceDateSchema,
  fromStopSequence: stopSequenceSchema,
  toStopSequence: stopSequenceSchema,
  status: stopTimeStatusSchema.describe('skipped: the boarding or the alighting stop is not served'),
  isInSeatTransfer: z.boolean().describe('The vehicle of the previous leg continues as this trip'),
  tripShortName: z.string().nullable(),
  ...headsignsSchema.shape,
  departureDelaySec: z.int().nullable(),
  arrivalDelaySec: z.int().nullable(),
  fromPlatformCode: z.string().nullable(),
  toPlatformCode: z.string().nullable(),
  scheduledFromPlatformCode: z.string().nullable(),
  scheduledToPlatformCode: z.string().nullable(),
  intermediateStopTimes: z.array(stopTimeSchema).nullable().describe('Only /itinerary fills it'),
  alertIds: z.array(z.string()),
  walkMeters: z.null(),
  walkSec: z.null(),
  transferStatus: z.null(),
  slackSec: z.null(),
  fallbackDeparture: z.null(),
});
export type TransitLeg = z.infer<typeof transitLegSchema>;

/** Accepts an omitted key, because a ride that the phone has saved can lack it. */
const absentSchema = z.null().default(null);

const walkLegSchema = baseLegSchema.extend({
  mode: z.literal('walk'),
  fromStopId: z.string().nullable(),
  toStopId: z.string().nullable(),
  walkMeters: z.int(),
  walkSec: z.int().describe('Includes the 2 minutes for changing stations'),
  transferStatus: transferStatusSchema.nullable().describe('null for access and egress'),
  slackSec: z.int().nullable(),
  fallbackDeparture: fallbackDepartureSchema
    .nullable()
    .describe('On a transfer, null means no later connection tonight'),
  tripId: z.null(),
  routeId: z.null(),
  serviceDate: z.null(),
  fromStopSequence: z.null(),
  toStopSequence: z.null(),
  status: z.null(),
  isInSeatTransfer: z.literal(false),
  tripShortName: absentSchema,
  headsign: absentSchema,
  headsignNl: absentSchema,
  headsignFr: absentSchema,
  departureDelaySec: absentSchema,
  arrivalDelaySec: absentSchema,
  fromPlatformCode: absentSchema,
  toPlatformCode: absentSchema,
  scheduledFromPlatformCode: absentSchema,
  scheduledToPlatformCode: absentSchema,
  intermediateStopTimes: absentSchema,
  alertIds: absentSchema,
});
export type WalkLeg = z.infer<typeof walkLegSchema>;

/** The values that a walk leg has for the fields of a transit leg. */
export const ABSENT_TRANSIT_FIELDS = {
  tripId: null,
  routeId: null,
  serviceDate: null,
  fromStopSequence: null,
  toStopSequence: null,
  status: null,
  isInSeatTransfer: false,
  tripShortName: null,
  headsign: null,
  headsignNl: null,
  headsignFr: null,
  departureDelaySec: null,
  arrivalDelaySec: null,
  fromPlatformCode: null,
  toPlatformCode: null,
  scheduledFromPlatformCode: null,
  scheduledToPlatformCode: null,
  intermediateStopTimes: null,
  alertIds: null,
} satisfies Partial<WalkLeg>;

export type Leg = TransitLeg | WalkLeg;

export const itinerarySchema = z.object({
  id: z.string(),
  legs: z.array(z.discriminatedUnion('mode', [transitLegSchema, walkLegSchema])),
  departAt: isoTimeSchema,
  arriveAt: isoTimeSchema,
  transfers: z.int(),
  isLastConnection: z.boolean(),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

export const emptyReasonSchema = z.enum([
  'same_origin_and_destination',
  'outside_timetable',
  'no_stop_near_origin',
  'no_stop_near_destination',
  'no_connection_tonight',
  'no_route',
]);
export type EmptyReason = z.infer<typeof emptyReasonSchema>;
