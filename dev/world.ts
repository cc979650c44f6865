import type { ClockSetting } from './phone/clock';

/** It befalls every train of that line in the next four hours. */
export interface TrainTrouble {
  line: string;
  lateMinutes?: number;
  cancelled?: boolean;
}

/**
 * The simulated time and traffic. It lives in a cookie, so that it reaches the functions with each
 * request, and browsers that share one stack each keep their own.
 */
export interface World {
  clock: ClockSetting;
  jam?: boolean;
  trains?: TrainTrouble;
}

export type Traffic = Omit<World, 'clock'>;

export const WORLD_COOKIE = 'seulseul-world';

export const encodeWorld = (world: World): string => encodeURIComponent(JSON.stringify(world));

export function worldIn(cookies = ''): World | undefined {
  const value = new URLSearchParams(cookies.replaceAll('; ', '&')).get(WORLD_COOKIE);
  return value ? JSON.parse(value) : undefined;
}
