import { groupBy } from '../arrays/groupBy';
import { getIndexList } from '../arrays/indexLists';
import { listIndexes } from '../arrays/listIndexes';
import { countStrings, getString } from '../arrays/stringTable';
import type { StopIndex } from './indexes';
import { LiveStopTable } from './liveStopTable';
import { PatternTable } from './patternTable';
import { RouteTable } from './routeTable';
import { ServiceCalendar } from './serviceCalendar';
import { getShape, type Shape } from './shape';
import type { HeadwayPeriod, OperatorDataset, TimetableData } from './timetableData';
import { TripTable } from './tripTable';
import { TripTransferRuleTable } from './tripTransferRuleTable';

/** The read API over the timetable's arrays. Each thread creates its own from the shared `TimetableData`. */
export class Timetable {
  readonly datasets: readonly OperatorDataset[];
  readonly stops: LiveStopTable;
  readonly routes: RouteTable;
  readonly patterns: PatternTable;
  readonly trips: TripTable;
  readonly calendar: ServiceCalendar;
  readonly tripTransferRules: TripTransferRuleTable;
  readonly headwayPeriodsByTripId: ReadonlyMap<string, readonly HeadwayPeriod[]>;
  /** Built on first use, because few live feeds name a shape. */
  private shapeIndexesById: Map<string, number> | undefined;

  constructor(readonly data: TimetableData) {
    this.datasets = data.datasets;
    this.stops = new LiveStopTable(data.stops);
    this.routes = new RouteTable(data.routes, data.routeAgencyIds);
    this.patterns = new PatternTable(data.patterns, data.shapes, this.routes);
    this.trips = new TripTable(data);
    this.calendar = new ServiceCalendar(data.calendar, data.trips.maxTimeSec);
    this.tripTransferRules = new TripTransferRuleTable(data.tripTransferRules);
    this.headwayPeriodsByTripId = groupBy(data.headwayPeriods, ({ tripId }) => tripId);
  }

  findShape(shapeId: string): Shape | undefined {
    const { shapes, shapeIds } = this.data;
    this.shapeIndexesById ??= new Map(
      listIndexes(countStrings(shapeIds)).map((shapeIndex) => [getString(shapeIds, shapeIndex), shapeIndex]),
    );
    const shapeIndex = this.shapeIndexesById.get(shapeId);
    return shapeIndex === undefined ? undefined : getShape(shapes, shapeIndex);
  }

  /** Returns the feed's `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC` for two member stops. */
  findMinTransferSec(fromStopIndex: StopIndex, toStopIndex: StopIndex): number | undefined {
    const { toStopIndexes, minTransferTimesSec } = this.data.transferRules;
    const offset = getIndexList(toStopIndexes, fromStopIndex).indexOf(toStopIndex);
    return offset === -1 ? undefined : minTransferTimesSec[toStopIndexes.starts[fromStopIndex] + offset];
  }
}
