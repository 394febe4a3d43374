import { BELGIUM_BOUNDS } from '@transit/core';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { encodePmtiles } from '../../../dev/sampleBasemap/pmtilesEncoder';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { createTestServer } from '../../../test/createTestServer';

const ARCHIVE = encodePmtiles(
  [{ zoom: 6, x: 32, y: 21, bytes: Buffer.from('tile content') }],
  BELGIUM_BOUNDS,
);

async function createServerWithBasemap(archive = ARCHIVE) {
  const basemapPath = path.join(await createTemporaryDirectory(), 'basemap.pmtiles');
  await writeFile(basemapPath, archive);
  return createTestServer({ basemapPath });
}

describe('GET /map/tiles', () => {
  it('sends a tile as it is stored to a client that accepts gzip', async () => {
    const server = await createServerWithBasemap();

    const response = await server.inject({
      url: '/map/tiles/6/32/21.pbf',
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(gunzipSync(response.rawPayload).toString()).toBe('tile content');
  });

  it('decompresses a tile for another client', async () => {
    const server = await createServerWithBasemap();

    expect(await server.inject('/map/tiles/6/32/21.pbf')).toMatchObject({ body: 'tile content' });
  });

  it('answers 204 for a tile that the archive lacks', async () => {
    const server = await createServerWithBasemap();

    expect(await server.inject('/map/tiles/6/0/0.pbf')).toMatchObject({ statusCode: 204 });
  });

  it.each([
    ['another format', Buffer.from('<html>')],
    ['missing bytes', ARCHIVE.subarray(0, -1)],
  ])('refuses an archive with %s', async (_, archive) => {
    await expect(createServerWithBasemap(archive)).rejects.toThrow(
      'basemap.pmtiles is not a complete PMTiles archive',
    );
  });
});

describe('GET /map/fonts', () => {
  it('sends the glyphs of the first known font of a stack', async () => {
    const server = await createTestServer();

    const { body } = await server.inject('/map/fonts/Arial,Inter%20Bold/0-255.pbf');

    expect(body).toContain('Inter Bold');
  });

  it('sends an empty message for a range without glyphs', async () => {
    const server = await createTestServer();

    expect(await server.inject('/map/fonts/Inter%20Bold/19968-20223.pbf')).toMatchObject({
      statusCode: 200,
      body: '',
    });
  });
});

describe('a map path that names another directory', () => {
  it.each([
    ['/map/fonts/..%2Fglyphs%2FInter-Bold/0-255.pbf', 404],
    ['/map/fonts/Inter%20Bold/..%2FInter-Regular%2F0-255.pbf', 400],
    ['/map/tiles/6/..%2F32/21.pbf', 400],
  ])('%s is refused with %i', async (url, statusCode) => {
    const server = await createServerWithBasemap();

    expect(await server.inject(url)).toMatchObject({ statusCode });
  });
});

describe('GET /map/style.json', () => {
  it('refers to the public origin behind a trusted proxy', async () => {
    const server = await createServerWithBasemap();
    const headers = { 'x-forwarded-host': 'api.example.org', 'x-forwarded-proto': 'https' };

    const response = await server.inject({ url: '/map/style.json', headers });

    expect(response.json().sources.basemap.tiles).toEqual([
      'https://api.example.org/map/tiles/{z}/{x}/{y}.pbf',
    ]);
  });
});
