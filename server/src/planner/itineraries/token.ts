/** Itinerary ids and cursors are JSON in base64url, so any replica can read them. */
import { z } from 'zod';
import { InvalidParameterError } from '../../timetable/queryErrors';

const MAX_EPOCH_SEC = 2 ** 32;

export const tokenTimeSchema = z.int().min(0).max(MAX_EPOCH_SEC);

export function encodeToken(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeToken<Value>(parameterName: string, token: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
  } catch {
    throw new InvalidParameterError(parameterName, 'expected a value from a /plan response');
  }
}
