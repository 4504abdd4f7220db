type Mutex = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let previous: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previous.then(task, task);
    previous = result;
    return result;
  };
}

type Coalescer = (task: () => Promise<void>) => Promise<void>;

/**
 * Returns a mutex for one idempotent task. Calls that arrive while a run is
 * waiting share that run, so each caller gets a run that began after its call.
 */
export function createCoalescer(
  runExclusive: Mutex = createMutex(),
): Coalescer {
  let waitingRun: Promise<void> | null = null;
  return task => {
    waitingRun ??= runExclusive(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
