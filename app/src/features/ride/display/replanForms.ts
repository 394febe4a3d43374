import { parseIsoTime } from '@transit/core';
import type { JourneyEndpoint } from '../../../storage/records';
import type { JourneyForm } from '../../planner';
import { getAlightingStop, getBoardingStop, getDepartureSec, type LegStop } from '../model/legStops';
import { getLeg, type Ride } from '../model/ride';
import type { TransferLocation } from '../model/rideTransfers';

function getStopGroupEndpoint({ stop }: LegStop): JourneyEndpoint {
  return { type: 'stop', stop: { ...stop, id: stop.parentStationId ?? stop.id } };
}

function getDestination(ride: Ride): JourneyEndpoint {
  return ride.destination ?? getStopGroupEndpoint(getAlightingStop(getLeg(ride, ride.legs.length - 1)));
}

/** Replaces the current leg. After its departure time the rider can be anywhere along it. */
export function getLegReplanForm(ride: Ride, nowSec: number): JourneyForm {
  const boardingStop = getBoardingStop(getLeg(ride));
  const isBeforeDeparture = nowSec <= getDepartureSec(boardingStop);
  return {
    origin: isBeforeDeparture ? getStopGroupEndpoint(boardingStop) : { type: 'currentLocation' },
    destination: getDestination(ride),
  };
}

/** Plans from the transfer stop, at the time at which the rider can leave from there. */
export function getTransferReplanForm(ride: Ride, transfer: TransferLocation, nowSec: number): JourneyForm {
  const alightingStop = getAlightingStop(getLeg(ride, transfer.legIndex - 1));
  const boardingStop = getBoardingStop(getLeg(ride, transfer.legIndex));
  // A plan from a stop group has no walk inside that group, so it would offer the missed vehicle again.
  const isInOneGroup = alightingStop.stop.parentStationId === boardingStop.stop.parentStationId;
  const timeSec =
    transfer.walk && isInOneGroup ? parseIsoTime(transfer.walk.arrive) : alightingStop.predictedArrivalSec;
  return {
    origin: getStopGroupEndpoint(alightingStop),
    destination: getDestination(ride),
    time: timeSec > nowSec ? { type: 'departAt', timeSec } : undefined,
  };
}
