/** Query string parameters. Each schema takes the text of the URL and gives a typed value. */
import { z } from 'zod';
import { parseBelgianTime, parseIsoTime } from '../belgianTime';
import type { BoundingBox } from '../geography';
import { transitModeSchema, type Coordinate } from './primitives';

const MAX_ID_LENGTH = 400;
const MAX_BOUNDS_DEGREES = 60;

const ID_PATTERN = /^[^:,]+:./;

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

const decimalSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected a decimal number')
  .transform(Number);
const latitudeSchema = decimalSchema.pipe(z.number().min(-90).max(90));
const longitudeSchema = decimalSchema.pipe(z.number().min(-180).max(180));
const listSchema = z.string().transform(splitList);

export const idParameterSchema = z.string().min(1).max(MAX_ID_LENGTH);

export const idListParameterSchema = listSchema.pipe(z.array(idParameterSchema).max(200));

export const modesParameterSchema = listSchema
  .pipe(z.array(transitModeSchema))
  .describe('Any of rail,metro,tram,bus');

export const boundsParameterSchema = listSchema
  .pipe(
    z.tuple(
      [longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema],
      'expected west,south,east,north',
    ),
  )
  .transform(([west, south, east, north]): BoundingBox => ({ west, south, east, north }))
  .refine(
    ({ west, south, east, north }) => west <= east && south <= north,
    'expected west <= east and south <= north',
  )
  .refine(
    ({ west, south, east, north }) => Math.max(east - west, north - south) <= MAX_BOUNDS_DEGREES,
    `exceeds the limit of ${MAX_BOUNDS_DEGREES} degrees per side`,
  )
  .describe('west,south,east,north');

export type PlanEndpoint = { stopId: string } | Coordinate;

export const planEndpointParameterSchema = z
  .union(
    [
      listSchema
        .pipe(z.tuple([latitudeSchema, longitudeSchema]))
        .transform(([lat, lon]): PlanEndpoint => ({ lat, lon })),
      idParameterSchema.regex(ID_PATTERN).transform((stopId): PlanEndpoint => ({ stopId })),
    ],
    'expected a stop id or lat,lon',
  )
  .describe('A stop id or lat,lon');

function parseTimeParameter(text: string): number {
  const hasOffset = /(Z|[+-]\d\d:\d\d)$/.test(text);
  return hasOffset ? parseIsoTime(text) : parseBelgianTime(text.slice(0, 10), text.slice(11));
}

/** Rewrites other spellings of one instant to RFC 3339. An unencoded "+" in a URL decodes to a space. */
function normalizeTimeParameter(text: string): string {
  return text
    .replace(/^([\d-]{10}) /, '$1T')
    .replace(/(T[\d:.]+) /, '$1+')
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** Gives epoch seconds. */
export const timeParameterSchema = z
  .string()
  .trim()
  .transform(normalizeTimeParameter)
  .pipe(
    z.iso
      .datetime({
        offset: true,
        local: true,
        error: 'expected an ISO 8601 time such as 2026-03-24T08:00:00+01:00',
      })
      .startsWith('20', 'expected a year from 2000 to 2099'),
  )
  .transform(parseTimeParameter)
  .describe('ISO 8601; Belgian time when it has no offset. Default: now');
