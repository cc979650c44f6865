import { DAY, dayOf, HOUR, instantAt, SEOUL } from '@/domain/time';
import type { Trip } from '../types';
import { BOARDING_LEAD, LATE_ON_ARRIVAL } from './allowances';
import { DAY_SECONDS, HOUR_SECONDS, SECOND } from './calendar';
import type { Ends } from './itinerary';
import type { Journey, Query, Router, StopTime } from './router';
import type { LiveDays } from './timeline';

const LONGEST_JOURNEY_SECONDS = 6 * HOUR_SECONDS;
const LONGEST_WAIT_SECONDS = HOUR_SECONDS;
/** A train's time is known and a bus's is not, so a bus must save this much to be chosen. */
const BUS_MUST_SAVE_SECONDS = 300;
/** No train runs at this hour, so it divides one service day from the next. */
const SERVICE_DAY_STARTS = 4 * HOUR;

const longerBy = (stops: StopTime[], extra: number): StopTime[] =>
  stops.map(({ stop, seconds }) => ({ stop, seconds: seconds + extra }));

export function queryFor({ time, anchor }: Trip, ends: Ends, live?: LiveDays): Query {
  return {
    time,
    anchor,
    live,
    origins: longerBy(ends.origins, BOARDING_LEAD),
    destinations: longerBy(ends.destinations, LATE_ON_ARRIVAL),
    withinSeconds: LONGEST_JOURNEY_SECONDS,
  };
}

/** The seconds from the query's time to the journey's far end, and to its near end. */
function spans({ time, anchor }: Query, { midnight, leave, arrive }: Journey): [number, number] {
  const asked = (time - midnight) / SECOND;
  return anchor === 'arriveBy' ? [asked - leave, asked - arrive] : [arrive - asked, leave - asked];
}

/** Last night's train is in time for 04:30 too, and is no answer. */
function withoutLongWait(route: Router, query: Query): Journey | undefined {
  const journey = route(query);
  if (!journey) return undefined;
  const waits = journey.rides.map(({ board, approach }) => board - approach.ready);
  const longest = Math.max(spans(query, journey)[1], ...waits);
  return longest <= LONGEST_WAIT_SECONDS ? journey : undefined;
}

export function bestJourney(route: Router, query: Query): Journey | undefined {
  const byRail = withoutLongWait(route, { ...query, railOnly: true });
  const withinSeconds = byRail
    ? Math.floor(spans(query, byRail)[0]) - BUS_MUST_SAVE_SECONDS
    : query.withinSeconds;
  return withoutLongWait(route, { ...query, withinSeconds }) ?? byRail;
}

/** The last journey of the service day in which the query's time falls. */
export function lastJourney(route: Router, query: Query): Journey | undefined {
  const day = dayOf(query.time - SERVICE_DAY_STARTS, SEOUL);
  const time = instantAt(day, 0, SEOUL) + DAY + SERVICE_DAY_STARTS;
  return route({ ...query, anchor: 'arriveBy', time, withinSeconds: DAY_SECONDS });
}

export function lastTrainJourney(route: Router, query: Query): Journey | undefined {
  return lastJourney(route, { ...query, railOnly: true });
}
