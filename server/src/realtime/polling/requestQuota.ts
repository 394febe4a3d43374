import { DAY_SEC } from '@transit/core';
import { findLowerBound } from '../../arrays/binarySearch';

/** Limits the requests in any 24 hours, because a provider does not say when its quota day begins. */
export class RequestQuota {
  private readonly requestTimesSec: number[] = [];

  constructor(private readonly limit: number) {}

  countUsed(nowSec: number): number {
    this.requestTimesSec.splice(0, findLowerBound(this.requestTimesSec, nowSec - DAY_SEC));
    return this.requestTimesSec.length;
  }

  /** Records the requests, or returns false when they exceed the quota. */
  tryConsume(nowSec: number, requestCount: number = 1): boolean {
    if (this.countUsed(nowSec) + requestCount > this.limit) return false;
    this.requestTimesSec.push(...Array<number>(requestCount).fill(nowSec));
    return true;
  }
}
