import type { JourneyEndpoint, PlaceEndpoint, StopSummary } from './records';

/** Two endpoints are the same place if their keys are equal. */
export function getEndpointKey(endpoint: JourneyEndpoint): string {
  switch (endpoint.type) {
    case 'currentLocation':
      return endpoint.type;
    case 'stop':
      return endpoint.stop.id;
    case 'address':
      return `${endpoint.lat},${endpoint.lon}`;
  }
}

export function getEndpointStops(endpoints: readonly JourneyEndpoint[]): StopSummary[] {
  return endpoints.flatMap((endpoint) => (endpoint.type === 'stop' ? [endpoint.stop] : []));
}

export function replaceEndpointStop<Endpoint extends JourneyEndpoint>(
  endpoint: Endpoint,
  previousStopId: string,
  stop: StopSummary,
): Endpoint | PlaceEndpoint {
  return getEndpointKey(endpoint) === previousStopId ? { type: 'stop', stop } : endpoint;
}
