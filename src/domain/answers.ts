import { z } from 'zod';
import { pointKey, type Point } from './geo';
import { groupBy } from './groupBy';
import { DAY, HOUR, MINUTE, type Instant } from './time';
import { routeSchema, type Mode, type Route } from './travel';

const anchorSchema = z.enum(['arriveBy', 'departAt', 'lastTrain']);

export interface TripQuery {
  origin: Point;
  destination: Point;
  mode: Mode;
  anchor: z.infer<typeof anchorSchema>;
  time: Instant;
}

/** The server's answer to one query. */
export const answerSchema = z.object({
  path: z.string(),
  anchor: anchorSchema,
  time: z.number(),
  route: routeSchema,
  computedAt: z.number(),
  /** A recompute was due and failed. */
  outdated: z.boolean(),
});
export type Answer = z.infer<typeof answerSchema>;

export function pathKey(trip: Pick<TripQuery, 'origin' | 'destination' | 'mode'>): string {
  return `${pointKey(trip.origin)}>${pointKey(trip.destination)}:${trip.mode}`;
}

/** Made of the inputs alone, so a slow answer cannot land on an edited appointment. */
export function tripKey(trip: TripQuery): string {
  return `${pathKey(trip)}:${trip.anchor}:${trip.time}`;
}

export interface Answers {
  exact(trip: TripQuery): Answer | undefined;
  /** The same way at the nearest time. A night taxi says nothing about other hours. */
  nearest(trip: TripQuery): Answer | undefined;
}

export function indexAnswers(answers: readonly Answer[]): Answers {
  const byPath = groupBy(answers, ({ path }) => path);
  const along = (trip: TripQuery): Answer[] =>
    byPath.get(pathKey(trip))?.filter(({ anchor }) => anchor === trip.anchor) ?? [];
  return {
    exact: (trip) => along(trip).find(({ time }) => time === trip.time),
    nearest: (trip) =>
      along(trip)
        .filter(({ route }) => route.caveat !== 'noService')
        .sort((a, b) => Math.abs(a.time - trip.time) - Math.abs(b.time - trip.time))[0],
  };
}

/** How long before leaving a plan is worked out again. */
export const RECOMPUTE_MARKS = [3 * HOUR, 45 * MINUTE];

/** Phones promise no wake-ups, so a mark counts from the moment it has been crossed. */
export function hasCrossedMark(answer: Answer, now: Instant): boolean {
  const leaveAt = Date.parse(answer.route.leaveAt);
  return RECOMPUTE_MARKS.some(
    (mark) => answer.computedAt < leaveAt - mark && leaveAt - mark <= now,
  );
}

/** A well-formed answer can still be for another time, or contradict itself. */
export function answersTheQuestion(route: Route, { anchor, time }: TripQuery): boolean {
  const leaveAt = Date.parse(route.leaveAt);
  if (Date.parse(route.arriveAt) < leaveAt) return false;
  if (anchor === 'arriveBy')
    return Math.abs(leaveAt + route.travelMinutes * MINUTE - time) <= MINUTE;
  return leaveAt >= time - MINUTE && leaveAt < time + DAY;
}
