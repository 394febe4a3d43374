import { OPERATOR_IDS } from '../../src/operators/portal';
import { buildTimetable } from '../timetable/buildTimetable';

/** Every operator runs from 05:00 to 01:00. */
export const ALL_DAY_TIMETABLE = buildTimetable(
  OPERATOR_IDS.map(
    (operatorId) => `
        trip  ${operatorId}A  ${operatorId}B  operator=${operatorId} dates=2026-03-23,2026-03-24,2026-03-25
        T1    05:00           25:00`,
  ).join(''),
);
