import { readFile } from 'node:fs/promises';
import { UnknownIdError } from '../timetable/queryErrors';
import { FONT_NAMES, getGlyphPath, GLYPH_RANGES } from './mapAssets';

/**
 * `fontStack` is a comma-separated list of font names. A range without a file gives an empty message,
 * because MapLibre drops every layer of a tile whose glyph request fails.
 */
export async function readGlyphs(fontStack: string, requestedRange: string): Promise<Buffer> {
  const fontName = FONT_NAMES.find((name) => fontStack.split(',').includes(name));
  if (!fontName) throw new UnknownIdError('font', fontStack);
  const range = GLYPH_RANGES.find((candidate) => candidate === requestedRange);
  return range ? readFile(getGlyphPath(fontName, range)) : Buffer.alloc(0);
}
