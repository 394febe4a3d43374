import type { Timetable } from '../../../src/timetable/timetable';

/** Everything that is simulated is a pure function of these settings and the time. */
export interface Simulation {
  timetable: Timetable;
  seed: number;
  /** The heaviest load: every running trip is late, has an update at every stop and reports its position. */
  delaysEveryTrip?: boolean;
  /** Replaces the usual share of cancelled trips, as on a strike day. TEC publishes an alert for each. */
  cancellationProbability?: number;
}
