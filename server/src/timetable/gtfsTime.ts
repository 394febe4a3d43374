import { HOUR_SEC, MINUTE_SEC } from '@transit/core';

const ZERO_CHARACTER_CODE = 48;

/** Returns NaN unless the range holds only digits. */
function parseDigits(text: string, start: number, end: number): number {
  let value = 0;
  for (let index = start; index < end; index++) {
    const digit = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
    value = digit >= 0 && digit <= 9 ? value * 10 + digit : NaN;
  }
  return value;
}

/**
 * Parses `H:MM:SS` into seconds from the start of the service date.
 * An import calls this 40 million times, which rules out a regular expression.
 */
export function parseGtfsTime(text: string): number | undefined {
  const hoursEnd = text.length - ':MM:SS'.length;
  if (hoursEnd < 1 || hoursEnd > 3 || text[hoursEnd] !== ':' || text[hoursEnd + 3] !== ':') return undefined;
  const hours = parseDigits(text, 0, hoursEnd);
  const minutes = parseDigits(text, hoursEnd + 1, hoursEnd + 3);
  const seconds = parseDigits(text, hoursEnd + 4, text.length);
  return hours >= 0 && minutes < 60 && seconds < 60
    ? hours * HOUR_SEC + minutes * MINUTE_SEC + seconds
    : undefined;
}

/** Returns `HH:MM:SS`. */
export function formatGtfsTime(timeSec: number): string {
  return [Math.floor(timeSec / HOUR_SEC), Math.floor((timeSec % HOUR_SEC) / MINUTE_SEC), timeSec % MINUTE_SEC]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Parses `YYYYMMDD` into `YYYY-MM-DD`. */
export function parseGtfsDate(text: string): string | undefined {
  const match = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (!match) return undefined;
  const [, year, month, day] = match;
  const date = `${year}-${month}-${day}`;
  // Date reads 30 February as a day in March.
  return new Date(date).getUTCDate() === Number(day) ? date : undefined;
}
