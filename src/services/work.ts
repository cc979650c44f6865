export interface Work {
  /** Sees a task through, reporting its failure. Resolves to whether it succeeded. */
  track(task: Promise<unknown>): Promise<boolean>;
  /** Resolves once nothing is under way. A background task must not end before this. */
  settled(): Promise<void>;
}

export function createWork(onError: (error: unknown) => void): Work {
  const running = new Set<Promise<boolean>>();
  return {
    track(task) {
      const outcome = task
        .then(
          () => true,
          (error: unknown) => {
            onError(error);
            return false;
          },
        )
        .finally(() => running.delete(outcome));
      running.add(outcome);
      return outcome;
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
