import type { Point } from '@/domain/geo';
import type { Graph } from '../../../functions/src/travel/road/network/network';

/** A way, as one mode of travel sees it. */
export interface Street {
  id: number;
  refs: number[];
  points: Point[];
  forward: boolean;
  backward: boolean;
  hasDoors: boolean;
  /** The profile between two of its points, in the direction `from` to `to`. */
  profileOf(from: number, to: number): number;
}

export interface Arc {
  tail: number;
  head: number;
  meters: number;
  profile: number;
  street: Street;
}

/** A network while it is being built. */
export interface Draft {
  points: Point[];
  arcs: Arc[];
}

/** Groups arcs by the node they leave, or the one they enter. `arcs` comes back in the graph's order. */
export function toGraph(
  { points, arcs }: Draft,
  direction: 'forward' | 'backward' = 'forward',
): { graph: Graph; arcs: Arc[] } {
  const isForward = direction === 'forward';
  const firstArc = new Uint32Array(points.length + 1);
  for (const arc of arcs) firstArc[(isForward ? arc.tail : arc.head) + 1]++;
  for (let node = 0; node < points.length; node++) firstArc[node + 1] += firstArc[node];

  const next = firstArc.slice();
  const ordered = arcs.slice();
  const head = new Uint32Array(arcs.length);
  const meters = new Uint16Array(arcs.length);
  const profile = new Uint16Array(arcs.length);
  for (const arc of arcs) {
    const index = next[isForward ? arc.tail : arc.head]++;
    ordered[index] = arc;
    head[index] = isForward ? arc.head : arc.tail;
    meters[index] = arc.meters;
    profile[index] = arc.profile;
  }
  return { graph: { firstArc, head, meters, profile }, arcs: ordered };
}
