import { placesResponseSchema } from '@transit/core';
import type { BackendConnection, PlaceSearch } from '../../services/appServices';
import { requestJson } from './requestJson';

export function createBackendPlaceSearch(connection: BackendConnection): PlaceSearch {
  return {
    async searchPlaces(text, lang, signal) {
      const { body } = await requestJson(connection, {
        path: '/places',
        parameters: { q: text, lang },
        signal,
      });
      return placesResponseSchema.parse(body);
    },
  };
}
