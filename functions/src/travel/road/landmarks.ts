import type { Guide, Paces, Search } from './network/search';
import type { Snap } from './network/snap';
import type { RoadPack } from './pack';
import { pacesIn } from './speeds';
import { TRAFFIC_BY_SLOT } from './week';

/** A table holds, for each hub and landmark, the time from the landmark and the time to it. */
export const LANDMARKS = 8;
export const TABLE_WIDTH = LANDMARKS * 2;
export const LANDMARK_UNITS_PER_SECOND = 4;
/** Every way to a node from the rest of the map passes one of this many hubs. */
export const GATES = 4;

/**
 * Hours with their jams in the same places form a band, and each band has a table:
 * the night's times would guide a search at rush hour poorly.
 */
export const BAND_BY_SLOT = [
  ...'000001122233333344456110',
  ...'000000116633335544566610',
  ...'000000111666665555666610',
].map(Number);
export const BANDS = Math.max(...BAND_BY_SLOT) + 1;

/** How much slower than the night a slot is overall. Tables leave it out, to fit more hours closely. */
export const levelOf = (slot: number): number => 1 + 0.3 * TRAFFIC_BY_SLOT[slot];

/** What a band's table is measured at. Times a slot's level, no road is quicker in that slot. */
export function bandPaces(speeds: Uint16Array, band: number): Float32Array {
  return [...BAND_BY_SLOT.keys()]
    .filter((slot) => BAND_BY_SLOT[slot] === band)
    .map((slot) => pacesIn(speeds, slot).map((pace) => pace / levelOf(slot)))
    .reduce((quickest, paces) => quickest.map((pace, profile) => Math.min(pace, paces[profile])));
}

/** The hubs around a goal, with the seconds from each to it. */
function approachesTo(
  { arrays }: RoadPack,
  search: Search,
  goals: Snap[],
  paces: Paces,
): [hub: number, seconds: number][] {
  const hubs = goals.flatMap(({ tail }) => [
    ...arrays.gates.subarray(tail * GATES, (tail + 1) * GATES),
  ]);
  return [...new Set(hubs)].map((hub) => [
    hub,
    search.secondsFrom(arrays.hubNode[hub], goals, paces),
  ]);
}

/** Bounds the time from a hub to the goal by the triangle inequality: Goldberg and Harrelson's ALT. */
export function landmarkGuide(
  pack: RoadPack,
  { band, level }: { band: number; level: number },
  search: Search,
  goals: Snap[],
  paces: Paces,
): Guide {
  const { landmarks, hubNode, gates, isHub } = pack.arrays;
  const table = landmarks.subarray(band * hubNode.length * TABLE_WIDTH);
  const secondsPerUnit = level / LANDMARK_UNITS_PER_SECOND;
  const goal = new Int32Array(TABLE_WIDTH).fill(2 ** 29);
  for (const [hub, seconds] of approachesTo(pack, search, goals, paces)) {
    // One unit less, since the table's times are rounded down.
    const rest = Math.floor(seconds / secondsPerUnit) - 1;
    for (let i = 0; i < TABLE_WIDTH; i += 2) {
      goal[i] = Math.min(goal[i], rest + table[hub * TABLE_WIDTH + i]);
      goal[i + 1] = Math.min(goal[i + 1], rest - table[hub * TABLE_WIDTH + i + 1]);
    }
  }
  function remaining(node: number): number {
    let bound = 0;
    for (let i = 0, at = gates[node * GATES] * TABLE_WIDTH; i < TABLE_WIDTH; i += 2, at += 2) {
      bound = Math.max(bound, goal[i] - table[at], goal[i + 1] + table[at + 1]);
    }
    return bound * secondsPerUnit;
  }
  return { remaining, knows: isHub };
}
