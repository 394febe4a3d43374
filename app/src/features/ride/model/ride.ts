import { itineraryResponseSchema, tripResponseSchema } from '@transit/core';
import { z } from 'zod';
import { journeyEndpointSchema, type RideFollow } from '../../../storage/records';

const rideLegSchema = z.object({
  /** The latest response, or the latest one with live data if the trip has since lost it. */
  response: tripResponseSchema,
  respondedAtSec: z.number(),
  /** The newest feed timestamp and when it first arrived. null while the trip has never had live data. */
  feedUpdate: z.object({ timestampSec: z.number(), receivedAtSec: z.number() }).nullable(),
  boardStopSequence: z.number(),
  alightStopSequence: z.number(),
  /** The vehicle of the previous leg continues as this trip. */
  isInSeatTransfer: z.boolean(),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

/** The context of the state machine. It is stored as JSON, and its instants are server time. */
export const rideSchema = z.object({
  id: z.string(),
  legs: z.array(rideLegSchema),
  legIndex: z.int(),
  /** null for a ride that was started from a vehicle, or whose stop the rider has changed. */
  itineraryResponse: itineraryResponseSchema.nullable(),
  /** Where a new plan leads. null means the alighting stop. */
  destination: journeyEndpointSchema.nullable(),
  isReminderEnabled: z.boolean(),
  /** The id comes from `getNotificationId`. */
  sentAtSecById: z.record(z.string(), z.number()),
  startedAtSec: z.number(),
  arrivedAtSec: z.number().nullable(),
  /** Timeouts are measured up to this instant, so that a resumed app polls before it declares a ride lost. */
  polledAtSec: z.number(),
});
export type Ride = z.infer<typeof rideSchema>;

/** What the rider chose to follow. */
export type RidePlan = Pick<Ride, 'legs' | 'itineraryResponse' | 'destination'>;

export interface RideSnapshot {
  state: RideFollow['state'];
  ride: Ride;
}

export function isTravelling({ state }: RideSnapshot): boolean {
  return state !== 'arrived' && state !== 'ended';
}

export function getLeg(ride: Ride, legIndex: number = ride.legIndex): RideLeg {
  const leg = ride.legs[legIndex];
  if (!leg) throw new Error(`legIndex ${legIndex} is outside the ride's ${ride.legs.length} legs`);
  return leg;
}

export function isLegCancelled(leg: RideLeg): boolean {
  return leg.response.trip.status === 'cancelled';
}

function isStopSkipped({ response }: RideLeg, stopSequence: number): boolean {
  return response.stopTimes.some(
    (stopTime) => stopTime.stopSequence === stopSequence && stopTime.status === 'skipped',
  );
}

/** False where live data shows that the vehicle of the previous leg does not continue as planned. */
export function startsWithInSeatTransfer(leg: RideLeg): boolean {
  return leg.isInSeatTransfer && !isLegCancelled(leg) && !isStopSkipped(leg, leg.boardStopSequence);
}

export function hasInSeatTransfer(leg: RideLeg, nextLeg: RideLeg): boolean {
  return startsWithInSeatTransfer(nextLeg) && !isStopSkipped(leg, leg.alightStopSequence);
}

export function endsWithInSeatTransfer(ride: Ride, legIndex: number): boolean {
  const nextLeg = ride.legs[legIndex + 1];
  return nextLeg !== undefined && hasInSeatTransfer(getLeg(ride, legIndex), nextLeg);
}

/** Returns the leg at whose end the rider leaves the current vehicle. */
export function getAlightingLegIndex(ride: Ride): number {
  let legIndex = ride.legIndex;
  while (endsWithInSeatTransfer(ride, legIndex)) legIndex += 1;
  return legIndex;
}

export function listRemainingLegIndexes(ride: Ride): number[] {
  return ride.legs.map((_leg, legIndex) => legIndex).slice(ride.legIndex);
}
