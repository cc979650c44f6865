import type { Route } from '@/domain/travel';
import { doorToDoor, leaveTime, toRoute } from '../answer';
import { seaLiesBetween } from '../road/sea';
import type { Trip, Walker } from '../types';

export function planWalk(trip: Trip, walker: Walker): Route {
  const { seconds, ...walk } = walker.between(trip.origin, trip.destination);
  const leaveAt = leaveTime(trip, seconds * 1000);
  const arriveAt = leaveAt + seconds * 1000;
  const leg = { ...doorToDoor('walk', trip, { leaveAt, arriveAt }), ...walk };
  const answer = { leaveAt, arriveAt, legs: [leg] };
  const isAcrossSea = seaLiesBetween(trip.origin, trip.destination);
  if (!walk.approximate && !isAcrossSea) {
    return toRoute(trip, { ...answer, basis: 'typical', datasets: walker.datasets });
  }
  const caveat = isAcrossSea ? 'noRoad' : 'uncovered';
  return toRoute(trip, { ...answer, basis: 'distance', caveat, datasets: [] });
}
