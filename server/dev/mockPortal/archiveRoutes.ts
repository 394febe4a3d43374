import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { getPortalFeedPath, OPERATOR_IDS } from '../../src/operators/portal';

export function registerArchiveRoutes(server: FastifyInstance, sourceDirectory: string): void {
  for (const operatorId of OPERATOR_IDS) {
    const archivePath = path.join(sourceDirectory, 'gtfs', `${operatorId}.zip`);

    server.get(getPortalFeedPath(operatorId, 'static'), (request, reply) => {
      const stats = statSync(archivePath, { throwIfNoEntry: false });
      if (!stats) return reply.code(404).send();

      const etag = `"${stats.size}-${stats.mtimeMs}"`;
      reply.header('etag', etag);
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      return reply
        .type('application/zip')
        .header('content-length', stats.size)
        .send(createReadStream(archivePath));
    });
  }
}
