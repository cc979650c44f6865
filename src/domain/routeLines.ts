import type { Point } from './geo';
import { isRide } from './plan';
import type { Leg } from './travel';

interface RouteLine {
  points: Point[];
  color?: string;
  /** On foot, or a stretch whose way is not known. */
  isDotted: boolean;
}

/** What the map and the diagram both draw. */
export function routeLines(origin: Point, destination: Point, legs: Leg[]): RouteLine[] {
  if (legs.length === 0) return [{ points: [origin, destination], isDotted: true }];
  return legs.map((leg) => ({
    points: [leg.from, ...(leg.path ?? []).map(([lat, lng]) => ({ lat, lng })), leg.to],
    color: leg.color,
    isDotted: !isRide(leg) && (leg.kind !== 'drive' || !leg.path),
  }));
}
