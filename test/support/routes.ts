import type { PlanRequest } from '@/api/schemas/travel';
import { clockText, MINUTE, SEOUL, seoulIso } from '@/domain/time';
import type { Route } from '@/domain/travel';

export const hhmm = (instant: number) => clockText(instant, SEOUL);

/** The server's answer for a trip that takes this long. */
export function routeTaking(travelMinutes: number, { arriveBy, departAt }: PlanRequest): Route {
  const duration = travelMinutes * MINUTE;
  const leaveAt = arriveBy ? Date.parse(arriveBy) - duration : Date.parse(departAt!);
  return {
    travelMinutes,
    trainDeparture: null,
    source: 'live',
    basis: 'typical',
    leaveAt: seoulIso(leaveAt),
    arriveAt: seoulIso(leaveAt + duration),
    legs: [],
    datasets: [],
  };
}
