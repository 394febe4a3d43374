import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { getMapCoordinate } from '../../../test/geography/buildWayGraph';
import { encodeOsmFile, type OsmFileContent } from '../../../test/geography/encodeOsmFile';
import type { WayGraph } from '../../streets/wayGraph';
import { readOsmFile, type OsmData } from './readOsmFile';

const STREET = { highway: 'residential' };
const TRACK = { railway: 'rail' };

/** Node `n` lies `n` × 100 m east of the map's origin. */
const NODES = Object.fromEntries([1, 2, 3, 4, 5].map((id) => [id, getMapCoordinate(id * 100, 0)]));

async function readBytes(bytes: Buffer): Promise<OsmData> {
  const filePath = path.join(await createTemporaryDirectory(), 'streets.osm.pbf');
  await writeFile(filePath, bytes);
  return readOsmFile(filePath);
}

function readWays(ways: OsmFileContent['ways'], nodes = NODES): Promise<OsmData> {
  return readBytes(encodeOsmFile({ nodes, ways }));
}

function getNodeXs(graph: WayGraph | null): number[] {
  return Array.from(graph?.xs.toSorted() ?? [], Math.round);
}

describe('readOsmFile', () => {
  it('gives each graph only the nodes of its own ways', async () => {
    const { streets, tracks } = await readWays([
      { nodeIds: [1, 2], tags: STREET },
      { nodeIds: [2, 3], tags: TRACK },
      { nodeIds: [2, 4, 5], tags: { building: 'yes' } },
    ]);

    expect({ streets: getNodeXs(streets), tracks: getNodeXs(tracks) }).toEqual({
      streets: [100, 200],
      tracks: [200, 300],
    });
  });

  it('has no graph for a kind of way that the file lacks', async () => {
    expect((await readWays([{ nodeIds: [1, 2], tags: STREET }])).tracks).toBeNull();
  });

  it('ends a way at a node that the extract lacks', async () => {
    const { streets } = await readWays([{ nodeIds: [1, 2, 99], tags: STREET }]);

    expect(getNodeXs(streets)).toEqual([100, 200]);
  });

  it('reads node ids beyond 32 bits', async () => {
    const nodes = { ...NODES, 12_000_000_000: getMapCoordinate(900, 0) };

    const { streets } = await readWays([{ nodeIds: [1, 12_000_000_000], tags: STREET }], nodes);

    expect(getNodeXs(streets)).toEqual([100, 900]);
  });

  it('removes a platform that no way connects to the streets', async () => {
    const { streets } = await readWays([
      { nodeIds: [1, 2, 3], tags: STREET },
      { nodeIds: [4, 5], tags: { highway: 'platform' } },
    ]);

    expect(getNodeXs(streets)).toEqual([100, 200, 300]);
  });

  it('joins tracks that meet through two nodes at one position', async () => {
    const ways = [
      { nodeIds: [1, 2], tags: TRACK },
      { nodeIds: [20, 3], tags: TRACK },
    ];

    const { tracks } = await readWays(ways, { ...NODES, 20: NODES[2] });

    expect(getNodeXs(tracks)).toEqual([100, 200, 300]);
  });

  it.each([
    ['a truncated file', encodeOsmFile({ nodes: NODES, ways: [] }).subarray(0, -5)],
    ['a corrupt block', encodeOsmFile({ nodes: NODES, ways: [] }).fill(0, 30)],
    ['an HTML page', Buffer.from('<html>Not found</html>')],
  ])('refuses %s', async (_, bytes) => {
    await expect(readBytes(bytes)).rejects.toThrow('not a complete OSM PBF file');
  });
});
