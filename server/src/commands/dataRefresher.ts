import { getEpochSec, getNightEndSec, HOUR_SEC } from '@transit/core';
import { SourceUpdater, type UnmatchedShares } from '../download/sourceUpdater';
import { runImportProcess } from './importProcess';
import { createRemoteSources } from './remoteSources';
import type { ServerOptions } from './startServer';

const IMPORT_RETRY_INTERVAL_SEC = 2 * HOUR_SEC;

/** Keeps the snapshot directory up to date with the operators' publications. */
export class DataRefresher {
  private readonly sourceUpdater: SourceUpdater;
  /** The first refresh always imports: the sources or the snapshot format can have changed since the last run. */
  private importDueAtSec = 0;

  constructor(private readonly options: ServerOptions) {
    const { configuration, clock, logger } = options;
    const { sourceDirectory } = configuration;
    this.sourceUpdater = new SourceUpdater(
      createRemoteSources(configuration),
      { sourceDirectory, clock },
      logger,
    );
  }

  async refreshData(signal: AbortSignal, unmatchedShares?: UnmatchedShares): Promise<void> {
    const { configuration, clock, logger } = this.options;
    const hasChanges = await this.sourceUpdater.downloadDueSources({ signal, unmatchedShares });
    const nowSec = getEpochSec(clock);
    if (!hasChanges && nowSec < this.importDueAtSec) return;

    // An archive that was published ahead of its first service date becomes usable at 04:00.
    this.importDueAtSec = Math.min(nowSec + IMPORT_RETRY_INTERVAL_SEC, getNightEndSec(nowSec));
    if (await runImportProcess(configuration, logger, signal)) this.importDueAtSec = Infinity;
  }
}
