import { createGunzip } from 'node:zlib';
import type { FeedApi, FeedEndpoint } from '../liveFeed';
import { getErrorCode, PollError, type PollFault } from './pollError';

export interface FetchLimits {
  /** For all pages together, including their bodies. */
  timeoutMs: number;
  /** For all pages together, both as sent and decompressed. */
  maxBodyBytes: number;
}

export const DEFAULT_FETCH_LIMITS: FetchLimits = {
  timeoutMs: 20_000,
  maxBodyBytes: 32_000_000,
};

const FAULTS_BY_STATUS: Partial<Record<number, PollFault>> = {
  401: 'unauthorized',
  403: 'unauthorized',
  429: 'rateLimited',
};

/** A caching proxy keys on this header, so that all replicas share one upstream request per poll. */
const POLL_SLOT_HEADER = 'x-poll-slot';

interface FeedRequest {
  headers: Record<string, string>;
  signal: AbortSignal;
}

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

async function requestBody(url: string, request: FeedRequest): Promise<AsyncIterable<Uint8Array>> {
  // A redirect is not followed, because fetch would send the key to its target.
  const response = await fetch(url, { ...request, redirect: 'manual' });
  if (response.status === 200 && response.body) return response.body;
  await response.body?.cancel();
  const fault = FAULTS_BY_STATUS[response.status] ?? 'httpError';
  throw new PollError(
    fault,
    `HTTP status ${response.status}`,
    response.headers.get('retry-after') ?? undefined,
  );
}

async function fetchPage(url: string, request: FeedRequest, maxBytes: number): Promise<Buffer | undefined> {
  try {
    return await readBytes(await requestBody(url, request), maxBytes);
  } catch (error) {
    request.signal.throwIfAborted();
    throw error instanceof PollError
      ? error
      : new PollError('networkError', `Request failed with ${getErrorCode(error)}`);
  }
}

/** Fetches the pages of one poll. */
export class PageFetcher {
  requestCount = 0;
  private readonly controller = new AbortController();

  constructor(
    private readonly api: FeedApi,
    private readonly limits: FetchLimits,
    /** Runs before each request, and throws to prevent it. */
    private readonly consumeQuota: () => void,
  ) {}

  /** Returns the decompressed pages. */
  fetchPages(endpoint: FeedEndpoint, slotSec: number): Promise<Uint8Array[]> {
    const { timeoutMs } = this.limits;
    const timer = setTimeout(
      () => this.abortRequests(new PollError('timeout', `No complete body within ${timeoutMs} ms`)),
      timeoutMs,
    );
    return this.readPages(endpoint, slotSec).finally(() => clearTimeout(timer));
  }

  abortRequests(reason: PollError): void {
    this.controller.abort(reason);
  }

  private async readPages(endpoint: FeedEndpoint, slotSec: number): Promise<Uint8Array[]> {
    const { maxBodyBytes } = this.limits;
    const { baseUrl, keyHeader, key = '' } = this.api;
    const headers = { [keyHeader]: key, [POLL_SLOT_HEADER]: String(slotSec) };
    const request = { headers, signal: this.controller.signal };
    const pages: Uint8Array[] = [];
    let remainingBytes = maxBodyBytes;
    let path: string | undefined = endpoint.path;
    while (path !== undefined) {
      this.consumeQuota();
      this.requestCount++;
      const bytes = await fetchPage(baseUrl + path, request, remainingBytes);
      // A body can be gzip without a Content-Encoding header.
      const page =
        bytes && isGzip(bytes) ? await readBytes(createGunzip().end(bytes), remainingBytes) : bytes;
      if (!page) throw new PollError('oversizedBody', `Body exceeds ${maxBodyBytes} bytes`);
      path = endpoint.paging?.findNextPath(page, pages.length);
      pages.push(page);
      remainingBytes -= page.length;
    }
    return pages;
  }
}
