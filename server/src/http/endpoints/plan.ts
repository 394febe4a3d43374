import { planQuerySchema, planResponseSchema } from '@transit/core';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'Up to five itineraries, ordered by departure',
  querystring: planQuerySchema,
  response: { 200: planResponseSchema, ...ERROR_RESPONSES },
};

export function registerPlanEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/plan', { schema }, ({ query }) => {
    const { planner, getContext } = getServices();
    return planner.getPlan(getContext(), query);
  });
}
