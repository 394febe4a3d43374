import type { Departure, DeparturesResponse } from '@transit/core';
import { mergeById } from './mergeById';

/** stopSequence is required because a loop route visits one stop twice. */
export function getDepartureKey({ tripId, serviceDate, stopSequence }: Departure): string {
  return `${tripId} ${serviceDate} ${stopSequence}`;
}

/** Lists each departure once, although the window of `current` advances into those of `laterResponses`. */
export function appendDepartures(
  current: DeparturesResponse,
  laterResponses: DeparturesResponse[],
): DeparturesResponse {
  const responses = [current, ...laterResponses];
  const departures = responses.flatMap((response) => response.departures);
  const departuresByKey = new Map(departures.map((departure) => [getDepartureKey(departure), departure]));
  return {
    ...current,
    departures: [...departuresByKey.values()],
    alerts: mergeById(responses.map(({ alerts }) => alerts)),
    routes: mergeById(responses.map(({ routes }) => routes)),
    stops: mergeById(responses.map(({ stops }) => stops)),
  };
}
