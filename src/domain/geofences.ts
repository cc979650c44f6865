import { metersBetween, pointKey, type Point } from './geo';
import type { Plan } from './plan';
import type { Status } from './status';
import { MINUTE, type Instant } from './time';

export interface Fence {
  id: string;
  end: 'origin' | 'destination';
  center: Point;
  radius: number;
}

const LEFT_METERS = 200;
const ARRIVED_METERS = 150;
/** Someone with nothing to prepare may still set off this early. */
const EARLY_START = 15 * MINUTE;

/** Fences that overlap could not tell leaving from arriving, so a very short trip has none. */
export function fencesFor({ origin, occurrence }: Plan): Fence[] {
  if (metersBetween(origin, occurrence.place) <= LEFT_METERS + ARRIVED_METERS) return [];
  const fence = (end: Fence['end'], center: Point, radius: number): Fence => ({
    id: `${occurrence.id}|${end}|${pointKey(center)}`,
    end,
    center,
    radius,
  });
  return [
    fence('origin', origin, LEFT_METERS),
    fence('destination', occurrence.place, ARRIVED_METERS),
  ];
}

export function fencedOccurrenceId(fenceId: string): string {
  return fenceId.split('|')[0];
}

interface Crossing {
  fenceId: string;
  isInside: boolean;
  wasInside: boolean;
}

/**
 * Phones report a fence's state on registration as if it were a crossing, so leaving counts only
 * after being seen inside, and nothing counts before the trip is near.
 */
export function statusAfter(
  crossing: Crossing,
  plan: Plan,
  status: Status,
  now: Instant,
): Status | undefined {
  const fence = fencesFor(plan).find(({ id }) => id === crossing.fenceId);
  const isNear = status !== 'idle' || now >= Math.min(plan.prepStartAt, plan.leaveAt - EARLY_START);
  if (!fence || !isNear) return undefined;
  if (fence.end === 'destination') return crossing.isInside ? 'arrived' : undefined;
  return crossing.wasInside && !crossing.isInside ? 'moving' : undefined;
}
