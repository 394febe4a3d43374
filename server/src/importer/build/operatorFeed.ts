import type { GtfsFeed } from '../gtfs/gtfsFeed';
import type { LabelledFeed } from '../names/labelFeed';

export interface OperatorFeed extends LabelledFeed {
  operatorId: string;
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
