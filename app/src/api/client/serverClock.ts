import type { Clock } from '@transit/core';
import { atom } from 'nanostores';

/** `serverTime` is in whole seconds. */
const SERVER_TIME_RESOLUTION_MS = 1000;

/** The phone's clock, corrected by the `serverTime` of responses. */
export class ServerClock implements Clock {
  readonly offsetMs = atom(0);

  constructor(private readonly deviceClock: Clock) {}

  getEpochMs(): number {
    return this.deviceClock.getEpochMs() + this.offsetMs.get();
  }

  /** Corrects the clock only if `serverTime` lies outside the request's duration, so latency moves nothing. */
  async correctOffset<Body extends { serverTime: string }>(response: Promise<Body>): Promise<Body> {
    const deviceStartMs = this.deviceClock.getEpochMs();
    const body = await response;
    const serverTimeMs = Date.parse(body.serverTime);
    const minOffsetMs = serverTimeMs - this.deviceClock.getEpochMs();
    const maxOffsetMs = serverTimeMs + SERVER_TIME_RESOLUTION_MS - deviceStartMs;
    const offsetMs = this.offsetMs.get();
    if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) this.offsetMs.set(minOffsetMs);
    return body;
  }
}
