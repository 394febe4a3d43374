import type { RealtimeService } from '../realtime/service/realtimeService';

/** Returns operator id → share of its latest trip updates that name an unknown trip. */
export function getUnmatchedShares(realtimeService: RealtimeService): Map<string, number> {
  return new Map(
    realtimeService
      .getTripUpdateCounts()
      .map(({ operatorId, matchedCount, unmatchedCount }) => [
        operatorId,
        unmatchedCount / Math.max(1, matchedCount + unmatchedCount),
      ]),
  );
}
