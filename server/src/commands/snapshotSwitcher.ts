import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { findCurrentSnapshotPath, getCurrentSnapshotPath } from '../snapshot/snapshotStore';
import type { LoadedSnapshot } from './openSnapshot';
import { startRepeatingTask } from './repeatingTask';

export interface SnapshotSwitcher {
  getCurrent: () => LoadedSnapshot;
  close: () => Promise<void>;
}

const CHECK_INTERVAL_MS = 1000;
/** Lets the requests that began on the previous snapshot read their tile or enter its planner queue. */
const DRAIN_DELAY_MS = 1000;

/** Opens the current snapshot, and replaces it whenever the importer publishes another. */
export async function startSnapshotSwitcher(
  snapshotDirectory: string,
  openSnapshot: (snapshotPath: string) => Promise<LoadedSnapshot>,
  logger: Logger,
): Promise<SnapshotSwitcher> {
  let lastSeenPath = await getCurrentSnapshotPath(snapshotDirectory);
  let current = await openSnapshot(lastSeenPath);

  async function switchToLatestSnapshot(): Promise<void> {
    const latestPath = await findCurrentSnapshotPath(snapshotDirectory);
    if (!latestPath || latestPath === lastSeenPath) return;
    lastSeenPath = latestPath;
    const previous = current;
    current = await openSnapshot(latestPath);
    logger.info(`Switched to snapshot ${current.snapshot.version}`);
    await sleep(DRAIN_DELAY_MS);
    await previous.close();
  }

  const task = startRepeatingTask(switchToLatestSnapshot, CHECK_INTERVAL_MS, (error) =>
    logger.error(error, `Snapshot switch failed; still serving ${current.snapshot.version}`),
  );
  return {
    getCurrent: () => current,
    async close() {
      await task.stop();
      await current.close();
    },
  };
}
