import { formatIsoTime, type Leg } from '@transit/core';
import { getAlighting, getBoarding, type Ride } from '../journeys/journey';

/** One instant by the timetable and by live data, in epoch seconds. */
export interface LegTime {
  scheduledSec: number;
  liveSec: number;
}

export function formatLegTimes(
  departure: LegTime,
  arrival: LegTime,
): Pick<Leg, 'depart' | 'arrive' | 'scheduledDepart' | 'scheduledArrive'> {
  return {
    depart: formatIsoTime(departure.liveSec),
    arrive: formatIsoTime(arrival.liveSec),
    scheduledDepart: formatIsoTime(departure.scheduledSec),
    scheduledArrive: formatIsoTime(arrival.scheduledSec),
  };
}

export function addSeconds({ scheduledSec, liveSec }: LegTime, durationSec: number): LegTime {
  return { scheduledSec: scheduledSec + durationSec, liveSec: liveSec + durationSec };
}

export function getDepartureTime(ride: Ride): LegTime {
  const { scheduledDepartureSec, departureSec } = getBoarding(ride);
  return { scheduledSec: scheduledDepartureSec, liveSec: departureSec };
}

export function getArrivalTime(ride: Ride): LegTime {
  const { scheduledArrivalSec, arrivalSec } = getAlighting(ride);
  return { scheduledSec: scheduledArrivalSec, liveSec: arrivalSec };
}
