export type TaskQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue(): TaskQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
