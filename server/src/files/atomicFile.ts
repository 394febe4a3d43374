import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The file appears by rename, so a failure or a killed process leaves any previous file as it is. */
export async function writeFileAtomically(
  filePath: string,
  content: string | Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
  const partialPath = `${filePath}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(partialPath, content, { flush: true });
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}
