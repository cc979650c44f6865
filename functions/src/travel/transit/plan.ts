import { metersBetween } from '@/domain/geo';
import { MINUTE, type Instant } from '@/domain/time';
import type { Route } from '@/domain/travel';
import type { Trip, Walker } from '../types';
import { planWalk } from '../walk/plan';
import { BEST_PACE } from '../walk/walker';
import { createAccess, unmappedSeconds, type AccessFinder } from './access';
import { reachesIntoNight, SECOND } from './calendar';
import { bestJourney, lastJourney, lastTrainJourney, queryFor } from './choice';
import { describeJourney, type Ends } from './itinerary';
import type { TransitPack } from './pack';
import { createRouter } from './router';
import type { LiveDays } from './timeline';
import { planUncovered } from './uncovered';

/** Nobody waits for a bus to save a walk this short. */
const ALWAYS_WALK = 15 * MINUTE;
/** A walk up to this long is a better answer than a taxi, a night bus or a guess. */
const RATHER_WALK = 30 * MINUTE;
/** How much longer than an estimated trip the night's buses may take. */
const NIGHT_PATIENCE = 90 * MINUTE;

export type TransitPlanner = (trip: Trip, lastTrain?: boolean) => Promise<Route>;

interface Dependencies {
  walker: Walker;
  planCar(trip: Trip): Promise<Route>;
  liveDays?(): Promise<LiveDays | undefined>;
}

/** Whether reaching and leaving the stations is as far as going straight there. */
function isDetour({ origin, destination }: Trip, { legs }: Route): boolean {
  const unmapped = legs.filter((leg) => leg.kind === 'bus' && !leg.line);
  const meters = unmapped.reduce((sum, leg) => sum + metersBetween(leg.from, leg.to), 0);
  return meters >= metersBetween(origin, destination);
}

/** The time that the trip takes up, with any wait before or after it. */
function spanOf({ anchor, time }: Trip, { leaveAt, arriveAt }: Route): [Instant, Instant] {
  return anchor === 'arriveBy' ? [Date.parse(leaveAt), time] : [time, Date.parse(arriveAt)];
}

/** A last train and three night buses can fill a whole night without any one wait being long. */
function takesAllNight(trip: Trip, route: Route): boolean {
  const [from, until] = spanOf(trip, route);
  const usual = unmappedSeconds(trip.origin, trip.destination, trip.time) * SECOND;
  const byBus = route.legs.some((leg) => leg.kind === 'bus');
  return byBus && reachesIntoNight(from, until) && until - from > usual + NIGHT_PATIENCE;
}

/** Nobody takes one to beat a slow night bus or a wait after the last train. */
function isLongNightWalk({ leaveAt, arriveAt }: Route): boolean {
  const [from, until] = [leaveAt, arriveAt].map(Date.parse);
  return until - from > RATHER_WALK && reachesIntoNight(from, until);
}

function createRider(
  pack: TransitPack,
  access: AccessFinder,
  { walker, planCar, liveDays }: Dependencies,
): TransitPlanner {
  const router = createRouter(pack);

  function ride(
    trip: Trip,
    ends: Ends,
    choose: typeof bestJourney,
    live?: LiveDays,
  ): Route | undefined {
    const journey = choose(router, queryFor(trip, ends, live));
    if (!journey) return undefined;
    const route = describeJourney({ pack, walker, live, ...ends }, trip, journey);
    if (!live || route.basis === 'realtime' || route.basis === 'distance') return route;

    // The feed also bears on an answer that it has steered away from a late or cancelled train.
    const usual = choose(router, queryFor(trip, ends));
    const steered = usual?.leave !== journey.leave || usual.arrive !== journey.arrive;
    return steered ? { ...route, basis: 'realtime' } : route;
  }

  return async (trip, lastTrain) => {
    const choose = lastTrain ? lastTrainJourney : bestJourney;
    const live = await liveDays?.();
    const [from, to] = [trip.origin, trip.destination].map((end) => access.around(end, trip.time));
    let ends = { origins: from.nearest, destinations: to.nearest };
    let route = ride(trip, ends, choose, live);
    if (!route) {
      ends = { origins: from.wider(), destinations: to.wider() };
      const widened = ends.origins !== from.nearest || ends.destinations !== to.nearest;
      if (widened) route = ride(trip, ends, choose, live);
    }
    const atAnyHour = route ?? ride(trip, ends, lastJourney);
    if (!atAnyHour || isDetour(trip, atAnyHour)) return planUncovered(trip);
    if (route && (lastTrain || !takesAllNight(trip, route))) return route;
    return { ...(await planCar(trip)), caveat: 'noService' };
  };
}

export function createTransitPlanner(
  pack: TransitPack | undefined,
  dependencies: Dependencies,
): TransitPlanner {
  const access = pack && createAccess(pack, dependencies.walker);
  const ride = access ? createRider(pack, access, dependencies) : planUncovered;

  function walkWithin(trip: Trip, limit: number): Route | undefined {
    if (metersBetween(trip.origin, trip.destination) * BEST_PACE * SECOND > limit) return undefined;
    const walk = planWalk(trip, dependencies.walker);
    const [from, until] = spanOf(trip, walk);
    return until - from <= limit ? walk : undefined;
  }

  return async (trip, lastTrain) => {
    const shortWalk = walkWithin(trip, ALWAYS_WALK);
    if (shortWalk) return shortWalk;

    const route = await ride(trip, lastTrain);
    const [from, until] = spanOf(trip, route);
    const limit = Math.max(route.caveat ? RATHER_WALK : 0, lastTrain ? 0 : until - from);
    const walk = walkWithin(trip, limit);
    const best = walk && !isLongNightWalk(walk) ? walk : route;
    if (lastTrain || best.caveat === 'uncovered') return best;
    const lacksBuses = !access || [trip.origin, trip.destination].some(access.lacksBuses);
    return lacksBuses ? { ...best, busesUncovered: true } : best;
  };
}
