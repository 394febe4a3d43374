import { printFailure } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Exits after `close` on SIGTERM or SIGINT. Returns a function that removes the signal handlers. */
export function closeOnSignal(close: () => Promise<unknown>): () => void {
  // npm forwards a terminal's signal, so it can arrive twice.
  let isClosing = false;

  function handleSignal(): void {
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    void close()
      .catch(printFailure)
      .finally(() => process.exit());
  }

  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
  return () => process.off('SIGTERM', handleSignal).off('SIGINT', handleSignal);
}
