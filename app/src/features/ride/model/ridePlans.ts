import {
  parseIsoTime,
  type ItineraryResponse,
  type StopTime,
  type TransitLeg,
  type TripResponse,
} from '@transit/core';
import type { JourneyEndpoint } from '../../../storage/records';
import { getDepartureSec } from './legStops';
import { hasInSeatTransfer, type RideLeg, type RidePlan } from './ride';

function createLeg(response: TripResponse, boardStopSequence: number, alightStopSequence: number): RideLeg {
  const respondedAtSec = parseIsoTime(response.serverTime);
  const timestampSec = response.realtimeTimestamp;
  return {
    response,
    respondedAtSec,
    feedUpdate: timestampSec === null ? null : { timestampSec, receivedAtSec: respondedAtSec },
    boardStopSequence,
    alightStopSequence,
    isInSeatTransfer: false,
  };
}

function listStopSequences({ stopTimes }: TripResponse): number[] {
  return stopTimes.map(({ stopSequence }) => stopSequence);
}

/** Returns a leg to the terminus. Without `boardStopSequence` the rider is taken to be aboard already. */
export function createVehicleLeg(response: TripResponse, boardStopSequence?: number): RideLeg {
  const stopSequences = listStopSequences(response);
  return createLeg(
    response,
    stopSequences.find((stopSequence) => stopSequence === boardStopSequence) ??
      response.lastDepartedStopSequence ??
      Math.min(...stopSequences),
    Math.max(...stopSequences),
  );
}

/** Returns a leg from the first to the last stop of each trip that the vehicle is to continue as. */
export function createContinuationLegs(response: TripResponse): RideLeg[] {
  return response.continuations.map((continuation, index) => {
    const continuations = response.continuations.slice(index + 1);
    const continuationResponse = { ...response, ...continuation, continuations, alerts: [] };
    const firstStopSequence = Math.min(...listStopSequences(continuationResponse));
    return { ...createVehicleLeg(continuationResponse, firstStopSequence), isInSeatTransfer: true };
  });
}

/** Returns `leg` extended to its terminus, and the later legs for which the rider can stay aboard. */
export function listVehicleLegs(leg: RideLeg): RideLeg[] {
  const extendedLeg = { ...leg, alightStopSequence: Math.max(...listStopSequences(leg.response)) };
  const [nextLeg] = createContinuationLegs(leg.response);
  if (!nextLeg || !hasInSeatTransfer(extendedLeg, nextLeg)) return [extendedLeg];
  return [extendedLeg, ...listVehicleLegs(nextLeg)];
}

/** `previousLegs` are the trips that the vehicle runs before it continues as `leg`. */
export function createVehiclePlan(
  leg: RideLeg,
  alightStopSequence: number,
  previousLegs: RideLeg[] = [],
): RidePlan {
  return {
    legs: [...previousLegs, { ...leg, alightStopSequence }],
    itineraryResponse: null,
    destination: null,
  };
}

function listStopTimes(leg: TransitLeg): StopTime[] {
  function createStopTime(scheduledTime: string, delaySec: number | null, end: 'from' | 'to'): StopTime {
    return {
      stopId: leg[`${end}StopId`],
      stopSequence: leg[`${end}StopSequence`],
      scheduledArrival: scheduledTime,
      scheduledDeparture: scheduledTime,
      arrivalDelaySec: delaySec,
      departureDelaySec: delaySec,
      // An itinerary does not say which end of a leg is skipped. The trip's own response does.
      status: leg.status === 'skipped' ? 'live' : leg.status,
      platformCode: leg[`${end}PlatformCode`],
      scheduledPlatformCode: end === 'from' ? leg.scheduledFromPlatformCode : leg.scheduledToPlatformCode,
      canBoard: true,
      canAlight: true,
    };
  }

  return [
    createStopTime(leg.scheduledDepart, leg.departureDelaySec, 'from'),
    ...(leg.intermediateStopTimes ?? []),
    createStopTime(leg.scheduledArrive, leg.arrivalDelaySec, 'to'),
  ];
}

/** Lets a leg be shown and its notification be scheduled before its own trip has been requested. */
function convertToTripResponse(itineraryResponse: ItineraryResponse, leg: TransitLeg): TripResponse {
  const { serverTime, routes, stops, alerts } = itineraryResponse;
  const { tripId, serviceDate, routeId, tripShortName, headsign, headsignNl, headsignFr } = leg;
  const stopTimes = listStopTimes(leg);
  const departedStopTimes = stopTimes.filter(
    (stopTime) => getDepartureSec(stopTime) <= parseIsoTime(serverTime),
  );
  // A stop without live data can have an earlier time than a delayed boarding stop.
  const hasStarted = parseIsoTime(leg.depart) <= parseIsoTime(serverTime);
  return {
    serverTime,
    unavailableOperatorIds: [],
    trip: {
      id: tripId,
      serviceDate,
      routeId,
      tripShortName,
      headsign,
      headsignNl,
      headsignFr,
      status: leg.status === 'skipped' ? 'live' : leg.status,
      wheelchairAccessible: null,
    },
    stopTimes,
    shape: leg.geometry,
    vehicle: null,
    realtimeTimestamp: null,
    lastDepartedStopSequence: hasStarted ? (departedStopTimes.at(-1)?.stopSequence ?? null) : null,
    progressSource: leg.status === 'scheduled' ? 'scheduled' : 'live',
    continuations: [],
    alerts: alerts.filter(({ id }) => leg.alertIds.includes(id)),
    routes,
    stops: stops.filter(({ id }) => stopTimes.some(({ stopId }) => stopId === id)),
  };
}

export function createItineraryLegs(response: ItineraryResponse): RideLeg[] {
  return response.itinerary.legs
    .filter((leg) => leg.mode !== 'walk')
    .map((leg) => ({
      ...createLeg(convertToTripResponse(response, leg), leg.fromStopSequence, leg.toStopSequence),
      isInSeatTransfer: leg.isInSeatTransfer,
    }));
}

export function createItineraryPlan(response: ItineraryResponse, destination: JourneyEndpoint): RidePlan {
  return { legs: createItineraryLegs(response), itineraryResponse: response, destination };
}
