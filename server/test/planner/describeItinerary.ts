import { formatClockTime, parseIsoTime, type Itinerary, type Leg } from '@transit/core';
import { formatLocalId } from '../../dev/mockPortal/formats/feedIds';

function formatStopTime(stopId: string, isoTime: string): string {
  return `${formatLocalId(stopId)} ${formatClockTime(parseIsoTime(isoTime))}`;
}

function describeLeg(leg: Leg): string {
  if (leg.mode === 'walk') return leg.transferStatus ?? `walk ${leg.walkMeters} m`;
  const from = formatStopTime(leg.fromStopId, leg.depart);
  const to = formatStopTime(leg.toStopId, leg.arrive);
  return `${leg.isInSeatTransfer ? 'in-seat ' : ''}${formatLocalId(leg.tripId)} ${from} ${to}`;
}

/** Returns text such as `walk 135 m, T1 A 10:00 B 10:10, tight, T2 B 10:12 C 10:30`, in live times. */
export function describeItinerary({ legs }: Itinerary): string {
  return legs.map(describeLeg).join(', ');
}
