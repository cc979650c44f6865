import { metersBetween } from '@/domain/geo';
import type { Route } from '@/domain/travel';
import { doorToDoor, leaveTime, toRoute } from '../answer';
import { seaLiesBetween } from '../road/sea';
import type { Trip } from '../types';
import { unmappedSeconds } from './access';
import { SECOND } from './calendar';

/** For places that no known line joins: one estimated stretch. */
export function planUncovered(trip: Trip): Route {
  const { origin, destination } = trip;
  const duration = unmappedSeconds(origin, destination, trip.time) * SECOND;
  const leaveAt = leaveTime(trip, duration);
  const times = { leaveAt, arriveAt: leaveAt + duration };
  const meters = Math.round(metersBetween(origin, destination));
  return toRoute(trip, {
    ...times,
    basis: 'distance',
    caveat: seaLiesBetween(origin, destination) ? 'noRoad' : 'uncovered',
    legs: [{ ...doorToDoor('bus', trip, times), approximate: true, meters }],
    datasets: [],
  });
}
