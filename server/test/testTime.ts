import { parseBelgianTime } from '@transit/core';

export const TEST_SERVICE_DATE = '2026-03-24';

/** Parses Belgian `10:05` or `10:05:30` on the test service date, or `2026-03-25 00:30`. */
export function parseTestTime(text: string): number {
  const [clockTime, date = TEST_SERVICE_DATE] = text.split(' ').reverse();
  return parseBelgianTime(date, clockTime);
}
