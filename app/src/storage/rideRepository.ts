import { createStoredTable, type StoredTable } from './database/storedTable';
import type { UserDatabase } from './database/userDatabase';
import { rideStateSchema, type RideFollow } from './records';

type RideRow = {
  id: string;
  trip_id: string;
  alight_stop_id: string;
  state: string;
  notified_at: number | null;
  started_at: number;
  context_json: string;
};

function parseRide(row: RideRow): RideFollow {
  return {
    id: row.id,
    tripId: row.trip_id,
    alightStopId: row.alight_stop_id,
    state: rideStateSchema.parse(row.state),
    notifiedAt: row.notified_at,
    startedAt: row.started_at,
    context: JSON.parse(row.context_json),
  };
}

function formatRide(ride: RideFollow): RideRow {
  return {
    id: ride.id,
    trip_id: ride.tripId,
    alight_stop_id: ride.alightStopId,
    state: ride.state,
    notified_at: ride.notifiedAt,
    started_at: ride.startedAt,
    context_json: JSON.stringify(ride.context),
  };
}

/** Holds the one followed ride. Saving null removes it. */
export type RideRepository = StoredTable<RideFollow | null>;

export function createRideRepository(database: UserDatabase): RideRepository {
  return createStoredTable<RideFollow | null, RideRow>(database, {
    tableName: 'ride_follows',
    parseRows: ([row]) => (row ? parseRide(row) : null),
    formatRows: (ride) => (ride ? [formatRide(ride)] : []),
  });
}
