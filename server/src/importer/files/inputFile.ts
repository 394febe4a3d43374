import { createReadStream } from 'node:fs';
import path from 'node:path';

/** A file on disk or inside an archive. */
export interface InputFile {
  name: string;
  readChunks(): AsyncIterable<Buffer>;
}

export function createDiskFile(filePath: string): InputFile {
  return { name: path.basename(filePath), readChunks: () => createReadStream(filePath) };
}
