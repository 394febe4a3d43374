/** The whole minutes on screen. Every duration and difference is derived from them, so that they add up. */
import {
  MINUTE_SEC,
  parseIsoTime,
  type Itinerary,
  type Leg,
  type TransitLeg,
  type WalkLeg,
} from '@transit/core';
import { getTimeDisplay, type TimeDisplay } from '../../../ui';
import { getTransitLegs } from './itineraryData';

export function getDepartureDisplay(leg: TransitLeg): TimeDisplay {
  return getTimeDisplay(leg.scheduledDepart, leg.departureDelaySec, leg.status);
}

export function getArrivalDisplay(leg: TransitLeg): TimeDisplay {
  return getTimeDisplay(leg.scheduledArrive, leg.arrivalDelaySec, leg.status);
}

/** Rounds to the nearest minute, but never rounds a real walk down to none. */
export function getDisplayedWalkSec({ walkSec }: Pick<WalkLeg, 'walkSec'>): number {
  return walkSec === 0 ? 0 : Math.max(1, Math.round(walkSec / MINUTE_SEC)) * MINUTE_SEC;
}

function getEndWalkSec(leg: Leg | undefined): number {
  return leg?.mode === 'walk' ? getDisplayedWalkSec(leg) : 0;
}

export function getDisplayedTimes(itinerary: Itinerary): { departSec: number; arriveSec: number } {
  const transitLegs = getTransitLegs(itinerary);
  const [firstTransitLeg, lastTransitLeg] = [transitLegs.at(0), transitLegs.at(-1)];
  const accessSec = getEndWalkSec(itinerary.legs.at(0));
  if (!firstTransitLeg || !lastTransitLeg) {
    const departSec = Math.floor(parseIsoTime(itinerary.departAt) / MINUTE_SEC) * MINUTE_SEC;
    return { departSec, arriveSec: departSec + accessSec };
  }
  return {
    departSec: getDepartureDisplay(firstTransitLeg).liveSec - accessSec,
    arriveSec: getArrivalDisplay(lastTransitLeg).liveSec + getEndWalkSec(itinerary.legs.at(-1)),
  };
}

/** Returns the boarding or alighting time that is furthest from its schedule, if any is off it. */
export function findLargestDelay(itinerary: Itinerary): TimeDisplay | undefined {
  return getTransitLegs(itinerary)
    .flatMap((leg) => [getDepartureDisplay(leg), getArrivalDisplay(leg)])
    .filter(({ delayMin }) => delayMin !== 0)
    .sort((first, second) => Math.abs(second.delayMin) - Math.abs(first.delayMin))[0];
}
