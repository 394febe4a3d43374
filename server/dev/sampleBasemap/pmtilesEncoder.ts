/** Encodes a small PMTiles version 3 archive. The pmtiles package only reads them. */
import type { BoundingBox } from '@transit/core';
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

export interface VectorTile {
  zoom: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}

interface DirectoryEntry {
  tileId: number;
  compressedBytes: Buffer;
}

const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;

/** The columns are tile id deltas, run lengths, byte lengths, and offsets where 0 means "contiguous". */
function encodeDirectory(entries: DirectoryEntry[]): Buffer {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) => writer.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)));
  entries.forEach(() => writer.writeVarint(1));
  entries.forEach(({ compressedBytes }) => writer.writeVarint(compressedBytes.length));
  entries.forEach((_, index) => writer.writeVarint(index === 0 ? 1 : 0));
  return gzipSync(writer.finish());
}

export function encodePmtiles(tiles: VectorTile[], { west, south, east, north }: BoundingBox): Buffer {
  const entries = tiles
    .map(({ zoom, x, y, bytes }) => ({ tileId: zxyToTileId(zoom, x, y), compressedBytes: gzipSync(bytes) }))
    .sort((first, second) => first.tileId - second.tileId);
  const rootDirectory = encodeDirectory(entries);
  if (rootDirectory.length > MAX_ROOT_DIRECTORY_BYTES) {
    throw new Error(`${tiles.length} tiles exceed the root directory's ${MAX_ROOT_DIRECTORY_BYTES} bytes`);
  }
  const metadata = gzipSync('{}');
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ compressedBytes }) => compressedBytes));
  const sections = [rootDirectory, metadata, leafDirectories, tileData];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  sections.forEach((section, index) => {
    header.writeUInt32LE(sectionOffset, 8 + index * 16);
    header.writeUInt32LE(section.length, 16 + index * 16);
    sectionOffset += section.length;
  });
  for (const tileCountOffset of [72, 80, 88]) header.writeUInt32LE(tiles.length, tileCountOffset);
  const zooms = tiles.map(({ zoom }) => zoom);
  const isClustered = 1;
  header.set(
    [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, Math.min(...zooms), Math.max(...zooms)],
    96,
  );
  [west, south, east, north].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return Buffer.concat([header, ...sections]);
}
