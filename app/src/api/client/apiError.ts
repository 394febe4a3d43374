export class HttpStatusError extends Error {
  constructor(readonly statusCode: number) {
    super(`The backend answered with HTTP status ${statusCode}`);
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof HttpStatusError && error.statusCode === 404;
}

/** A timeout, a network error, a malformed body, 429 and 5xx may succeed on another attempt. */
export function isRetryableError(error: unknown): boolean {
  return !(error instanceof HttpStatusError) || error.statusCode === 429 || error.statusCode >= 500;
}
