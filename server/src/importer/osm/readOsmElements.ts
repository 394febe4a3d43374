import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { getErrorMessage, InputError } from '../files/inputError';
import { WAY_TAG_KEYS, type WayTags } from './wayRules';

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; refs: number[]; tags?: WayTags }
  | { type: 'relation' };

export async function readOsmElements(path: string, onElement: (element: OsmElement) => void): Promise<void> {
  const parser = new OSMTransform({ withTags: { node: false, way: [...WAY_TAG_KEYS], relation: false } });
  // The parser throws from `write` on malformed input. `pipeline` catches that only for an iterator source.
  const chunks = createReadStream(path).iterator();
  try {
    await pipeline(chunks, parser, async (blocks: AsyncIterable<OsmElement[]>) => {
      for await (const block of blocks) block.forEach(onElement);
    });
  } catch (error) {
    throw new InputError(`not a complete OSM PBF file (${getErrorMessage(error)})`, { cause: error });
  }
}
