import type { LoadedSnapshot } from './openSnapshot';

/** Returns operator id → share of its latest trip updates that name an unknown trip. */
export function getUnmatchedShares({ realtimeService }: LoadedSnapshot): Map<string, number> {
  return new Map(
    realtimeService
      .getTripUpdateCounts()
      .map(({ operatorId, matchedCount, unmatchedCount }) => [
        operatorId,
        unmatchedCount / Math.max(1, matchedCount + unmatchedCount),
      ]),
  );
}
