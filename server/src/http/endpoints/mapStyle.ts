import { mapStyleQuerySchema } from '@transit/core';
import { createMapStyle } from '../../basemap/mapStyle';
import type { ApiServer, GetServices } from './endpoint';

const schema = { summary: 'The MapLibre style of the base map', querystring: mapStyleQuerySchema };

export function registerMapStyleEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/map/style.json', { schema }, ({ protocol, host, query }, reply) => {
    // The style repeats the request's Host header, so a shared cache must not store it.
    reply.header('cache-control', 'private, max-age=3600');
    return createMapStyle(`${protocol}://${host}`, getServices().tileArchive, query);
  });
}
