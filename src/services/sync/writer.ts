import equal from 'fast-deep-equal';
import { failedWith, REFUSED, type Cloud, type Fields, type Write } from './cloud';

/** Sets refused writes aside until they change or the app restarts, so that none blocks the rest. */
export interface Writer {
  /** Resolves to whether the server took it. */
  put(write: Write): Promise<boolean>;
  wasRefused(write: Write): boolean;
  forgetRefusals(): void;
}

export function createWriter(cloud: Cloud): Writer {
  const refused = new Map<string, Fields>();
  return {
    async put({ path, fields, amend }) {
      try {
        await cloud.write({ path, fields, amend });
        refused.delete(path);
        return true;
      } catch (error) {
        if (!failedWith(error, REFUSED)) throw error;
        refused.set(path, fields);
        return false;
      }
    },
    wasRefused: ({ path, fields }) => equal(refused.get(path), fields),
    forgetRefusals: () => refused.clear(),
  };
}

/** Like `Promise.all`, but a failure leaves nothing under way for a retry to overtake. */
export async function allFinished(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
