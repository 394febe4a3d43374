/** The adapter interface that `operators/` implements for each live feed. */
import type { FeedKind } from '@transit/core';
import type { Timetable } from '../timetable/timetable';
import type { FeedContent } from './feedContent';

/** One resource, polled on its own interval. */
export interface FeedEndpoint {
  /** Unique; appears in logs and metrics. */
  id: string;
  /** Path and query, relative to the API's base URL. */
  path: string;
  /** The feed statuses that follow this endpoint. */
  kinds: FeedKind[];
  /** The interval that riders should get. All intervals of one API are scaled together to fit its quota. */
  preferredIntervalSec: number;
  paging?: {
    /** The quota is planned with this count until a poll shows the real one. */
    expectedPageCount: number;
    /** Runs on the main thread after each page. Throws when `page` is malformed or there are too many. */
    findNextPath(page: Uint8Array, pageIndex: number): string | undefined;
  };
}

export interface FeedBody {
  /** Decompressed. An endpoint without paging has one page. */
  pages: Uint8Array[];
  /** When the poll that first returned this content ended. */
  changedAtSec: number;
}

/** Endpoint id → its latest body. */
export type FeedBodies = ReadonlyMap<string, FeedBody>;

export interface FeedInput<State> {
  /** Holds at least one body. It omits a body that is stale in comparison with the newest. */
  bodies: FeedBodies;
  timetable: Timetable;
  /** The `changedAtSec` of the newest body. */
  nowSec: number;
  /** Absent on the first poll and after a snapshot switch, so the state may hold timetable indexes. */
  previousState?: State;
}

export interface FeedOutput<State> {
  content: FeedContent;
  /** Crosses threads by structured clone on every poll. */
  state?: State;
}

export interface LiveFeed<State = unknown> {
  /** Unique; appears in logs and metrics. */
  id: string;
  operatorId: string;
  endpoints: FeedEndpoint[];
  /** Runs in the realtime worker whenever a body changes. When it throws, the previous content stays. */
  decodeBodies(input: FeedInput<State>): FeedOutput<State>;
}

/** A host whose feeds share a key and a quota. */
export interface FeedApi {
  id: string;
  baseUrl: string;
  keyHeader: string;
  /** Without a key the feeds are not polled. */
  key: string | undefined;
  dailyQuota: number;
  feeds: LiveFeed[];
}
