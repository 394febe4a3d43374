import type { Clock } from '@transit/core';
import path from 'node:path';
import type { Logger } from 'pino';
import { createHttpServer } from '../http/createHttpServer';
import type { ApiServer } from '../http/endpoints/endpoint';
import { createFeedApis } from '../operators/feedApis';
import { FeedPoller } from '../realtime/polling/feedPoller';
import { RequestCountFile } from '../realtime/polling/requestCountFile';
import type { Configuration } from './configuration';
import { openSnapshot, type LoadedSnapshot } from './openSnapshot';
import { createMetricsRegistry } from './serverMetrics';
import { startSnapshotSwitcher } from './snapshotSwitcher';

export interface ServerOptions {
  configuration: Configuration;
  clock: Clock;
  logger: Logger;
  /** Runs before the server listens, so that an entry point can add routes and hooks. */
  beforeListen?: (httpServer: ApiServer, poller: FeedPoller) => Promise<void>;
}

export interface RunningServer {
  url: string;
  getSnapshot: () => LoadedSnapshot;
  /** Stops accepting connections and answers the requests in progress. */
  close: () => Promise<void>;
}

const MISSING_KEY_WARNING =
  'PORTAL_API_KEY is not set, so the portal is not polled for live data. A key is free at https://data.belgianmobility.io';

export async function startServer({
  configuration,
  clock,
  logger,
  beforeListen,
}: ServerOptions): Promise<RunningServer> {
  const { snapshotDirectory, plannerWorkerCount, rateLimitPerMinute, trustedProxies, host, port } =
    configuration;
  const feedApis = createFeedApis(configuration);
  const poller = new FeedPoller({
    apis: feedApis,
    clock,
    logger,
    // Replicas can share the snapshot directory, and each counts its own requests.
    createCountStore: (api, quotaName) =>
      new RequestCountFile(
        path.join(snapshotDirectory, 'request-counts', `${port}-${api.id}-${quotaName}.json`),
        api,
        logger,
      ),
  });

  async function openSnapshotWithLiveData(snapshotPath: string): Promise<LoadedSnapshot> {
    const snapshot = await openSnapshot(snapshotPath, { feedApis, plannerWorkerCount, clock, logger });
    await poller.attachService(snapshot.realtimeService);
    return snapshot;
  }

  const switcher = await startSnapshotSwitcher(snapshotDirectory, openSnapshotWithLiveData, logger);
  const httpServer = await createHttpServer({
    getServices: switcher.getCurrent,
    metricsRegistry: createMetricsRegistry(() => switcher.getCurrent().realtimeService, poller),
    logger,
    rateLimitPerMinute,
    trustedProxies,
  });
  await beforeListen?.(httpServer, poller);
  const url = await httpServer.listen({ host, port });
  poller.start();

  logger.info(`Serving snapshot ${switcher.getCurrent().snapshot.version} at ${url}`);
  if (!configuration.portal.apiKey) logger.warn(MISSING_KEY_WARNING);
  return {
    url,
    getSnapshot: switcher.getCurrent,
    async close() {
      logger.info('Draining requests');
      await Promise.all([httpServer.close(), poller.stop()]);
      await switcher.close();
    },
  };
}
