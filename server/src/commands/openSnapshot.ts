import type { Clock } from '@transit/core';
import type { Logger } from 'pino';
import { openTileArchive } from '../basemap/tileArchive';
import { getEntryUrl } from '../files/entryFile';
import type { SnapshotServices } from '../http/endpoints/snapshotServices';
import { createWorkerPlanner } from '../planner/workerPlanner';
import type { FeedApi } from '../realtime/liveFeed';
import { createWorkerFeedProcessor } from '../realtime/service/feedProcessor';
import { RealtimeService } from '../realtime/service/realtimeService';
import { loadSnapshot } from '../snapshot/loadSnapshot';
import { Timetable } from '../timetable/timetable';

export interface LoadedSnapshot extends SnapshotServices {
  realtimeService: RealtimeService;
  close: () => Promise<void>;
}

interface OpenSnapshotOptions {
  feedApis: readonly FeedApi[];
  plannerWorkerCount: number;
  clock: Clock;
  logger: Logger;
}

const REALTIME_WORKER_URL = getEntryUrl('realtimeWorker', import.meta.url);

/** Loads a snapshot and starts the worker threads that share it. */
export async function openSnapshot(
  snapshotPath: string,
  { feedApis, plannerWorkerCount, clock, logger }: OpenSnapshotOptions,
): Promise<LoadedSnapshot> {
  const snapshot = await loadSnapshot(snapshotPath);
  const timetable = new Timetable(snapshot.timetable);
  const tileArchive = snapshot.basemapPath ? await openTileArchive(snapshot.basemapPath) : null;
  const processor = createWorkerFeedProcessor(REALTIME_WORKER_URL, timetable);
  const planner = createWorkerPlanner(snapshot, {
    workerCount: plannerWorkerCount,
    onWorkerError: (error) =>
      logger.error({ errorName: error.name }, 'A planner worker failed outside a request'),
  });
  const realtimeService = new RealtimeService({
    timetable,
    apis: feedApis,
    clock,
    processor,
    onTripsChange: (context) => planner.prepareLayers(context),
  });
  return {
    snapshot,
    timetable,
    tileArchive,
    planner,
    realtimeService,
    getContext: () => realtimeService.getContext(),
    async close() {
      // A poll that is still being applied can start planner tasks.
      await realtimeService.close();
      await Promise.all([planner.close(), tileArchive?.close()]);
    },
  };
}
