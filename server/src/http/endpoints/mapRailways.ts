import { buildRailways } from '../../basemap/railways';
import { MAP_CACHE_CONTROL, type ApiServer, type GetServices } from './endpoint';

const schema = { summary: 'The railways that the style draws at country zoom, as GeoJSON' };

export function registerMapRailwaysEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/map/railways.json', { schema }, (_request, reply) => {
    reply.header('cache-control', MAP_CACHE_CONTROL);
    return buildRailways(getServices().timetable);
  });
}
