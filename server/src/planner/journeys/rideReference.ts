/** A ride in public ids, which outlive a realtime state and a snapshot. */
import { idParameterSchema, serviceDateSchema } from '@transit/core';
import { z } from 'zod';
import { getTripId, type LiveStopTime, type LiveTrip } from '../../realtime/liveTrips/liveTrip';
import { inheritDelay } from '../../realtime/liveTrips/throughTrip';
import { findLiveTrip } from '../../realtime/liveTrips/tripLookup';
import type { Timetable } from '../../timetable/timetable';
import { SCHEDULED_STATE } from '../network/layerCache';
import { getAlighting, getBoarding, type Ride } from './journey';
import type { PlannerContext } from './journeyContext';

const stopTimeReferenceSchema = z.tuple([idParameterSchema, z.number()]);

type StopTimeReference = [stopId: string, stopSequence: number];

export type RideReference = [
  tripId: string,
  serviceDate: string,
  boarding: StopTimeReference,
  alighting: StopTimeReference,
  isInSeatTransfer: boolean,
];

export const rideReferenceSchema: z.ZodType<RideReference> = z.tuple([
  idParameterSchema,
  serviceDateSchema,
  stopTimeReferenceSchema,
  stopTimeReferenceSchema,
  z.boolean(),
]);

function getStopTimeReference({ stops }: Timetable, stopTime: LiveStopTime): StopTimeReference {
  return [stops.getId(stopTime.scheduledStopIndex), stopTime.stopSequence];
}

export function getRideReference(timetable: Timetable, ride: Ride): RideReference {
  return [
    getTripId(timetable, ride.trip),
    ride.trip.serviceDay.serviceDate,
    getStopTimeReference(timetable, getBoarding(ride)),
    getStopTimeReference(timetable, getAlighting(ride)),
    ride.isInSeatTransfer,
  ];
}

/** A deleted trip is hidden everywhere else, but a rider who planned on it must see that it is cancelled. */
function findPlannedTrip(context: PlannerContext, tripId: string, serviceDate: string): LiveTrip | undefined {
  const liveTrip = findLiveTrip(context, tripId, serviceDate);
  if (liveTrip) return liveTrip;

  const trip = findLiveTrip({ ...context, realtime: SCHEDULED_STATE }, tripId, serviceDate);
  const status = 'cancelled';
  return trip && { ...trip, status, stopTimes: trip.stopTimes.map((stopTime) => ({ ...stopTime, status })) };
}

/** A new timetable can change a call's platform or stop sequence, so the stop group identifies it. */
function findStopTimeIndex(
  { stops }: Timetable,
  { stopTimes }: LiveTrip,
  [stopId, stopSequence]: StopTimeReference,
): number | undefined {
  const stopIndex = stops.findIndex(stopId);
  if (stopIndex === undefined) return undefined;
  const getSequenceOffset = (index: number): number => Math.abs(stopTimes[index].stopSequence - stopSequence);
  return [...stopTimes.keys()]
    .filter(
      (index) => stops.getGroupIndex(stopTimes[index].scheduledStopIndex) === stops.getGroupIndex(stopIndex),
    )
    .sort((first, second) => getSequenceOffset(first) - getSequenceOffset(second))
    .at(0);
}

function findRide(context: PlannerContext, reference: RideReference, previousRide?: Ride): Ride | undefined {
  const [tripId, serviceDate, boarding, alighting, isInSeatTransfer] = reference;
  const trip = findPlannedTrip(context, tripId, serviceDate);
  if (!trip) return undefined;
  const boardIndex = findStopTimeIndex(context.timetable, trip, boarding);
  const alightIndex = findStopTimeIndex(context.timetable, trip, alighting);
  if (boardIndex === undefined || alightIndex === undefined || boardIndex >= alightIndex) return undefined;

  return isInSeatTransfer && previousRide
    ? { trip: inheritDelay(previousRide.trip, trip), boardIndex, alightIndex, isInSeatTransfer }
    : { trip, boardIndex, alightIndex, isInSeatTransfer: false };
}

/** Returns the rides on the times of `context`, or undefined when a trip or one of its calls no longer exists. */
export function findRides(context: PlannerContext, references: readonly RideReference[]): Ride[] | undefined {
  const rides: Ride[] = [];
  for (const reference of references) {
    const ride = findRide(context, reference, rides.at(-1));
    if (!ride) return undefined;
    rides.push(ride);
  }
  return rides;
}
