import { memoryWorld, withFakeTimers } from '../memoryWorld';
import equal from 'fast-deep-equal';
import { expect, test, vi } from 'vitest';
import { ApiError } from '@/api/client';
import { StorageError } from '@/services/storage/disk';
import type { Action } from './cast';
import { play, type Breakage, type Failure, type Point } from './play';

const ON_THE_WIRE: Failure[] = ['requestLost', 'answerLost', 'requestSlow', 'answerSlow'];
const FAILURES: Record<Point['kind'], Failure[]> = {
  disk: ['fails', 'staysFull', 'kills'],
  write: [...ON_THE_WIRE, 'requestOvertaken', 'sentTwice'],
  call: [...ON_THE_WIRE, 'requestOvertaken', 'sentTwice', 'answerWrong'],
  read: ['requestLost', 'answerSlow', 'answerWrong'],
  signIn: ON_THE_WIRE,
  listen: ['requestLost'],
  news: ['answerLost', 'answerSlow', 'answerWrong'],
  commit: ['fails'],
  trigger: ['late', 'repeated'],
};
const WORTH_A_RESTART: Failure[] = ['fails', 'requestLost', 'answerLost', 'answerWrong'];
/** `npm run test:faults` tries every one. */
const ONE_IN = process.env.EVERY_FAULT ? 1 : 37;

function breakagesAt(point: Point): Breakage[] {
  return FAILURES[point.kind].flatMap((failure) => [
    { ...point, failure },
    ...(WORTH_A_RESTART.includes(failure) ? [{ ...point, failure, restarts: true }] : []),
  ]);
}

async function playInMemory(action, breakage?: Breakage) {
  const world = memoryWorld();
  const played = await play(world, action, breakage);
  const views = await played.cast.views();
  const crashes = world.phones.flatMap(
    ({ phone }) => phone.disk.values.get('seulseul:crashes') ?? [],
  );
  for (const { phone } of world.phones) phone.kill();
  vi.clearAllTimers();
  return { ...played, views, crashes };
}

/** Does each action once for everything that can go wrong in it, on any phone or on the server. */
export function sweep(actions: Record<string, Action>) {
  withFakeTimers();
  test.each(Object.entries(actions))(
    '%s ends the same whichever step goes wrong',
    async (_, action) => {
      const clean = await playInMemory(action);
      expect.soft(clean.views).toMatchObject(clean.result);

      const breakages = clean.points
        .flatMap(breakagesAt)
        .filter((_, index) => index % ONE_IN === 0);
      for (const breakage of breakages) {
        const { views, outcome, untold, crashes, wasStruck } = await playInMemory(action, breakage);
        const label = JSON.stringify(breakage);
        const isExplained = outcome instanceof ApiError || outcome instanceof StorageError;
        if (!isExplained) expect.soft(outcome, label).toMatch(/done|killed/);
        expect
          .soft({ views, crashes, wasStruck }, label)
          .toEqual({ views: clean.views, crashes: [], wasStruck: true });
        if (untold && !equal(untold, views))
          expect.soft(untold, `Nobody was told of ${label}`).toEqual(clean.untold);
      }
    },
    600_000,
  );
}
