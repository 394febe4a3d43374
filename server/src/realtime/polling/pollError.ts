export type PollFault =
  | 'timeout'
  | 'networkError'
  | 'unauthorized'
  | 'rateLimited'
  | 'httpError'
  | 'oversizedBody'
  | 'invalidBody'
  | 'quotaExhausted'
  | 'aborted';

/** The message is logged, so it never holds a URL, a key or any part of a body. */
export class PollError extends Error {
  constructor(
    readonly fault: PollFault,
    message: string,
    /** The response's `Retry-After` header. */
    readonly retryAfter?: string,
  ) {
    super(message);
  }
}

/** Returns an error's code or name. Its message can quote the URL or the body. */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown error';
  if (error.cause !== undefined) return getErrorCode(error.cause);
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}
