import type { DownloadRecord } from './downloadRecord';
import type { RemoteSource } from './remoteSource';

const MAX_REDIRECT_COUNT = 5;

function getConditionalHeaders(record: DownloadRecord | undefined): Record<string, string> {
  return {
    ...(record?.etag && { 'if-none-match': record.etag }),
    ...(record?.lastModified && { 'if-modified-since': record.lastModified }),
  };
}

/** Follows redirects itself, because `fetch` would forward the API key to another origin. */
export async function fetchSource(
  source: RemoteSource,
  record: DownloadRecord | undefined,
  signal?: AbortSignal,
): Promise<Response> {
  let url = new URL(source.url);
  const sourceOrigin = url.origin;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const headers = {
      ...getConditionalHeaders(record),
      ...(url.origin === sourceOrigin && source.secretHeaders),
    };
    const response = await fetch(url, { headers, redirect: 'manual', signal });
    const location = response.headers.get('location');
    if (response.ok || location === null) return response;
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
}
