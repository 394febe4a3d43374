import type { BaseLogger } from 'pino';
import type { BodyOutcome } from '../service/realtimeService';
import type { PollError, PollFault } from './pollError';

export interface RequestCount {
  endpointId: string;
  /** The outcome of the poll that the requests belonged to. */
  outcome: BodyOutcome | PollFault;
  count: number;
}

/** Counts every request, and logs only when an endpoint's fault begins, changes or ends. */
export class PollStatistics {
  private readonly requestCounts = new Map<string, RequestCount>();
  private readonly faultsByEndpointId = new Map<string, PollFault>();

  constructor(private readonly logger: Pick<BaseLogger, 'info' | 'warn'>) {}

  recordSuccess(endpointId: string, outcome: BodyOutcome, requestCount: number): void {
    this.addRequests({ endpointId, outcome, count: requestCount });
    if (this.faultsByEndpointId.delete(endpointId)) this.logger.info({ endpointId }, 'Live feed recovered');
  }

  recordFailure(endpointId: string, { fault, message }: PollError, requestCount: number): void {
    this.addRequests({ endpointId, outcome: fault, count: requestCount });
    if (this.faultsByEndpointId.get(endpointId) === fault) return;
    this.faultsByEndpointId.set(endpointId, fault);
    this.logger.warn({ endpointId, fault, reason: message }, 'Live feed poll failed');
  }

  getRequestCounts(): RequestCount[] {
    return [...this.requestCounts.values()];
  }

  private addRequests({ endpointId, outcome, count }: RequestCount): void {
    const key = `${endpointId} ${outcome}`;
    this.requestCounts.set(key, {
      endpointId,
      outcome,
      count: count + (this.requestCounts.get(key)?.count ?? 0),
    });
  }
}
