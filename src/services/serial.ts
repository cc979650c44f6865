export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Runs `task` one at a time. Calls made while a run waits its turn share that run. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const serial = createSerial();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= serial(() => {
      waiting = undefined;
      return task();
    }));
}
