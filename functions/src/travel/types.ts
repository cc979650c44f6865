import type { Point } from '@/domain/geo';
import type { Instant } from '@/domain/time';
import type { Dataset, Leg } from '@/domain/travel';

export interface Trip {
  origin: Point;
  destination: Point;
  time: Instant;
  anchor: 'arriveBy' | 'departAt';
}

export interface Walk {
  seconds: number;
  meters: number;
  path?: Leg['path'];
  /** Off the map, so estimated from the distance. */
  approximate: boolean;
}

/** Walking on the foot graph where there is one, and by distance elsewhere. */
export interface Walker {
  datasets: Dataset[];
  between(from: Point, to: Point): Walk;
  /** Seconds to each target, in one search. `Infinity` where it takes over `maxSeconds`. */
  secondsToEach(from: Point, targets: readonly Point[], maxSeconds: number): number[];
}

/** The body of a live feed and when it was read, or nothing when it is unset, slow or broken. */
export type Feed = () => Promise<{ body: Uint8Array; readAt: Instant } | undefined>;
