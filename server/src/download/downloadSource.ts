import path from 'node:path';
import { getEpochSec, type Clock } from '@transit/core';
import { writeFileAtomically } from '../files/atomicFile';
import { findDownloadRecord, writeDownloadRecord } from './downloadRecord';
import { fetchSource } from './fetchSource';
import type { RemoteSource } from './remoteSource';

export interface DownloadOptions {
  sourceDirectory: string;
  clock: Clock;
  signal?: AbortSignal;
  /** `totalBytes` is 0 when the server does not state it. */
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
}

export type DownloadOutcome = 'downloaded' | 'unchanged';

async function* readBody(
  response: Response,
  source: RemoteSource,
  { onProgress }: DownloadOptions,
): AsyncGenerator<Uint8Array> {
  if (response.status !== 200 || !response.body) throw new Error(`HTTP ${response.status}`);
  if (response.headers.get('content-type')?.startsWith('text/html'))
    throw new Error('the response is an HTML page');

  const totalBytes = Number(response.headers.get('content-length'));
  let receivedBytes = 0;
  const chunks: AsyncIterable<Uint8Array> = response.body;
  for await (const chunk of chunks) {
    receivedBytes += chunk.length;
    if (Math.max(receivedBytes, totalBytes) > source.maxBytes) {
      throw new Error(`the file exceeds the download limit of ${source.maxBytes} bytes`);
    }
    onProgress?.(receivedBytes, totalBytes);
    yield chunk;
  }
  if (receivedBytes === 0) throw new Error('the response is empty');
}

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${describeFailure(error.cause)})` : error.message;
}

/** Downloads `source` unless it is unchanged. A failure leaves the existing file as it is. */
export async function downloadSource(
  source: RemoteSource,
  options: DownloadOptions,
): Promise<DownloadOutcome> {
  const filePath = path.join(options.sourceDirectory, source.fileName);
  const checkedAtSec = getEpochSec(options.clock);
  try {
    const record = await findDownloadRecord(filePath);
    const response = await fetchSource(source, record, options.signal);
    if (record && response.status === 304) {
      await writeDownloadRecord(filePath, { ...record, checkedAtSec });
      return 'unchanged';
    }

    await writeFileAtomically(filePath, readBody(response, source, options));
    const { headers } = response;
    await writeDownloadRecord(filePath, {
      checkedAtSec,
      etag: headers.get('etag'),
      lastModified: headers.get('last-modified'),
    });
    return 'downloaded';
  } catch (cause) {
    throw new Error(`Download of ${source.fileName} failed: ${describeFailure(cause)}`, { cause });
  }
}
