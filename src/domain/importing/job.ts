/** Long work in small steps. It yields the share done, from 0 to 1, wherever it can be paused. */
export type Job<Result> = Generator<number, Result, void>;

/** Runs a job as the stretch from `from` to `to` of a longer one. */
export function* partOf<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
