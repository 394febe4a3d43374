import { idPathSchema, tripQuerySchema, tripResponseSchema } from '@transit/core';
import { getTrip } from '../../trips/getTrip';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'A trip instance with its live stop times, shape and vehicle',
  params: idPathSchema,
  querystring: tripQuerySchema,
  response: { 200: tripResponseSchema, ...ERROR_RESPONSES },
};

export function registerTripEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/trips/:id', { schema }, ({ params, query }) =>
    getTrip(getServices().getContext(), params.id, query),
  );
}
