/** A source file cannot be used. The message names the cause. */
export class InputError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
