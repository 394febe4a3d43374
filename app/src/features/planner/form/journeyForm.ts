import type { JourneyEndpoint } from '../../../storage/records';

export type JourneyTime = { type: 'departAt' | 'arriveBy'; timeSec: number } | { type: 'lastConnections' };

export interface Journey {
  origin: JourneyEndpoint;
  destination: JourneyEndpoint;
}

export interface JourneyForm extends Partial<Journey> {
  /** Undefined means "leave now". */
  time?: JourneyTime;
  /** A new value plans again although no other field changed. */
  requestId?: string;
}
