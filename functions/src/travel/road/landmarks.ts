import type { Remaining } from './network/search';
import { pacesAt } from './speeds';
import { SLOTS, TRAFFIC_BY_SLOT } from './week';

/** A table holds, for each node and landmark, the time from the landmark and the time to it. */
export const LANDMARK_UNITS_PER_SECOND = 4;

const BUSY_TRAFFIC = 0.7;

export const isBusy = (slot: number): boolean => TRAFFIC_BY_SLOT[slot] >= BUSY_TRAFFIC;

/** Each profile's quickest pace in these slots, which is what a landmark table is measured at. */
export function quickestPaces(
  speeds: Uint16Array,
  counts: (slot: number) => boolean = () => true,
): Float32Array {
  const quickest = new Float32Array(speeds.length / SLOTS).fill(Infinity);
  for (let slot = 0; slot < SLOTS; slot++) {
    if (!counts(slot)) continue;
    pacesAt(speeds, { earlier: slot, later: slot, laterShare: 0 }).forEach((pace, profile) => {
      quickest[profile] = Math.min(quickest[profile], pace);
    });
  }
  return quickest;
}

/**
 * A lower bound on the time to the goal, by the triangle inequality (Goldberg and Harrelson's ALT).
 * `ends` are the nodes that lead to the goal, with the seconds still to go from each.
 */
export function landmarkBound(
  table: Uint16Array,
  nodes: number,
  ends: { node: number; seconds: number }[],
): Remaining {
  const width = table.length / nodes;
  const goal = new Int32Array(width).fill(2 ** 30);
  for (const { node, seconds } of ends) {
    // One unit less, since the table's times are rounded down.
    const rest = Math.floor(seconds * LANDMARK_UNITS_PER_SECOND) - 1;
    for (let i = 0; i < width; i += 2) {
      goal[i] = Math.min(goal[i], rest + table[node * width + i]);
      goal[i + 1] = Math.min(goal[i + 1], rest - table[node * width + i + 1]);
    }
  }
  return (node) => {
    let bound = 0;
    for (let i = 0, at = node * width; i < width; i += 2, at += 2) {
      bound = Math.max(bound, goal[i] - table[at], goal[i + 1] + table[at + 1]);
    }
    return bound / LANDMARK_UNITS_PER_SECOND;
  };
}
