import { floorToMinute, MINUTE, seoulIso, type Instant } from '@/domain/time';
import type { Leg, Route, Waypoint } from '@/domain/travel';
import type { Trip } from './types';

export function tripEnds({ origin, destination }: Trip): { from: Waypoint; to: Waypoint } {
  return {
    from: { name: '출발지', nameEn: 'Start', lat: origin.lat, lng: origin.lng },
    to: { name: '도착지', nameEn: 'Destination', lat: destination.lat, lng: destination.lng },
  };
}

/** The whole minute at which to leave, for a trip that takes `duration` on a bad day. */
export function leaveTime({ anchor, time }: Trip, duration: number): Instant {
  return anchor === 'arriveBy' ? floorToMinute(time - duration) : floorToMinute(time + MINUTE - 1);
}

export interface Times {
  leaveAt: Instant;
  /** The expected arrival. */
  arriveAt: Instant;
}

export function doorToDoor(kind: Leg['kind'], trip: Trip, { leaveAt, arriveAt }: Times): Leg {
  return { kind, ...tripEnds(trip), departAt: seoulIso(leaveAt), arriveAt: seoulIso(arriveAt) };
}

interface Answer extends Times, Pick<Route, 'basis' | 'legs' | 'caveat' | 'datasets'> {
  trainDeparture?: Instant;
}

/** With `arriveBy` the minutes run to the deadline, so that `leaveAt = start − travelMinutes`. */
export function toRoute(trip: Trip, { leaveAt, arriveAt, trainDeparture, ...rest }: Answer): Route {
  const end = trip.anchor === 'arriveBy' ? floorToMinute(trip.time) : arriveAt;
  return {
    travelMinutes: Math.ceil((end - leaveAt) / MINUTE),
    trainDeparture: trainDeparture === undefined ? null : seoulIso(trainDeparture),
    source: 'live',
    leaveAt: seoulIso(leaveAt),
    arriveAt: seoulIso(arriveAt),
    ...rest,
  };
}
