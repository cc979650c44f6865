import type { Job } from '@/domain/importing/job';

/** Under one frame, so that a long job never holds up a touch. */
const SLICE = 12;

export interface Watch {
  /** The share done, from 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

export const pause = (milliseconds = 0): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Watches one part of a longer task, which fills its progress from `from` to `to`. */
export function stretch(watch: Watch, from: number, to: number): Watch {
  return { ...watch, onProgress: (share) => watch.onProgress?.(from + share * (to - from)) };
}

/** Runs a job a slice at a time, letting the screen draw in between. */
export async function runJob<Result>(
  job: Job<Result>,
  { onProgress, signal }: Watch = {},
): Promise<Result> {
  for (let sliceEnd = Date.now() + SLICE; ;) {
    const step = job.next();
    if (step.done) return step.value;
    if (Date.now() < sliceEnd) continue;
    onProgress?.(step.value);
    await pause();
    if (signal?.aborted) throw new Error('Cancelled');
    sliceEnd = Date.now() + SLICE;
  }
}
