import { DAY_SEC, getEpochSec, getNightEndSec, HOUR_SEC } from '@transit/core';
import path from 'node:path';
import type { Logger } from 'pino';
import { recordAttempt } from './attemptLimit';
import { findDownloadRecord } from './downloadRecord';
import { downloadSource, type DownloadOptions } from './downloadSource';
import type { RemoteSource } from './remoteSource';

/** Bounds retries and early checks to 12 requests per source and day. */
const MIN_ATTEMPT_INTERVAL_SEC = 2 * HOUR_SEC;

/** Above this share, an operator's live feed probably refers to a newer timetable than ours. */
const MAX_UNMATCHED_SHARE = 0.1;
const PROGRESS_STEP_PERCENT = 25;

/** Operator id → share of its trip updates that name an unknown trip. */
export type UnmatchedShares = ReadonlyMap<string, number>;

interface CheckOptions {
  signal?: AbortSignal;
  unmatchedShares?: UnmatchedShares;
}

/** Decides when a long-running process checks each source. */
export class SourceUpdater {
  private readonly lastAttemptSecBySource = new Map<RemoteSource, number>();

  constructor(
    private readonly sources: readonly RemoteSource[],
    private readonly options: DownloadOptions,
    private readonly logger: Logger,
  ) {}

  /** Returns whether any file changed. A failed download is logged and does not stop the others. */
  async downloadDueSources({ signal, unmatchedShares = new Map() }: CheckOptions = {}): Promise<boolean> {
    let hasChanges = false;
    for (const source of this.sources) {
      try {
        if (!(await this.isDue(source, unmatchedShares))) continue;
        const nowSec = getEpochSec(this.options.clock);
        this.lastAttemptSecBySource.set(source, nowSec);
        await recordAttempt(this.getFilePath(source), nowSec);
        this.logger.info(`Checking ${source.fileName}`);
        const outcome = await downloadSource(source, {
          ...this.options,
          signal,
          onProgress: this.createProgressLogger(source),
        });
        this.logger.info(`${source.fileName}: ${outcome}`);
        hasChanges ||= outcome === 'downloaded';
      } catch (error) {
        signal?.throwIfAborted();
        this.logger.error(error);
      }
    }
    return hasChanges;
  }

  private getFilePath({ fileName }: RemoteSource): string {
    return path.join(this.options.sourceDirectory, fileName);
  }

  private async isDue(source: RemoteSource, unmatchedShares: UnmatchedShares): Promise<boolean> {
    const nowSec = getEpochSec(this.options.clock);
    const lastAttemptSec = this.lastAttemptSecBySource.get(source) ?? -Infinity;
    if (nowSec - lastAttemptSec < MIN_ATTEMPT_INTERVAL_SEC) return false;

    const record = await findDownloadRecord(this.getFilePath(source));
    if (!record) return true;
    const isOutdated = (unmatchedShares.get(source.operatorId ?? '') ?? 0) > MAX_UNMATCHED_SHARE;
    if (isOutdated && nowSec - record.checkedAtSec >= MIN_ATTEMPT_INTERVAL_SEC) return true;
    // Checks are due at 04:00, because a snapshot switch resets the assignment of vehicles to trips.
    return nowSec >= getNightEndSec(record.checkedAtSec + (source.checkIntervalDays - 1) * DAY_SEC);
  }

  private createProgressLogger({ fileName }: RemoteSource): DownloadOptions['onProgress'] {
    let loggedPercent = 0;
    return (receivedBytes, totalBytes) => {
      if (totalBytes === 0) return;
      const percent =
        Math.floor((100 * receivedBytes) / totalBytes / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
      if (percent > loggedPercent && percent < 100) this.logger.info(`${fileName}: ${percent}%`);
      loggedPercent = percent;
    };
  }
}
