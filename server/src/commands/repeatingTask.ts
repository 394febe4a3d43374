export interface RepeatingTask {
  /** Aborts the signal of a run in progress and waits for it. */
  stop(): Promise<void>;
}

/** Calls `runTask` every `intervalMs`, except while the previous run is still in progress. */
export function startRepeatingTask(
  runTask: (signal: AbortSignal) => Promise<void>,
  intervalMs: number,
  onError: (error: unknown) => void,
): RepeatingTask {
  const controller = new AbortController();
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runTask(controller.signal)
      .catch((error: unknown) => {
        if (!controller.signal.aborted) onError(error);
      })
      .finally(() => (currentRun = undefined));
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      controller.abort();
      await currentRun;
    },
  };
}
