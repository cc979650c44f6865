import type { Point } from '@/domain/geo';

/** A directed graph. The arcs that leave node `n` are `firstArc[n]` up to `firstArc[n + 1]`. */
export type Graph = {
  firstArc: Uint32Array;
  head: Uint32Array;
  meters: Uint16Array;
  /** Which of a search's paces applies to the arc. */
  profile: Uint16Array;
};

/** A graph of straight arcs. Its nodes are sorted by row, then west to east, so it needs no index. */
export type Network = Graph & {
  lat: Int32Array;
  lng: Int32Array;
  /** 1 where a trip can start or end, which rules out motorways, bridges and tunnels. */
  hasDoors: Uint8Array;
};

export const UNITS_PER_DEGREE = 1e6;
/** No arc with doors is longer, so the arcs near a point all start at nodes near it. */
export const LONGEST_DOOR_ARC_METERS = 250;

/** A strip of latitude about 110 m high. */
export const rowOf = (latUnits: number): number => latUnits >> 10;

export function nodePoint({ lat, lng }: Network, node: number): Point {
  return { lat: lat[node] / UNITS_PER_DEGREE, lng: lng[node] / UNITS_PER_DEGREE };
}
