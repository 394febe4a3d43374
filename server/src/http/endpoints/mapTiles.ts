import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { z } from 'zod';
import { MAP_CACHE_CONTROL, type ApiServer, type GetServices } from './endpoint';

const MAX_ZOOM = 22;

const decompressTile = promisify(gunzip);
const tileNumberSchema = z.coerce.number().int().min(0);

const schema = {
  summary: 'A vector tile in the OpenMapTiles schema; 204 where the base map has none',
  params: z
    .object({ z: tileNumberSchema.max(MAX_ZOOM), x: tileNumberSchema, y: tileNumberSchema })
    .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'expected less than 2^z' })
    .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'expected less than 2^z' }),
};

export function registerMapTilesEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/map/tiles/:z/:x/:y.pbf', { schema, compress: false }, async ({ params, headers }, reply) => {
    const tile = await getServices().tileArchive?.findTile(params.z, params.x, params.y);
    reply.header('cache-control', MAP_CACHE_CONTROL).header('vary', 'accept-encoding');
    if (!tile) return reply.code(204).send();

    reply.type('application/x-protobuf');
    if (!headers['accept-encoding']?.includes('gzip')) return decompressTile(tile);
    return reply.header('content-encoding', 'gzip').send(tile);
  });
}
