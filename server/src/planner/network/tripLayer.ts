import type { Layer } from '../../raptor/network';
import type { LiveTrip } from '../../realtime/liveTrips/liveTrip';

/** A router layer, with the mapping from its trip indexes to live trips. */
export interface TripLayer {
  layer: Layer;
  /** The router's positions index the concatenated stop times of the result. */
  readTrips: (routerTripIndex: number) => LiveTrip[];
}

export function excludeLaterTrips(layer: Layer, startLimitSec: number): Layer {
  const { baseSec, startTimesSec } = layer.trips;
  const excludedTripFlags = layer.excludedTripFlags.slice();
  for (const tripIndex of layer.slotTrips) {
    if (baseSec + startTimesSec[tripIndex] >= startLimitSec) excludedTripFlags[tripIndex] = 1;
  }
  return { ...layer, excludedTripFlags };
}
