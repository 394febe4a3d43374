import { open, type FileHandle } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Source } from 'pmtiles';

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export interface TileArchive extends ZoomRange {
  /** Returns the tile as stored, gzip-compressed. */
  findTile(zoom: number, x: number, y: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

const MAX_CACHED_DIRECTORY_COUNT = 200;

function createFileSource(file: FileHandle, archivePath: string): Source {
  return {
    getKey: () => archivePath,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      await file.read(bytes, 0, length, offset);
      return { data: bytes.buffer };
    },
  };
}

function decompressDirectory(bytes: ArrayBuffer): Promise<ArrayBuffer> {
  return Promise.resolve(new Uint8Array(gunzipSync(bytes)).buffer);
}

export async function openTileArchive(archivePath: string): Promise<TileArchive> {
  const file = await open(archivePath);
  const directoryCache = new SharedPromiseCache(MAX_CACHED_DIRECTORY_COUNT, true, decompressDirectory);
  // Tiles stay compressed, because HTTP sends them in the same encoding.
  const archive = new PMTiles(createFileSource(file, archivePath), directoryCache, (bytes) =>
    Promise.resolve(bytes),
  );
  try {
    const {
      minZoom,
      maxZoom,
      tileType,
      tileCompression,
      tileDataOffset,
      tileDataLength = 0,
    } = await archive.getHeader();
    if ((await file.stat()).size < tileDataOffset + tileDataLength) throw new Error('the file is truncated');
    if (tileType !== TileType.Mvt || tileCompression !== Compression.Gzip) {
      throw new Error(`tile type is ${tileType} and compression is ${tileCompression}`);
    }
    return {
      minZoom,
      maxZoom,
      async findTile(zoom, x, y) {
        const tile = await archive.getZxy(zoom, x, y);
        return tile && Buffer.from(tile.data);
      },
      close: () => file.close(),
    };
  } catch (cause) {
    await file.close();
    throw new Error(`${archivePath} is not a complete PMTiles archive of gzip-compressed vector tiles`, {
      cause,
    });
  }
}
