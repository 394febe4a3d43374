import type { GtfsFeed } from '../gtfs/gtfsFeed';
import type { OfficialNames, StopLabel } from '../names/stopLabel';

/** A feed with the names that its operator's adapter gave it. */
export interface OperatorFeed extends GtfsFeed {
  operatorId: string;
  /** Parallel to `stops`. */
  stopLabels: StopLabel[];
  /** Parallel to `stations`. */
  stationLabels: StopLabel[];
  /** Parallel to `headsigns`. Where an entry is null, the trip's last stop is shown. */
  headsignNames: (OfficialNames | null)[];
}

/** A feed, and what to add to each kind of its indexes to get the index in the merged timetable. */
export interface MergedFeed extends OperatorFeed {
  firstStopIndex: number;
  firstRouteIndex: number;
  firstShapeIndex: number;
  firstServiceIndex: number;
  firstTimeOffsetIndex: number;
}

export function assignIndexRanges(feeds: readonly OperatorFeed[]): MergedFeed[] {
  return feeds.map((feed, feedIndex) => {
    const countPreceding = (getEntries: (feed: GtfsFeed) => ArrayLike<unknown>): number =>
      feeds.slice(0, feedIndex).reduce((count, preceding) => count + getEntries(preceding).length, 0);
    return {
      ...feed,
      firstStopIndex: countPreceding(({ stops }) => stops),
      firstRouteIndex: countPreceding(({ routes }) => routes),
      firstShapeIndex: countPreceding(({ shapes }) => shapes),
      firstServiceIndex: countPreceding(({ serviceDates }) => serviceDates),
      firstTimeOffsetIndex: countPreceding(({ timeOffsetsSec }) => timeOffsetsSec.values),
    };
  });
}
