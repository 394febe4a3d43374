import { formatIsoTime } from '@transit/core';
import { STIB_TRIP_FEED } from '../../src/operators/stib/tripFeed';
import type { FeedBody } from '../../src/realtime/liveFeed';
import type { QueryContext } from '../../src/realtime/queryContext';
import { createRealtimeState } from '../../src/realtime/realtimeState';
import { createFeedRecord } from '../../src/realtime/service/acceptedFeed';
import { processFeed } from '../../src/realtime/service/feedProcessor';
import type { Timetable } from '../../src/timetable/timetable';
import { parseTestTime } from '../testTime';

export interface StibPoll {
  /** As for `parseTestTime`. */
  time: string;
  positions?: Uint8Array;
  waitingTimes?: Uint8Array;
}

interface TestPassingTime {
  time: string;
  message?: string;
  /** null omits it. */
  destination?: string | null;
}

export function encodeStibPage(results: unknown[], otherFields: object = {}): Uint8Array {
  return Buffer.from(JSON.stringify({ results, ...otherFields }));
}

/** Encodes the vehicles of line 7. */
export function encodePositions(
  ...vehicles: { pointId: string; distanceFromPoint: number; directionId?: string }[]
): Uint8Array {
  return encodeStibPage([{ lineid: '7', vehiclepositions: JSON.stringify(vehicles) }]);
}

function buildPassingTime({ time, message, destination = 'TERMINUS' }: TestPassingTime) {
  return {
    destination: destination === null ? undefined : { fr: destination, nl: destination },
    expectedArrivalTime: formatIsoTime(parseTestTime(time)),
    message: message && { en: message },
  };
}

/** Encodes the waiting times of line 7. */
export function encodeWaitingTimes(passingTimesByPointId: Record<string, TestPassingTime[]>): Uint8Array {
  return encodeStibPage(
    Object.entries(passingTimesByPointId).map(([pointid, passingTimes]) => ({
      lineid: '7',
      pointid,
      passingtimes: JSON.stringify(passingTimes.map(buildPassingTime)),
    })),
  );
}

/** Passes the polls through the adapter in order. As in the poller, a body stays until a later poll replaces it. */
export function applyStibPolls(timetable: Timetable, ...polls: StibPoll[]): QueryContext {
  const bodies = new Map<string, FeedBody>();
  let previousState: unknown;
  const contexts = polls.map(({ time, positions, waitingTimes }) => {
    const nowSec = parseTestTime(time);
    if (positions) bodies.set('stib.vehiclePositions', { pages: [positions], changedAtSec: nowSec });
    if (waitingTimes) bodies.set('stib.waitingTimes', { pages: [waitingTimes], changedAtSec: nowSec });
    const processed = processFeed(timetable, STIB_TRIP_FEED, { bodies, previousState });
    previousState = structuredClone(processed.adapterState);
    const feedRecord = createFeedRecord(STIB_TRIP_FEED, true, { bodies, ...processed });
    return { timetable, realtime: createRealtimeState([feedRecord], nowSec), nowSec };
  });
  return contexts[contexts.length - 1];
}
