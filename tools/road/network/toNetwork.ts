import {
  rowOf,
  UNITS_PER_DEGREE,
  type Graph,
  type Network,
} from '../../../functions/src/travel/road/network/network';
import { toGraph, type Arc, type Draft } from './draft';

/** Relabels, and returns, the nodes labelled `from` that can be reached through such nodes. */
function flood(
  { firstArc, head }: Graph,
  start: number,
  labels: Uint8Array,
  from: number,
  to: number,
): number[] {
  const found = [start];
  labels[start] = to;
  for (const node of found) {
    for (let arc = firstArc[node]; arc < firstArc[node + 1]; arc++) {
      if (labels[head[arc]] !== from) continue;
      labels[head[arc]] = to;
      found.push(head[arc]);
    }
  }
  return found;
}

/** The largest set of nodes that can all reach each other. */
function connectedPart(draft: Draft): number[] {
  const [OPEN, AHEAD, PLACED] = [0, 1, 2];
  const forward = toGraph(draft).graph;
  const backward = toGraph(draft, 'backward').graph;
  const labels = new Uint8Array(draft.points.length);
  let largest: number[] = [];
  for (let node = 0, open = labels.length; open > largest.length; node++) {
    if (labels[node] !== OPEN) continue;
    const ahead = flood(forward, node, labels, OPEN, AHEAD);
    const part = flood(backward, node, labels, AHEAD, PLACED);
    for (const other of ahead) if (labels[other] === AHEAD) labels[other] = OPEN;
    open -= part.length;
    if (part.length > largest.length) largest = part;
  }
  return largest;
}

/** Keeps the connected part, so that any two snapped points have a route, and puts it in map order. */
export function toNetwork(whole: Draft): { network: Network; draft: Draft } {
  const lat = new Int32Array(whole.points.map((point) => Math.round(point.lat * UNITS_PER_DEGREE)));
  const lng = new Int32Array(whole.points.map((point) => Math.round(point.lng * UNITS_PER_DEGREE)));
  const kept = connectedPart(whole).sort(
    (a, b) => rowOf(lat[a]) - rowOf(lat[b]) || lng[a] - lng[b],
  );
  const renumbered = new Int32Array(whole.points.length).fill(-1);
  kept.forEach((node, index) => (renumbered[node] = index));

  const keptArcs = whole.arcs
    .map((arc): Arc => ({ ...arc, tail: renumbered[arc.tail], head: renumbered[arc.head] }))
    .filter(({ tail, head }) => tail >= 0 && head >= 0 && tail !== head);
  const points = kept.map((node) => whole.points[node]);
  const { graph, arcs } = toGraph({ points, arcs: keptArcs });
  const network = {
    ...graph,
    lat: new Int32Array(kept.map((node) => lat[node])),
    lng: new Int32Array(kept.map((node) => lng[node])),
    hasDoors: new Uint8Array(arcs.map(({ street }) => Number(street.hasDoors))),
  };
  return { network, draft: { points, arcs } };
}
