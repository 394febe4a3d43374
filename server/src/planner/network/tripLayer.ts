import type { Layer } from '../../raptor/network';
import type { LiveTrip } from '../../realtime/liveTrips/liveTrip';
import type { TimeRange } from '../../timetable/timeRange';

/** A router layer, with the mapping from its trip indexes to live trips. */
export interface TripLayer extends TimeRange {
  layer: Layer;
  /** The router's positions index the concatenated stop times of the result. */
  readTrips: (routerTripIndex: number) => LiveTrip[];
}

export function createTripLayer(layer: Layer, readTrips: TripLayer['readTrips']): TripLayer {
  const { trips, firstDeparturesSec, lastArrivalsSec } = layer;
  return {
    layer,
    readTrips,
    startSec: trips.baseSec + firstDeparturesSec.reduce((minSec, sec) => Math.min(minSec, sec), Infinity),
    endSec: trips.baseSec + lastArrivalsSec.reduce((maxSec, sec) => Math.max(maxSec, sec), -Infinity),
  };
}

export function excludeLaterTrips(layer: Layer, startLimitSec: number): Layer {
  const { baseSec, startTimesSec } = layer.trips;
  const excludedTripFlags = layer.excludedTripFlags.slice();
  for (const tripIndex of layer.slotTrips) {
    if (baseSec + startTimesSec[tripIndex] >= startLimitSec) excludedTripFlags[tripIndex] = 1;
  }
  return { ...layer, excludedTripFlags };
}
