import { areaQuerySchema, stopsResponseSchema } from '@transit/core';
import { getStopGroups } from '../../stops/getStopGroups';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'The served stop groups in a bounding box',
  querystring: areaQuerySchema,
  response: { 200: stopsResponseSchema, ...ERROR_RESPONSES },
};

export function registerStopsEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/stops', { schema }, ({ query }) => getStopGroups(getServices().timetable, query));
}
