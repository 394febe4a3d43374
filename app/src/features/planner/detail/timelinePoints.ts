import { findNextStopName, getStopName, type Language, type Leg, type TransitLeg } from '@transit/core';
import { getStop } from '../../../api/references';
import type { PlatformAssignment, TimeDisplay } from '../../../ui';
import { getArrivalDisplay, getDepartureDisplay, getDisplayedTimes } from '../itinerary/displayedTimes';
import { getBoardingPlatform, type ItineraryData } from '../itinerary/itineraryData';

/** Where one leg ends and the next begins. */
export interface TimelinePoint {
  name: string;
  time: TimeDisplay;
  platform?: PlatformAssignment;
  /** Identifies the side of the road where the rider boards at a stop without a platform code. */
  nextStopName?: string | null;
  previousLeg: Leg | undefined;
  nextLeg: Leg | undefined;
}

export interface EndpointNames {
  origin: string;
  destination: string;
}

type PointContent = Omit<TimelinePoint, 'previousLeg' | 'nextLeg'>;

function buildBoardingPoint(data: ItineraryData, leg: TransitLeg, language: Language): PointContent {
  const stop = getStop(data, leg.fromStopId);
  const isRoadside = leg.fromPlatformCode === null && (leg.mode === 'bus' || leg.mode === 'tram');
  return {
    name: getStopName(stop, language),
    time: getDepartureDisplay(leg),
    platform: getBoardingPlatform(leg),
    nextStopName: isRoadside ? findNextStopName(stop, language) : null,
  };
}

function buildAlightingPoint(data: ItineraryData, leg: TransitLeg, language: Language): PointContent {
  return {
    name: getStopName(getStop(data, leg.toStopId), language),
    time: getArrivalDisplay(leg),
    platform: {
      mode: leg.mode,
      platformCode: leg.toPlatformCode,
      scheduledPlatformCode: leg.scheduledToPlatformCode,
    },
  };
}

function buildWalkEndPoint(name: string, timeSec: number): PointContent {
  return { name, time: { state: 'scheduled', scheduledSec: timeSec, liveSec: timeSec, delayMin: 0 } };
}

/** Returns one point more than the itinerary has legs. */
export function buildTimelinePoints(
  data: ItineraryData,
  names: EndpointNames,
  language: Language,
): TimelinePoint[] {
  const { legs } = data.itinerary;
  const { departSec, arriveSec } = getDisplayedTimes(data.itinerary);

  function buildContent(previousLeg: Leg | undefined, nextLeg: Leg | undefined): PointContent {
    if (nextLeg && nextLeg.mode !== 'walk') return buildBoardingPoint(data, nextLeg, language);
    if (!previousLeg) return buildWalkEndPoint(names.origin, departSec);
    if (previousLeg.mode !== 'walk') return buildAlightingPoint(data, previousLeg, language);
    return buildWalkEndPoint(names.destination, arriveSec);
  }

  return [...legs, undefined].map((nextLeg, legIndex) => {
    const previousLeg = legs[legIndex - 1];
    return { ...buildContent(previousLeg, nextLeg), previousLeg, nextLeg };
  });
}
