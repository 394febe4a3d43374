import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { getReferencePath } from './referenceData';

/** `relativePath` is a path within `captures/`. */
export function readCapture(relativePath: string): Buffer {
  const bytes = readFileSync(getReferencePath(`captures/${relativePath}`));
  return relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}
