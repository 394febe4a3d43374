import { createIdTable } from '../../arrays/idTable';
import { createIndexLists, NO_INDEX, type IndexLists } from '../../arrays/indexLists';
import { createStringTable } from '../../arrays/stringTable';
import { formatPublicId } from '../../timetable/publicId';
import { CAN_ALIGHT_FLAG, type TripData } from '../../timetable/timetableData';
import type { FeedPattern, FeedTrip } from '../gtfs/gtfsFeed';
import type { OfficialNames } from '../names/stopLabel';
import { findContinuations } from './continuations';
import type { HeadsignCollector } from './headsignCollector';
import type { MergedFeed } from './operatorFeed';

interface TripEntry {
  feed: MergedFeed;
  pattern: FeedPattern;
  patternIndex: number;
  trip: FeedTrip;
}

function getHeadsignNames({ feed, pattern, trip }: TripEntry): OfficialNames {
  const names = trip.headsignIndex === NO_INDEX ? null : feed.headsignNames[trip.headsignIndex];
  if (names) return names;
  const lastPosition = pattern.stopFlags.findLastIndex((flags) => (flags & CAN_ALIGHT_FLAG) !== 0);
  return feed.stopLabels[
    pattern.stopIndexes[lastPosition > 0 ? lastPosition : pattern.stopIndexes.length - 1]
  ];
}

function mergeTimeOffsets(
  feeds: readonly MergedFeed[],
): Pick<TripData, 'arrivalOffsetsSec' | 'departureOffsetsSec'> {
  const alternatingOffsetsSec = createIndexLists(
    feeds.map(({ timeOffsetsSec }) => timeOffsetsSec.values),
  ).values;
  const stopTimes = new Int32Array(alternatingOffsetsSec.length / 2);
  return {
    arrivalOffsetsSec: stopTimes.map((_, index) => alternatingOffsetsSec[2 * index]),
    departureOffsetsSec: stopTimes.map((_, index) => alternatingOffsetsSec[2 * index + 1]),
  };
}

function indexContinuations(feeds: readonly MergedFeed[], entries: readonly TripEntry[]): IndexLists {
  const continuations = new Map(feeds.flatMap((feed) => [...findContinuations(feed)]));
  const continuingTrips = new Set([...continuations.values()].flatMap((nextTrips) => [...nextTrips]));
  const tripIndexes = new Map<FeedTrip, number>();
  entries.forEach(({ trip }, tripIndex) => {
    if (continuingTrips.has(trip)) tripIndexes.set(trip, tripIndex);
  });
  return createIndexLists(
    entries.map(({ trip }) =>
      [...(continuations.get(trip) ?? [])].flatMap((next) => tripIndexes.get(next) ?? []),
    ),
  );
}

export function buildTripData(feeds: readonly MergedFeed[], headsigns: HeadsignCollector): TripData {
  const entries = feeds
    .flatMap((feed) => feed.patterns.map((pattern) => ({ feed, pattern })))
    .flatMap(({ feed, pattern }, patternIndex) =>
      pattern.trips.map((trip) => ({ feed, pattern, patternIndex, trip })),
    );
  const createColumn = (getValue: (entry: TripEntry) => number): Int32Array =>
    new Int32Array(entries.map(getValue));
  return {
    ids: createIdTable(entries.map(({ feed, trip }) => formatPublicId(feed.operatorId, trip.id))),
    patternIndexes: createColumn(({ patternIndex }) => patternIndex),
    serviceIndexes: createColumn(({ feed, trip }) => feed.firstServiceIndex + trip.serviceIndex),
    startTimesSec: createColumn(({ trip }) => trip.startTimeSec),
    offsetStarts: createColumn(
      ({ feed, trip }) => (feed.firstTimeOffsetIndex + feed.timeOffsetsSec.starts[trip.timeOffsetsIndex]) / 2,
    ),
    ...mergeTimeOffsets(feeds),
    headsignIndexes: createColumn((entry) => headsigns.add(getHeadsignNames(entry))),
    shortNames: createStringTable(entries.map(({ trip }) => trip.trainNumber)),
    directionIds: new Int8Array(entries.map(({ trip }) => trip.directionId)),
    wheelchairCodes: new Uint8Array(entries.map(({ trip }) => trip.wheelchairCode)),
    continuationIndexes: indexContinuations(feeds, entries),
    maxTimeSec: entries.reduce((maxTimeSec, { trip }) => Math.max(maxTimeSec, trip.endTimeSec), 0),
  };
}
