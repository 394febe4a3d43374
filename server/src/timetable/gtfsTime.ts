import { HOUR_SEC, MINUTE_SEC } from '@transit/core';

/** Parses `H:MM:SS` into seconds from the start of the service date. */
export function parseGtfsTime(text: string): number | undefined {
  const match = /^(\d{1,3}):([0-5]\d):([0-5]\d)$/.exec(text);
  return match ? Number(match[1]) * HOUR_SEC + Number(match[2]) * MINUTE_SEC + Number(match[3]) : undefined;
}
