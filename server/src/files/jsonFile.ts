import { readFile } from 'node:fs/promises';
import type { z } from 'zod';

/** Returns nothing when the file is absent, corrupt or does not match `schema`. */
export async function findJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch {
    return undefined;
  }
}
