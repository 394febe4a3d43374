import type { Alert, Itinerary, ItineraryResponse, Leg, TransferLeg, TransitLeg } from '@transit/core';
import type { PlatformAssignment } from '../../../ui';

/** An itinerary with the routes, stops and alerts to which it refers. */
export type ItineraryData = Pick<ItineraryResponse, 'itinerary' | 'routes' | 'stops' | 'alerts'>;

export function getLegAlerts({ alerts }: ItineraryData, leg: TransitLeg): Alert[] {
  return alerts.filter(({ id }) => leg.alertIds.includes(id));
}

export function getBoardingPlatform(leg: TransitLeg): PlatformAssignment {
  return {
    mode: leg.mode,
    platformCode: leg.fromPlatformCode,
    scheduledPlatformCode: leg.scheduledFromPlatformCode,
  };
}

export function getTransitLegs({ legs }: Itinerary): TransitLeg[] {
  return legs.filter((leg) => leg.mode !== 'walk');
}

export function isTransferLeg(leg: Leg): leg is TransferLeg {
  return leg.transferStatus !== null;
}

export function findCancelledLeg(itinerary: Itinerary): TransitLeg | undefined {
  return getTransitLegs(itinerary).find(({ status }) => status === 'cancelled' || status === 'skipped');
}

export function isWalkOnly(itinerary: Itinerary): boolean {
  return getTransitLegs(itinerary).length === 0;
}

export function getWalkMeters({ legs }: Itinerary): number {
  return legs.reduce((totalMeters, { walkMeters }) => totalMeters + (walkMeters ?? 0), 0);
}
