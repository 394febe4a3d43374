import { DAY_SEC } from '@transit/core';

/** A quota is renewed daily, so a longer pause can only be a mistake. */
const MAX_RETRY_AFTER_SEC = DAY_SEC;

/** Returns the seconds to wait for a `Retry-After` header, which holds seconds or an HTTP date. */
export function parseRetryAfter(header: string, nowSec: number): number | undefined {
  const delaySec = /^\d+$/.test(header) ? Number(header) : Date.parse(header) / 1000 - nowSec;
  return delaySec > 0 ? Math.min(delaySec, MAX_RETRY_AFTER_SEC) : undefined;
}
