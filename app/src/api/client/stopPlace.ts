import { getStopName, type Language, type Place, type Stop } from '@transit/core';

export function convertStopToPlace(stop: Stop, language: Language): Place {
  return {
    type: 'stop',
    name: getStopName(stop, language),
    municipality: stop.municipality,
    postcode: null,
    lat: stop.lat,
    lon: stop.lon,
    stopId: stop.id,
    matchedAlias: null,
    isMunicipality: false,
  };
}
