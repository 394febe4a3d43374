import { z } from 'zod';
import { BACKWARD, FORWARD } from '../../raptor/query';
import type { Cursor } from '../search/plan';
import { decodeToken, encodeToken, tokenTimeSchema } from './token';

const cursorSchema = z.object({ direction: z.literal([FORWARD, BACKWARD]), timeSec: tokenTimeSchema });

export function encodeCursor(cursor: Cursor): string {
  return encodeToken(cursor);
}

export function decodeCursor(text: string): Cursor {
  return decodeToken('cursor', text, cursorSchema);
}
