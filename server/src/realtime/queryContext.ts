import type { Timetable } from '../timetable/timetable';
import type { RealtimeState } from './realtimeState';

/** Everything that one request reads. It does not change while the request runs. */
export interface QueryContext {
  timetable: Timetable;
  realtime: RealtimeState;
  nowSec: number;
}
