import { ApiError } from '@/api/client';
import { UNREACHABLE } from './cloud';

/** Stops waiting after that long. The task itself goes on. */
export function within<T>(milliseconds: number, task: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError(UNREACHABLE)), milliseconds);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
