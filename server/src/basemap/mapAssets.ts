/** The committed files that `npm run generate:map-assets` writes. */
import path from 'node:path';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');

export const BELGIUM_OUTLINE_PATH = path.join(ASSET_DIRECTORY, 'belgium-outline.geojson');
export const GLYPH_DIRECTORY = path.join(ASSET_DIRECTORY, 'glyphs');

export const FONT_NAMES = ['Inter Regular', 'Inter SemiBold', 'Inter Bold'] as const;
export type FontName = (typeof FONT_NAMES)[number];

/** Latin letters with their accents, and punctuation. */
export const GLYPH_RANGES = ['0-255', '256-511', '512-767', '768-1023', '8192-8447'] as const;
type GlyphRange = (typeof GLYPH_RANGES)[number];

export function getGlyphPath(fontName: FontName, range: GlyphRange): string {
  return path.join(GLYPH_DIRECTORY, fontName.replace(' ', '-'), `${range}.pbf`);
}
