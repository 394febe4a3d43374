import { getErrorMessage, InputError } from '../files/inputError';
import type { Source } from './source';
import type { SourceCache } from './sourceCache';

/** A failed system call or allocation says nothing about the file, so the next import parses it again. */
function isSystemError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'syscall' in error || error.message.includes('allocation failed') || isSystemError(error.cause);
}

/** Parses the cached files of `hash` at most once. Throws an `InputError` when they are unusable. */
export async function loadSourceData<Data>(
  cache: SourceCache,
  source: Source<Data>,
  hash: string,
  onProgress?: (message: string) => void,
): Promise<Data> {
  if (cache.hasData(hash)) return (await cache.readData(hash)) as Data;
  const rejection = await cache.findRejection(hash);
  if (rejection !== undefined) throw new InputError(rejection);

  onProgress?.(`Reading ${source.name}`);
  // The parsers of third-party libraries report unusable input with errors of any class.
  const data = await source.parseFiles(await cache.getFilePaths(hash)).catch(async (error: unknown) => {
    if (!isSystemError(error)) await cache.writeRejection(hash, getErrorMessage(error));
    throw new InputError(getErrorMessage(error), { cause: error });
  });
  await cache.writeData(hash, data);
  return data;
}
