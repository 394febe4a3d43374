import { getOrInsert } from '../../arrays/getOrInsert';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { TimeRange } from '../../timetable/timeRange';
import type { Timetable } from '../../timetable/timetable';
import { getScheduledTimeRange } from '../liveTrips/scheduledTrip';

/** Returns operator id → the time from its first departure to its last arrival. */
function getOperatorTimeRanges(timetable: Timetable, serviceDay: ServiceDay): Map<string, TimeRange> {
  const { trips, patterns } = timetable;
  const ranges = new Map<string, TimeRange>();
  for (let patternIndex = 0; patternIndex < patterns.count; patternIndex++) {
    const { operatorId } = patterns.getRoute(patternIndex);
    const range = ranges.get(operatorId) ?? { startSec: Infinity, endSec: -Infinity };
    const { start, end } = patterns.getTripRange(patternIndex);
    for (let tripIndex = start; tripIndex < end; tripIndex++) {
      if (!trips.isActive(tripIndex, serviceDay)) continue;
      const { startSec, endSec } = getScheduledTimeRange(timetable, { tripIndex, serviceDay });
      range.startSec = Math.min(range.startSec, startSec);
      range.endSec = Math.max(range.endSec, endSec);
    }
    ranges.set(operatorId, range);
  }
  return ranges;
}

/** Tells when each operator has trips running. `marginSec` extends its hours at both ends. */
export class ServiceHours {
  private readonly rangesByDay = new Map<ServiceDay, Map<string, TimeRange>>();

  constructor(private readonly timetable: Timetable) {}

  isRunning(operatorId: string, timeSec: number, marginSec: number = 0): boolean {
    return this.getRunningSec(operatorId, { startSec: timeSec, endSec: timeSec + 1 }, marginSec) > 0;
  }

  /** Returns for how much of `window` the operator runs. */
  getRunningSec(operatorId: string, window: TimeRange, marginSec: number): number {
    const serviceDays = this.timetable.calendar.getDaysInRange(
      window.startSec - marginSec,
      window.endSec + marginSec,
    );
    let runningSec = 0;
    // Service days can overlap, and no second may count twice.
    let countedUntilSec = window.startSec;
    for (const range of serviceDays.flatMap((day) => this.getTimeRanges(day).get(operatorId) ?? [])) {
      const startSec = Math.max(range.startSec - marginSec, countedUntilSec);
      const endSec = Math.min(range.endSec + marginSec, window.endSec);
      runningSec += Math.max(0, endSec - startSec);
      countedUntilSec = Math.max(countedUntilSec, endSec);
    }
    return runningSec;
  }

  private getTimeRanges(serviceDay: ServiceDay): Map<string, TimeRange> {
    return getOrInsert(this.rangesByDay, serviceDay, () => getOperatorTimeRanges(this.timetable, serviceDay));
  }
}
