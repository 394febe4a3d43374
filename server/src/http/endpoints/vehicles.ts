import { areaQuerySchema, vehiclesResponseSchema } from '@transit/core';
import { getVehicles } from '../../vehicles/getVehicles';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'The reported and estimated vehicle positions in a bounding box',
  querystring: areaQuerySchema,
  response: { 200: vehiclesResponseSchema, ...ERROR_RESPONSES },
};

export function registerVehiclesEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/vehicles', { schema }, ({ query }) => getVehicles(getServices().getContext(), query));
}
