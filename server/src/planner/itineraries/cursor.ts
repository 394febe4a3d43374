import { z } from 'zod';
import { BACKWARD, FORWARD } from '../../raptor/query';
import type { Cursor } from '../search/paging';
import { decodeToken, encodeToken, tokenTimeSchema } from './token';

const cursorSchema = z.object({
  direction: z.literal([FORWARD, BACKWARD]),
  timeSec: tokenTimeSchema,
  boundarySec: tokenTimeSchema.optional(),
});

export function encodeCursor(cursor: Cursor): string {
  return encodeToken(cursor);
}

export function decodeCursor(text: string): Cursor {
  return decodeToken('cursor', text, cursorSchema);
}
