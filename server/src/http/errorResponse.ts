import type { ErrorResponse } from '@transit/core';
import type { FastifyError, FastifyReply } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { InvalidParameterError, OverloadError, UnknownIdError } from '../timetable/queryErrors';

export interface HttpFailure {
  statusCode: number;
  code: string;
  message: string;
}

const OVERLOAD_RETRY_AFTER_SEC = 2;

export const INTERNAL_FAILURE: HttpFailure = {
  statusCode: 500,
  code: 'internal_error',
  message: 'Internal server error',
};

function describeInvalidParameters(error: FastifyError): string {
  const reasons = error.validation?.map(
    ({ instancePath, message }) => `${instancePath.split('/')[1]}: ${message}`,
  );
  return [...new Set(reasons)].join('; ');
}

/** Returns undefined for an error that indicates a defect. */
export function findExpectedFailure(error: FastifyError): HttpFailure | undefined {
  const { message, statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return { statusCode: 400, code: 'invalid_parameter', message: describeInvalidParameters(error) };
  }
  if (error instanceof InvalidParameterError) return { statusCode: 400, code: 'invalid_parameter', message };
  if (error instanceof UnknownIdError) return { statusCode: 404, code: 'not_found', message };
  if (error instanceof OverloadError) return { statusCode: 503, code: 'overloaded', message };
  if (statusCode === 429) return { statusCode, code: 'rate_limited', message };
  return statusCode < 500 ? { statusCode, code: 'bad_request', message } : undefined;
}

export function sendFailure(reply: FastifyReply, { statusCode, code, message }: HttpFailure): void {
  if (statusCode === 503) reply.header('retry-after', OVERLOAD_RETRY_AFTER_SEC);
  const body: ErrorResponse = { error: { code, message } };
  reply.code(statusCode).header('cache-control', 'no-store').send(body);
}
