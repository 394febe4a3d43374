import type { StopTimeUpdate, TripUpdate } from '../../realtime/feedContent';
import type { LiveFeed } from '../../realtime/liveFeed';
import type { StopTable } from '../../timetable/stopTable';
import { createGtfsTripFeed, createPortalEndpoint } from '../gtfsTripFeed';

/** `nmbs:8892007_8` is platform 8 of station `nmbs:S8892007`. A longer suffix, such as `TE BEPAL`, is no platform. */
const STOP_ID_PATTERN = /^nmbs:(\d{7})(?:_(\w{1,3})$)?/;

const GTFS_TRIP_FEED = createGtfsTripFeed('nmbs', createPortalEndpoint('nmbs', 'tripUpdates'));

/** A train can be sent to a platform that the timetable does not list. The update then matches on its station. */
function resolveUnlistedPlatform(stops: StopTable, update: StopTimeUpdate): StopTimeUpdate {
  const stopId = update.assignedStopId ?? update.stopId;
  if (stopId === undefined || stops.findIndex(stopId) !== undefined) return update;
  const match = STOP_ID_PATTERN.exec(stopId);
  return match
    ? { ...update, stopId: `nmbs:S${match[1]}`, assignedStopId: undefined, platformCode: match[2] }
    : update;
}

/** The feed's headsigns are all French. The timetable's headsign, or the last stop, has the local name. */
function* adaptTripUpdates(stops: StopTable, updates: Iterable<TripUpdate>): Generator<TripUpdate> {
  for (const update of updates) {
    yield {
      ...update,
      headsigns: undefined,
      // An added stop can shift the sequences, and only the stop id shows a platform change.
      hasOwnSequences: true,
      stopTimeUpdates: update.stopTimeUpdates.map((stop) =>
        resolveUnlistedPlatform(stops, { ...stop, headsign: undefined }),
      ),
    };
  }
}

export const NMBS_TRIP_FEED: LiveFeed = {
  ...GTFS_TRIP_FEED,
  decodeBodies: (input) => {
    const { content } = GTFS_TRIP_FEED.decodeBodies(input);
    return {
      content: { ...content, tripUpdates: adaptTripUpdates(input.timetable.stops, content.tripUpdates) },
    };
  },
};
