import { DAY_SEC, MINUTE_SEC } from '@transit/core';

/** The start of a minute in epoch seconds, and the requests sent in that minute. */
export type MinuteCount = [minuteStartSec: number, requestCount: number];

/** Keeps a quota's counts across restarts. */
export interface RequestCountStore {
  readCounts(): MinuteCount[];
  writeCounts(counts: MinuteCount[]): void;
}

/** Limits the requests in any 24 hours, because a provider does not say when its quota day begins. */
export class RequestQuota {
  private readonly countsByMinute: Map<number, number>;

  constructor(
    private readonly limit: number,
    private readonly store?: RequestCountStore,
  ) {
    this.countsByMinute = new Map(store?.readCounts());
  }

  countUsed(nowSec: number): number {
    let usedCount = 0;
    this.countsByMinute.forEach((requestCount, minuteStartSec) => {
      if (minuteStartSec + MINUTE_SEC + DAY_SEC <= nowSec) this.countsByMinute.delete(minuteStartSec);
      else usedCount += requestCount;
    });
    return usedCount;
  }

  /** Records the requests, or returns false when they exceed the quota. */
  tryConsume(nowSec: number, requestCount: number = 1): boolean {
    if (this.countUsed(nowSec) + requestCount > this.limit) return false;
    const minuteStartSec = nowSec - (nowSec % MINUTE_SEC);
    this.countsByMinute.set(minuteStartSec, (this.countsByMinute.get(minuteStartSec) ?? 0) + requestCount);
    this.store?.writeCounts([...this.countsByMinute]);
    return true;
  }
}
