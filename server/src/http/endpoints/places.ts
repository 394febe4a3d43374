import { placesQuerySchema, placesResponseSchema } from '@transit/core';
import { searchPlaces } from '../../places/searchPlaces';
import { ERROR_RESPONSES, type ApiServer, type GetServices } from './endpoint';

const schema = {
  summary: 'The stops, streets and addresses that match a text, best first',
  querystring: placesQuerySchema,
  response: { 200: placesResponseSchema, ...ERROR_RESPONSES },
};

export function registerPlacesEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/places', { schema }, ({ query }) => {
    const { timetable, snapshot } = getServices();
    return searchPlaces(timetable, snapshot.places, query);
  });
}
