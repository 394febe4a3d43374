import { LRUCache } from 'lru-cache';
import type { TripContext, TripState } from '../../realtime/liveTrips/tripLookup';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { TimeRange } from '../../timetable/timeRange';
import type { Timetable } from '../../timetable/timetable';
import { buildScheduledLayers, createScheduledTripSet, type ScheduledLayers } from './scheduledLayer';
import { buildThroughLayer, buildUpdatedLayer, excludeUpdatedTrips } from './stateLayers';
import type { TripLayer } from './tripLayer';
import type { RouterStops } from './virtualStops';

const MAX_CACHED_DAY_COUNT = 8;
/** The current realtime state and `SCHEDULED_STATE`. */
const MAX_CACHED_STATE_COUNT = 2;

/** Searching with this state gives timetable times. The versions of real states start at 1. */
export const SCHEDULED_STATE: TripState = { version: 0, tripTables: [] };

interface StateLayers {
  updatedLayer: TripLayer;
  layersByDay: LRUCache<ServiceDay, TripLayer[]>;
}

function isRunningIn({ layer: { startSec, endSec } }: TripLayer, range: TimeRange): boolean {
  return startSec <= range.endSec && endSec >= range.startSec;
}

/** Builds layers on first use. A new realtime state reuses the scheduled layers. */
export class LayerCache {
  private readonly scheduledLayersByDay: LRUCache<ServiceDay, ScheduledLayers>;
  private readonly layersByVersion = new LRUCache<number, StateLayers, TripState>({
    max: MAX_CACHED_STATE_COUNT,
    memoMethod: (_version, _staleLayers, { context: realtime }) =>
      this.createStateLayers({ timetable: this.timetable, realtime }),
  });

  constructor(
    private readonly timetable: Timetable,
    private readonly routerStops: RouterStops,
  ) {
    const tripSet = createScheduledTripSet(timetable);
    this.scheduledLayersByDay = new LRUCache({
      max: MAX_CACHED_DAY_COUNT,
      memoMethod: (serviceDay) => buildScheduledLayers(timetable, routerStops, tripSet, serviceDay),
    });
  }

  /** Returns the layers that together hold every trip running in `range`. */
  getLayers(realtime: TripState, range: TimeRange): TripLayer[] {
    const { updatedLayer, layersByDay } = this.getStateLayers(realtime);
    const serviceDays = this.timetable.calendar.getDaysInRange(range.startSec, range.endSec);
    return [updatedLayer, ...serviceDays.flatMap((serviceDay) => layersByDay.memo(serviceDay))].filter(
      (layer) => isRunningIn(layer, range),
    );
  }

  hasUpdatedTrips(realtime: TripState, range: TimeRange): boolean {
    return isRunningIn(this.getStateLayers(realtime).updatedLayer, range);
  }

  private getStateLayers(realtime: TripState): StateLayers {
    return this.layersByVersion.memo(realtime.version, { context: realtime });
  }

  private createStateLayers(context: TripContext): StateLayers {
    return {
      updatedLayer: buildUpdatedLayer(context, this.routerStops),
      layersByDay: new LRUCache({
        max: MAX_CACHED_DAY_COUNT,
        memoMethod: (serviceDay) => [
          ...excludeUpdatedTrips(context, this.scheduledLayersByDay.memo(serviceDay), serviceDay),
          buildThroughLayer(context, this.routerStops, serviceDay),
        ],
      }),
    };
  }
}
