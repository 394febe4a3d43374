import { routeStopsQuerySchema, stopsResponseSchema } from '@transit/core';
import { getRouteStops } from '../../stops/getRouteStops';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'The stop groups that some routes serve',
  querystring: routeStopsQuerySchema,
  response: { 200: stopsResponseSchema, ...ERROR_RESPONSES },
};

export function registerRouteStopsEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/routes/stops', { schema }, ({ query }) => getRouteStops(getServices().timetable, query));
}
