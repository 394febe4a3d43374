import { systemClock } from '@transit/core';
import { pino } from 'pino';
import { hasLoadableSnapshot } from '../snapshot/loadSnapshot';
import { DataRefresher } from './dataRefresher';
import { startRepeatingTask } from './repeatingTask';
import { runCommand } from './runCommand';
import { closeOnSignal } from './shutdown';
import { startServer } from './startServer';
import { getUnmatchedShares } from './unmatchedShares';

const REFRESH_CHECK_INTERVAL_MS = 5000;

/** Runs before there is anything to serve. A signal ends the download or the import process with it. */
async function createFirstSnapshot(refresher: DataRefresher): Promise<void> {
  const controller = new AbortController();
  const removeSignalHandlers = closeOnSignal(() => Promise.resolve(controller.abort()));
  await refresher.refreshData(controller.signal);
  removeSignalHandlers();
}

await runCommand(async (configuration) => {
  const logger = pino({ level: configuration.logLevel });
  const options = { configuration, clock: systemClock, logger };
  const refresher = new DataRefresher(options);
  if (!(await hasLoadableSnapshot(configuration.snapshotDirectory))) await createFirstSnapshot(refresher);

  const server = await startServer(options);
  const refreshTask = startRepeatingTask(
    (signal) => refresher.refreshData(signal, getUnmatchedShares(server.getSnapshot().realtimeService)),
    REFRESH_CHECK_INTERVAL_MS,
    (error) => logger.error(error, 'Data refresh failed'),
  );
  closeOnSignal(() => Promise.all([refreshTask.stop(), server.close()]));
});
