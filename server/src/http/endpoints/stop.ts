import { idPathSchema, stopResponseSchema } from '@transit/core';
import { getStop } from '../../stops/getStop';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'A stop with its member stops and routes',
  params: idPathSchema,
  response: { 200: stopResponseSchema, ...ERROR_RESPONSES },
};

export function registerStopEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/stops/:id', { schema }, ({ params }) => getStop(getServices().timetable, params.id));
}
