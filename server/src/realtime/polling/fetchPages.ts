import { createGunzip } from 'node:zlib';
import type { FeedApi, FeedEndpoint } from '../liveFeed';
import { getErrorCode, PollError, type PollFault } from './pollError';

export interface FetchLimits {
  /** For one request, including its body. */
  timeoutMs: number;
  /** For all pages together, both as sent and decompressed. */
  maxBodyBytes: number;
  maxPageCount: number;
}

export const DEFAULT_FETCH_LIMITS: FetchLimits = {
  timeoutMs: 15_000,
  maxBodyBytes: 32_000_000,
  maxPageCount: 20,
};

const FAULTS_BY_STATUS: Partial<Record<number, PollFault>> = {
  401: 'unauthorized',
  403: 'unauthorized',
  429: 'rateLimited',
};

function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** Returns nothing as soon as the body exceeds `maxBytes`. */
async function readBytes(
  chunkStream: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer | undefined> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunkStream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function requestBody(
  api: FeedApi,
  path: string,
  signal: AbortSignal,
): Promise<AsyncIterable<Uint8Array>> {
  // A redirect is not followed, because fetch would send the key to its target.
  const response = await fetch(api.baseUrl + path, {
    headers: { [api.keyHeader]: api.key ?? '' },
    redirect: 'manual',
    signal,
  });
  if (response.status === 200 && response.body) return response.body;
  await response.body?.cancel();
  const fault = FAULTS_BY_STATUS[response.status] ?? 'httpError';
  throw new PollError(
    fault,
    `HTTP status ${response.status}`,
    response.headers.get('retry-after') ?? undefined,
  );
}

async function fetchPage(
  api: FeedApi,
  path: string,
  timeoutMs: number,
  maxBytes: number,
): Promise<Buffer | undefined> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await readBytes(await requestBody(api, path, signal), maxBytes);
  } catch (error) {
    if (error instanceof PollError) throw error;
    if (signal.aborted) throw new PollError('timeout', `No complete response within ${timeoutMs} ms`);
    throw new PollError('networkError', `Request failed with ${getErrorCode(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the decompressed pages of one poll. `beforeRequest` can throw to prevent a request. */
export async function fetchPages(
  api: FeedApi,
  endpoint: FeedEndpoint,
  { timeoutMs, maxBodyBytes, maxPageCount }: FetchLimits,
  beforeRequest: () => void,
): Promise<Uint8Array[]> {
  const pages: Uint8Array[] = [];
  let remainingBytes = maxBodyBytes;
  let path: string | undefined = endpoint.path;
  while (path !== undefined) {
    if (pages.length === maxPageCount)
      throw new PollError('oversizedBody', `Body exceeds ${maxPageCount} pages`);
    beforeRequest();
    const bytes = await fetchPage(api, path, timeoutMs, remainingBytes);
    // A body can be gzip without a Content-Encoding header.
    const page = bytes && isGzip(bytes) ? await readBytes(createGunzip().end(bytes), remainingBytes) : bytes;
    if (!page) throw new PollError('oversizedBody', `Body exceeds ${maxBodyBytes} bytes`);
    path = endpoint.paging?.findNextPath(page, pages.length);
    pages.push(page);
    remainingBytes -= page.length;
  }
  return pages;
}
