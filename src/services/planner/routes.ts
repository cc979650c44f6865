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
import type { Route } from '@/domain/travel';
import { derived } from '@/stores/derived';
import type { Base } from '../base';

/** Answers kept besides those in use, for other days' screens and for trips made offline. */
const SPARE_ANSWERS = 100;
/** Each pruning makes every plan be worked out again, so it waits for this many more. */
const PRUNING_BATCH = 50;
const DEPARTURE_SHELF_LIFE = 6 * HOUR;

export interface Routes {
  answers: StoreApi<Answers>;
  /** Asks the server and keeps its answer. */
  fetch(trip: TripQuery): Promise<Route>;
  markOutdated(trips: TripQuery[]): Promise<void>;
  prune(inUse: TripQuery[]): Promise<void>;
}

export function createRoutes({ db, api, platform }: Base): Routes {
  const table = db.table({ name: 'answers', schema: answerSchema, isCache: true });
  const inFlight = new Map<string, Promise<Route>>();

  // Each store makes every plan be worked out again, so answers that come together share one.
  const arrived = new Map<string, Answer>();
  const storeArrived = (): Promise<void> =>
    table.updateMany([], () => {
      const answers = [...arrived];
      arrived.clear();
      return answers;
    });

  async function ask(trip: TripQuery): Promise<Route> {
    const route = await requestRoute(api, trip);
    if (!answersTheQuestion(route, trip)) throw new ApiError('BAD_ANSWER');
    const { anchor, time } = trip;
    const computedAt = platform.clock.now();
    arrived.set(tripKey(trip), {
      path: pathKey(trip),
      anchor,
      time,
      route,
      computedAt,
      outdated: false,
    });
    await storeArrived();
    return route;
  }

  return {
    answers: derived([table.store], () => indexAnswers(table.values())),
    fetch(trip) {
      const key = tripKey(trip);
      const asking = inFlight.get(key) ?? ask(trip).finally(() => inFlight.delete(key));
      inFlight.set(key, asking);
      return asking;
    },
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
