import type { TripUpdate } from '../feedContent';
import type { TripOverrides } from '../liveTrips/liveTrip';

/** Returns nothing when the update keeps the timetable's values, as nearly all do. */
export function findTripOverrides({
  headsigns,
  shortName,
  wheelchairAccess,
  shape,
}: TripUpdate): TripOverrides | undefined {
  const overrides = { headsigns, shortName, wheelchairAccess, shape };
  return Object.values(overrides).some((value) => value !== undefined) ? overrides : undefined;
}
