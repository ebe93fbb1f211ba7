export interface Mutex {
  /** Runs `task` after every earlier task has settled. A task must not await a later one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
