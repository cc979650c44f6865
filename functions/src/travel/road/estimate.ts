import { metersBetween, type Point } from '@/domain/geo';
import type { Instant } from '@/domain/time';
import type { DriveTime } from './calibration';
import { paceOf } from './speeds';
import { trafficAt } from './week';

export function estimateDrive(
  from: Point,
  to: Point,
  leaveAt: Instant,
): DriveTime & { meters: number } {
  const meters = metersBetween(from, to) * 1.25;
  const town = 1 - Math.exp(-meters / 8000);
  const expected = meters * paceOf(100) + town * (1000 + 1500 * trafficAt(leaveAt));
  return { expected, badDay: expected * 1.25, meters: Math.round(meters) };
}
