import { errorResponseSchema } from '@transit/core';
import type { BackendConnection } from '../../services/appServices';
import { HttpStatusError } from './apiError';

const REQUEST_TIMEOUT_MS = 8000;
const NOT_MODIFIED_STATUS = 304;

export type QueryParameters = Record<string, string | number | boolean | readonly string[] | undefined>;

export interface JsonRequest {
  path: string;
  parameters?: QueryParameters;
  etag?: string | null;
  signal?: AbortSignal;
}

export interface JsonResponse {
  /** undefined when the request's `etag` is still current. */
  body: unknown;
  etag: string | null;
}

function formatQueryString(parameters: QueryParameters): string {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}

async function readResponse(response: Response): Promise<JsonResponse> {
  const etag = response.headers.get('etag');
  if (response.status === NOT_MODIFIED_STATUS) return { body: undefined, etag };

  const body: unknown = await response.json();
  if (response.ok) return { body, etag };
  // A captive portal's 404 must not read as "this stop no longer exists".
  errorResponseSchema.parse(body);
  throw new HttpStatusError(response.status);
}

/** Sends one GET request. The timeout includes reading the body. */
export async function requestJson(
  { apiBaseUrl, fetch }: BackendConnection,
  { path, parameters = {}, etag, signal }: JsonRequest,
): Promise<JsonResponse> {
  // Unlike AbortSignal.timeout, this timer ends with the request.
  const timeout = new AbortController();
  const timeoutId = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);

  try {
    const response = await fetch(`${apiBaseUrl}${path}${formatQueryString(parameters)}`, {
      headers: etag ? { 'If-None-Match': etag } : {},
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    });
    return await readResponse(response);
  } finally {
    clearTimeout(timeoutId);
  }
}
