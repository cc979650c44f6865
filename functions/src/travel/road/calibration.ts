import type { Instant } from '@/domain/time';
import type { RoadTime } from './roads';
import { mix, trafficAt } from './week';

/** Door to door, in seconds. */
export interface DriveTime {
  expected: number;
  badDay: number;
}

export const ROAD_FIT = {
  overheadSeconds: 120,
  daytimeFactor: 1.2,
  badDaySpreads: 2.5,
};

const DAYTIME_TRAFFIC = 0.7;

export function calibrate(
  { usualSeconds, slowSeconds }: RoadTime,
  leaveAt: Instant,
  fit = ROAD_FIT,
): DriveTime {
  const daytime = Math.min(1, trafficAt(leaveAt + (usualSeconds * 1000) / 2) / DAYTIME_TRAFFIC);
  const expected = fit.overheadSeconds + usualSeconds * mix(1, fit.daytimeFactor, daytime);
  return { expected, badDay: expected + fit.badDaySpreads * (slowSeconds - usualSeconds) };
}
