import { Histogram, type Registry } from 'prom-client';
import type { ApiServer } from './endpoint';

const schema = { summary: 'Metrics in the Prometheus text format' };

export function registerMetricsEndpoint(server: ApiServer, registry: Registry): void {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Response time by route pattern and status code',
    labelNames: ['route', 'status'],
    buckets: [0.001, 0.005, 0.015, 0.05, 0.1, 0.3, 1, 3, 10],
    registers: [registry],
  });
  server.addHook('onResponse', async (request, reply) => {
    const labels = { route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });
  server.get('/metrics', { schema }, async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
