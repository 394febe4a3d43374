import { errorResponseSchema } from '@transit/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { SnapshotServices } from './snapshotServices';

/** A Fastify instance that takes its request and response types from zod schemas. */
export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type GetServices = () => SnapshotServices;

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

export const MAP_CACHE_CONTROL = 'public, max-age=86400';
