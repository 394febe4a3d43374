/** The planner's own form of an itinerary with at least one ride. All times are live epoch seconds. */
import { getTransferStatus, type TransferStatus } from '@transit/core';
import type { LiveStopTime, LiveTrip } from '../../realtime/liveTrips/liveTrip';
import type { WalkEndpoint } from '../../streets/walkNetwork';
import type { WalkLength } from '../network/walkLength';

export interface Ride {
  trip: LiveTrip;
  /** Indexes into `trip.stopTimes`. */
  boardIndex: number;
  alightIndex: number;
  /** The vehicle of the previous ride continues as this trip. */
  isInSeatTransfer: boolean;
}

/** The walk between a stop and the origin or the destination. */
export interface EndpointWalk extends WalkLength {
  /** For a stop group, its nearest member. */
  endpoint: WalkEndpoint;
}

export interface Transfer extends WalkLength {
  fromRide: Ride;
  toRide: Ride;
  slackSec: number;
  /** By `transfer_type` 3. */
  isForbidden: boolean;
}

export interface Journey {
  departureSec: number;
  arrivalSec: number;
  access: EndpointWalk;
  rides: Ride[];
  transfers: Transfer[];
  egress: EndpointWalk;
}

export function getBoarding({ trip, boardIndex }: Ride): LiveStopTime {
  return trip.stopTimes[boardIndex];
}

export function getAlighting({ trip, alightIndex }: Ride): LiveStopTime {
  return trip.stopTimes[alightIndex];
}

/** Returns the stop times from boarding to alighting, which can include passing points. */
export function getRideStopTimes({ trip, boardIndex, alightIndex }: Ride): LiveStopTime[] {
  return trip.stopTimes.slice(boardIndex, alightIndex + 1);
}

export function getDurationSec({ departureSec, arrivalSec }: Journey): number {
  return arrivalSec - departureSec;
}

export function getWalkMeters({ access, transfers, egress }: Journey): number {
  return [access, ...transfers, egress].reduce((sum, { distanceMeters }) => sum + distanceMeters, 0);
}

export function getWalkDurationSec({ access, transfers, egress }: Journey): number {
  return [access, ...transfers, egress].reduce((sum, { durationSec }) => sum + durationSec, 0);
}

/** A direct journey is feasible. */
export function getWorstTransferStatus({ transfers }: Journey): TransferStatus {
  return getTransferStatus(transfers.reduce((minSec, { slackSec }) => Math.min(minSec, slackSec), Infinity));
}

export function isAtRisk(journey: Journey): boolean {
  return getWorstTransferStatus(journey) === 'at_risk';
}

/** A platform change can put a transfer under a prohibition that the router did not apply. */
export function hasForbiddenTransfer({ transfers }: Journey): boolean {
  return transfers.some(({ isForbidden }) => isForbidden);
}
