import type { TripState } from '../realtime/liveTrips/tripLookup';
import type { LiveStop } from '../timetable/liveStopTable';

/** A worker keeps the last realtime state that it received, so most tasks name only its version. */
export interface WorkerTask<Input> {
  input: Input;
  nowSec: number;
  realtimeVersion: number;
  liveData?: { tripTables: TripState['tripTables']; liveStops: readonly LiveStop[] };
}

/** `needsLiveData` asks for the task again, with `liveData`. */
export type WorkerReply<Output> = { output: Output } | 'needsLiveData';
