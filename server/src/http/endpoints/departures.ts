import { departuresQuerySchema, departuresResponseSchema, idPathSchema } from '@transit/core';
import { getDepartures } from '../../departures/getDepartures';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'The departures of the next 90 minutes, ordered by live time',
  params: idPathSchema,
  querystring: departuresQuerySchema,
  response: { 200: departuresResponseSchema, ...ERROR_RESPONSES },
};

export function registerDeparturesEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/stops/:id/departures', { schema }, ({ params, query }) =>
    getDepartures(getServices().getContext(), params.id, query),
  );
}
