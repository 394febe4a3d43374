/** The data that the router requires. Stops, patterns and trips are plain indexes. */

/** Trips and their patterns. A position is the zero-based index of a stop within a pattern. */
export interface TripSet {
  /** The epoch second from which `startTimesSec` counts. */
  baseSec: number;
  /** Pattern → bits that a query's `modeMask` selects. */
  modeMasks: Uint8Array;
  /** Pattern → its first pattern stop; one extra entry ends the last pattern. */
  stopStarts: Int32Array;
  /** Pattern stop → stop index. */
  stopIndexes: Int32Array;
  /** Pattern stop → 0 where boarding or alighting is not allowed. */
  boardingFlags: Uint8Array;
  alightingFlags: Uint8Array;
  /** Trip → seconds after `baseSec`. */
  startTimesSec: Int32Array;
  /** Trip → start of its entries in the two offset arrays. */
  offsetStarts: Int32Array;
  /** Offset start plus position → seconds after the trip's start time. Times never decrease along a trip. */
  arrivalOffsetsSec: Int32Array;
  departureOffsetsSec: Int32Array;
}

/** A visit is one call of a partition at a stop. */
export interface Visits {
  /** Stop index → its first visit; one extra entry ends the last stop. */
  starts: Int32Array;
  /** Visit → partition. */
  partitions: Int32Array;
  /** Visit → position in the partition's pattern. */
  positions: Int32Array;
}

/** A trip set prepared for searching. A partition holds trips of one pattern that never overtake each other. */
export interface Layer {
  trips: TripSet;
  /** Partition → pattern. */
  partitionPatterns: Int32Array;
  /** Partition → its first slot; one extra entry ends the last partition. */
  slotStarts: Int32Array;
  /** Slot → trip, in ascending time within each partition. */
  slotTrips: Int32Array;
  /** Partition → seconds after `baseSec`. */
  firstDeparturesSec: Int32Array;
  lastArrivalsSec: Int32Array;
  /** The epoch seconds of the first departure and the last arrival of all partitions. */
  startSec: number;
  endSec: number;
  visits: Visits;
  /** Trip → 1 when the router must not use it. */
  excludedTripFlags: Uint8Array;
}

export interface Transfers {
  /** Stop index → its first transfer; one extra entry ends the last stop. */
  starts: Int32Array;
  /** Transfer → the stop at its other end. A change within one stop needs an entry too. */
  stopIndexes: Int32Array;
  durationsSec: Uint16Array;
}

/** Layers share the stops and are searched together, so each can be built and cached separately. */
export interface Network {
  layers: readonly Layer[];
  transfersByArrivalStop: Transfers;
  transfersByDepartureStop: Transfers;
}
