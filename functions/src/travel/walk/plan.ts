import { seoulIso } from '@/domain/time';
import type { Leg, Route } from '@/domain/travel';
import { leaveTime, toRoute, tripEnds } from '../answer';
import { seaLiesBetween } from '../road/sea';
import type { Trip, Walker } from '../types';
import type { CreditedWalker } from './walker';

export function planWalk(trip: Trip, walker: Walker & Partial<CreditedWalker>): Route {
  const { seconds, ...walk } = walker.between(trip.origin, trip.destination);
  const leaveAt = leaveTime(trip, seconds * 1000);
  const arriveAt = leaveAt + seconds * 1000;
  const leg: Leg = {
    kind: 'walk',
    ...tripEnds(trip),
    departAt: seoulIso(leaveAt),
    arriveAt: seoulIso(arriveAt),
    ...walk,
  };
  const answer = { leaveAt, arriveAt, legs: [leg] };
  const isAcrossSea = seaLiesBetween(trip.origin, trip.destination);
  if (!walk.approximate && !isAcrossSea) {
    return toRoute(trip, { ...answer, basis: 'typical', datasets: walker.datasets ?? [] });
  }
  const caveat = isAcrossSea ? 'noRoad' : 'uncovered';
  return toRoute(trip, { ...answer, basis: 'distance', caveat, datasets: [] });
}
