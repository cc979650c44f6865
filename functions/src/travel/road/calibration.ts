import type { Instant } from '@/domain/time';
import type { RoadTime } from './roads';
import { mix, trafficAt } from './week';

/** Door to door, in seconds. */
export interface DriveTime {
  expected: number;
  badDay: number;
}

/** Fitted to reference trips by `npm run bench car`. */
export const ROAD_FIT = {
  /** Pulling out and pulling in. */
  overheadSeconds: 60,
  /** Queues to turn and merge, which the speeds of through traffic leave out. */
  daytimeFactor: 1.18,
  /** A bad day, in multiples of the gap between the route's usual time and its slow one. */
  badDaySpreads: 1.8,
};

/** A rush hour's spread is far wider than those fitted to, so past this it is not multiplied. */
const WIDEST_FITTED_ALLOWANCE = 0.5;

/** From this much traffic on, the daytime factor applies in full. */
const DAYTIME_TRAFFIC = 0.7;

export function calibrate(
  { usualSeconds, slowSeconds }: RoadTime,
  leaveAt: Instant,
  fit = ROAD_FIT,
): DriveTime {
  const daytime = Math.min(1, trafficAt(leaveAt + (usualSeconds * 1000) / 2) / DAYTIME_TRAFFIC);
  const expected = fit.overheadSeconds + usualSeconds * mix(1, fit.daytimeFactor, daytime);
  const spread = usualSeconds && slowSeconds / usualSeconds - 1;
  const allowance = Math.min(fit.badDaySpreads * spread, Math.max(spread, WIDEST_FITTED_ALLOWANCE));
  return { expected, badDay: expected * (1 + allowance) };
}
