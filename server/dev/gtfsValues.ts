import type { TransitMode } from '@transit/core';

export const ROUTE_TYPES: Record<TransitMode, number> = { tram: 0, metro: 1, rail: 2, bus: 3 };

/** Converts `YYYY-MM-DD` to `YYYYMMDD`. */
export function formatGtfsDate(date: string): string {
  return date.replaceAll('-', '');
}
