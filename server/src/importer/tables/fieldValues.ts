/** Typed readers of GTFS fields. Each throws a `BadRowError` that names the column and the value. */
import { HOUR_SEC, type Coordinate } from '@transit/core';
import { parseGtfsDate, parseGtfsTime } from '../../timetable/gtfsTime';
import type { CsvRow } from '../files/csvRow';
import { NO_TRAVELED_DISTANCE } from '../gtfs/gtfsFeed';

/** NMBS's night trains reach 34 hours; its faulty trips reach 87. */
const MAX_TIME_HOURS = 48;
const MAX_INT32 = 2 ** 31 - 1;
/** `shape_dist_traveled` has no fixed unit. Its thousandths are precise enough for kilometres. */
const TRAVELED_DISTANCE_SCALE = 1000;

export class BadRowError extends Error {}

export function describeField(row: CsvRow, column: string): string {
  return `${column} ${JSON.stringify(row.get(column))}`;
}

export function rejectField(row: CsvRow, column: string, cause: string): never {
  throw new BadRowError(`${describeField(row, column)} ${cause}`);
}

export function getText(row: CsvRow, column: string): string {
  return row.get(column) || rejectField(row, column, 'is empty');
}

export function getInteger(row: CsvRow, column: string): number {
  const value = Number(getText(row, column));
  const isValid = Number.isInteger(value) && value >= 0 && value <= MAX_INT32;
  return isValid ? value : rejectField(row, column, `is not an integer from 0 to ${MAX_INT32}`);
}

export function getTimeSec(row: CsvRow, column: string): number {
  const timeSec = parseGtfsTime(row.get(column)) ?? rejectField(row, column, 'is not HH:MM:SS');
  return timeSec <= MAX_TIME_HOURS * HOUR_SEC
    ? timeSec
    : rejectField(row, column, `is later than ${MAX_TIME_HOURS}:00:00`);
}

/** Returns `YYYY-MM-DD`. */
export function getDate(row: CsvRow, column: string): string {
  return parseGtfsDate(row.get(column)) ?? rejectField(row, column, 'is not a date as YYYYMMDD');
}

function getDegrees(row: CsvRow, column: string, maxDegrees: number): number {
  const degrees = Number(getText(row, column));
  return Math.abs(degrees) <= maxDegrees
    ? degrees
    : rejectField(row, column, `is not a number from -${maxDegrees} to ${maxDegrees}`);
}

export function getCoordinate(row: CsvRow, latColumn: string, lonColumn: string): Coordinate {
  return { lat: getDegrees(row, latColumn, 90), lon: getDegrees(row, lonColumn, 180) };
}

/** An invalid value counts as absent, because coordinates can replace it. */
export function getTraveledDistance(row: CsvRow): number {
  const text = row.get('shape_dist_traveled');
  if (text === '') return NO_TRAVELED_DISTANCE;
  const distance = Math.round(Number(text) * TRAVELED_DISTANCE_SCALE);
  return distance >= 0 && distance <= MAX_INT32 ? distance : NO_TRAVELED_DISTANCE;
}

/** Any value but 1 (accessible) and 2 (not accessible) is 0 (unknown). */
export function getWheelchairCode(row: CsvRow, column: string): number {
  const code = Number(row.get(column));
  return code === 1 || code === 2 ? code : 0;
}

/** Returns an id that is not yet a key of `valuesById`. */
export function getNewId(row: CsvRow, column: string, valuesById: ReadonlyMap<string, unknown>): string {
  const id = getText(row, column);
  return valuesById.has(id) ? rejectField(row, column, 'occurs in an earlier row') : id;
}

export function getReference<Value>(
  row: CsvRow,
  column: string,
  valuesById: ReadonlyMap<string, Value>,
): Value {
  return valuesById.get(getText(row, column)) ?? rejectField(row, column, 'refers to no valid row');
}

/** Gives names that look alike the same characters: single spaces, no control characters, composed accents. */
export function normalizeName(name: string): string {
  return name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}
