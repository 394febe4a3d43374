import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BaseLogger } from 'pino';
import { z } from 'zod';
import type { FeedApi } from '../liveFeed';
import type { MinuteCount, RequestCountStore } from './requestQuota';

const fileSchema = z.object({ accountHash: z.string(), counts: z.array(z.tuple([z.number(), z.number()])) });

/** Writes synchronously, so that a request is on record before it is sent. An unusable file never stops polling. */
export class RequestCountFile implements RequestCountStore {
  /** Another host or key has a quota of its own. */
  private readonly accountHash: string;
  private hasWarned = false;

  constructor(
    private readonly filePath: string,
    { baseUrl, key }: Pick<FeedApi, 'baseUrl' | 'key'>,
    private readonly logger: Pick<BaseLogger, 'warn'>,
  ) {
    this.accountHash = createHash('sha256').update(`${baseUrl} ${key}`).digest('hex');
  }

  readCounts(): MinuteCount[] {
    if (!existsSync(this.filePath)) return [];
    try {
      const { accountHash, counts } = fileSchema.parse(JSON.parse(readFileSync(this.filePath, 'utf8')));
      return accountHash === this.accountHash ? counts : [];
    } catch (error) {
      this.logger.warn(error, `Cannot read ${this.filePath}; the request count starts at 0`);
      return [];
    }
  }

  writeCounts(counts: MinuteCount[]): void {
    const partialPath = `${this.filePath}.partial`;
    try {
      mkdirSync(path.dirname(this.filePath), { recursive: true });
      writeFileSync(partialPath, JSON.stringify({ accountHash: this.accountHash, counts }));
      renameSync(partialPath, this.filePath);
    } catch (error) {
      if (!this.hasWarned)
        this.logger.warn(error, `Cannot write ${this.filePath}; a restart resets the request count`);
      this.hasWarned = true;
    }
  }
}
