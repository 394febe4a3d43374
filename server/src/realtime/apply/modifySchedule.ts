/** Applies `TripModifications` to a trip's scheduled stop times, as if the timetable had been changed. */
import { NO_INDEX } from '../../arrays/indexLists';
import type { StopTable } from '../../timetable/stopTable';
import type { Modification, StopSelector, StopTimeUpdate } from '../feedContent';
import { isServed, type LiveStopTime } from '../liveTrips/liveTrip';
import { setScheduledTimes } from '../liveTrips/scheduledTrip';
import { findPlausibleDelaySec } from './delays';
import { createUnscheduledStopTime } from './unscheduledStops';

interface ModifiedSchedule {
  /** Replaced stops are skipped. Replacement stops are unscheduled stops, if the timetable has them. */
  stopTimes: LiveStopTime[];
  /** A feed numbers the stops of the modified trip from 1. That number minus 1 → the stop's `stopSequence`. */
  stopSequences: number[];
}

/** The stop times that a modification replaces. `endIndex` is exclusive. */
interface Span {
  modification: Modification;
  startIndex: number;
  endIndex: number;
}

type ReplacementStop = StopTimeUpdate & { stopSequence: number };

function findSelectedIndex(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  { stopSequence, stopId = '' }: StopSelector,
  minIndex: number,
): number {
  const stopIndex = stopSequence === undefined ? stops.findIndex(stopId) : undefined;
  return stopTimes.findIndex(
    (stopTime, index) =>
      index >= minIndex && (stopTime.stopSequence === stopSequence || stopTime.stopIndex === stopIndex),
  );
}

/** Returns nothing when the trip lacks a selected stop. */
function findSpan(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  modification: Modification,
): Span | undefined {
  const { startStop, endStop } = modification;
  const startIndex = findSelectedIndex(stops, stopTimes, startStop, 0);
  if (startIndex === NO_INDEX) return undefined;
  if (!endStop) return { modification, startIndex, endIndex: startIndex };
  const lastIndex = findSelectedIndex(stops, stopTimes, endStop, startIndex);
  return lastIndex === NO_INDEX ? undefined : { modification, startIndex, endIndex: lastIndex + 1 };
}

/** Returns the spans in the order of travel. It omits one that overlaps an earlier one, which the reference forbids. */
function listSpans(
  stops: StopTable,
  stopTimes: readonly LiveStopTime[],
  modifications: readonly Modification[],
): Span[] {
  const candidates = modifications
    .flatMap((modification) => findSpan(stops, stopTimes, modification) ?? [])
    .sort((first, second) => first.startIndex - second.startIndex);
  const spans: Span[] = [];
  for (const span of candidates) {
    const previous = spans.at(-1);
    if (!previous || span.startIndex >= Math.max(previous.endIndex, previous.startIndex + 1))
      spans.push(span);
  }
  return spans;
}

/** A modification of only the shape begins after its start stop, which therefore keeps its times. */
function shiftLaterStops(
  stopTimes: readonly LiveStopTime[],
  { modification, startIndex, endIndex }: Span,
): void {
  const isShapeOnly = startIndex === endIndex && modification.replacementStops.length === 0;
  const shiftSec = findPlausibleDelaySec(modification.propagatedDelaySec) ?? 0;
  for (const stopTime of stopTimes.slice(isShapeOnly ? endIndex + 1 : endIndex)) {
    setScheduledTimes(stopTime, stopTime.arrivalSec + shiftSec, stopTime.departureSec + shiftSec);
  }
}

/** Stops without a travel time are spaced evenly. Fractional sequences put them before the replaced stops. */
function listReplacementStops(
  stopTimes: readonly LiveStopTime[],
  { modification: { replacementStops }, startIndex, endIndex }: Span,
  referenceSec: number,
): ReplacementStop[] {
  const durationSec = stopTimes[Math.min(endIndex, stopTimes.length - 1)].arrivalSec - referenceSec;
  return replacementStops.map(({ stopId, travelTimeSec }, index) => {
    const fraction = (index + 1) / (replacementStops.length + 1);
    return {
      relationship: 'noData',
      stopId,
      stopSequence: stopTimes[startIndex].stopSequence - 1 + fraction,
      arrival: { timeSec: referenceSec + (travelTimeSec ?? Math.round(fraction * durationSec)) },
    };
  });
}

function compareSequences(first: { stopSequence: number }, second: { stopSequence: number }): number {
  return first.stopSequence - second.stopSequence;
}

/** `originalStopTimes` include passing points. */
export function modifySchedule(
  stops: StopTable,
  originalStopTimes: readonly LiveStopTime[],
  modifications: readonly Modification[],
): ModifiedSchedule {
  const scheduledStopTimes = originalStopTimes.map((stopTime) => ({ ...stopTime }));
  const replacementStops: ReplacementStop[] = [];
  for (const span of listSpans(stops, scheduledStopTimes, modifications)) {
    const referenceSec = scheduledStopTimes[Math.max(span.startIndex - 1, 0)].arrivalSec;
    for (const stopTime of scheduledStopTimes.slice(span.startIndex, span.endIndex))
      stopTime.status = 'skipped';
    shiftLaterStops(scheduledStopTimes, span);
    replacementStops.push(...listReplacementStops(scheduledStopTimes, span, referenceSec));
  }

  const replacementStopTimes = replacementStops.flatMap((stop) => {
    const stopTime = createUnscheduledStopTime(stops, stop, scheduledStopTimes[0].departureSec);
    return stopTime ? { ...stopTime, stopSequence: stop.stopSequence } : [];
  });
  return {
    stopTimes: [...scheduledStopTimes, ...replacementStopTimes].sort(compareSequences),
    stopSequences: [...scheduledStopTimes.filter(isServed), ...replacementStops]
      .sort(compareSequences)
      .map(({ stopSequence }) => stopSequence),
  };
}
