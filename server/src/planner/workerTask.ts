import type { TripState } from '../realtime/liveTrips/tripLookup';

/** A worker keeps the last realtime state that it received, so most tasks name only its version. */
export interface WorkerTask<Input> {
  input: Input;
  nowSec: number;
  realtimeVersion: number;
  tripTables?: TripState['tripTables'];
}

/** `needsTripTables` asks for the task again, with `tripTables`. */
export type WorkerReply<Output> = { output: Output } | 'needsTripTables';
