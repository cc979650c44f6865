import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/api/client';
import { requestRoute } from '@/api/travel';
import {
  answerSchema,
  answersTheQuestion,
  indexAnswers,
  pathKey,
  tripKey,
  type Answer,
  type Answers,
  type TripQuery,
} from '@/domain/answers';
import { HOUR } from '@/domain/time';
import { derived } from '@/stores/derived';
import type { Base } from '../base';

export const ASKED_AT_ONCE = 4;
/** Answers kept besides those in use, for other days' screens and for trips made offline. */
const SPARE_ANSWERS = 100;
/** Each pruning makes every plan be worked out again, so it waits for this many more. */
const PRUNING_BATCH = 50;
const DEPARTURE_SHELF_LIFE = 6 * HOUR;

export interface Routes {
  answers: StoreApi<Answers>;
  /** Stores the server's answers together, as each store remakes every plan. Returns the trips that got none. */
  fetch(trips: TripQuery[]): Promise<TripQuery[]>;
  markOutdated(trips: TripQuery[]): Promise<void>;
  prune(inUse: TripQuery[]): Promise<void>;
}

export function createRoutes({ db, api, platform }: Base): Routes {
  const table = db.table({ name: 'answers', schema: answerSchema, isCache: true });
  /** Asked about, and not yet stored. */
  const inFlight = new Map<string, Promise<Answer>>();

  async function ask(trip: TripQuery): Promise<Answer> {
    const route = await requestRoute(api, trip);
    if (!answersTheQuestion(route, trip)) throw new ApiError('BAD_ANSWER');
    const { anchor, time } = trip;
    const computedAt = platform.clock.now();
    return { path: pathKey(trip), anchor, time, route, computedAt, outdated: false };
  }

  async function fetch(trips: TripQuery[]): Promise<TripQuery[]> {
    const waiting = [...trips];
    const arrived = new Map<string, Answer>();
    const started: string[] = [];
    async function askInTurn(): Promise<void> {
      for (let trip = waiting.shift(); trip; trip = waiting.shift()) {
        const key = tripKey(trip);
        if (!inFlight.has(key)) {
          inFlight.set(key, ask(trip));
          started.push(key);
        }
        const answer = await inFlight.get(key)?.catch(() => undefined);
        if (answer) arrived.set(key, answer);
      }
    }
    try {
      await Promise.all(Array.from({ length: ASKED_AT_ONCE }, askInTurn));
      await table.updateMany([], () => [...arrived]);
    } finally {
      for (const key of started) inFlight.delete(key);
    }
    return trips.filter((trip) => !arrived.has(tripKey(trip)));
  }

  return {
    answers: derived([table.store], () => indexAnswers(table.values())),
    fetch,
    markOutdated: (trips) =>
      table.updateMany([], () =>
        trips.map(tripKey).map((key) => {
          const answer = table.get(key);
          return [key, answer && { ...answer, outdated: true }];
        }),
      ),
    prune: (inUse) =>
      table.reviseRows([], (rows) => {
        if (rows.size <= inUse.length + SPARE_ANSWERS + PRUNING_BATCH) return [];
        const used = new Set(inUse.map(tripKey));
        const stale = platform.clock.now() - DEPARTURE_SHELF_LIFE;
        let kept = 0;
        return [...rows]
          .filter(([key]) => !used.has(key))
          .sort(([, a], [, b]) => b.value.computedAt - a.value.computedAt)
          .filter(
            ([, { value }]) =>
              (value.anchor === 'departAt' && value.time < stale) || ++kept > SPARE_ANSWERS,
          )
          .map(([key]) => [key, undefined]);
      }),
  };
}
