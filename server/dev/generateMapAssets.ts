/** Writes the glyphs and the country outline in server/assets. */
import type { FeatureCollection } from 'geojson';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { feature } from 'topojson-client';
import {
  BELGIUM_OUTLINE_PATH,
  FONT_NAMES,
  getGlyphPath,
  GLYPH_DIRECTORY,
  GLYPH_RANGES,
  type FontName,
} from '../src/basemap/mapAssets';
import { loadCountries } from './sampleBasemap/countries';

interface Fontnik {
  range: (
    options: { font: Buffer; start: number; end: number },
    callback: (error: Error | null, glyphs: Buffer) => void,
  ) => void;
}

const require = createRequire(import.meta.url);
const renderGlyphRange = promisify((require('fontnik') as Fontnik).range);

const INTER_WEIGHTS: Record<FontName, string> = {
  'Inter Regular': '400Regular',
  'Inter SemiBold': '600SemiBold',
  'Inter Bold': '700Bold',
};

async function writeGlyphs(fontName: FontName): Promise<void> {
  const weight = INTER_WEIGHTS[fontName];
  const font = await readFile(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  for (const range of GLYPH_RANGES) {
    const [start, end] = range.split('-').map(Number);
    const glyphPath = getGlyphPath(fontName, range);
    await mkdir(path.dirname(glyphPath), { recursive: true });
    await writeFile(glyphPath, await renderGlyphRange({ font, start, end }));
  }
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

async function writeBelgiumOutline(): Promise<void> {
  const { topology, countries } = await loadCountries(['Belgium']);
  const { features }: FeatureCollection = feature(topology, countries);
  await writeFile(BELGIUM_OUTLINE_PATH, JSON.stringify(features[0].geometry, roundNumber));
}

await Promise.all(FONT_NAMES.map(writeGlyphs));
await copyFile(
  require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
  path.join(GLYPH_DIRECTORY, 'LICENSE'),
);
await writeBelgiumOutline();
