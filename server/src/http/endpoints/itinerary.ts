import { itineraryQuerySchema, itineraryResponseSchema } from '@transit/core';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'An itinerary with current live times, transfer status and geometry',
  querystring: itineraryQuerySchema,
  response: { 200: itineraryResponseSchema, ...ERROR_RESPONSES },
};

export function registerItineraryEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/itinerary', { schema }, ({ query }) => {
    const { planner, getContext } = getServices();
    return planner.getItinerary(getContext(), query);
  });
}
