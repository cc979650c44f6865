import { eastScaleAt, METERS_PER_DEGREE, metersBetween, type Point } from '@/domain/geo';
import { UNITS_PER_DEGREE, type Network } from '../road/network/network';
import { outline } from '../road/network/path';
import { Search, type Guide, type Paces } from '../road/network/search';
import { snap, type Reach, type Snap } from '../road/network/snap';
import { paceOf } from '../road/speeds';
import type { Walk, Walker } from '../types';
import { FOOT_KMH, type WalkPack } from './pack';

/** Enough slack to get off a riverside path that has few exits, and too little to hop a motorway. */
const REACH: Reach = { maxMeters: 500, slackMeters: 40 };
/** How much longer than the straight line a walk through a town is. */
const DETOUR = 1.3;
export const BEST_PACE = paceOf(FOOT_KMH.path);
const PACES: Paces = {
  byProfile: Float32Array.from(Object.values(FOOT_KMH), paceOf),
  gap: BEST_PACE * DETOUR,
};
/** Beyond this, an exact search would cover half the city to save a few minutes in hours. */
const EXACT_WITHIN_METERS = 5000;
const FAR_GREED = 1.3;

function byDistance(from: Point, to: Point): Walk {
  const meters = metersBetween(from, to) * DETOUR;
  return { seconds: Math.round(meters * BEST_PACE), meters: Math.round(meters), approximate: true };
}

function secondsByDistance(from: Point, to: Point, maxSeconds: number): number {
  const { seconds } = byDistance(from, to);
  return seconds <= maxSeconds ? seconds : Infinity;
}

function straightLine({ lat, lng }: Network, start: Point, goal: Point): Guide {
  const isGreedy = metersBetween(start, goal) > EXACT_WITHIN_METERS;
  const pace = BEST_PACE * (isGreedy ? FAR_GREED : 1);
  const eastScale = eastScaleAt(goal.lat);
  const remaining = (node: number): number => {
    const north = lat[node] / UNITS_PER_DEGREE - goal.lat;
    const east = (lng[node] / UNITS_PER_DEGREE - goal.lng) * eastScale;
    return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE * pace;
  };
  return { remaining, isGreedy };
}

const DISTANCE_WALKER: Walker = {
  datasets: [],
  between: byDistance,
  secondsToEach: (from, targets, maxSeconds) =>
    targets.map((target) => secondsByDistance(from, target, maxSeconds)),
};

const nearestGap = (snaps: Snap[]): number =>
  snaps.reduce((nearest, { gapMeters }) => Math.min(nearest, gapMeters), Infinity);

/** Not when either place is off the map, or they are nearer to each other than to its paths. */
function needsPaths(from: Point, starts: Snap[], to: Point, goals: Snap[]): boolean {
  return nearestGap(starts) + nearestGap(goals) < metersBetween(from, to);
}

export function createWalker(pack: WalkPack | undefined): Walker {
  if (!pack) return DISTANCE_WALKER;
  const network = pack.arrays;
  const search = new Search(network);
  const join = (point: Point): Snap[] => snap(network, point, REACH);

  return {
    datasets: pack.meta.datasets,

    between(from, to) {
      const [starts, goals] = [join(from), join(to)];
      const approximate = starts.length === 0 || goals.length === 0;
      const path =
        needsPaths(from, starts, to, goals) &&
        search.quickest(starts, goals, PACES, straightLine(network, from, to));
      if (!path) return { ...byDistance(from, to), approximate };
      return {
        seconds: Math.round(path.seconds),
        ...outline(network, path, from, to),
        approximate,
      };
    },

    secondsToEach(from, targets, maxSeconds) {
      const starts = join(from);
      if (starts.length === 0) return DISTANCE_WALKER.secondsToEach(from, targets, maxSeconds);
      const goals = targets.map(join);
      const seconds = search.secondsToEach(starts, goals, PACES, maxSeconds);
      return targets.map((target, i) =>
        needsPaths(from, starts, target, goals[i])
          ? Math.round(seconds[i])
          : secondsByDistance(from, target, maxSeconds),
      );
    },
  };
}
