import { metersBetween, type Point } from '@/domain/geo';
import type { Instant } from '@/domain/time';
import type { DriveTime } from './calibration';
import { paceOf } from './speeds';
import { trafficAt } from './week';

const DETOUR = 1.3;
const MOTORWAY_PACE = paceOf(100);
const MOTORWAY_BAD_DAY = 1.15;
/** A trip this long, in a straight line, meets half of the delay in town that a long one does. */
const TOWN_METERS = 4000;

/** Fitted to reference trips by `npm run bench car`. */
export const DISTANCE_FIT = {
  /** What the streets at both ends add to a long trip at night. */
  townSeconds: 1140,
  /** What a working day's traffic adds to that. */
  trafficSeconds: 660,
  badDayFactor: 1.6,
};

/** A drive with no map: the whole way at motorway speed, plus the delay of the towns at its ends. */
export function estimateDrive(
  from: Point,
  to: Point,
  leaveAt: Instant,
  fit = DISTANCE_FIT,
): DriveTime & { meters: number } {
  const straight = metersBetween(from, to);
  const cruising = straight * DETOUR * MOTORWAY_PACE;
  const inTown = straight / (straight + TOWN_METERS);
  const arriveAt = leaveAt + (cruising + inTown * fit.townSeconds) * 1000;
  const traffic = (trafficAt(leaveAt) + trafficAt(arriveAt)) / 2;
  const delay = inTown * (fit.townSeconds + traffic * fit.trafficSeconds);
  return {
    expected: cruising + delay,
    badDay: cruising * MOTORWAY_BAD_DAY + delay * fit.badDayFactor,
    meters: Math.round(straight * DETOUR),
  };
}
