/** The entry files of worker threads and child processes, which are JavaScript in the bundle and else TypeScript. */
import path from 'node:path';

/** `name` has no extension. `siblingUrl` is the `import.meta.url` of a module in the same directory. */
export function getEntryUrl(name: string, siblingUrl: string): URL {
  return new URL(name + path.extname(siblingUrl), siblingUrl);
}

/** Returns the options with which Node can load `entryUrl`. */
export function getLoaderOptions(entryUrl: URL): string[] {
  return entryUrl.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
}
