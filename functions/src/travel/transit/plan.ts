import { metersBetween } from '@/domain/geo';
import { MINUTE } from '@/domain/time';
import type { Route } from '@/domain/travel';
import type { Trip, Walker } from '../types';
import { planWalk } from '../walk/plan';
import { createAccess, unmappedSeconds } from './access';
import { reachesIntoNight, SECOND } from './calendar';
import { bestJourney, lastJourney, lastTrainJourney, queryFor } from './choice';
import { describeJourney, type Ends } from './itinerary';
import type { TransitPack } from './pack';
import { createRouter } from './router';
import type { LiveDays } from './timeline';
import { planUncovered } from './uncovered';

/** Nobody waits for a bus to save a walk this short. */
const ALWAYS_WALK_MINUTES = 15;
/** A walk up to this long is a better answer than a taxi, a night bus or a guess. */
const RATHER_WALK_MINUTES = 30;
const WALKABLE_METERS = 3000;
/** How much longer than an estimated trip the night's buses may take. */
const NIGHT_PATIENCE = 90 * MINUTE;

export type TransitPlanner = (trip: Trip, lastTrain?: boolean) => Promise<Route>;

interface Dependencies {
  walker: Walker;
  planCar(trip: Trip): Promise<Route>;
  liveDays?(): Promise<LiveDays | undefined>;
}

function isNoWorse({ anchor }: Trip, route: Route, other: Route): boolean {
  return anchor === 'arriveBy' ? route.leaveAt >= other.leaveAt : route.arriveAt <= other.arriveAt;
}

/** Whether reaching and leaving the stations is as far as going straight there. */
function isDetour({ origin, destination }: Trip, { legs }: Route): boolean {
  const unmapped = legs.filter((leg) => leg.kind === 'bus' && !leg.line);
  const meters = unmapped.reduce((sum, leg) => sum + metersBetween(leg.from, leg.to), 0);
  return meters >= metersBetween(origin, destination);
}

/** A last train and three night buses can fill a whole night without any one wait being long. */
function takesAllNight({ origin, destination, anchor, time }: Trip, route: Route): boolean {
  const [from, until] =
    anchor === 'arriveBy' ? [Date.parse(route.leaveAt), time] : [time, Date.parse(route.arriveAt)];
  const usual = unmappedSeconds(origin, destination, time) * SECOND;
  const byBus = route.legs.some((leg) => leg.kind === 'bus');
  return byBus && reachesIntoNight(from, until) && until - from > usual + NIGHT_PATIENCE;
}

function createRider(
  pack: TransitPack,
  { walker, planCar, liveDays }: Dependencies,
): TransitPlanner {
  const router = createRouter(pack);
  const accessAt = createAccess(pack, walker);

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
    const [from, to] = [trip.origin, trip.destination].map((end) => accessAt(end, trip.time));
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
  const ride = pack ? createRider(pack, dependencies) : planUncovered;

  return async (trip, lastTrain) => {
    if (metersBetween(trip.origin, trip.destination) > WALKABLE_METERS)
      return ride(trip, lastTrain);
    const walk = planWalk(trip, dependencies.walker);
    if (walk.travelMinutes <= ALWAYS_WALK_MINUTES) return walk;

    const route = await ride(trip, lastTrain);
    if (route.caveat && walk.travelMinutes <= RATHER_WALK_MINUTES) return walk;
    return !lastTrain && isNoWorse(trip, walk, route) ? walk : route;
  };
}
