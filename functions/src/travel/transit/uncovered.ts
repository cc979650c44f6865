import { metersBetween } from '@/domain/geo';
import { seoulIso } from '@/domain/time';
import type { Route } from '@/domain/travel';
import { leaveTime, toRoute, tripEnds } from '../answer';
import { seaLiesBetween } from '../road/sea';
import type { Trip } from '../types';
import { unmappedSeconds } from './access';
import { SECOND } from './calendar';

/** For places that no known line joins: one estimated stretch. */
export function planUncovered(trip: Trip): Route {
  const { origin, destination } = trip;
  const duration = unmappedSeconds(origin, destination, trip.time) * SECOND;
  const leaveAt = leaveTime(trip, duration);
  const arriveAt = leaveAt + duration;
  return toRoute(trip, {
    leaveAt,
    arriveAt,
    basis: 'distance',
    caveat: seaLiesBetween(origin, destination) ? 'noRoad' : 'uncovered',
    legs: [
      {
        kind: 'bus',
        ...tripEnds(trip),
        departAt: seoulIso(leaveAt),
        arriveAt: seoulIso(arriveAt),
        approximate: true,
        meters: Math.round(metersBetween(origin, destination)),
      },
    ],
    datasets: [],
  });
}
