import { DAY_SEC, formatIsoTime, getEpochSec, getNightEndSec } from '@transit/core';
import path from 'node:path';
import type { Logger } from 'pino';
import { ATTEMPT_INTERVAL_SEC, getNextAttemptSec, recordAttempt } from './attemptLimit';
import { findDownloadRecord } from './downloadRecord';
import { downloadSource, type DownloadOptions } from './downloadSource';
import type { RemoteSource } from './remoteSource';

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
  private readonly nextAttemptSecBySource = new Map<RemoteSource, number>();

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
        if (!(await this.isDue(source, unmatchedShares)) || !(await this.claimAttempt(source))) continue;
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
    if (nowSec < (this.nextAttemptSecBySource.get(source) ?? nowSec)) return false;

    const record = await findDownloadRecord(this.getFilePath(source));
    if (!record) return true;
    const isOutdated = (unmatchedShares.get(source.operatorId ?? '') ?? 0) > MAX_UNMATCHED_SHARE;
    if (isOutdated && nowSec - record.checkedAtSec >= ATTEMPT_INTERVAL_SEC) return true;
    // Checks are due at 04:00, because a snapshot switch resets the assignment of vehicles to trips.
    return nowSec >= getNightEndSec(record.checkedAtSec + (source.checkIntervalDays - 1) * DAY_SEC);
  }

  /** Records an attempt, or returns false when the attempts of earlier processes postpone it. */
  private async claimAttempt(source: RemoteSource): Promise<boolean> {
    const nowSec = getEpochSec(this.options.clock);
    const filePath = this.getFilePath(source);
    const nextAttemptSec = await getNextAttemptSec(source, filePath, nowSec);
    if (nowSec < nextAttemptSec) {
      this.nextAttemptSecBySource.set(source, nextAttemptSec);
      this.logger.warn(
        `Download of ${source.fileName} is postponed until ${formatIsoTime(nextAttemptSec)} after repeated attempts; "npm run download" does not wait`,
      );
      return false;
    }
    this.nextAttemptSecBySource.set(source, nowSec + ATTEMPT_INTERVAL_SEC);
    await recordAttempt(source, filePath, nowSec);
    return true;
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
