import { Router } from '../../raptor/router';
import type { FootpathData } from '../../streets/footpaths';
import type { StreetData } from '../../streets/streetGraph';
import { WalkRouter } from '../../streets/walkRouter';
import { Timetable } from '../../timetable/timetable';
import type { TimetableData } from '../../timetable/timetableData';
import { LayerCache } from '../network/layerCache';
import { LiveTransferTable } from '../network/liveTransferTable';
import type { RoutingData } from '../network/routingData';
import { TransferTable } from '../network/transferTable';
import { RouterStops } from '../network/virtualStops';

/** The limit of an ordinary search. More rides rarely improve a journey, and make every search larger. */
export const DEFAULT_MAX_RIDE_COUNT = 6;
/** The limit when an ordinary search finds nothing. */
export const MAX_RIDE_COUNT = 10;

/** The sections of a snapshot that the planner reads. */
export interface PlannerData {
  timetable: TimetableData;
  streets: StreetData | null;
  footpaths: FootpathData;
  routing: RoutingData;
}

/** What a thread keeps from request to request. */
export interface PlannerResources {
  timetable: Timetable;
  footpaths: FootpathData;
  walkRouter: WalkRouter;
  routerStops: RouterStops;
  transferTable: LiveTransferTable;
  layerCache: LayerCache;
  router: Router;
}

export function createPlannerResources(data: PlannerData): PlannerResources {
  const timetable = new Timetable(data.timetable);
  const routerStops = new RouterStops(timetable, data.routing.virtualStops);
  return {
    timetable,
    footpaths: data.footpaths,
    walkRouter: new WalkRouter(timetable, data.streets, data.footpaths),
    routerStops,
    transferTable: new LiveTransferTable(
      { timetable, footpaths: data.footpaths },
      routerStops,
      new TransferTable(data.routing),
    ),
    layerCache: new LayerCache(timetable, routerStops),
    router: new Router(routerStops.count, MAX_RIDE_COUNT),
  };
}
