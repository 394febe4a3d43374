import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ApiServer } from './endpoint';

/** Documents the endpoints that are registered after it. */
export async function registerOpenApiEndpoint(server: ApiServer): Promise<void> {
  await server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Belgian Public Transport API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { summary: 'This document' } }, () => server.swagger());
}
