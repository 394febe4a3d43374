import { formatIsoTime, healthResponseSchema, type HealthResponse } from '@transit/core';
import type { ApiServer, GetServices } from './endpoint';

const schema = {
  summary: 'Succeeds once the snapshot is loaded, whatever the status of the live feeds',
  response: { 200: healthResponseSchema },
};

export function registerHealthEndpoint(server: ApiServer, getServices: GetServices): void {
  server.get('/health', { schema, config: { rateLimit: false } }, (): HealthResponse => {
    const { snapshot, getContext } = getServices();
    const { nowSec, realtime } = getContext();
    return {
      status: 'ok',
      serverTime: formatIsoTime(nowSec),
      snapshotVersion: snapshot.version,
      feeds: [...realtime.feedStatuses],
    };
  });
}
